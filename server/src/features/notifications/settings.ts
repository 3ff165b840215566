import {
  noticeGroups,
  notices,
  type NoticeKind,
  type NotificationSettings,
} from '@cake-market/contract';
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
