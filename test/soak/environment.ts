import { createScratchDatabase } from '../../dev/databases';
import { createDatabase, createPool } from '../../server/src/platform/database/connect';
import { startRazorpayMock } from '../support/razorpayMock';
import type { SoakOptions } from './options';
import { createRecords } from './records';
import { createServerPool } from './serverPool';

export const COMMISSION_PERCENT = 10;
export const SWEEP_INTERVAL = 1000;

/** Creates the database, the provider and the server pool. No server is running yet. */
export async function createEnvironment(options: SoakOptions, onCrash: (error: Error) => void) {
  const provider = await startRazorpayMock();
  const database = await createScratchDatabase();
  const pool = createPool(database.url, console, 4);
  const variables = {
    DATABASE_URL: database.url,
    // Appears only in return URLs, which no client follows.
    PUBLIC_URL: 'https://cakes.example',
    LOG_LEVEL: 'warn',
    REQUESTS_PER_MINUTE: '1000000',
    COMMISSION_PERCENT: String(COMMISSION_PERCENT),
    SWEEP_INTERVAL_MS: String(SWEEP_INTERVAL),
    ...provider.variables,
  };
  const servers = createServerPool(variables, onCrash);

  return {
    ...options,
    provider,
    servers,
    pool,
    db: createDatabase(pool),
    records: createRecords(),
    areFaultsEnabled: false,
    async close() {
      await servers.close();
      await Promise.all([provider.close(), pool.end()]);
      await database.drop();
    },
  };
}

export type Environment = Awaited<ReturnType<typeof createEnvironment>>;
