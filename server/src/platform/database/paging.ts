import { Id, Refusal, type Page, type PageQuery } from '@cake-market/contract';
import { sql, type SelectQueryBuilder } from 'kysely';

/** A row's sort keys, then its id to break ties. */
export type Position = readonly [...sortKeys: (number | Date)[], id: string];

function toCursor(position: Position): string {
  return position.map((value) => (value instanceof Date ? value.getTime() : value)).join('_');
}

/** Takes up to `limit + 1` rows: the extra one shows that there is a next page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => Position,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const position = last && getPosition(last);
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: position ? toCursor(position) : null,
  };
}

/** Cursor ids for a first page: `MIN_UUID` in ascending order, and `MAX_UUID` in descending. */
export const MIN_UUID = '00000000-0000-0000-0000-000000000000';
export const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const LARGEST_SORT_KEY = Date.UTC(9999, 0);
const MAX_SQL_INTEGER = 2 ** 31 - 1;

function createCursorRefusal(): Refusal {
  return Refusal.ofField('cursor', 'invalid', { detail: 'must come from the page before' });
}

export function readCursor(cursor: string): { sortKey: number; id: string } {
  const [key, id] = cursor.split('_');
  const sortKey = Number(key);
  if (sortKey >= 0 && sortKey <= LARGEST_SORT_KEY && Id.allows(id)) return { sortKey, id };
  throw createCursorRefusal();
}

/** Reads the cursor of a list whose `Position` is `[rank, sortKey, id]`, with an integer rank. */
export function readRankedCursor(cursor: string): { rank: number; sortKey: number; id: string } {
  const [rankText, ...remainder] = cursor.split('_');
  const rank = Number(rankText);
  if (!Number.isInteger(rank) || rank < 0 || rank > MAX_SQL_INTEGER) throw createCursorRefusal();
  return { rank, ...readCursor(remainder.join('_')) };
}

interface TimeOrder {
  timeColumn: string;
  /** Breaks ties. */
  idColumn: string;
  direction: 'asc' | 'desc';
}

interface CursorColumns {
  cursorTime: Date;
  cursorId: string;
}

/** Sorts `query` by a time column, and returns the page that follows `cursor`. */
export async function fetchPageByTime<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { cursor, limit }: PageQuery,
  { timeColumn, idColumn, direction }: TimeOrder,
): Promise<Page<Row>> {
  const time = sql.ref(timeColumn);
  const id = sql.ref(idColumn);
  let pageQuery = query
    .select([time.as('cursorTime'), id.as('cursorId')])
    .$castTo<Row & CursorColumns>()
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(limit + 1);
  if (cursor) {
    const previous = readCursor(cursor);
    pageQuery = pageQuery.where(
      sql`(${time}, ${id})`,
      direction === 'asc' ? '>' : '<',
      sql`(${new Date(previous.sortKey)}, ${previous.id})`,
    );
  }
  return toPage(
    await pageQuery.execute(),
    limit,
    (row) => [row.cursorTime, row.cursorId],
    (row) => row,
  );
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map(toItem) };
}
