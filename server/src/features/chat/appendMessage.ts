import { randomUUID } from 'node:crypto';
import { Refusal } from '@cake-market/contract';
import { sql, type Selectable } from 'kysely';
import { prepared } from '../../platform/database/prepared';
import type { Messages, RequestStatus } from '../../platform/database/tables';
import type { Reader, Tx } from '../../platform/services';
import { notifyUser, type Notice } from '../notifications/notifyUser';
import { isClosedByBlock } from './blocking';
import { requireConversation } from './conversations';

type MessageRow = Selectable<Messages>;

interface MessageValues extends Omit<MessageRow, 'number' | 'recipientId' | 'readAt'> {
  /** The conversation's next status. Null leaves it unchanged. */
  requestStatus: RequestStatus | null;
}

type MessageInput = Partial<MessageValues> &
  Pick<MessageValues, 'conversationId' | 'senderId' | 'type'>;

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
const insertMessage = prepared<MessageValues>()((db, bind) => {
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
    .where((eb) => eb.not(isClosedByBlock))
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
});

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

/** Inserts a message and notifies its recipient. Throws if `input.id` already exists. */
export async function appendMessage(
  tx: Tx,
  input: MessageInput,
  notice: Notice = { kind: 'message_received' },
): Promise<MessageRow> {
  const { conversationId, senderId } = input;
  const values = applyDefaults(tx, input);
  const [assigned] = await insertMessage(tx, values);
  if (!assigned) {
    await requireConversation(tx, senderId, conversationId);
    throw new Refusal('chat_closed');
  }
  tx.hint([senderId, assigned.recipientId], ['messages', conversationId], ['conversations']);
  await notifyUser(tx, assigned.recipientId, { ...notice, actorId: senderId, conversationId });
  return { ...values, ...assigned };
}
