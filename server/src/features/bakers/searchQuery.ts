import {
  CARD_PHOTO_COUNT,
  SEARCH_RADIUS_KM,
  type BakerSort,
  type Point,
} from '@cake-market/contract';
import { memoize } from 'es-toolkit/function';
import { sql, type RawBuilder } from 'kysely';
import {
  hideFromPlanner,
  prepared,
  type Prepared,
  type BindArgument,
} from '../../platform/database/prepared';
import type { Reader } from '../../platform/services';
import { isRequestable } from '../schedule/dayStatus';
import { summaryColumns, type SummaryRow } from './columns';

interface NameSearch extends Point {
  name: string;
}

interface SearchParameters extends NameSearch {
  dietaryBits: number;
  availableOn: string | undefined;
  now: Date;
  customerId: string;
  requireFssai: boolean;
  cursorRank: number;
  cursorChordKm: number;
  cursorId: string;
  rowLimit: number;
}

type Bind = BindArgument<SearchParameters>;

/** Each combination is a separate prepared statement with its own plan. */
interface SearchVariant {
  sort: BakerSort;
  filtersByDay: boolean;
  /** Sorts the name's matches instead of scanning the sort's index. The results are the same. */
  usesNameIndex: boolean;
}

interface Candidate {
  bakerId: string;
  rank: number;
  chordKm: number;
  distanceKm: number;
}

export interface SearchRow extends SummaryRow, Omit<Candidate, 'bakerId'> {
  fromPriceMinor: number | null;
  imageIds: string[];
}

type SearchQuery = Prepared<SearchParameters, SearchRow>;

const searchRadiusKm = sql.lit(SEARCH_RADIUS_KM);

function selectOrigin(bind: BindArgument<Point>): RawBuilder<string> {
  return sql`to_location(${bind('lat')}, ${bind('lon')})`;
}

function selectBounds(bind: BindArgument<Point>): RawBuilder<string> {
  return sql`cube_enlarge(${selectOrigin(bind)}, ${searchRadiusKm}, 3)`;
}

function selectNameMatches(bind: BindArgument<NameSearch>): RawBuilder<object> {
  return sql`select * from list_name_matches(${selectBounds(bind)}, to_search_name(${bind('name')}))`;
}

/** From this many matches on, a scan in sort order fills a page faster than sorting them all. */
const COMMON_NAME_MATCH_COUNT = 500;

const queryLastCommonMatch = prepared<NameSearch>()((db, bind) =>
  db
    .selectFrom(sql<object>`(${selectNameMatches(bind)})`.as('matches'))
    .select(sql.lit(true).as('isFound'))
    .offset(sql.lit(COMMON_NAME_MATCH_COUNT - 1))
    .limit(sql.lit(1)),
);

export async function isRareName(reader: Reader, search: NameSearch): Promise<boolean> {
  const rows = await queryLastCommonMatch(reader, search);
  return rows.length === 0;
}

const ranks: Record<BakerSort, RawBuilder<number>> = {
  distance: sql.lit(0),
  rating: sql.ref('ratingRank'),
  price: sql.ref('priceRank'),
};

/**
 * The planner expects very few rows in any bounds, and would read and sort them all. A LIMIT of
 * unknown size makes it choose the ordered index scan, which returns its first rows soonest.
 */
const unlimited = hideFromPlanner(sql<number>`null`, 'integer');

/** A superset of the results, in order. GiST orders only by distances, hence `<-> 0`. */
function selectSortedBakers(bind: Bind, variant: SearchVariant): RawBuilder<object> {
  const rank = ranks[variant.sort];
  // `rank >= 0` is the predicate of the ranked indexes.
  const indexCondition = variant.usesNameIndex
    ? sql`user_id = any(array(${selectNameMatches(bind)}))`
    : sql`location <@ (select ${selectBounds(bind)}) and ${rank} >= 0`;
  return sql`(
    select user_id, radius_km, dietary_bits, search_name,
      ${rank} <-> 0 as rank, location <-> (select ${selectOrigin(bind)}) as chord_km
    from bakers
    where ${indexCondition} and ${rank} >= ${hideFromPlanner(bind('cursorRank'), 'integer')}
    order by rank, chord_km, id_prefix <-> 0
    limit ${unlimited}
  )`;
}

/** Applies the cursor and the filters that the sort's index covers. An empty `name` matches all. */
function selectCandidates(bind: Bind, variant: SearchVariant): RawBuilder<Candidate> {
  return sql`(
    select user_id as baker_id, rank, chord_km, to_haversine_km(chord_km) as distance_km
    from ${selectSortedBakers(bind, variant)} as sorted_bakers
    where to_haversine_km(chord_km) <= least(radius_km, ${searchRadiusKm})
      and (${bind('dietaryBits')} & ~dietary_bits) = 0
      and strpos(search_name, (select to_search_name(${bind('name')}))) > 0
      and (rank, chord_km, user_id)
        > (${bind('cursorRank')}, ${bind('cursorChordKm')}, ${bind('cursorId')})
  )`;
}

const cardImageIds = sql<string[]>`to_json(array(
  select image_id from portfolio_items where portfolio_items.baker_id = bakers.user_id
  order by created_at desc, image_id desc limit ${sql.lit(CARD_PHOTO_COUNT)}
))`;

const takesNewBusiness = sql<boolean>`not exists (
  select from users where users.id = bakers.user_id and not takes_new_business
)`;

function prepareSearchQuery(variant: SearchVariant): SearchQuery {
  return prepared<SearchParameters>()((db, bind) => {
    const bakerDay = { bakerId: sql.ref<string>('bakers.userId'), day: bind('availableOn') };
    const blockedIds = sql`array(
      select blocks.baker_id from blocks where customer_id = ${bind('customerId')}
    )`;
    const listedBaker = db
      .selectFrom('bakers')
      .select([...summaryColumns, 'fromPriceMinor', cardImageIds.as('imageIds')])
      .where('bakers.userId', '=', sql.ref<string>('candidates.bakerId'))
      .where(takesNewBusiness)
      .where('bakers.isPaused', 'is', false)
      .where(sql<boolean>`bakers.user_id <> all(${blockedIds})`)
      .where((eb) => eb.or([eb('fssaiNumber', 'is not', null), eb.not(bind('requireFssai'))]))
      .$if(variant.filtersByDay, (query) => query.where(isRequestable(bakerDay, bind('now'))))
      .offset(sql.lit(0));

    // OFFSET 0 prevents inlining, so the join is a nested loop, which keeps the candidates' order
    // and stops at the limit. An ORDER BY here could read every candidate.
    return db
      .selectFrom(selectCandidates(bind, variant).as('candidates'))
      .crossJoinLateral(listedBaker.as('listedBaker'))
      .select([...summaryColumns, 'fromPriceMinor', 'imageIds', 'rank', 'chordKm', 'distanceKm'])
      .limit(hideFromPlanner(bind('rowLimit'), 'integer'));
  });
}

export const getSearchQuery: (variant: SearchVariant) => SearchQuery = memoize(prepareSearchQuery, {
  getCacheKey: (variant) => JSON.stringify(variant),
});
