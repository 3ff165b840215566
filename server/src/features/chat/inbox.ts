import { notFound, type Conversation, type Page, type PageQuery } from '@cake-market/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readCursor, toPage, type Position } from '../../platform/database/paging';
import type { DB, MessageType } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader } from '../../platform/services';
import { selectDesignCopy, toDesignCopy, type DesignCopyRow } from '../designs/copies';
import { isBlockedBy, isClosedByBlock } from './blocking';

interface InboxRow extends Omit<Served<Conversation>, 'other' | 'design' | 'lastMessage'> {
  otherId: string;
  otherName: string | null;
  design: DesignCopyRow | null;
  lastMessage: { number: number; senderId: string; type: MessageType; body: string } | null;
  lastMessageAt: Date;
  awaitsBaker: boolean;
}

type InboxQuery = SelectQueryBuilder<DB, 'conversations', InboxRow>;

const lastMessage = sql<InboxRow['lastMessage']>`(
  select json_build_object('number', number, 'senderId', sender_id, 'type', type, 'body', body)
  from messages where conversation_id = conversations.id order by number desc limit 1
)`;

const latestQuoteId = sql<string | null>`(
  select id from quotes where conversation_id = conversations.id order by sent_at desc limit 1
)`;

const isClosed = sql<boolean>`(
  users.erased_at is not null or users.suspended_at is not null or ${isClosedByBlock}
)`;

function selectInbox({ db }: Reader, viewer: Viewer): InboxQuery {
  const [viewerColumn, otherColumn] =
    viewer.role === 'baker'
      ? (['conversations.bakerId', 'conversations.customerId'] as const)
      : (['conversations.customerId', 'conversations.bakerId'] as const);
  const unreadMessages = sql`messages where conversation_id = conversations.id and read_at is null`;
  return db
    .selectFrom('conversations')
    .innerJoin('users', 'users.id', otherColumn)
    .innerJoin('parties', 'parties.id', otherColumn)
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('messages')
          .select(['designCopyId', 'requestedDeliveryAt', 'requestedLocality', 'budgetMinor'])
          .whereRef('conversationId', '=', 'conversations.id')
          .where('designCopyId', 'is not', null)
          .orderBy('number', 'desc')
          .limit(1)
          .as('request'),
      (join) => join.onTrue(),
    )
    .select([
      'conversations.id',
      'requestStatus',
      'awaitsBaker',
      'contentRevision',
      'lastMessageAt',
      'users.id as otherId',
      'parties.name as otherName',
      'requestedDeliveryAt',
      'requestedLocality',
      'budgetMinor',
      selectDesignCopy(sql.ref('request.designCopyId')).as('design'),
      lastMessage.as('lastMessage'),
      latestQuoteId.as('latestQuoteId'),
      isClosed.as('isClosed'),
      isBlockedBy(viewer.id).as('isOtherBlocked'),
      sql<number>`(
        select count(*) from ${unreadMessages} and recipient_id = ${viewer.id}
      )`.as('unreadCount'),
      sql<number>`(
        select coalesce(min(number) - 1, last_message_number)
        from ${unreadMessages} and recipient_id = users.id
      )`.as('otherReadNumber'),
    ])
    .where(viewerColumn, '=', viewer.id);
}

function toConversation(reader: Reader, row: InboxRow): Served<Conversation> {
  return {
    ...row,
    other: { id: row.otherId, name: row.otherName },
    design: toDesignCopy(reader, row.design),
    lastMessage: row.lastMessage && { ...row.lastMessage, sentAt: row.lastMessageAt },
  };
}

export async function getConversation(
  reader: Reader,
  viewer: Viewer,
  id: string,
): Promise<Served<Conversation>> {
  const row = await selectInbox(reader, viewer)
    .where('conversations.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return toConversation(reader, row);
}

/** The viewer's conversations that hold a request for `designId`, latest message first. */
export async function listDesignConversations(
  reader: Reader,
  viewer: Viewer,
  { designId, limit }: { designId: string; limit: number },
): Promise<Served<Conversation>[]> {
  const rows = await selectInbox(reader, viewer)
    .where('conversations.designId', '=', designId)
    .where('requestStatus', '!=', 'none')
    .orderBy('lastMessageAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => toConversation(reader, row));
}

/** A cursor has one numeric sort key, so `awaitsBaker` is encoded as an offset above any timestamp. */
const AWAITS_BAKER_OFFSET = 1e14;

function getPosition({ id, awaitsBaker, lastMessageAt }: InboxRow): Position {
  return [lastMessageAt.getTime() + (awaitsBaker ? AWAITS_BAKER_OFFSET : 0), id];
}

const sortColumns = {
  customer: ['lastMessageAt', 'conversations.id'],
  baker: ['awaitsBaker', 'lastMessageAt', 'conversations.id'],
} as const;

function applyPaging(query: InboxQuery, viewer: Viewer, { cursor, limit }: PageQuery): InboxQuery {
  const columns = viewer.role === 'baker' ? sortColumns.baker : sortColumns.customer;
  let sorted = query.limit(limit + 1);
  for (const column of columns) sorted = sorted.orderBy(column, 'desc');
  if (!cursor) return sorted;
  const { sortKey, id } = readCursor(cursor);
  const lastRow = {
    awaitsBaker: sortKey >= AWAITS_BAKER_OFFSET,
    lastMessageAt: new Date(sortKey % AWAITS_BAKER_OFFSET),
    'conversations.id': id,
  };
  return sorted.where(
    sql`(${sql.join(columns.map((column) => sql.ref(column)))})`,
    '<',
    sql`(${sql.join(columns.map((column) => lastRow[column]))})`,
  );
}

/** `q` matches a substring of the other party's name, ignoring case. */
export async function listConversations(
  reader: Reader,
  viewer: Viewer,
  { q, ...page }: PageQuery & { q?: string },
): Promise<Page<Served<Conversation>>> {
  let query = selectInbox(reader, viewer).where('lastMessageNumber', '>', 0);
  if (q) query = query.where(sql`strpos(lower(parties.name), lower(${q}))`, '>', 0);
  const rows = await applyPaging(query, viewer, page).execute();
  return toPage(rows, page.limit, getPosition, (row) => toConversation(reader, row));
}
