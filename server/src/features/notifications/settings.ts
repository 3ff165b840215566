import {
  noticeGroups,
  notices,
  type NoticeKind,
  type NotificationSettings,
} from '@cake-market/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Reader, Tx } from '../../platform/services';

const DEFAULT_SETTINGS: NotificationSettings = {
  orders: true,
  quotes: true,
  messages: true,
  reminders: true,
};

/** `settings` is null for a user who has never changed them. */
export function isMuted(kind: NoticeKind, settings: NotificationSettings | null): boolean {
  const [group] = notices[kind];
  return !(settings ?? DEFAULT_SETTINGS)[group];
}

/** JSON subquery for the `settings` argument of `isMuted`. */
export function selectStoredSettings(
  userId: Expression<string>,
): RawBuilder<NotificationSettings | null> {
  return sql`(select to_json(stored) from notification_settings stored where user_id = ${userId})`;
}

export async function getNotificationSettings(
  { db }: Reader,
  userId: string,
): Promise<NotificationSettings> {
  const stored = await db
    .selectFrom('notificationSettings')
    .select(noticeGroups)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return stored ?? DEFAULT_SETTINGS;
}

export function updateNotificationSettings(
  tx: Tx,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const row = { ...changes, userId };
  tx.hint([userId], ['notifications']);
  return tx.db
    .insertInto('notificationSettings')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .returning(noticeGroups)
    .executeTakeFirstOrThrow();
}
