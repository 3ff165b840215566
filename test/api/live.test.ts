import { once } from 'node:events';
import { ClientEvent, CLOSE_SIGNED_OUT, LIVE_PATH } from '@cake-market/contract';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { httpClient } from '../../dev/httpClient';
import {
  CLOSE_TRY_AGAIN_LATER,
  MAX_SOCKETS_PER_ACCOUNT,
} from '../../server/src/platform/live/limits';
import { createServer } from '../../server/src/server';
import { listenAs, marketForFile } from '../support/api';
import { orderIn } from '../support/journey';
import { runOperator } from '../support/operator';
import { newBaker, newCustomer, newRider } from '../support/people';
import { createJob } from '../support/staff';

const market = await marketForFile();

test('a hint reaches its user, from another server process too, and nobody else', async () => {
  const { settings, providers, clock } = market.services;
  const second = await createServer({ settings, providers, clock });
  onTestFinished(() => second.close());
  const secondUrl = await second.http.listen({ host: '127.0.0.1', port: 0 });
  const [customer, stranger] = [await newCustomer(market), await newCustomer(market)];
  const [hers, theirs] = [await listenAs(market, customer), await listenAs(market, stranger)];
  await customer.updateMe({ name: 'Settles the hints of signing up' });
  await expect.poll(() => hers.hints.length).toBeGreaterThan(0);
  hers.hints.length = theirs.hints.length = 0;

  await httpClient(secondUrl, customer.token).updateMe({ name: 'Sample' });
  await expect.poll(() => hers.hints).toEqual([['me']]);
  expect(theirs.hints).toEqual([]);
});

test('signing out closes the socket', async () => {
  const customer = await newCustomer(market);
  const { socket } = await listenAs(market, customer);
  const closed = once(socket, 'close');
  await customer.logout({});
  expect((await closed)[0]).toBe(CLOSE_SIGNED_OUT);
});

test('a cookie opens a socket only from our own pages', async () => {
  const { token } = await newCustomer(market);
  const greet = async (origin) => {
    const socket = new WebSocket(market.url + LIVE_PATH, {
      origin,
      headers: { cookie: `session=${token}` },
    });
    onTestFinished(() => socket.terminate());
    await once(socket, 'open');
    socket.send('{"type":"hello"}');
    return String((await Promise.race([once(socket, 'message'), once(socket, 'close')]))[0]);
  };
  expect(await greet(market.url)).toBe('{"type":"ready"}');
  expect(await greet('https://elsewhere.example')).toBe(String(CLOSE_SIGNED_OUT));
});

test('when the server stops hearing hints, apps are made to catch up', async () => {
  const customer = await newCustomer(market);
  const closed = once((await listenAs(market, customer)).socket, 'close');
  await market.services.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen hints'`,
  );
  await closed;
  const { hints } = await listenAs(market, customer);
  await customer.updateMe({ name: 'Sample' });
  await expect.poll(() => hints).toEqual([['me']]);
});

describe('client events', () => {
  const CLOSE_ABNORMAL = 1006;
  const PING = '{"type":"ping"}';
  const formatHello = (token?: string) => JSON.stringify({ type: 'hello', token });

  /** Returns the close code, and the types of the events that arrived before it. */
  async function sendUntilClosed(...messages: string[]) {
    const socket = new WebSocket(market.url + LIVE_PATH);
    const eventTypes = [];
    socket.on('message', (data: Buffer) => eventTypes.push(JSON.parse(data.toString()).type));
    await once(socket, 'open');
    for (const message of messages) socket.send(message);
    const [closeCode] = await once(socket, 'close');
    return { closeCode, eventTypes };
  }

  async function expectHelloRefused(token: string | undefined, closeCode = CLOSE_SIGNED_OUT) {
    expect(await sendUntilClosed(formatHello(token))).toEqual({ closeCode, eventTypes: [] });
  }

  test('hello and ping are the only ones', () => {
    const eventTypes = ClientEvent.get('type').distribute((branch) => branch.expression);
    expect(eventTypes).toEqual(['"hello"', '"ping"']);
  });

  test('hello without a token is refused', () => expectHelloRefused(undefined));

  test('hello with a revoked session is refused', async () => {
    const customer = await newCustomer(market);
    await customer.logout({});
    await expectHelloRefused(customer.token);
  });

  test('hello from a suspended account is refused', async () => {
    const customer = await newCustomer(market);
    await runOperator(market, 'accounts', 'suspend', customer.email);
    await expectHelloRefused(customer.token);
  });

  test('hello above the account’s socket limit is refused', async () => {
    const customer = await newCustomer(market);
    for (let count = 0; count < MAX_SOCKETS_PER_ACCOUNT; count++) await listenAs(market, customer);
    await expectHelloRefused(customer.token, CLOSE_TRY_AGAIN_LATER);
  });

  test.each([
    ['a ping before hello', PING],
    ['truncated JSON', '{"type":'],
    ['an unknown type', '{"type":"subscribe"}'],
    ['a token of the wrong type', '{"type":"hello","token":{}}'],
    ['nested arrays', '['.repeat(500) + ']'.repeat(500)],
  ])('%s terminates the socket', async (_description, message) => {
    expect(await sendUntilClosed(message)).toEqual({ closeCode: CLOSE_ABNORMAL, eventTypes: [] });
  });

  test('hello with a random JSON value as its token is never answered', async () => {
    const property = fc.asyncProperty(fc.json({ stringUnit: 'binary' }), async (json) => {
      const { eventTypes } = await sendUntilClosed(`{"type":"hello","token":${json}}`);
      expect(eventTypes).toEqual([]);
    });
    await fc.assert(property, { numRuns: 25 });
  });

  test('a valid hello above 1 kB is not answered', async () => {
    const { token } = await newCustomer(market);
    const { eventTypes } = await sendUntilClosed(formatHello(token).padEnd(1025));
    expect(eventTypes).toEqual([]);
  });

  test('a second hello cannot switch accounts', async () => {
    const { socket } = await listenAs(market, await newCustomer(market));
    socket.send(formatHello((await newCustomer(market)).token));
    expect((await once(socket, 'close'))[0]).toBe(CLOSE_ABNORMAL);
  });

  test('a ping flood terminates the socket', async () => {
    const { token } = await newCustomer(market);
    const pings = Array.from({ length: 200 }, () => PING);
    expect((await sendUntilClosed(formatHello(token), ...pings)).closeCode).toBe(CLOSE_ABNORMAL);
  });
});

test('suspension closes an open socket', async () => {
  const customer = await newCustomer(market);
  const closed = once((await listenAs(market, customer)).socket, 'close');
  await runOperator(market, 'accounts', 'suspend', customer.email);
  expect((await closed)[0]).toBe(CLOSE_SIGNED_OUT);
});

describe('order hints', () => {
  /** Hints arrive in order, so a sentinel hint marks the end of all earlier ones. */
  async function recordHints(person, action: () => Promise<unknown>) {
    const { hints } = await listenAs(market, person);
    async function drainHints() {
      market.services.hint([person.id], ['site']);
      await expect.poll(() => hints).toContainEqual(['site']);
      return hints.splice(0).filter(([topic]) => topic !== 'site');
    }
    await drainHints();
    await action();
    return drainHints();
  }

  test('do not reach another baker', async () => {
    const stranger = await newBaker(market);
    expect(await recordHints(stranger, () => orderIn(market, 'delivered'))).toEqual([]);
  });

  test('do not reach a former rider', async () => {
    const { baker, rider, orderId } = await createJob(market, 'confirmed');
    await baker.assignRider({ orderId, riderId: (await newRider(market, baker)).id });
    const startBaking = () => baker.moveOrder({ id: orderId, status: 'baking' });
    expect(await recordHints(rider, startBaking)).toEqual([]);
  });
});
