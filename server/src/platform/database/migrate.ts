import { Migrator, sql, type Migration } from 'kysely';
import { migrations } from '../../../migrations';
import type { Database } from './connect';

function toMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

/** Safe to run from several processes at once: Kysely takes an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, text]) => [name, toMigration(text)] as const,
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) },
  }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
