import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import type { Market } from './market';

/** Runs `statement` in a transaction, and returns the function that commits it. */
async function holdLock(market: Market, statement: string, values: string[] = []) {
  const client = new pg.Client(market.services.settings.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('commit');
}

/** Blocks writes to the table until the returned function is called. */
export function lockTable(market: Market, tableName: string) {
  return holdLock(market, `lock table ${tableName} in exclusive mode`);
}

/** Blocks writes to the row until the returned function is called. */
export function lockRow(market: Market, tableName: string, id: string) {
  return holdLock(market, `select from ${tableName} where id = $1 for update`, [id]);
}

async function countBlockedStatements(market: Market) {
  const { rowCount } = await market.services.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Resolves when `statementCount` statements are waiting for a lock, or when `request` settles. */
export async function waitUntilBlocked(
  market: Market,
  statementCount: number,
  request: Promise<unknown>,
) {
  let isSettled = false;
  void Promise.allSettled([request]).then(() => (isSettled = true));
  await expect
    .poll(async () => isSettled || (await countBlockedStatements(market)) >= statementCount)
    .toBe(true);
}
