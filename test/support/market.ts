import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAdjustableClock } from '../../dev/adjustableClock';
import { createScratchDatabase } from '../../dev/databases';
import { httpClient } from '../../dev/httpClient';
import { startStandIns, type StandIns } from '../../dev/stand-ins';
import type { Providers } from '../../server/src/providers';
import { createServer } from '../../server/src/server';
import { defaultSettings, type Settings } from '../../server/src/settings';

export interface MarketOptions {
  settings?: Partial<Settings>;
  providers?: Partial<Providers>;
  /** Fills the database before the server starts. */
  seed?: (databaseUrl: string, standIns: StandIns) => Promise<void>;
}

/** The real server on a port and a database of its own. Sweeps run only when a test asks. */
export async function startMarket(options: MarketOptions = {}) {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'cake-market-'));
  const standIns = await startStandIns(mediaDir);
  await options.seed?.(database.url, standIns);
  const clock = createAdjustableClock();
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
