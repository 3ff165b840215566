import {
  isPaidStatus,
  notFound,
  Refusal,
  type DeliveryDetails,
  type DeliveryFailureReason,
  type HandlingNotes,
} from '@cake-market/contract';
import type { Served } from '../../platform/http/route';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader, Services, Tx } from '../../platform/services';
import { notifyUser } from '../notifications/notifyUser';
import { lockOwnOrder, publishOrderChange } from '../orders/orderRows';
import { participantColumns } from '../orders/visibility';

export async function getDeliveryDetails(
  { db }: Reader,
  viewer: Viewer,
  orderId: string,
): Promise<Served<DeliveryDetails>> {
  const { closedAt, instructions, note, reason, reportedAt } = await db
    .selectFrom('orders')
    .leftJoin('handlingNotes', 'handlingNotes.orderId', 'orders.id')
    .leftJoin('deliveryFailures', 'deliveryFailures.orderId', 'orders.id')
    .select(['closedAt', 'instructions', 'note', 'reason', 'reportedAt'])
    .where('orders.id', '=', orderId)
    .where(participantColumns[viewer.role], '=', viewer.id)
    .executeTakeFirstOrThrow(notFound);
  if (closedAt) return { handling: null, failure: null };
  const handling = { instructions: instructions ?? [], note: note ?? '' };
  return {
    handling: viewer.role === 'customer' ? null : handling,
    failure: reason && reportedAt && { reason, reportedAt },
  };
}

export async function setHandlingNotes(
  tx: Tx,
  baker: Viewer,
  orderId: string,
  notes: HandlingNotes,
): Promise<void> {
  const order = await lockOwnOrder(tx, baker, orderId);
  if (order.isCollection) throw new Refusal('order_is_collection');
  if (order.closedAt || !isPaidStatus(order.status)) throw new Refusal('order_status_conflict');
  await tx.db
    .insertInto('handlingNotes')
    .values({ ...notes, orderId })
    .onConflict((conflict) => conflict.column('orderId').doUpdateSet(notes))
    .execute();
  publishOrderChange(tx, order);
}

/** Leaves the order's status unchanged. Repeating the same `reason` notifies nobody again. */
export async function reportDeliveryFailure(
  tx: Tx,
  rider: Viewer,
  orderId: string,
  reason: DeliveryFailureReason,
): Promise<void> {
  const order = await lockOwnOrder(tx, rider, orderId);
  const isDeliverable = order.status === 'ready' || order.status === 'picked_up';
  if (order.closedAt || !isDeliverable) throw new Refusal('order_status_conflict');
  const failure = { reason, reportedAt: tx.clock.now() };
  const stored = await tx.db
    .insertInto('deliveryFailures')
    .values({ ...failure, orderId })
    .onConflict((conflict) =>
      conflict
        .column('orderId')
        .doUpdateSet(failure)
        .where('deliveryFailures.reason', '<>', reason),
    )
    .returning('orderId')
    .executeTakeFirst();
  if (!stored) return;
  for (const userId of [order.bakerId, order.customerId]) {
    await notifyUser(tx, userId, { kind: 'delivery_failed', actorId: rider.id, orderId });
  }
  publishOrderChange(tx, order);
}

/** A note can contain personal data, such as a gate code, so it does not outlive its order. */
export async function deleteClosedHandlingNotes({ db }: Services): Promise<void> {
  await db
    .deleteFrom('handlingNotes')
    .using('orders')
    .whereRef('orders.id', '=', 'handlingNotes.orderId')
    .where('orders.closedAt', 'is not', null)
    .execute();
}
