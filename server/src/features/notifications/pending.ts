import {
  describeNotice,
  getNotificationPath,
  type Language,
  type PushData,
} from '@cake-market/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB, DeliveryChannel } from '../../platform/database/tables';
import type { Reader, Tx } from '../../platform/services';
import { selectNotifications } from './inbox';
import { isMuted, selectStoredSettings } from './settings';

type IdQuery = SelectQueryBuilder<DB, 'notifications', { id: string }>;

/** A notification rendered for delivery outside the app. */
interface Alert extends PushData {
  userId: string;
  language: Language;
  text: string;
  confirmedEmail: string | null;
}

/** `channel` is a literal, so that a prepared statement's cached plan uses the partial index. */
export function selectPendingIds({ db }: Pick<Reader, 'db'>, channel: DeliveryChannel): IdQuery {
  return db.selectFrom('notifications').select('id').where('pendingChannel', '=', sql.lit(channel));
}

/** Returns the ids updated. Locked rows are skipped, so concurrent workers claim disjoint rows. */
export async function setPendingChannel(
  { db }: Tx,
  ids: IdQuery,
  pendingChannel: DeliveryChannel | null,
): Promise<string[]> {
  const rows = await db
    .with('claimed', () => ids.forNoKeyUpdate().skipLocked())
    .updateTable('notifications')
    .set({ pendingChannel })
    .where('id', 'in', (eb) => eb.selectFrom('claimed').select('claimed.id'))
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

/** Omits notifications that are read or muted, or whose user is suspended or erased. */
export async function getAlerts(reader: Reader, notificationIds: string[]): Promise<Alert[]> {
  const rows = await selectNotifications(reader)
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select([
      'notifications.userId',
      'users.role',
      'users.language',
      'users.email',
      'users.emailConfirmedAt',
    ])
    .select((eb) => selectStoredSettings(eb.ref('users.id')).as('settings'))
    .where((eb) => eb('notifications.id', '=', eb.fn.any(eb.val(notificationIds))))
    .where('notifications.readAt', 'is', null)
    .where('users.suspendedAt', 'is', null)
    .where('users.erasedAt', 'is', null)
    .orderBy('notifications.createdAt')
    .execute();
  return rows
    .filter((row) => !isMuted(row.kind, row.settings))
    .map((row) => ({
      notificationId: row.id,
      userId: row.userId,
      language: row.language,
      text: describeNotice(row, row.language),
      path: getNotificationPath(row, row.role),
      confirmedEmail: row.emailConfirmedAt ? row.email : null,
    }));
}
