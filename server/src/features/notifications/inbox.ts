import {
  type Notification,
  type Page,
  type PageQuery,
  type UnreadNotifications,
} from '@cake-market/contract';
import type { SelectQueryBuilder } from 'kysely';
import { pagedByTime, toPage } from '../../platform/database/paging';
import type { DB } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader, Tx } from '../../platform/services';
import { getNotificationSettings, isMuted } from './settings';

const MAX_LATEST_UNREAD = 10;

export function selectNotifications({
  db,
}: Reader): SelectQueryBuilder<DB, 'notifications', Served<Notification>> {
  return db
    .selectFrom('notifications')
    .select((eb) => [
      'notifications.id',
      'notifications.kind',
      'notifications.amountMinor',
      'notifications.orderId',
      'notifications.conversationId',
      'notifications.createdAt',
      'notifications.readAt',
      eb
        .selectFrom('parties')
        .select('parties.name')
        .whereRef('parties.id', '=', 'notifications.actorId')
        .as('actorName'),
      eb
        .selectFrom('orders')
        .select('orders.number')
        .whereRef('orders.id', '=', 'notifications.orderId')
        .as('orderNumber'),
    ]);
}

export async function listNotifications(
  reader: Reader,
  userId: string,
  page: PageQuery,
): Promise<Page<Served<Notification>>> {
  const rows = await selectNotifications(reader)
    .where('userId', '=', userId)
    .$call(pagedByTime(page, { time: 'createdAt', id: 'id', direction: 'desc' }))
    .execute();
  return toPage(
    rows,
    page.limit,
    (row) => [row.createdAt, row.id],
    (row) => row,
  );
}

export async function getUnreadNotifications(
  reader: Reader,
  userId: string,
): Promise<Served<UnreadNotifications>> {
  const rows = await selectNotifications(reader)
    .select((eb) => eb.fn.countAll<number>().over().as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(MAX_LATEST_UNREAD)
    .execute();
  if (!rows[0]) return { count: 0, latest: [] };
  const settings = await getNotificationSettings(reader, userId);
  return {
    count: rows[0].unreadCount,
    latest: rows.map((row) => ({ ...row, isMuted: isMuted(row.kind, settings) })),
  };
}

/** Marks all of the user's notifications when `ids` is undefined. */
export async function markNotificationsRead(tx: Tx, userId: string, ids?: string[]): Promise<void> {
  const updateUnread = tx.db
    .updateTable('notifications')
    .set({ readAt: tx.clock.now() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  await (ids ? updateUnread.where('id', 'in', ids) : updateUnread).execute();
  tx.hint([userId], ['notifications']);
}
