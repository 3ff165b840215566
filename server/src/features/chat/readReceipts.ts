import { prepared } from '../../platform/database/prepared';
import type { Reader, Tx } from '../../platform/services';
import { markConversationNotificationsRead } from '../notifications/notifyUser';
import { lockConversation } from './conversations';

export async function markMessagesRead(
  tx: Tx,
  userId: string,
  { conversationId, throughNumber }: { conversationId: string; throughNumber: number },
): Promise<void> {
  const conversation = await lockConversation(tx, userId, conversationId);
  const unreadFilter = { recipientId: userId, conversationId, readAt: null };
  const { numUpdatedRows } = await tx.db
    .updateTable('messages')
    .set({ readAt: tx.clock.now() })
    .where((eb) => eb.and(unreadFilter))
    .where('number', '<=', throughNumber)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) tx.hint([conversation.customerId, conversation.bakerId], ['conversations']);

  const unreadMessage = await tx.db
    .selectFrom('messages')
    .select('id')
    .where((eb) => eb.and(unreadFilter))
    .limit(1)
    .executeTakeFirst();
  if (unreadMessage) return;

  await markConversationNotificationsRead(tx, userId, conversationId);
  // A pending request needs the baker's reply. Any other message only needs to be read.
  if (userId === conversation.bakerId && conversation.requestStatus !== 'pending') {
    await tx.db
      .updateTable('conversations')
      .set({ awaitsBaker: false })
      .where((eb) => eb.and({ id: conversationId, awaitsBaker: true }))
      .execute();
  }
}

const queryUnreadCount = prepared<{ userId: string }>()((db, bind) =>
  db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('recipientId', '=', bind('userId'))
    .where('readAt', 'is', null),
);

export async function countUnreadMessages(
  reader: Reader,
  userId: string,
): Promise<{ count: number }> {
  const [row] = await queryUnreadCount(reader, { userId });
  return { count: row?.count ?? 0 };
}
