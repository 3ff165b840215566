import { createPool } from '../src/platform/database/connect';

/** Exits with a one-line message, instead of a stack trace, if the database is unusable. */
export async function exitUnlessDatabaseUsable(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, console);
  try {
    const { rows } = await pool.query<{ server_encoding: string }>('show server_encoding');
    const encoding = rows[0]?.server_encoding;
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, expected UTF8`);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`Cannot use the database at DATABASE_URL: ${message || code}`);
    process.exit(1);
  }
  await pool.end();
}
