import type { Hint } from '@cake-market/contract';
import type { Transaction } from 'kysely';
import type pg from 'pg';
import { pino, type Logger } from 'pino';
import type { Providers } from '../providers';
import type { Settings } from '../settings';
import { createDatabase, createPool, type Database } from './database/connect';
import type { DB } from './database/tables';
import { runTransaction } from './database/transactions';
import { createPublisher, type Delivery } from './live/publisher';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface Installation {
  settings: Settings;
  providers: Providers;
  clock: Clock;
}

/** What a read needs. Both `Services` and `Tx` are one. */
export interface Reader {
  db: Database;
  /** Runs prepared statements: the pool, or the client of the open transaction. */
  connection: Pick<pg.Pool, 'query'>;
  settings: Settings;
  clock: Clock;
}

/** What a single-statement write needs. On `Services`, the statement commits by itself. */
export interface Writer extends Reader {
  /** Tells these users' open apps what changed. A `Tx` defers this until its commit. */
  hint(userIds: readonly (string | null)[], ...hints: Hint[]): void;
}

/** An open transaction. It has no providers, because none may be called while locks are held. */
export interface Tx extends Writer {
  db: Transaction<DB>;
}

export interface Services extends Writer, Installation {
  pool: pg.Pool;
  log: Logger;
  transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Leaves out the other fields of an error: PostgreSQL's quote the values of the row. */
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  return { type: error.name, stack: error.stack, cause: describeError(error.cause) };
}

function toDeliveries(userIds: readonly (string | null)[], hints: Hint[]): Delivery[] {
  return userIds.filter((userId) => userId !== null).map((userId) => [userId, hints]);
}

export function createServices(installation: Installation): Services {
  const { settings, clock } = installation;
  const log = pino({ level: settings.logLevel, serializers: { err: describeError } });
  const pool = createPool(settings.databaseUrl, log);
  const db = createDatabase(pool);
  const publisher = createPublisher(pool, log);

  async function transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    let commitDeliveries: Delivery[] = [];
    try {
      return await runTransaction(pool, log, async (transaction, connection) => {
        const deliveries: Delivery[] = [];
        const hint: Tx['hint'] = (userIds, ...hints) => {
          deliveries.push(...toDeliveries(userIds, hints));
        };
        const result = await work({ db: transaction, connection, settings, clock, hint });
        commitDeliveries = deliveries;
        return result;
      });
    } finally {
      // A COMMIT whose connection was lost may have been applied, so its hints are published too.
      publisher.publish(commitDeliveries);
    }
  }

  async function close(): Promise<void> {
    await publisher.drained();
    await pool.end();
  }

  return {
    ...installation,
    db,
    pool,
    connection: pool,
    log,
    hint: (userIds, ...hints) => publisher.publish(toDeliveries(userIds, hints)),
    transact,
    close,
  };
}
