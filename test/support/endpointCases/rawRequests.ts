import { API_PREFIX, type Endpoint } from '@cake-market/contract';
import { listPathParameters, replaceField } from './schemaFields';

const PLACEHOLDER = '<placeholder>';

export interface RawRequest {
  serverUrl: string;
  endpoint: Endpoint;
  token?: string;
  input: object;
  /** Replaces the body that `input` gives. */
  body?: string;
}

function formatQuery(fields: [string, unknown][]) {
  const pairs = fields.flatMap(([name, value]) =>
    [value].flat().map((item) => [name, typeof item === 'string' ? item : JSON.stringify(item)]),
  );
  return new URLSearchParams(pairs).toString();
}

/** Sends what the typed client cannot, and returns the status with the error, if there is one. */
export async function sendRawRequest({ serverUrl, endpoint, token, input, body }: RawRequest) {
  const { method } = endpoint;
  const pathParameters = listPathParameters(endpoint);
  const fields = Object.entries(input).filter(([name]) => !pathParameters.includes(name));
  const url = serverUrl + API_PREFIX + endpoint.path.replace(/:(\w+)/g, (_, name) => input[name]);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const response = await (method === 'GET'
    ? fetch(`${url}?${formatQuery(fields)}`, { headers })
    : fetch(url, { method, headers, body: body ?? JSON.stringify(Object.fromEntries(fields)) }));
  const text = await response.text();
  return { status: response.status, error: response.ok ? undefined : JSON.parse(text).error };
}

/** Returns `request` with the JSON text `json` as the value at `path`. */
export function replaceRawField(request: RawRequest, path: string, json: string): RawRequest {
  if (request.endpoint.method === 'GET') {
    const value = JSON.parse(json);
    // A number keeps its source text, since 1e999 parses to Infinity.
    const input = replaceField(request.input, path, typeof value === 'number' ? json : value);
    return { ...request, input };
  }
  const template = JSON.stringify(replaceField(request.input, path, PLACEHOLDER));
  return { ...request, body: template.replace(`"${PLACEHOLDER}"`, () => json) };
}
