import { notFound, Refusal, type ChangeResolution, type ChangeValues } from '@cake-market/contract';
import type { Tx } from '../../../platform/services';
import { notifyUser } from '../../notifications/notifyUser';
import { updateOrder, type OrderRow } from '../orderRows';
import { getOtherPartyId, type OrderViewer } from '../visibility';
import { assertReschedulable } from './assertReschedulable';

async function rescheduleOrder(tx: Tx, order: OrderRow, deliveryAt: Date): Promise<void> {
  // An open proposal reserves no capacity, and its time may have passed.
  await assertReschedulable(tx, order, deliveryAt);
  await updateOrder(tx, order, { deliveryAt, dueReminderSentAt: null, overdueAlertSentAt: null });
}

async function applyChange(tx: Tx, order: OrderRow, values: ChangeValues): Promise<void> {
  if (values.deliveryAt) await rescheduleOrder(tx, order, new Date(values.deliveryAt));
  await updateOrder(tx, order, {
    cakeMessage: values.message ?? order.cakeMessage,
    address: order.address && { ...order.address, ...values.address, ...values.recipient },
  });
  if (order.riderId) {
    await notifyUser(tx, order.riderId, { kind: 'job_changed', orderId: order.id });
  }
}

/** Accepts, declines or withdraws a proposal of a locked order. Idempotent. */
export async function resolveChange(
  tx: Tx,
  viewer: OrderViewer,
  order: OrderRow,
  { id, status }: { id: string; status: ChangeResolution },
): Promise<void> {
  const change = await tx.db
    .selectFrom('orderChanges')
    .select(['proposerId', 'status', 'newValues'])
    .where('id', '=', id)
    .where('orderId', '=', order.id)
    .executeTakeFirstOrThrow(notFound);
  const allowedStatuses =
    change.proposerId === viewer.id ? ['withdrawn'] : ['accepted', 'declined'];
  if (!allowedStatuses.includes(status)) throw new Refusal('wrong_role');
  if (change.status === status) return;
  // Covers pickup, cancellation and a full refund too, which expire the proposal under this lock.
  if (change.status !== 'open') throw new Refusal('change_not_open');

  if (status === 'accepted') await applyChange(tx, order, change.newValues);
  await tx.db
    .updateTable('orderChanges')
    .set({ status, resolvedAt: tx.clock.now() })
    .where('id', '=', id)
    .execute();
  await updateOrder(tx, order, { changeResponderId: null });
  await notifyUser(tx, getOtherPartyId(order, viewer.id), {
    kind: `change_${status}`,
    actorId: viewer.id,
    orderId: order.id,
  });
}
