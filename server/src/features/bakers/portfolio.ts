import {
  bakerLimits,
  notFound,
  Refusal,
  type Page,
  type PageQuery,
  type PortfolioItem,
} from '@cake-market/contract';
import { fetchPageByTime, mapPage } from '../../platform/database/paging';
import type { Reader, Tx } from '../../platform/services';
import { releaseImages, requireOwnImage } from '../media/images';
import { publicImage } from '../media/links';
import { lockBaker } from './profiles';

function toPortfolioItem(reader: Reader, row: { imageId: string; caption: string }): PortfolioItem {
  return { id: row.imageId, image: publicImage(reader, row.imageId), caption: row.caption };
}

export async function listPortfolio(
  reader: Reader,
  { bakerId, ...page }: PageQuery & { bakerId: string },
): Promise<Page<PortfolioItem>> {
  const query = reader.db
    .selectFrom('portfolioItems')
    .select(['imageId', 'caption', 'createdAt'])
    .where('bakerId', '=', bakerId);
  const rowPage = await fetchPageByTime(query, page, {
    timeColumn: 'createdAt',
    idColumn: 'imageId',
    direction: 'desc',
  });
  return mapPage(rowPage, (row) => toPortfolioItem(reader, row));
}

/** An omitted `caption` keeps the stored one, so a retried upload doesn't clear it. */
export async function savePortfolioItem(
  tx: Tx,
  bakerId: string,
  { imageId, caption }: { imageId: string; caption?: string },
): Promise<PortfolioItem> {
  // The lock serialises the count and the insert across parallel requests.
  await lockBaker(tx, bakerId);
  await requireOwnImage(tx, bakerId, imageId);
  const items = await tx.db
    .selectFrom('portfolioItems')
    .select(['imageId', 'caption'])
    .where('bakerId', '=', bakerId)
    .execute();
  const storedItem = items.find((item) => item.imageId === imageId);
  if (!storedItem && items.length >= bakerLimits.portfolio) {
    throw new Refusal('portfolio_full', { max: bakerLimits.portfolio });
  }

  const item = { imageId, caption: caption ?? storedItem?.caption ?? '' };
  await tx.db
    .insertInto('portfolioItems')
    .values({ ...item, bakerId, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.column('imageId').doUpdateSet({ caption: item.caption }))
    .execute();
  tx.hint([bakerId], ['bakers', bakerId]);
  return toPortfolioItem(tx, item);
}

export async function deletePortfolioItem(tx: Tx, bakerId: string, imageId: string): Promise<void> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('portfolioItems')
    .where('imageId', '=', imageId)
    .where('bakerId', '=', bakerId)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw notFound();
  await releaseImages(tx, [imageId]);
  tx.hint([bakerId], ['bakers', bakerId]);
}
