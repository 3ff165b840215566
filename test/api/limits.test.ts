import { randomUUID } from 'node:crypto';
import {
  API_PREFIX,
  endpoints,
  MAX_DESIGNS_PER_CUSTOMER,
  scheduleLimits,
  type Endpoint,
} from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { httpClient } from '../../dev/httpClient';
import { MAX_SESSIONS_PER_ACCOUNT } from '../../server/src/features/accounts/sessions';
import { MAX_REVISIONS_PER_DESIGN } from '../../server/src/features/designs/limits';
import { defaultSettings } from '../../server/src/settings';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { windowIn } from '../support/journey';
import { newBaker, newCustomer, newPerson, PASSWORD } from '../support/people';
import { saveSampleOutsideOrder } from '../support/schedule';

const { requestsPerMinute } = defaultSettings;
const market = await marketForFile({
  settings: { requestsPerMinute, trustedProxies: ['127.0.0.1'] },
});
const { db } = market.services;
const apiUrl = market.url + API_PREFIX;

/** Copies a row until there are `totalCount`, which is faster than as many requests. */
async function duplicateRow(table: 'designs' | 'outsideOrders', id: string, totalCount: number) {
  const row = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const copies = Array.from({ length: totalCount - 1 }, () => ({ ...row, id: randomUUID() }));
  await db.insertInto(table).values(copies).execute();
}

describe('request rate', () => {
  const PREVIEW_REQUESTS_PER_HOUR = 20;
  const requestPreviews = (customer) => customer.generatePreviews({ id: randomUUID() });

  async function createRateLimitedCustomer() {
    const customer = await newCustomer(market);
    for (let count = 0; count < PREVIEW_REQUESTS_PER_HOUR; count++) {
      await expectRefusal(requestPreviews(customer), 'not_found');
    }
    return customer;
  }

  async function getRemainingRequests(clientAddress: string) {
    const response = await fetch(`${apiUrl}/site`, {
      headers: { 'x-forwarded-for': clientAddress },
    });
    return Number(response.headers.get('x-ratelimit-remaining'));
  }

  test('every write endpoint has an hourly limit', async () => {
    const callers = {
      customer: await newCustomer(market),
      baker: await newBaker(market),
      delivery: await newPerson(market, 'delivery'),
    };
    const writes = Object.values<Endpoint>(endpoints).filter(({ method }) => method !== 'GET');
    for (const { method, path, access } of writes) {
      const token = access === 'public' ? '' : callers[access[0]].token;
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      // The body is invalid, so the request is counted and changes nothing.
      const response = await fetch(apiUrl + path, { method, headers, body: '{' });
      const windowSeconds = Number(response.headers.get('x-ratelimit-reset'));
      expect(windowSeconds, `${method} ${path}`).toBeGreaterThan(60);
    }
  });

  test('a request above the limit is told how long to wait', async () => {
    await expect(requestPreviews(await createRateLimitedCustomer())).rejects.toMatchObject({
      code: 'too_many_tries',
      params: { minutes: 60 },
    });
  });

  test('an exhausted limit does not affect another account at the same address', async () => {
    await createRateLimitedCustomer();
    await expectRefusal(requestPreviews(await newCustomer(market)), 'not_found');
  });

  test('an exhausted limit does not affect another endpoint', async () => {
    const customer = await createRateLimitedCustomer();
    expect(await customer.updateMe({ name: 'Sample' })).toMatchObject({ name: 'Sample' });
  });

  test('IPv6 addresses are counted by their /64 prefix', async () => {
    expect(await getRemainingRequests('2001:db8:0:1::1')).toBe(requestsPerMinute - 1);
    expect(await getRemainingRequests('2001:db8:0:1::2')).toBe(requestsPerMinute - 2);
    expect(await getRemainingRequests('2001:db8:0:2::1')).toBe(requestsPerMinute - 1);
  });
});

test('a sign-in above the session limit ends only the least recently used session', async () => {
  const customer = await newCustomer(market);
  const newerSessions = [];
  while (newerSessions.length < MAX_SESSIONS_PER_ACCOUNT) {
    const { token } = await market.visitor.login({ email: customer.email, password: PASSWORD });
    newerSessions.push(httpClient(market.url, token));
  }
  await expectRefusal(customer.getMe(), 'signed_out');
  for (const session of newerSessions) expect((await session.getMe()).id).toBe(customer.id);
});

describe('designs', () => {
  async function createCustomerAtLimit() {
    const customer = await newCustomer(market);
    const { id } = await customer.saveDesign({ id: randomUUID() });
    await duplicateRow('designs', id, MAX_DESIGNS_PER_CUSTOMER);
    return { customer, id };
  }

  test('a new design above the limit is refused', async () => {
    const { customer } = await createCustomerAtLimit();
    await expectRefusal(customer.saveDesign({ id: randomUUID() }), 'design_limit_reached');
  });

  test('a design can be edited at the limit', async () => {
    const { customer, id } = await createCustomerAtLimit();
    expect(await customer.saveDesign({ id, flavor: 'Mango' })).toMatchObject({ flavor: 'Mango' });
  });

  test('deleting a design allows a new one', async () => {
    const { customer, id } = await createCustomerAtLimit();
    await customer.deleteDesign({ id });
    expect(await customer.saveDesign({ id: randomUUID() })).toMatchObject({ status: 'draft' });
  });

  test('only the newest revisions are stored', async () => {
    const customer = await newCustomer(market);
    const id = randomUUID();
    const revisions = Array.from({ length: MAX_REVISIONS_PER_DESIGN + 1 }, () => randomUUID());
    for (const revision of revisions) await customer.saveDesign({ id, revision });
    const rows = await db
      .selectFrom('designRevisions')
      .select('revision')
      .where('designId', '=', id)
      .execute();
    expect(new Set(rows.map((row) => row.revision))).toEqual(new Set(revisions.slice(1)));
  });
});

describe('outside orders', () => {
  const deliveryAt = windowIn(market, 3);

  async function createBakerAtLimit() {
    const baker = await newBaker(market);
    const { id } = await saveSampleOutsideOrder(baker, { deliveryAt });
    await duplicateRow('outsideOrders', id, scheduleLimits.outsideOrdersPerDay);
    return { baker, id };
  }

  test('a new order above the day’s limit is refused', async () => {
    const { baker } = await createBakerAtLimit();
    await expectRefusal(
      saveSampleOutsideOrder(baker, { deliveryAt }),
      'outside_order_limit_reached',
    );
  });

  test('an order can be edited at the limit', async () => {
    const { baker, id } = await createBakerAtLimit();
    const order = await saveSampleOutsideOrder(baker, { id, deliveryAt, flavor: 'Mango' });
    expect(order.flavor).toBe('Mango');
  });

  test('a date more than two years ahead is refused', async () => {
    const fields = { deliveryAt: windowIn(market, scheduleLimits.overrideHorizonDays + 2) };
    await expectFieldRefusal(
      saveSampleOutsideOrder(await newBaker(market), fields),
      'deliveryAt',
      'day_out_of_range',
    );
  });
});
