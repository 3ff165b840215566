import {
  sql,
  type Expression,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
} from 'kysely';
import type { Database } from '../../../platform/database/connect';
import type { DB } from '../../../platform/database/tables';

function hashSlug(slug: string | Expression<string>): RawBuilder<Buffer> {
  return sql`sha256(convert_to(${slug}, 'UTF8'))`;
}

/** Reserves an erased baker's slug, so that her printed QR codes never open another shop. */
export function buildSlugRetirement(
  db: Database,
  bakerId: string,
): InsertQueryBuilder<DB, 'retiredShopSlugs', InsertResult> {
  const slugHash = db
    .selectFrom('shopLinks')
    .select((eb) => hashSlug(eb.ref('slug')).as('slugHash'))
    .where('bakerId', '=', bakerId);
  return db.insertInto('retiredShopSlugs').columns(['slugHash']).expression(slugHash);
}

export async function isSlugRetired(db: Database, slug: string): Promise<boolean> {
  const row = await db
    .selectFrom('retiredShopSlugs')
    .select('slugHash')
    .where('slugHash', '=', hashSlug(slug))
    .executeTakeFirst();
  return row !== undefined;
}
