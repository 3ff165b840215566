import { mapValues } from 'es-toolkit/object';
import { Migrator, sql, type Migration, type MigrationProvider } from 'kysely';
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
  const provider: MigrationProvider = {
    getMigrations: async () => mapValues(migrations, toMigration),
  };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
