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

export function createPool(connectionString: string, log: Pick<Logger, 'warn'>, max = 10): pg.Pool {
  const pool = new pg.Pool({ connectionString, types, max, connectionTimeoutMillis: 10 * SECOND });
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

/** Also passes the transaction's pg client to `work`, because Kysely can't run named statements. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  work: (db: Transaction<DB>, client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // Kysely releases the client when the transaction ends.
  const db = createDatabase({ connect: async () => client, end: async () => {} });
  return db.transaction().execute((transaction) => work(transaction, client));
}
