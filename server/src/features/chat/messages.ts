import { notFound, type Message, type Page, type PageQuery } from '@cake-market/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { readCursor, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { DB } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader, Services } from '../../platform/services';
import { selectDesignCopy, toDesignCopy, type DesignCopyRow } from '../designs/copies';
import { privateImage } from '../media/links';
import { contentColumns, type MessageEnvelope } from './appendMessage';
import { requireConversation } from './conversations';

interface MessageRow extends Omit<Served<Message>, 'image' | 'design'> {
  imageId: string | null;
  design: DesignCopyRow | null;
}

function selectMessages(db: Database): SelectQueryBuilder<DB, 'messages', MessageRow> {
  return db
    .selectFrom('messages')
    .select([...contentColumns, 'number', 'readAt'])
    .select(selectDesignCopy(sql.ref('messages.designCopyId')).as('design'));
}

export function toMessage(reader: Reader, row: MessageRow): Served<Message> {
  return {
    ...row,
    image: row.imageId ? privateImage(reader, row.imageId) : null,
    design: toDesignCopy(reader, row.design),
  };
}

export function findMessageEnvelope(
  { db }: Reader,
  id: string,
): Promise<MessageEnvelope | undefined> {
  return db
    .selectFrom('messages')
    .select(['conversationId', 'senderId', 'recipientId'])
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Throws `not_found` if the message has another sender. */
export async function getSentMessage(
  reader: Reader,
  senderId: string,
  id: string,
): Promise<Served<Message>> {
  const row = await selectMessages(reader.db)
    .where((eb) => eb.and({ id, senderId }))
    .executeTakeFirstOrThrow(notFound);
  return toMessage(reader, row);
}

interface MessageRange {
  conversationId: string;
  userId: string;
  after: number;
  before: number;
  rowCount: number;
}

const queryMessageRange = prepared<MessageRange>()((db, bind) =>
  selectMessages(db)
    .where('conversationId', '=', (eb) =>
      eb
        .selectFrom('conversations')
        .select('conversations.id')
        .where('conversations.id', '=', bind('conversationId'))
        .where(sql<boolean>`${bind('userId')} in (customer_id, baker_id)`),
    )
    .where('number', '>', bind('after'))
    .where('number', '<', sql<number>`${bind('before')}::bigint`)
    .orderBy('number', 'desc')
    .limit(bind('rowCount')),
);

export async function listMessages(
  services: Services,
  userId: string,
  query: PageQuery & { conversationId: string; after?: number },
): Promise<Page<Served<Message>>> {
  const { conversationId, cursor, limit, after = 0 } = query;
  const before = cursor ? Math.trunc(readCursor(cursor).sortKey) : Number.MAX_SAFE_INTEGER;
  const range = { conversationId, userId, after, before, rowCount: limit + 1 };
  const rows = await queryMessageRange(services, range);
  // Distinguishes an empty range from a conversation that the user cannot access.
  if (!rows.length) await requireConversation(services, userId, conversationId);
  return toPage(
    rows,
    limit,
    ({ number, id }) => [number, id],
    (row) => toMessage(services, row),
  );
}
