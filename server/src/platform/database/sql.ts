import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';

/** For writing an array to a jsonb column: pg would send it as a PostgreSQL array. */
export function jsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

const violationCodes = { unique: '23505', foreignKey: '23503' };

export function violates(error: unknown, kind: keyof typeof violationCodes): boolean {
  return error instanceof pg.DatabaseError && error.code === violationCodes[kind];
}
