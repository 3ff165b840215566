import { randomUUID } from 'node:crypto';
import { Refusal } from '@cake-market/contract';
import { sql, type InsertQueryBuilder, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { prepared } from '../../platform/database/prepared';
import type { DB, Messages, RequestStatus } from '../../platform/database/tables';
import type { Reader, Services, Tx } from '../../platform/services';
import { notifyUser, type Notice } from '../notifications/notifyUser';

type MessageRow = Selectable<Messages>;
type AssignedColumns = Pick<MessageRow, 'number' | 'recipientId' | 'readAt'>;

interface MessageValues extends Omit<MessageRow, keyof AssignedColumns> {
  /** The conversation's next status. Null leaves it unchanged. */
  requestStatus: RequestStatus | null;
}

type MessageInput = Partial<MessageValues> &
  Pick<MessageValues, 'conversationId' | 'senderId' | 'type'>;

type BindParameter = <Name extends keyof MessageValues>(
  name: Name,
) => RawBuilder<MessageValues[Name]>;

export const contentColumns = [
  'id',
  'conversationId',
  'senderId',
  'type',
  'body',
  'imageId',
  'designCopyId',
  'requestedDeliveryAt',
  'requestedLocality',
  'budgetMinor',
  'quoteId',
  'sentAt',
] as const;

/**
 * One statement that locks the conversation, takes its next number and inserts the message. It
 * returns no row if `id` exists, the sender is not a participant or the recipient is unreachable.
 */
function buildInsert(
  db: Database,
  bind: BindParameter,
): InsertQueryBuilder<DB, 'messages', AssignedColumns> {
  const isFromCustomer = sql<boolean>`customer_id = ${bind('senderId')}`;
  const recipientId = sql<string>`case when ${isFromCustomer} then baker_id else customer_id end`;
  const advanceConversation = db
    .updateTable('conversations')
    .from('users as recipient')
    .set({
      lastMessageNumber: sql`last_message_number + 1`,
      lastMessageAt: bind('sentAt'),
      awaitsBaker: isFromCustomer,
      requestStatus: sql`coalesce(${bind('requestStatus')}, request_status)`,
    })
    .where('conversations.id', '=', bind('conversationId'))
    .where(sql<boolean>`${bind('senderId')} in (customer_id, baker_id)`)
    .where(sql<boolean>`not exists (select from messages where id = ${bind('id')})`)
    .where('recipient.id', '=', recipientId)
    .where('recipient.erasedAt', 'is', null)
    .where('recipient.suspendedAt', 'is', null)
    .returning(['lastMessageNumber', 'recipient.id as recipientId']);
  return db
    .with('advanced', () => advanceConversation)
    .insertInto('messages')
    .columns(['number', 'recipientId', ...contentColumns])
    .expression((eb) =>
      eb
        .selectFrom('advanced')
        .select(['lastMessageNumber', 'recipientId'])
        .select(contentColumns.map((column) => bind(column).as(column))),
    )
    .returning(['number', 'recipientId', 'readAt']);
}

const executePreparedInsert = prepared<MessageValues>()(buildInsert);

function applyDefaults({ clock }: Reader, input: MessageInput): MessageValues {
  return {
    id: randomUUID(),
    body: '',
    imageId: null,
    designCopyId: null,
    requestedDeliveryAt: null,
    requestedLocality: null,
    budgetMinor: null,
    quoteId: null,
    requestStatus: null,
    sentAt: clock.now(),
    ...input,
  };
}

async function publishMessage(
  tx: Tx,
  { conversationId, senderId, recipientId }: MessageRow,
  notice: Notice = { kind: 'message_received' },
): Promise<void> {
  tx.hint([senderId, recipientId], ['messages', conversationId], ['conversations']);
  await notifyUser(tx, recipientId, { ...notice, actorId: senderId, conversationId });
}

/** Appends a participant's message. `notice` replaces the default notification to the recipient. */
export async function appendMessage(tx: Tx, input: MessageInput, notice?: Notice): Promise<void> {
  const values = applyDefaults(tx, input);
  const assigned = await buildInsert(tx.db, (name) => sql.val(values[name])).executeTakeFirst();
  if (!assigned) throw new Refusal('chat_closed');
  await publishMessage(tx, { ...values, ...assigned }, notice);
}

/**
 * Fast path for a message that needs no other check or write: it holds the conversation's lock for
 * one prepared statement. Returns undefined if nothing was inserted.
 */
export async function appendStandaloneMessage(
  services: Services,
  input: MessageInput,
): Promise<MessageRow | undefined> {
  const values = applyDefaults(services, input);
  const [assigned] = await executePreparedInsert(services, values);
  if (!assigned) return undefined;
  const message = { ...values, ...assigned };
  await services.transact((tx) => publishMessage(tx, message));
  return message;
}
