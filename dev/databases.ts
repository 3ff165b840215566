import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';

if (existsSync('.env')) process.loadEnvFile('.env');

export const databaseUrl: string =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/cake_market';

const NO_SUCH_DATABASE = '3D000';
const MAINTENANCE_DATABASE = 'postgres';

const getDatabaseName = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));
const quoteDatabaseName = (url: string): string => pg.escapeIdentifier(getDatabaseName(url));

function replaceDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export async function runStatement(
  connectionString: string,
  statement: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Connects to `MAINTENANCE_DATABASE`, because a session cannot create or drop its own database. */
async function runAdminStatement(
  url: string,
  buildStatement: (quotedName: string) => string,
): Promise<void> {
  await runStatement(
    replaceDatabaseName(url, MAINTENANCE_DATABASE),
    buildStatement(quoteDatabaseName(url)),
  );
}

const buildCreateStatement = (name: string): string =>
  `create database ${name} encoding 'UTF8' template template0`;

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await runAdminStatement(url, buildCreateStatement);
  }
}

async function isReplaceable(url: string): Promise<boolean> {
  const { rowCount } = await runStatement(url, 'select from pg_stat_user_tables');
  return rowCount === 0 && getDatabaseName(url) !== MAINTENANCE_DATABASE;
}

/**
 * Does nothing if the database has any table. `seed` fills a staging database, which then replaces
 * the empty one, so an interrupted run leaves it empty and the next run starts over.
 */
export async function seedEmptyDatabase(
  url: string,
  seed: (stagingUrl: string) => Promise<void>,
): Promise<void> {
  if (!(await isReplaceable(url))) return;
  const stagingUrl = replaceDatabaseName(url, `${getDatabaseName(url)}_demo_seed`);
  await runAdminStatement(stagingUrl, (name) => `drop database if exists ${name}`);
  await runAdminStatement(stagingUrl, buildCreateStatement);
  await seed(stagingUrl);
  // Another process may have migrated the database during `seed`.
  if (!(await isReplaceable(url))) return;
  await runAdminStatement(url, (name) => `drop database ${name} with (force)`);
  await runAdminStatement(
    stagingUrl,
    (name) => `alter database ${name} rename to ${quoteDatabaseName(url)}`,
  );
}

interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the one at `DATABASE_URL`, which stays untouched. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const url = replaceDatabaseName(
    databaseUrl,
    `cake_market_scratch_${randomBytes(6).toString('hex')}`,
  );
  await runAdminStatement(url, buildCreateStatement);
  return { url, drop: () => runAdminStatement(url, (name) => `drop database ${name}`) };
}
