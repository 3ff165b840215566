import { SECOND } from '@cake-market/contract';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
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

export const socketOptions: pg.ClientConfig = {
  connectionTimeoutMillis: 10 * SECOND,
  // Without keepalive probes, a query to an unreachable host occupies its pool slot forever.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
};

export function createPool(connectionString: string, log: Pick<Logger, 'warn'>, max = 10): pg.Pool {
  const pool = new pg.Pool({
    ...socketOptions,
    connectionString,
    types,
    max,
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
