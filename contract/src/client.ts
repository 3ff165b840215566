import { endpoints } from './catalog';
import { API_PREFIX, type Endpoint, type InputOf, type OutputOf } from './core/endpoint';
import { Refusal, type Problem } from './core/refusal';

type Call<E extends Endpoint> =
  unknown extends InputOf<E>
    ? () => Promise<OutputOf<E>>
    : (input: InputOf<E>) => Promise<OutputOf<E>>;

export type Client = { [Name in keyof typeof endpoints]: Call<(typeof endpoints)[Name]> };

export interface ClientRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface ClientResponse {
  ok: boolean;
  json: unknown;
}

type Input = Record<string, unknown>;

/** Omits null and undefined values, and repeats the name for each item of an array. */
function toQueryString(fields: Input): string {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(fields)) {
    const items: unknown[] = Array.isArray(value) ? value : [value];
    for (const item of items) {
      if (item !== undefined && item !== null) params.append(name, item as string);
    }
  }
  const query = params.toString();
  return query && `?${query}`;
}

function toRequest(endpoint: Endpoint, input: Input): ClientRequest {
  const { method } = endpoint;
  const fields = { ...input };
  const path = (API_PREFIX + endpoint.path).replace(/:(\w+)/g, (_, name: string) => {
    delete fields[name];
    return encodeURIComponent(input[name] as string);
  });
  if (method === 'GET') return { method, path: path + toQueryString(fields), headers: {} };
  if (endpoint.upload) {
    const body = fields.bytes as Uint8Array<ArrayBuffer>;
    return { method, path, body, headers: { 'content-type': 'application/octet-stream' } };
  }
  const body = JSON.stringify(fields);
  return { method, path, body, headers: { 'content-type': 'application/json' } };
}

/** One typed function per endpoint. `send` adds the server's address and the session. */
export function createClient(send: (request: ClientRequest) => Promise<ClientResponse>): Client {
  const calls = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    async (input: Input = {}): Promise<unknown> => {
      const { ok, json } = await send(toRequest(endpoint, input));
      if (ok) return json;
      const { error } = json as { error: Problem & Pick<Refusal, 'fields'> };
      throw new Refusal(error.code, error.params, error.fields);
    },
  ]);
  return Object.fromEntries(calls) as Client;
}
