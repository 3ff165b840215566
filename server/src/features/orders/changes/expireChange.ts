import { isChangeable } from '@cake-market/contract';
import type { Selectable } from 'kysely';
import type { Orders } from '../../../platform/database/tables';
import type { Tx } from '../../../platform/services';
import { notifyUser } from '../../notifications/notifyUser';

/** Expires the open proposal of a locked order, if the order is no longer changeable. */
export async function expireOpenChange(tx: Tx, order: Selectable<Orders>): Promise<void> {
  const { id: orderId, status, closedAt, changeResponderId } = order;
  if (!changeResponderId || isChangeable({ status, isOpen: !closedAt })) return;

  const { proposerId } = await tx.db
    .updateTable('orderChanges')
    .set({ status: 'expired', resolvedAt: tx.clock.now() })
    .where('orderId', '=', orderId)
    .where('status', '=', 'open')
    .returning('proposerId')
    .executeTakeFirstOrThrow();
  await tx.db
    .updateTable('orders')
    .set({ changeResponderId: null })
    .where('id', '=', orderId)
    .execute();
  if (status === 'picked_up' || status === 'delivered') {
    await notifyUser(tx, proposerId, { kind: 'change_expired', orderId });
  }
}
