import type { NoticeKind } from '@cake-market/contract';
import { sql } from 'kysely';
import { prepared } from '../../platform/database/prepared';
import type { Tx } from '../../platform/services';
import { scheduleDispatch } from './dispatch';
import { selectPendingIds } from './pending';

export interface Notice {
  kind: NoticeKind;
  actorId?: string | null;
  orderId?: string;
  conversationId?: string;
  amountMinor?: number;
}

const upsertNotification = prepared<Notice & { userId: string; createdAt: Date }>()((db, slot) => {
  const unreadState = {
    createdAt: slot('createdAt'),
    readAt: null,
    pendingChannel: 'push',
  } as const;
  return (
    db
      .insertInto('notifications')
      .values({
        ...unreadState,
        userId: slot('userId'),
        kind: slot('kind'),
        actorId: slot('actorId'),
        orderId: slot('orderId'),
        conversationId: slot('conversationId'),
        amountMinor: slot('amountMinor'),
      })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'conversationId'])
          .where('kind', '=', sql.lit('message_received'))
          .doUpdateSet(unreadState)
          .where('notifications.readAt', 'is not', null),
      )
      // The subquery uses the statement's snapshot, so it excludes the row being written.
      .returning((eb) => eb.exists(selectPendingIds({ db }, 'push')).as('isDispatchScheduled'))
  );
});

/**
 * Stores a notification and schedules its delivery. A conversation has one `message_received` row
 * per user: a message is a no-op while that row is unread, and otherwise resets it to unread.
 */
export async function notifyUser(tx: Tx, userId: string, notice: Notice): Promise<void> {
  const [stored] = await upsertNotification(tx, { ...notice, userId, createdAt: tx.clock.now() });
  if (!stored) return;
  if (!stored.isDispatchScheduled) await scheduleDispatch(tx);
  tx.hint([userId], ['notifications']);
}

/** Marks the notifications that open this conversation. Those with an `orderId` open the order. */
export async function markConversationNotificationsRead(
  tx: Tx,
  userId: string,
  conversationId: string,
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('notifications')
    .set({ readAt: tx.clock.now() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('conversationId', '=', conversationId)
    .where('orderId', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) tx.hint([userId], ['notifications']);
}
