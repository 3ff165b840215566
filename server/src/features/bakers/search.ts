import {
  SEARCH_RADIUS_KM,
  type BakerSearch,
  type NearbyBaker,
  type Page,
  type PageQuery,
  type Point,
} from '@cake-market/contract';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Reader } from '../../platform/services';
import { publicImage } from '../media/links';
import { toBakerSummary, toDietaryBits } from './columns';
import {
  dayFilteredSearchQueries,
  searchQueries,
  type BoundingBox,
  type SearchRow,
} from './searchQuery';

/** Rounded down from 111.195, so that a bounding box always contains its circle. */
const KM_PER_DEGREE = 111;
const RADIUS_INCREMENTS_KM = [2, 7];
const FIRST_PAGE_CURSOR = { sortKey: -1, id: '00000000-0000-0000-0000-000000000000' };

function getBoundingBox({ lat, lon }: Point, radiusKm: number): BoundingBox {
  const latDelta = radiusKm / KM_PER_DEGREE;
  const lonDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  return {
    minLat: lat - latDelta,
    maxLat: lat + latDelta,
    minLon: lon - lonDelta,
    maxLon: lon + lonDelta,
  };
}

/** In a dense city the smallest radius fills a page, and reads a fraction of the index. */
function getIncreasingRadii(cursorDistanceKm: number): number[] {
  const radii = RADIUS_INCREMENTS_KM.map((increment) => Math.max(cursorDistanceKm, 0) + increment);
  return [...radii.filter((radiusKm) => radiusKm < SEARCH_RADIUS_KM), SEARCH_RADIUS_KM];
}

export async function searchBakers(
  reader: Reader,
  customerId: string,
  search: BakerSearch & PageQuery,
): Promise<Page<NearbyBaker>> {
  const { lat, lon, limit, dietary = [], businessName: name = '', sort = 'distance' } = search;
  const cursor = search.cursor ? readCursor(search.cursor) : FIRST_PAGE_CURSOR;
  const queries = search.availableOn ? dayFilteredSearchQueries : searchQueries;
  // Other sorts must rank the whole area, and a name rarely matches a full page.
  const radii =
    sort === 'distance' && !name ? getIncreasingRadii(cursor.sortKey) : [SEARCH_RADIUS_KM];

  let rows: SearchRow[] = [];
  for (const maxDistanceKm of radii) {
    rows = await queries[sort](reader, {
      ...getBoundingBox(search, maxDistanceKm),
      lat,
      lon,
      maxDistanceKm,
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
    if (rows.length > limit) break;
  }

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
