import {
  type BakerSearch,
  type NearbyBaker,
  type Page,
  type PageQuery,
} from '@cake-market/contract';
import { MIN_UUID, readCursor, toPage } from '../../platform/database/paging';
import type { Reader } from '../../platform/services';
import { publicImage } from '../media/links';
import { toBakerSummary, toDietaryBits } from './columns';
import { dayFilteredSearchQueries, searchQueries, type SearchRow } from './searchQuery';

const FIRST_PAGE_CURSOR = { sortKey: -1, id: MIN_UUID };

export function toSearchPage(reader: Reader, rows: SearchRow[], limit: number): Page<NearbyBaker> {
  return toPage(
    rows,
    limit,
    (row) => [row.sortKey, row.userId],
    (row) => ({
      ...toBakerSummary(row),
      distanceKm: row.distanceKm,
      fromPriceMinor: row.fromPriceMinor,
      photos: row.imageIds.map((imageId) => publicImage(reader, imageId)),
    }),
  );
}

export async function searchBakers(
  reader: Reader,
  customerId: string,
  search: BakerSearch & PageQuery,
): Promise<Page<NearbyBaker>> {
  const { lat, lon, limit, dietary = [], businessName: name = '', sort = 'distance' } = search;
  const cursor = search.cursor ? readCursor(search.cursor) : FIRST_PAGE_CURSOR;
  const queries = search.availableOn ? dayFilteredSearchQueries : searchQueries;
  // A name rarely fills a page, and reading every ring would scan the inner ones repeatedly.
  const order = name && sort === 'distance' ? 'unbandedDistance' : sort;
  const rows = await queries[order](reader, {
    lat,
    lon,
    name,
    availableOn: search.availableOn,
    now: reader.clock.now(),
    dietaryBits: toDietaryBits(dietary),
    customerId,
    requireFssai: reader.settings.requireFssai,
    cursorSortKey: cursor.sortKey,
    cursorId: cursor.id,
    rowLimit: limit + 1,
  });
  return toSearchPage(reader, rows, limit);
}
