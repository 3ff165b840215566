import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { API_PREFIX, DAY, endpoints, HOUR } from '@cake-market/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { createOperatorImageUrl } from '../../server/src/features/support/operatorImages';
import { marketForFile } from '../support/api';
import { newCustomer } from '../support/people';
import { smallPhoto, uploadSmallPhoto } from '../support/pictures';

const parentDirectory = await mkdtemp(join(tmpdir(), 'cake-market-routes-'));
afterAll(() => rm(parentDirectory, { recursive: true }));
const webRoot = join(parentDirectory, 'web');
await mkdir(webRoot);
await writeFile(join(webRoot, 'index.html'), '<title>Cake Market</title>');
await writeFile(join(parentDirectory, 'outside.txt'), 'A file outside the web root');

const rawRoutes: string[] = [];

function recordRawRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url, schema }) => {
    const isEndpoint = Object.hasOwn(endpoints, schema?.operationId ?? '');
    if (isEndpoint || method === 'HEAD' || url.startsWith('/stand-ins/')) return;
    rawRoutes.push(`${method} ${url}`);
  });
}

subscribe('fastify.initialization', recordRawRoutes);
const market = await marketForFile({ settings: { webRoot } });
unsubscribe('fastify.initialization', recordRawRoutes);

const customer = await newCustomer(market);
const apiUrl = market.url + API_PREFIX;

const fetchStatus = async (url: string, init?: RequestInit) => (await fetch(url, init)).status;

test('the routes outside the contract are the known ones', () => {
  expect(rawRoutes.toSorted()).toEqual([
    'GET /*',
    'GET /api/v1/images/:id/:size',
    'GET /api/v1/live',
    'GET /api/v1/openapi.json',
    'GET /api/v1/operator-images/:id',
    'GET /api/v1/payments/return/:client/:orderId/:language?',
    'GET /api/v1/shops/:slug/preview.jpg',
    'GET /healthz',
    'GET /readyz',
    'GET /s/*',
    'POST /api/v1/payments/webhook',
  ]);
});

const PATH_PARAMETER = /:\w+|\*/g;

test.each(rawRoutes.filter((route) => route.match(PATH_PARAMETER)))(
  '%s answers malformed parameters without a server error',
  async (route) => {
    const [, path] = route.split(' ');
    for (const value of ['1', 'a%00.b', '%ED%A0%80', '%', '__proto__', `${'x'.repeat(5000)}.js`]) {
      const url = market.url + path.replace(PATH_PARAMETER, value);
      expect(await fetchStatus(url), value.slice(0, 20)).toBeLessThan(500);
    }
  },
);

describe.each([
  {
    kind: 'private',
    maxLifetime: 2 * DAY,
    createUrl: async () => market.url + (await customer.uploadImage({ bytes: smallPhoto })).url,
  },
  {
    kind: 'operator',
    maxLifetime: HOUR,
    createUrl: async () =>
      createOperatorImageUrl(market.services, await uploadSmallPhoto(customer)),
  },
])('$kind image URL', ({ maxLifetime, createUrl }) => {
  test('opens as signed', async () => {
    expect(await fetchStatus(await createUrl())).toBe(200);
  });

  test.each([
    ['no query', /\?.*/, ''],
    ['no signature', /&signature=.*/, ''],
    ['a truncated signature', /.$/, ''],
    ['a repeated signature', /&signature=.*/, '$&$&'],
    ['a later expiry', /expires=/, 'expires=9'],
    ['no expiry', /expires=\d+/, 'expires=never'],
  ])('is refused with %s', async (_description, pattern, replacement) => {
    expect(await fetchStatus((await createUrl()).replace(pattern, replacement))).toBe(403);
  });

  test('is refused with another image’s signature', async () => {
    const url = new URL(await createUrl());
    url.search = new URL(await createUrl()).search;
    expect(await fetchStatus(url.href)).toBe(403);
  });

  test('is refused after it expires', async () => {
    const url = await createUrl();
    market.clock.advance(maxLifetime);
    expect(await fetchStatus(url)).toBe(403);
  });
});

test('a user’s signature does not open the operator’s image route', async () => {
  const { id, url } = await customer.uploadImage({ bytes: smallPhoto });
  const { search } = new URL(url, market.url);
  expect(await fetchStatus(`${apiUrl}/operator-images/${id}${search}`)).toBe(403);
});

test.each(['/..%2Foutside.txt', '/assets/..%2F..%2Foutside.txt', '/..%252Foutside.txt'])(
  '%s does not leave the web root',
  async (path) => {
    expect(await fetchStatus(market.url + path)).toBeOneOf([400, 404]);
  },
);

test.each(['app', 'browser'])('the %s payment return page accepts only a UUID', async (client) => {
  const orderId = encodeURIComponent(`${randomUUID()}"><b>`);
  expect(await fetchStatus(`${apiUrl}/payments/return/${client}/${orderId}`)).toBe(404);
});

test.each([
  ['an empty', '', 400],
  ['an unsigned', '{"paymentRef":"sample"}', 400],
  ['an oversized', 'x'.repeat(129 * 1024), 413],
])('the payment webhook refuses %s body', async (_description, body, expectedStatus) => {
  expect(await fetchStatus(`${apiUrl}/payments/webhook`, { method: 'POST', body })).toBe(
    expectedStatus,
  );
});
