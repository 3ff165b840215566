import type { Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createDatabase } from './connect';
import type { DB } from './tables';

/** Also receives the transaction's pg client, because Kysely can't run named statements. */
type TransactionWork<Result> = (db: Transaction<DB>, client: pg.PoolClient) => Promise<Result>;

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

async function attemptTransaction<Result>(
  pool: pg.Pool,
  work: TransactionWork<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // Kysely releases the client when the transaction ends.
  const db = createDatabase({ connect: async () => client, end: async () => {} });
  return db.transaction().execute((transaction) => work(transaction, client));
}

/**
 * Retries a deadlock victim, so `work` must have no effect outside the database. The lock order
 * can't prevent every deadlock: foreign key checks and multi-row updates lock implicitly.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  log: Pick<Logger, 'warn'>,
  work: TransactionWork<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(pool, work);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
      log.warn({ err: error, attemptCount }, 'Retrying a deadlocked transaction');
    }
  }
}
