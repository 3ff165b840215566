import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { DB } from './tables';

/**
 * The condition of an UPDATE that locks the rows of `ids` and skips locked ones, so concurrent
 * callers get disjoint rows. `array` runs the query once. With `in`, a rescan can exceed its LIMIT.
 */
export function claimRows<Table extends keyof DB>(
  ids: SelectQueryBuilder<DB, Table, { id: string }>,
): RawBuilder<boolean> {
  return sql`id = any(array${ids.forNoKeyUpdate().skipLocked()})`;
}
