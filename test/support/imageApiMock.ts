import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { blankPicture } from './pictures';

export const IMAGE_API_KEY = 'sample-image-api-key';

interface MockRequest {
  headers: IncomingHttpHeaders;
  body: Record<string, unknown>;
}

/** A string `body` is sent verbatim. `no_response` leaves the request pending. */
type MockResponse = { status: number; body: unknown } | 'no_response';

export function createErrorResponse(status: number, code: string, message = 'Sample error') {
  return {
    status,
    body: { error: { message, type: 'image_generation_user_error', param: null, code } },
  };
}

async function createDefaultResponse({ headers, body }: MockRequest) {
  if (headers.authorization !== `Bearer ${IMAGE_API_KEY}`)
    return createErrorResponse(401, 'invalid_api_key');
  if ('response_format' in body) return createErrorResponse(400, 'unknown_parameter');
  const png = await blankPicture(64, 64).png().toBuffer();
  const data = Array.from({ length: Number(body.n) }, () => ({ b64_json: png.toString('base64') }));
  return { status: 200, body: { created: Math.floor(Date.now() / 1000), data } };
}

/** Serves OpenAI's `POST /v1/images/generations` for GPT image models on a local port. */
export async function startImageApiMock() {
  const requests: MockRequest[] = [];
  const queuedResponses: MockResponse[] = [];

  const server = createServer((request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/images/generations') {
      response.writeHead(404).end();
      return;
    }
    void json(request).then(async (body) => {
      const mockRequest = { headers: request.headers, body: body as MockRequest['body'] };
      requests.push(mockRequest);
      const result = queuedResponses.shift() ?? (await createDefaultResponse(mockRequest));
      if (result === 'no_response') return;
      response
        .writeHead(result.status, { 'content-type': 'application/json' })
        .end(typeof result.body === 'string' ? result.body : JSON.stringify(result.body));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    /** Overrides the response to the next request. */
    queueResponse: (response: MockResponse) => void queuedResponses.push(response),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
