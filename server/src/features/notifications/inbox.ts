import {
  type Notification,
  type Page,
  type PageQuery,
  type UnreadNotifications,
} from '@cake-market/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { fetchPageByTime } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { DB } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader, Tx } from '../../platform/services';
import { isMuted, selectStoredSettings } from './settings';

const MAX_LATEST_UNREAD = 10;

export function selectNotifications({
  db,
}: Pick<Reader, 'db'>): SelectQueryBuilder<DB, 'notifications', Served<Notification>> {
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
  const query = selectNotifications(reader).where('userId', '=', userId);
  return fetchPageByTime(query, page, {
    timeColumn: 'createdAt',
    idColumn: 'id',
    direction: 'desc',
  });
}

const queryLatestUnread = prepared<{ userId: string }>()((db, bind) => {
  const isUnread = sql<boolean>`user_id = ${bind('userId')} and read_at is null`;
  return selectNotifications({ db })
    .select([
      sql<number>`(select count(*) from notifications where ${isUnread})`.as('unreadCount'),
      selectStoredSettings(bind('userId')).as('settings'),
    ])
    .where(isUnread)
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(MAX_LATEST_UNREAD));
});

export async function getUnreadNotifications(
  reader: Reader,
  userId: string,
): Promise<Served<UnreadNotifications>> {
  const rows = await queryLatestUnread(reader, { userId });
  return {
    count: rows[0]?.unreadCount ?? 0,
    latest: rows.map((row) => ({ ...row, isMuted: isMuted(row.kind, row.settings) })),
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
