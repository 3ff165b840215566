import { mapValues } from 'es-toolkit/object';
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

function createMigrator(db: Database): Migrator {
  return new Migrator({
    db,
    provider: { getMigrations: async () => mapValues(migrations, toMigration) },
  });
}

/** Safe to run from several processes at once: Kysely takes an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  const { error } = await createMigrator(db).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}

export async function hasPendingMigrations(db: Database): Promise<boolean> {
  const states = await createMigrator(db).getMigrations();
  return states.some(({ executedAt }) => !executedAt);
}
