import { PUSH_CHANNEL_ID, SECOND } from '@cake-market/contract';
import { chunk } from 'es-toolkit/array';
import type { PushMessage, PushOutcome, PushSender } from '../src/providers';

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_RECEIPTS_PER_REQUEST = 1000;

interface ExpoPushOptions {
  /** Required only if the Expo project has push security enabled. */
  accessToken?: string;
  baseUrl?: string;
  timeoutMs?: number;
}

/** A push ticket or a push receipt. Only a successful ticket has an `id`. */
interface ExpoStatus {
  status: 'ok' | 'error';
  id?: string;
  details?: { error?: string };
}

interface ExpoResponse<Data> {
  data?: Data;
  errors?: { code: string }[];
}

/** Omits Expo's own message, which can quote push tokens. */
class ExpoRequestError extends Error {
  constructor(
    httpStatus: number,
    readonly code = 'UNKNOWN',
  ) {
    super(`Expo push request failed with HTTP status ${httpStatus} and code ${code}`);
  }
}

function toExpoMessage({ token, title, body, data }: PushMessage): object {
  return {
    to: token,
    title,
    body,
    data,
    sound: 'default',
    priority: 'high',
    channelId: PUSH_CHANNEL_ID,
  };
}

function toOutcome({ status, details }: ExpoStatus): PushOutcome {
  if (status === 'ok') return 'sent';
  return details?.error === 'DeviceNotRegistered' ? 'dead_token' : 'failed';
}

/** A failure of a whole request rejects, and the calling job or sweep retries it. */
export function createExpoPushSender({
  accessToken,
  baseUrl = 'https://exp.host',
  timeoutMs = 15 * SECOND,
}: ExpoPushOptions = {}): PushSender {
  async function postJson<Data>(operation: string, payload: object): Promise<Data> {
    const response = await fetch(`${baseUrl}/--/api/v2/push/${operation}`, {
      method: 'POST',
      headers: {
        accept: 'application/json',
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(payload),
      signal: AbortSignal.timeout(timeoutMs),
    });
    // A gateway's error page is not JSON.
    const { data, errors } = (await response.json().catch(() => ({}))) as ExpoResponse<Data>;
    if (!response.ok || !data) throw new ExpoRequestError(response.status, errors?.[0]?.code);
    return data;
  }

  async function sendBatch(messages: PushMessage[]): Promise<ExpoStatus[]> {
    try {
      return await postJson<ExpoStatus[]>('send', messages.map(toExpoMessage));
    } catch (error) {
      const hasForeignToken =
        error instanceof ExpoRequestError && error.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS';
      if (!hasForeignToken) throw error;
      // One token of another Expo project fails the whole request, so isolate each message.
      return sendIndividually(messages);
    }
  }

  async function sendIndividually(messages: PushMessage[]): Promise<ExpoStatus[]> {
    const tickets: ExpoStatus[] = [];
    for (const message of messages) {
      const request = postJson<ExpoStatus[]>('send', [toExpoMessage(message)]);
      tickets.push(...(await request.catch((): ExpoStatus[] => [{ status: 'error' }])));
    }
    return tickets;
  }

  return {
    async send(messages) {
      const tickets: ExpoStatus[] = [];
      for (const batch of chunk(messages, MAX_MESSAGES_PER_REQUEST)) {
        tickets.push(...(await sendBatch(batch)));
      }
      return tickets.map((ticket) => ({ outcome: toOutcome(ticket), receiptId: ticket.id }));
    },

    async readReceipts(receiptIds) {
      const outcomes: Record<string, PushOutcome> = {};
      for (const ids of chunk(receiptIds, MAX_RECEIPTS_PER_REQUEST)) {
        const receipts = await postJson<Record<string, ExpoStatus>>('getReceipts', { ids });
        for (const [id, receipt] of Object.entries(receipts)) outcomes[id] = toOutcome(receipt);
      }
      return outcomes;
    },
  };
}
