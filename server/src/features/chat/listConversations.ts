import type { Conversation, Page, PageQuery } from '@cake-market/contract';
import { sql } from 'kysely';
import { MAX_UUID, readCursor, toPage, type Position } from '../../platform/database/paging';
import { hideFromPlanner, prepared, type Prepared } from '../../platform/database/prepared';
import type { Served } from '../../platform/http/route';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader } from '../../platform/services';
import { selectInbox, selectOtherName, toConversation, type InboxRow } from './inbox';

/** A cursor has one numeric sort key, so `awaitsBaker` is encoded as an offset above any timestamp. */
const AWAITS_BAKER_OFFSET = 1e14;

const FIRST_PAGE_CURSOR = {
  sortKey: 2 * AWAITS_BAKER_OFFSET - 1,
  id: MAX_UUID,
};

function getPosition({ id, awaitsBaker, lastMessageAt }: InboxRow): Position {
  return [lastMessageAt.getTime() + (awaitsBaker ? AWAITS_BAKER_OFFSET : 0), id];
}

const sortColumns = {
  customer: ['lastMessageAt', 'id'],
  baker: ['awaitsBaker', 'lastMessageAt', 'id'],
} as const;

/** The `InboxRow` fields are those of the previous page's last row. */
interface ListParameters extends Pick<InboxRow, 'awaitsBaker' | 'lastMessageAt' | 'id'> {
  viewerId: string;
  name: string;
  rowLimit: number;
}

function prepareListQuery(role: keyof typeof sortColumns): Prepared<ListParameters, InboxRow> {
  return prepared<ListParameters>()((db, bind) => {
    const columns = sortColumns[role].map((column) => sql.ref(`conversations.${column}`));
    const cursorValues = sortColumns[role].map((column) => bind(column));
    const otherName = selectOtherName(role);
    let query = selectInbox(db, { role, id: bind('viewerId') })
      .where('lastMessageNumber', '>', sql.lit(0))
      .where(sql<boolean>`strpos(lower(coalesce(${otherName}, '')), lower(${bind('name')})) > 0`)
      .where(sql`(${sql.join(columns)})`, '<', sql`(${sql.join(cursorValues)})`)
      .limit(hideFromPlanner(bind('rowLimit'), 'integer'));
    for (const column of columns) query = query.orderBy(column, 'desc');
    return query;
  });
}

const queryBakerList = prepareListQuery('baker');
const queryCustomerList = prepareListQuery('customer');

/** `q` matches a substring of the other party's name, ignoring case. */
export async function listConversations(
  reader: Reader,
  viewer: Viewer,
  { q = '', cursor, limit }: PageQuery & { q?: string },
): Promise<Page<Served<Conversation>>> {
  const { sortKey, id } = cursor ? readCursor(cursor) : FIRST_PAGE_CURSOR;
  const query = viewer.role === 'baker' ? queryBakerList : queryCustomerList;
  const rows = await query(reader, {
    viewerId: viewer.id,
    name: q,
    awaitsBaker: sortKey >= AWAITS_BAKER_OFFSET,
    lastMessageAt: new Date(sortKey % AWAITS_BAKER_OFFSET),
    id,
    rowLimit: limit + 1,
  });
  return toPage(rows, limit, getPosition, (row) => toConversation(reader, row));
}
