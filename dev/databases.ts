import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';

if (existsSync('.env')) process.loadEnvFile('.env');

export const databaseUrl: string =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/cake_market';

const NO_SUCH_DATABASE = '3D000';

function withName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

async function runOn(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A database can't be made or dropped from inside itself. */
function administer(url: string, statement: (name: string) => string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  return runOn(withName(url, 'postgres'), statement(name));
}

const create = (name: string): string =>
  `create database ${name} encoding 'UTF8' template template0`;

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runOn(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await administer(url, create);
  }
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the one at `DATABASE_URL`, which stays untouched. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const url = withName(databaseUrl, `cake_market_scratch_${randomBytes(6).toString('hex')}`);
  await administer(url, create);
  return { url, drop: () => administer(url, (name) => `drop database ${name}`) };
}
