import { once } from 'node:events';
import { LIVE_PATH, type Hint, type ProblemCode } from '@cake-market/contract';
import { afterAll, expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { startMarket, type MarketOptions } from './market';

/** A server for one test file. */
export async function marketForFile(options?: MarketOptions) {
  const market = await startMarket(options);
  afterAll(() => market.close());
  return market;
}

export function expectRefusal(call: Promise<unknown>, code: ProblemCode) {
  return expect(call).rejects.toMatchObject({ code });
}

export function expectFieldRefusal(call: Promise<unknown>, field: string, code: ProblemCode) {
  return expect(call).rejects.toMatchObject({ fields: { [field]: { code } } });
}

/** Waits for all `requests`, and returns the error codes of those that were rejected. */
export async function listErrorCodes(requests) {
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
}

/** Opens a person's socket and collects the hints that arrive on it. */
export async function listenAs(market: { url: string }, { token }: { token: string }) {
  const socket = new WebSocket(market.url + LIVE_PATH);
  onTestFinished(() => socket.terminate());
  const hints: Hint[] = [];
  socket.on('message', (data: Buffer) => hints.push(...(JSON.parse(data.toString()).hints ?? [])));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', token }));
  await once(socket, 'message');
  return { socket, hints };
}
