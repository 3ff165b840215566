import { once } from 'node:events';
import { CLOSE_SIGNED_OUT, LIVE_PATH } from '@cake-market/contract';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { httpClient } from '../../dev/httpClient';
import { createServer } from '../../server/src/server';
import { listenAs, marketForFile } from '../support/api';
import { newCustomer } from '../support/people';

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
