import { createClient, type ClientRequest } from '@cake-market/contract';
import { STALL_TIMEOUT, waitUntil } from '../../../dev/waitUntil';
import type { Environment } from '../environment';
import type { Random } from '../random';

const DUPLICATE_PROBABILITY = 0.1;
const DROP_PROBABILITY = 0.03;

/** Returns null if the outcome is unknown: a network error or a 5xx status. */
async function sendRequest(serverUrl: string, token: string, request: ClientRequest) {
  try {
    const response = await fetch(serverUrl + request.path, {
      ...request,
      headers: { ...request.headers, authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(STALL_TIMEOUT),
    });
    const json = response.status === 204 ? undefined : await response.json();
    return response.status >= 500 ? null : { ok: response.ok, json };
  } catch {
    return null;
  }
}

/** An API client that duplicates requests, drops responses, and retries until it has a response. */
export function createUnreliableApi(environment: Environment, token: string, random: Random) {
  const { servers, records } = environment;

  function drawFault(name: string, probability: number) {
    const isInjected = environment.areFaultsEnabled && random.drawBoolean(probability);
    if (isInjected) records.countFault(name);
    return isInjected;
  }

  async function attemptRequest(request: ClientRequest) {
    const isDuplicated =
      request.method !== 'GET' && drawFault('duplicated requests', DUPLICATE_PROBABILITY);
    const urls = isDuplicated ? servers.listUrls() : [random.drawItem(servers.listUrls())];
    records.requestCount += urls.length;
    const responses = await Promise.all(urls.map((url) => sendRequest(url, token, request)));
    // An idempotent endpoint gives both copies an equivalent response, so either one is valid.
    return drawFault('dropped responses', DROP_PROBABILITY) ? null : random.drawItem(responses);
  }

  return createClient((request) =>
    waitUntil(`${request.method} ${request.path} returns a status below 500`, () =>
      attemptRequest(request),
    ),
  );
}
