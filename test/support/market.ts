import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/databases';
import { httpClient } from '../../dev/httpClient';
import { startStandIns } from '../../dev/stand-ins';
import type { Providers } from '../../server/src/providers';
import { createServer } from '../../server/src/server';
import { defaultSettings, type Settings } from '../../server/src/settings';

export interface MarketOptions {
  settings?: Partial<Settings>;
  providers?: Partial<Providers>;
}

/** Runs like a real clock, and can be put forward. */
function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (moment: Date | string) => void (offset = new Date(moment).getTime() - Date.now()),
  };
}

/** The real server on a port and a database of its own. Sweeps run only when a test asks. */
export async function startMarket(options: MarketOptions = {}) {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'cake-market-'));
  const standIns = await startStandIns(mediaDir);
  const clock = createClock();
  const providers = { ...standIns.providers, ...options.providers };
  const settings: Settings = {
    ...defaultSettings,
    databaseUrl: database.url,
    publicUrl: '',
    secretKey: 'a key that only the tests use',
    logLevel: 'error',
    requestsPerMinute: 1_000_000,
    mapTiles: null,
    ...options.settings,
  };

  async function listen(port: number) {
    const started = await createServer({ settings, providers, clock });
    await started.http.register(standIns.pages);
    settings.publicUrl = await started.http.listen({ host: '127.0.0.1', port });
    return started;
  }

  let server = await listen(0);
  const url = settings.publicUrl;

  return {
    url,
    clock,
    standIns,
    mediaDir,
    visitor: httpClient(url),
    get services() {
      return server.services;
    },
    sweep: () => server.sweep(),
    async whileDown(work: () => unknown) {
      await server.close();
      try {
        await work();
      } finally {
        server = await listen(Number(new URL(url).port));
      }
    },
    async close() {
      await server.close();
      await standIns.close();
      await database.drop();
      await rm(mediaDir, { recursive: true });
    },
  };
}

export type Market = Awaited<ReturnType<typeof startMarket>>;
