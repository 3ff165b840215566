import { CARD_PHOTO_COUNT, priceRange, type BakerSort, type Point } from '@cake-market/contract';
import { sql, type RawBuilder } from 'kysely';
import { prepared } from '../../platform/database/prepared';
import type { Reader } from '../../platform/services';
import { isRequestable } from '../schedule/dayStatus';
import { summaryColumns, type SummaryRow } from './columns';

export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

interface SearchParameters extends Point, BoundingBox {
  maxDistanceKm: number;
  dietaryBits: number;
  name: string;
  availableOn: string | undefined;
  now: Date;
  customerId: string;
  requireFssai: boolean;
  cursorSortKey: number;
  cursorId: string;
  rowLimit: number;
}

export interface SearchRow extends SummaryRow {
  distanceKm: number;
  sortKey: number;
  fromPriceMinor: number | null;
  imageIds: string[];
}

interface QueryVariant {
  filtersByDay: boolean;
}

type SearchQuery = (reader: Reader, parameters: SearchParameters) => Promise<SearchRow[]>;

/**
 * Ascending keys. The cursor holds one number, so rating and price are an integer rank times 100
 * plus the distance, which is under 100 and breaks ties. No rating or no price ranks last.
 */
const sortKeys: Record<BakerSort, RawBuilder<number>> = {
  distance: sql`distance_km`,
  rating: sql`(500 - rating_sum * 100 / greatest(rating_count, 1)) * 100 + distance_km`,
  price: sql`coalesce(from_price_minor, ${sql.lit(priceRange.max + 1)})::float8 * 100 + distance_km`,
};

function prepareSearchQuery(sort: BakerSort, { filtersByDay }: QueryVariant): SearchQuery {
  return prepared<SearchParameters>()((db, parameter) => {
    const bakersInBox = db
      .selectFrom('bakers')
      .select(['userId as bakerId', 'radiusKm', 'ratingSum', 'ratingCount', 'fromPriceMinor'])
      .select(
        sql<number>`haversine_km(${parameter('lat')}, ${parameter('lon')}, lat, lon)`.as(
          'distanceKm',
        ),
      )
      .where((eb) => eb.between('lat', parameter('minLat'), parameter('maxLat')))
      .where((eb) => eb.between('lon', parameter('minLon'), parameter('maxLon')))
      .where(sql<boolean>`(${parameter('dietaryBits')} & ~dietary_bits) = 0`)
      // An empty `name` matches every row.
      .where(sql<boolean>`strpos(search_name, (select to_search_name(${parameter('name')}))) > 0`)
      // OFFSET 0 prevents subquery inlining, which would compute the distance once per reference.
      .offset(sql.lit(0));

    const sortedBakers = db
      .selectFrom(bakersInBox.as('bakersInBox'))
      .select(['bakerId', 'distanceKm', sortKeys[sort].as('sortKey')])
      .where('distanceKm', '<=', sql<number>`least(radius_km, ${parameter('maxDistanceKm')})`)
      .where(
        sql`(${sortKeys[sort]}, baker_id)`,
        '>',
        sql`(${parameter('cursorSortKey')}, ${parameter('cursorId')})`,
      )
      .orderBy('sortKey')
      .orderBy('bakerId');

    // The joins read sorted input, so they stop after `rowLimit` matches.
    return (
      db
        .selectFrom(sortedBakers.as('sortedBakers'))
        .innerJoin('bakers', 'bakers.userId', 'bakerId')
        .innerJoin('users', 'users.id', 'bakerId')
        .select([...summaryColumns, 'fromPriceMinor', 'distanceKm', 'sortKey'])
        .select(
          sql<string[]>`to_json(array(
          select image_id from portfolio_items where portfolio_items.baker_id = bakers.user_id
          order by created_at desc, image_id desc limit ${sql.lit(CARD_PHOTO_COUNT)}
        ))`.as('imageIds'),
        )
        .where('users.takesNewBusiness', 'is', true)
        // The array is computed once per statement. An anti-join could lose the sort order.
        .where(
          sql<boolean>`users.id <> all(array(
          select blocks.baker_id from blocks where customer_id = ${parameter('customerId')}
        ))`,
        )
        .where('bakers.isPaused', 'is', false)
        .$if(filtersByDay, (query) =>
          query.where((eb) =>
            isRequestable(
              { bakerId: eb.ref('bakers.userId'), day: parameter('availableOn') },
              parameter('now'),
            ),
          ),
        )
        .where((eb) =>
          eb.or([eb('fssaiNumber', 'is not', null), eb.not(parameter('requireFssai'))]),
        )
        .orderBy('sortKey')
        .orderBy('bakerId')
        .limit(parameter('rowLimit'))
    );
  });
}

function prepareSearchQueries(variant: QueryVariant): Record<BakerSort, SearchQuery> {
  return {
    distance: prepareSearchQuery('distance', variant),
    rating: prepareSearchQuery('rating', variant),
    price: prepareSearchQuery('price', variant),
  };
}

// Separate statements keep the schedule subqueries out of the unfiltered search's plan.
export const searchQueries = prepareSearchQueries({ filtersByDay: false });
export const dayFilteredSearchQueries = prepareSearchQueries({ filtersByDay: true });
