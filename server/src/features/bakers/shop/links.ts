import { notFound, type ShopLink } from '@cake-market/contract';
import type { Reader, Tx } from '../../../platform/services';
import { renderQrPng } from './images';
import { isSlugRetired } from './retiredSlugs';
import { toBaseSlug, toSlug } from './slugs';

export const SHOP_PATH_PREFIX = '/s/';

export function formatShopUrl({ settings }: Reader, slug: string): string {
  return settings.publicUrl + SHOP_PATH_PREFIX + slug;
}

async function hasShopLink({ db }: Reader, bakerId: string): Promise<boolean> {
  const link = await db
    .selectFrom('shopLinks')
    .select('slug')
    .where('bakerId', '=', bakerId)
    .executeTakeFirst();
  return link !== undefined;
}

async function findUnusedSlug({ db }: Reader, baseSlug: string): Promise<string> {
  const links = await db
    .selectFrom('shopLinks')
    .select('slug')
    .where('slug', '^@', baseSlug)
    .execute();
  const usedSlugs = new Set(links.map((link) => link.slug));
  let slug = baseSlug;
  for (let suffix = 2; usedSlugs.has(slug) || (await isSlugRetired(db, slug)); suffix++) {
    slug = `${baseSlug}-${suffix}`;
  }
  return slug;
}

/** An existing link is kept, so that printed QR codes survive a rename. */
export async function ensureShopLink(tx: Tx, bakerId: string, businessName: string): Promise<void> {
  // Repeats only if a concurrent transaction inserted the same slug first.
  while (!(await hasShopLink(tx, bakerId))) {
    const slug = await findUnusedSlug(tx, toBaseSlug(businessName));
    await tx.db
      .insertInto('shopLinks')
      .values({ bakerId, slug })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export function resolveShopLink(
  { db }: Reader,
  requestedSlug: string,
): Promise<{ bakerId: string; slug: string }> {
  return db
    .selectFrom('shopLinks')
    .select(['bakerId', 'slug'])
    .where('slug', '=', toSlug(requestedSlug))
    .executeTakeFirstOrThrow(notFound);
}

export async function getShopLink(reader: Reader, bakerId: string): Promise<ShopLink> {
  const link = await reader.db
    .selectFrom('shopLinks')
    .select(['slug', 'isShared'])
    .where('bakerId', '=', bakerId)
    .executeTakeFirstOrThrow(notFound);
  const url = formatShopUrl(reader, link.slug);
  // Percent-encoded, because scanners guess the character set of non-ASCII bytes.
  const qrPng = await renderQrPng(encodeURI(url));
  return { ...link, url, qrPngBase64: qrPng.toString('base64') };
}

export async function markShopLinkShared(tx: Tx, bakerId: string): Promise<void> {
  await tx.db
    .updateTable('shopLinks')
    .set({ isShared: true })
    .where('bakerId', '=', bakerId)
    .execute();
  tx.hint([bakerId], ['bakers']);
}
