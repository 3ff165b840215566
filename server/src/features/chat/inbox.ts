import { notFound, type Conversation, type Role } from '@cake-market/contract';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { prepared, type Prepared } from '../../platform/database/prepared';
import type { DB, MessageType } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader } from '../../platform/services';
import { selectDesignCopy, toDesignCopy, type DesignCopyRow } from '../designs/copies';
import { isBlockedBy, isClosedByBlock } from './blocking';

export interface InboxRow extends Omit<Served<Conversation>, 'other' | 'design' | 'lastMessage'> {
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

/** A baker's other party is a customer, who has no business name to look up. */
function selectOtherName(viewerRole: Role): RawBuilder<string | null> {
  return viewerRole === 'baker'
    ? sql`users.name`
    : sql`(select name from parties where id = users.id)`;
}

interface InboxViewer {
  id: Expression<string>;
  role: Role;
}

export function isInInbox({ id, role }: InboxViewer): RawBuilder<boolean> {
  const column = role === 'baker' ? 'conversations.bakerId' : 'conversations.customerId';
  return sql`${sql.ref(column)} = ${id}`;
}

/** Selects every conversation. The caller must restrict them with `isInInbox`. */
export function selectInboxRows(db: Database, viewer: InboxViewer): InboxQuery {
  const otherColumn =
    viewer.role === 'baker' ? 'conversations.customerId' : 'conversations.bakerId';
  const unreadMessages = sql`messages where conversation_id = conversations.id and read_at is null`;
  return db
    .selectFrom('conversations')
    .innerJoin('users', 'users.id', otherColumn)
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
      selectOtherName(viewer.role).as('otherName'),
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
    ]);
}

export function toConversation(reader: Reader, row: InboxRow): Served<Conversation> {
  return {
    ...row,
    other: { id: row.otherId, name: row.otherName },
    design: toDesignCopy(reader, row.design),
    lastMessage: row.lastMessage && { ...row.lastMessage, sentAt: row.lastMessageAt },
  };
}

interface ConversationKey {
  viewerId: string;
  id: string;
}

function prepareConversationQuery(role: Role): Prepared<ConversationKey, InboxRow> {
  return prepared<ConversationKey>()((db, bind) => {
    const viewer = { role, id: bind('viewerId') };
    return selectInboxRows(db, viewer)
      .where(isInInbox(viewer))
      .where('conversations.id', '=', bind('id'));
  });
}

const queryBakerConversation = prepareConversationQuery('baker');
const queryCustomerConversation = prepareConversationQuery('customer');

export async function getConversation(
  reader: Reader,
  viewer: Viewer,
  id: string,
): Promise<Served<Conversation>> {
  const query = viewer.role === 'baker' ? queryBakerConversation : queryCustomerConversation;
  const [row] = await query(reader, { viewerId: viewer.id, id });
  if (!row) throw notFound();
  return toConversation(reader, row);
}

/** The viewer's conversations that hold a request for `designId`, latest message first. */
export async function listDesignConversations(
  reader: Reader,
  viewer: Viewer,
  { designId, limit }: { designId: string; limit: number },
): Promise<Served<Conversation>[]> {
  const inboxViewer = { role: viewer.role, id: sql.val(viewer.id) };
  const rows = await selectInboxRows(reader.db, inboxViewer)
    .where(isInInbox(inboxViewer))
    .where('conversations.designId', '=', designId)
    .where('requestStatus', '!=', 'none')
    .orderBy('lastMessageAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => toConversation(reader, row));
}
