import {
  ACCOUNT_HEADER,
  createClient,
  describeProblem,
  getActiveLanguage,
  MINUTE,
  Refusal,
  SECOND,
  type Client,
  type ClientRequest,
  type ClientResponse,
  type Problem,
} from '@cake-market/contract';
import { atom } from 'jotai';
import { setOnline } from './connection';
import { store, userAtom } from './currentUser';
import { credentials, serverUrl, sessionToken } from './server';

const REQUEST_TIMEOUT = 20 * SECOND;
const UPLOAD_TIMEOUT = 3 * MINUTE;

/** Set when the server no longer knows the session. */
export const sessionEndedAtom = atom(false);

async function fetchJson(
  { method, path, headers, body }: ClientRequest,
  userId?: string,
): Promise<ClientResponse> {
  const token = sessionToken();
  const abortController = new AbortController();
  const timer = setTimeout(
    () => abortController.abort(),
    body instanceof Uint8Array ? UPLOAD_TIMEOUT : REQUEST_TIMEOUT,
  );
  try {
    const response = await fetch(serverUrl + path, {
      method,
      body,
      credentials,
      signal: abortController.signal,
      headers: {
        ...headers,
        'accept-language': getActiveLanguage(),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(userId && { [ACCOUNT_HEADER]: userId }),
      },
    });
    return { ok: response.ok, json: response.status === 204 ? undefined : await response.json() };
  } finally {
    clearTimeout(timer);
  }
}

async function sendRequest(request: ClientRequest): Promise<ClientResponse> {
  const userId = store.get(userAtom)?.id;
  const response = await fetchJson(request, userId).catch(() => undefined);
  const errorCode = (response?.json as { error?: Problem } | undefined)?.error?.code;
  // An error in any other shape came from a proxy, not from the server.
  const isServerResponse = response !== undefined && (response.ok || errorCode !== undefined);
  setOnline(isServerResponse);
  if (!isServerResponse) throw new Refusal('unreachable');
  // A response for one account must never enter the cache of the next.
  if (userId && store.get(userAtom)?.id !== userId) throw new Refusal('signed_out');
  if (userId && errorCode === 'signed_out') store.set(sessionEndedAtom, true);
  return response;
}

export const api: Client = createClient(sendRequest);

export function toProblem(error: unknown): Problem {
  if (error instanceof Refusal) return { code: error.code, params: error.params };
  console.error(error);
  return { code: 'server_fault' };
}

/** Returns the message that the user sees for `error`. */
export function describeError(error: unknown): string {
  return describeProblem(toProblem(error));
}
