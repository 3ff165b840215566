import { randomUUID } from 'node:crypto';
import { MAX_MESSAGES_PER_CONVERSATION, Refusal } from '@cake-market/contract';
import { sql, type Selectable } from 'kysely';
import { prepared } from '../../platform/database/prepared';
import type { Messages, RequestStatus } from '../../platform/database/tables';
import type { Reader, Writer } from '../../platform/services';
import { assertValidScope, selectUnerasedUser } from '../../platform/userScope';
import {
  buildNotificationUpsert,
  publishNotification,
  type Notice,
  type NotificationValues,
} from '../notifications/notifyUser';
import { isClosedByBlock } from './blocking';
import { requireConversation } from './conversations';
import { isBelowMessageLimit } from './limits';

type MessageRow = Selectable<Messages>;

export type MessageEnvelope = Pick<MessageRow, 'conversationId' | 'senderId' | 'recipientId'>;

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

type InsertParameters = MessageValues & NotificationValues & { isExemptFromLimit: boolean };

/**
 * One statement that locks both users and the conversation, takes the next number, inserts the
 * message and upserts the recipient's notification. It returns no row if `id` exists, the sender is
 * erased or not a participant, the conversation is full or the recipient is unreachable.
 * `isDispatchScheduled` is null if the upsert was a no-op.
 */
const insertMessage = prepared<InsertParameters>()((db, bind) => {
  const isFromCustomer = sql<boolean>`customer_id = ${bind('senderId')}`;
  const recipientId = sql<string>`case when ${isFromCustomer} then baker_id else customer_id end`;
  // Waits for her erasure before locking the conversation, which the erasure also updates.
  const reachableRecipient = db
    .selectFrom('users')
    .where('users.id', '=', recipientId)
    .where('erasedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .forKeyShare();
  const advanceConversation = db
    .updateTable('conversations')
    .set({
      lastMessageNumber: sql`last_message_number + 1`,
      lastMessageAt: bind('sentAt'),
      awaitsBaker: isFromCustomer,
      requestStatus: sql`coalesce(${bind('requestStatus')}, request_status)`,
    })
    .where(sql<boolean>`exists (${selectUnerasedUser(bind('senderId'))})`)
    .where('conversations.id', '=', bind('conversationId'))
    .where((eb) => eb.or([isBelowMessageLimit, bind('isExemptFromLimit')]))
    .where(sql<boolean>`${bind('senderId')} in (customer_id, baker_id)`)
    .where(sql<boolean>`not exists (select from messages where id = ${bind('id')})`)
    .where((eb) => eb.exists(reachableRecipient))
    .where((eb) => eb.not(isClosedByBlock))
    .returning(['lastMessageNumber', recipientId.as('recipientId')]);
  const content = sql.join(contentColumns.map((column) => bind(column)));
  const insertRow = db
    .insertInto('messages')
    .columns(['number', 'recipientId', ...contentColumns])
    .expression(sql`select last_message_number, recipient_id, ${content} from advanced`)
    .returning(['number', 'recipientId']);
  return db
    .with('advanced', () => advanceConversation)
    .with('inserted', () => insertRow)
    .with('notified', () =>
      buildNotificationUpsert(db, bind, sql`select recipient_id from inserted`),
    )
    .selectFrom('inserted')
    .leftJoin('notified', (join) => join.onTrue())
    .select(['number', 'recipientId', 'isDispatchScheduled']);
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

export function publishMessage(writer: Writer, envelope: MessageEnvelope): void {
  const { conversationId, senderId, recipientId } = envelope;
  writer.hint([senderId, recipientId], ['messages', conversationId], ['conversations']);
}

/** Inserts a message and notifies its recipient, atomically. Throws if `input.id` already exists. */
export async function appendMessage(
  writer: Writer,
  input: MessageInput,
  notice: Notice = { kind: 'message_received' },
): Promise<MessageRow> {
  const { conversationId, senderId } = input;
  const values = applyDefaults(writer, input);
  // A full conversation can still be answered with a refusal, which occurs once per quote or request.
  const isExemptFromLimit = input.type === 'quote_declined' || input.type === 'request_rejected';
  const [result] = await insertMessage(writer, {
    ...values,
    ...notice,
    conversationId,
    actorId: senderId,
    createdAt: values.sentAt,
    isExemptFromLimit,
  });
  if (!result) {
    await assertValidScope(writer, { userId: senderId });
    const { lastMessageNumber } = await requireConversation(writer, senderId, conversationId);
    const max = MAX_MESSAGES_PER_CONVERSATION;
    throw lastMessageNumber >= max ? new Refusal('chat_full', { max }) : new Refusal('chat_closed');
  }
  const { number, recipientId, isDispatchScheduled } = result;
  publishMessage(writer, { conversationId, senderId, recipientId });
  if (isDispatchScheduled !== null) {
    await publishNotification(writer, { userId: recipientId, isDispatchScheduled });
  }
  return { ...values, number, recipientId, readAt: null };
}
