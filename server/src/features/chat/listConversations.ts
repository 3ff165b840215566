import type { Conversation, Page, PageQuery } from '@cake-market/contract';
import { sql } from 'kysely';
import { MAX_UUID, readRankedCursor, toPage, type Position } from '../../platform/database/paging';
import { hideFromPlanner, prepared, type Prepared } from '../../platform/database/prepared';
import type { Served } from '../../platform/http/route';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader } from '../../platform/services';
import { isInInbox, selectInboxRows, toConversation, type InboxRow } from './inbox';

const FIRST_PAGE_CURSOR = { rank: 1, sortKey: Date.UTC(9999, 0), id: MAX_UUID };

function getPosition({ id, awaitsBaker, lastMessageAt }: InboxRow): Position {
  return [Number(awaitsBaker), lastMessageAt, id];
}

const otherSearchNames = {
  customer: sql`(select lower(name) from parties where id = conversations.baker_id)`,
  baker: sql`customer_search_name`,
};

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
    const order = sql.join(columns.map((column) => sql`${column} desc`));
    const viewer = { role, id: bind('viewerId') };
    // For a baker this is an index-only scan, which a search may continue through her whole inbox.
    const pageIds = db
      .selectFrom('conversations')
      .select('id')
      .where(isInInbox(viewer))
      .where('lastMessageNumber', '>', sql.lit(0))
      .where(
        sql<boolean>`strpos(coalesce(${otherSearchNames[role]}, ''), (select lower(${bind('name')}))) > 0`,
      )
      .where(sql`(${sql.join(columns)})`, '<', sql`(${sql.join(cursorValues)})`)
      .orderBy(order)
      .limit(hideFromPlanner(bind('rowLimit'), 'integer'));
    return selectInboxRows(db, viewer)
      .where(sql<boolean>`conversations.id = any(array${pageIds})`)
      .orderBy(order);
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
  const { rank, sortKey, id } = cursor ? readRankedCursor(cursor) : FIRST_PAGE_CURSOR;
  const query = viewer.role === 'baker' ? queryBakerList : queryCustomerList;
  const rows = await query(reader, {
    viewerId: viewer.id,
    name: q,
    awaitsBaker: rank > 0,
    lastMessageAt: new Date(sortKey),
    id,
    rowLimit: limit + 1,
  });
  return toPage(rows, limit, getPosition, (row) => toConversation(reader, row));
}
