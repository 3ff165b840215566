import { createClient, type Client } from '@cake-market/contract';

/** The API as one person, or as nobody, for the demo data and the tests. */
export function httpClient(serverUrl: string, token?: string): Client {
  return createClient(async ({ path, headers, ...request }) => {
    const response = await fetch(serverUrl + path, {
      ...request,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
    });
    return { ok: response.ok, json: response.status === 204 ? undefined : await response.json() };
  });
}
