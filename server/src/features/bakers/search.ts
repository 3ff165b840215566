import {
  type BakerSearch,
  type NearbyBaker,
  type Page,
  type PageQuery,
} from '@cake-market/contract';
import { MIN_UUID, readRankedCursor, toPage } from '../../platform/database/paging';
import type { Reader } from '../../platform/services';
import { publicImage } from '../media/links';
import { toBakerSummary, toDietaryBits } from './columns';
import { getSearchQuery, isRareName, type SearchRow } from './searchQuery';

const FIRST_PAGE_CURSOR = { rank: 0, sortKey: -1, id: MIN_UUID };

export function toSearchPage(reader: Reader, rows: SearchRow[], limit: number): Page<NearbyBaker> {
  return toPage(
    rows,
    limit,
    (row) => [row.rank, row.chordKm, row.userId],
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
  const cursor = search.cursor ? readRankedCursor(search.cursor) : FIRST_PAGE_CURSOR;
  const query = getSearchQuery({
    sort,
    filtersByDay: search.availableOn !== undefined,
    usesNameIndex: name !== '' && (await isRareName(reader, { lat, lon, name })),
  });
  const rows = await query(reader, {
    lat,
    lon,
    name,
    availableOn: search.availableOn,
    now: reader.clock.now(),
    dietaryBits: toDietaryBits(dietary),
    customerId,
    requireFssai: reader.settings.requireFssai,
    cursorRank: cursor.rank,
    cursorChordKm: cursor.sortKey,
    cursorId: cursor.id,
    rowLimit: limit + 1,
  });
  return toSearchPage(reader, rows, limit);
}
