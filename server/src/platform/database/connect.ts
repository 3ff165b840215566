import { SECOND } from '@cake-market/contract';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './tables';

export type Database = Kysely<DB>;

const types = new pg.TypeOverrides();
// Counts and sums of paise stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);
// By default a date becomes midnight in the server's zone, which shifts the day.
types.setTypeParser(pg.types.builtins.DATE, String);

/** Without it, a host that disappears mid-transaction holds its row locks until TCP times out. */
const SESSION_SETUP = "set idle_in_transaction_session_timeout = '30s'";

export function createPool(connectionString: string, log: Pick<Logger, 'warn'>, max = 10): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    max,
    connectionTimeoutMillis: 10 * SECOND,
    // Without keepalive probes, a query to an unreachable host occupies its pool slot forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    onConnect: (client): unknown => client.query(SESSION_SETUP),
  });
  // Without both listeners a dropped connection ends the process.
  const onError = (error: Error): void => log.warn(`Lost a database connection: ${error.message}`);
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [camelCasePlugin] });
}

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
