import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';

interface ExpoMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** `hang` accepts the request and never responds. */
type RequestFailure = { status: number; body: unknown } | 'hang';

export const createPushToken = () => `ExponentPushToken[${randomUUID()}]`;

export const createErrorBody = (code: string, message = code) => ({ errors: [{ code, message }] });

function createErrorStatus(token: string, error: string) {
  return { status: 'error', message: `"${token}" failed with ${error}`, details: { error } };
}

/** A local server with the documented responses of Expo's push API. */
export async function startExpoPushMock({ accessToken }: { accessToken?: string } = {}) {
  const messages: ExpoMessage[] = [];
  const tokensByReceiptId = new Map<string, string>();
  const ticketErrors = new Map<string, string>();
  const receiptErrors = new Map<string, string>();
  const foreignTokens = new Set<string>();
  const requestFailures: RequestFailure[] = [];

  function createTicket(message: ExpoMessage) {
    const error = ticketErrors.get(message.to);
    if (error) return createErrorStatus(message.to, error);
    const id = randomUUID();
    messages.push(message);
    tokensByReceiptId.set(id, message.to);
    return { status: 'ok', id };
  }

  function createReceipt(token: string) {
    const error = receiptErrors.get(token);
    return error ? createErrorStatus(token, error) : { status: 'ok' };
  }

  const http = Fastify({ forceCloseConnections: true });

  http.addHook('preHandler', async (request, reply) => {
    const failure = requestFailures.shift();
    if (failure === 'hang') return reply.hijack();
    if (failure) return reply.code(failure.status).send(failure.body);
    if (accessToken && request.headers.authorization !== `Bearer ${accessToken}`) {
      return reply.code(401).send(createErrorBody('UNAUTHORIZED'));
    }
  });

  http.post<{ Body: ExpoMessage[] }>('/--/api/v2/push/send', async ({ body }, reply) => {
    if (body.length > 100)
      return reply.code(400).send(createErrorBody('PUSH_TOO_MANY_NOTIFICATIONS'));
    const projectCount = new Set(body.map((message) => foreignTokens.has(message.to))).size;
    if (projectCount > 1)
      return reply.code(400).send(createErrorBody('PUSH_TOO_MANY_EXPERIENCE_IDS'));
    return { data: body.map(createTicket) };
  });

  http.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', async ({ body }, reply) => {
    if (body.ids.length > 1000)
      return reply.code(400).send(createErrorBody('PUSH_TOO_MANY_RECEIPTS'));
    const knownIds = body.ids.filter((id) => tokensByReceiptId.has(id));
    return {
      data: Object.fromEntries(
        knownIds.map((id) => [id, createReceipt(tokensByReceiptId.get(id)!)]),
      ),
    };
  });

  return {
    url: await http.listen({ host: '127.0.0.1', port: 0 }),
    /** Token -> the error code of its tickets. */
    ticketErrors,
    /** Token -> the error code of its receipts. */
    receiptErrors,
    /** Tokens that belong to another Expo project. */
    foreignTokens,
    /** A queue: each entry fails one request. */
    requestFailures,
    getMessagesTo: (token: string) => messages.filter((message) => message.to === token),
    close: () => http.close(),
  };
}
