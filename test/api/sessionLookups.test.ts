import { randomUUID } from 'node:crypto';
import { API_PREFIX } from '@cake-market/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { marketForFile } from '../support/api';
import { newCustomer } from '../support/people';

const requestsPerMinute = 10;
const market = await marketForFile({
  settings: { requestsPerMinute, trustedProxies: ['127.0.0.1'] },
});

/** `clientAddress` is only the value of the X-Forwarded-For header. */
function sendRequest(clientAddress: string, token: string, path = '/me') {
  const headers = { authorization: `Bearer ${token}`, 'x-forwarded-for': clientAddress };
  return fetch(market.url + API_PREFIX + path, { headers });
}

/** Sends one request more than the limit, and returns the statuses of the first and the last. */
async function exceedLimit(send: () => Promise<Response>) {
  const statuses = [];
  while (statuses.length <= requestsPerMinute) statuses.push((await send()).status);
  return [statuses.at(0), statuses.at(-1)];
}

test('invented tokens are limited by address', async () => {
  expect(await exceedLimit(() => sendRequest('192.0.2.1', randomUUID()))).toEqual([401, 429]);
});

test('altered copies of a real token are limited by address', async () => {
  const { token } = await newCustomer(market);
  const statuses = await exceedLimit(() => sendRequest('192.0.2.2', `${token}.${randomUUID()}`));
  expect(statuses).toEqual([401, 429]);
});

test('a revoked token is limited', async () => {
  const customer = await newCustomer(market);
  await customer.logout({});
  expect(await exceedLimit(() => sendRequest('192.0.2.3', customer.token))).toEqual([401, 429]);
});

test('requests in the wrong role are limited', async () => {
  const { token } = await newCustomer(market);
  expect(await exceedLimit(() => sendRequest('192.0.2.4', token, '/earnings'))).toEqual([403, 429]);
});

test('a request above the limit does not reach the database', async () => {
  await exceedLimit(() => sendRequest('192.0.2.5', randomUUID()));
  const querySpy = vi.spyOn(market.services.pool, 'query');
  onTestFinished(() => querySpy.mockRestore());
  await sendRequest('192.0.2.5', randomUUID());
  expect(JSON.stringify(querySpy.mock.calls)).not.toContain('sessions');
});

test('invented tokens do not lock out a signed-in user at the same address', async () => {
  const { token } = await newCustomer(market);
  await exceedLimit(() => sendRequest('192.0.2.6', randomUUID()));
  expect((await sendRequest('192.0.2.6', token)).status).toBe(200);
});

test('a session outlives a change of the secret key', async () => {
  const { token } = await newCustomer(market);
  await market.whileDown(() => (market.services.settings.secretKey = 'another key for the tests'));
  expect((await sendRequest('192.0.2.7', token)).status).toBe(200);
});
