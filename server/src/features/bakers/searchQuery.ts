import { CARD_PHOTO_COUNT, type Point } from '@cake-market/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { hideFromPlanner, prepared, type SlotOf } from '../../platform/database/prepared';
import type { Reader } from '../../platform/services';
import { isRequestable } from '../schedule/dayStatus';
import { summaryColumns, type SummaryRow } from './columns';
import { searchOrders, type SearchOrder } from './searchOrder';

interface SearchParameters extends Point {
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

type Bind = SlotOf<SearchParameters>;

interface Candidate {
  bakerId: string;
  distanceKm: number;
  sortKey: number;
}

export interface SearchRow extends SummaryRow, Omit<Candidate, 'bakerId'> {
  fromPriceMinor: number | null;
  imageIds: string[];
}

type SearchQuery = (reader: Reader, parameters: SearchParameters) => Promise<SearchRow[]>;

/** Rounded down from 111.195, so that a bounding box always contains its circle. */
const KM_PER_DEGREE = 111;

function isInBoundingBox(bind: Bind, radiusKm: RawBuilder<number>): RawBuilder<boolean> {
  const latDelta = sql`${radiusKm} / ${sql.lit(KM_PER_DEGREE)}::float8`;
  const lonDelta = sql`${latDelta} / cos(radians(${bind('lat')}))`;
  return sql`lat between ${bind('lat')} - ${latDelta} and ${bind('lat')} + ${latDelta}
    and lon between ${bind('lon')} - ${lonDelta} and ${bind('lon')} + ${lonDelta}`;
}

/** The current band's bakers after the cursor, sorted. It reads only an index. */
function selectCandidates(db: Database, bind: Bind, order: SearchOrder): RawBuilder<Candidate> {
  const { sortKey, bandRadiusKm, bandColumn, distanceCondition = sql`true` } = order;
  const bakersInBox = db
    .selectFrom('bakers')
    .select(['userId as bakerId', 'radiusKm', 'ratingSum', 'ratingCount', 'fromPriceMinor'])
    .select(sql`haversine_km(${bind('lat')}, ${bind('lon')}, lat, lon)`.as('distanceKm'))
    .where(bandColumn ? sql<boolean>`${sql.ref(bandColumn)} = band` : sql.lit(true))
    .where(isInBoundingBox(bind, bandRadiusKm))
    .where(sql<boolean>`(${bind('dietaryBits')} & ~dietary_bits) = 0`)
    // An empty `name` matches every row.
    .where(sql<boolean>`strpos(search_name, (select to_search_name(${bind('name')}))) > 0`)
    // OFFSET 0 prevents subquery inlining, which would compute the distance once per reference.
    .offset(sql.lit(0));

  return sql`(
    select baker_id, distance_km, ${sortKey} as sort_key
    from ${bakersInBox} as bakers_in_box
    where distance_km <= least(radius_km, ${bandRadiusKm}) and ${distanceCondition}
      and (${sortKey}, baker_id) > (${bind('cursorSortKey')}, ${bind('cursorId')})
    order by sort_key, baker_id
  )`;
}

const cardImageIds = sql<string[]>`to_json(array(
  select image_id from portfolio_items where portfolio_items.baker_id = bakers.user_id
  order by created_at desc, image_id desc limit ${sql.lit(CARD_PHOTO_COUNT)}
))`;

function prepareSearchQuery(order: SearchOrder, filtersByDay: boolean): SearchQuery {
  return prepared<SearchParameters>()((db, bind) => {
    const bakerDay = { bakerId: sql.ref<string>('bakers.userId'), day: bind('availableOn') };
    const blockedIds = sql`array(
      select blocks.baker_id from blocks where customer_id = ${bind('customerId')}
    )`;
    const listedBaker = db
      .selectFrom('bakers')
      .innerJoin('users', 'users.id', 'bakers.userId')
      .select([...summaryColumns, 'fromPriceMinor', cardImageIds.as('imageIds')])
      .where('bakers.userId', '=', sql.ref<string>('candidates.bakerId'))
      .where('users.takesNewBusiness', 'is', true)
      .where('bakers.isPaused', 'is', false)
      .where(sql<boolean>`bakers.user_id <> all(${blockedIds})`)
      .where((eb) => eb.or([eb('fssaiNumber', 'is not', null), eb.not(bind('requireFssai'))]))
      .$if(filtersByDay, (query) => query.where(isRequestable(bakerDay, bind('now'))))
      .offset(sql.lit(0));

    // Neither subquery can be inlined, so both joins are nested loops, which keep the order of
    // their input and stop at the limit. An ORDER BY here would read every band.
    return db
      .selectFrom(sql<object>`generate_series(0, ${sql.lit(order.lastBand)})`.as('band'))
      .crossJoinLateral(selectCandidates(db, bind, order).as('candidates'))
      .crossJoinLateral(listedBaker.as('listedBaker'))
      .select([...summaryColumns, 'fromPriceMinor', 'imageIds', 'distanceKm', 'sortKey'])
      .limit(hideFromPlanner(bind('rowLimit'), 'integer'));
  });
}

function prepareSearchQueries(
  filtersByDay: boolean,
): Record<keyof typeof searchOrders, SearchQuery> {
  return {
    distance: prepareSearchQuery(searchOrders.distance, filtersByDay),
    unbandedDistance: prepareSearchQuery(searchOrders.unbandedDistance, filtersByDay),
    rating: prepareSearchQuery(searchOrders.rating, filtersByDay),
    price: prepareSearchQuery(searchOrders.price, filtersByDay),
  };
}

// Separate statements keep the schedule subqueries out of the unfiltered search's plan.
export const searchQueries = prepareSearchQueries(false);
export const dayFilteredSearchQueries = prepareSearchQueries(true);
