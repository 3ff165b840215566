import type { NoticeKind } from '@cake-market/contract';
import { sql, type Expression, type InsertQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { prepared, type BindArgument } from '../../platform/database/prepared';
import type { DB } from '../../platform/database/tables';
import type { Tx, Writer } from '../../platform/services';
import { selectUnerasedUser } from '../../platform/userScope';
import { scheduleDispatch } from './dispatch';
import { selectPendingIds } from './pending';

export interface Notice {
  kind: NoticeKind;
  actorId?: string | null;
  orderId?: string;
  conversationId?: string;
  amountMinor?: number;
}

export type NotificationValues = Notice & { createdAt: Date };

/**
 * Builds the upsert for the user whose id `userIdQuery` returns. A conversation has one
 * `message_received` row per user: a message is a no-op while that row is unread, and otherwise
 * resets it to unread. A no-op returns no row.
 */
export function buildNotificationUpsert(
  db: Database,
  bind: BindArgument<NotificationValues>,
  userIdQuery: Expression<unknown>,
): InsertQueryBuilder<DB, 'notifications', { isDispatchScheduled: boolean }> {
  const valueColumns = [
    'kind',
    'actorId',
    'orderId',
    'conversationId',
    'amountMinor',
    'createdAt',
  ] as const;
  const values = sql.join(valueColumns.map((column) => bind(column)));
  // The subquery uses the statement's snapshot, so it excludes the row being written.
  const isDispatchScheduled = sql<boolean>`exists ${selectPendingIds({ db }, 'push')}`;
  return db
    .insertInto('notifications')
    .columns(['userId', 'pendingChannel', ...valueColumns])
    .expression(sql`select user_id, 'push', ${values} from (${userIdQuery}) as recipient (user_id)`)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'conversationId'])
        .where('kind', '=', sql.lit('message_received'))
        .doUpdateSet({ createdAt: bind('createdAt'), readAt: null, pendingChannel: 'push' })
        .where('notifications.readAt', 'is not', null),
    )
    .returning(isDispatchScheduled.as('isDispatchScheduled'));
}

/** Must follow each upsert that returned a row. A sweep recovers from a crash in between. */
export async function publishNotification(
  writer: Writer,
  { userId, isDispatchScheduled }: { userId: string; isDispatchScheduled: boolean },
): Promise<void> {
  writer.hint([userId], ['notifications']);
  if (!isDispatchScheduled) await scheduleDispatch(writer);
}

const upsertNotification = prepared<NotificationValues & { userId: string }>()((db, bind) =>
  buildNotificationUpsert(db, bind, selectUnerasedUser(bind('userId'))),
);

/** Stores a notification and schedules its delivery. Does nothing for an erased user. */
export async function notifyUser(tx: Tx, userId: string, notice: Notice): Promise<void> {
  const [stored] = await upsertNotification(tx, { ...notice, userId, createdAt: tx.clock.now() });
  if (stored) await publishNotification(tx, { ...stored, userId });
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
