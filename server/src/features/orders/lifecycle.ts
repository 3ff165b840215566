import {
  getAllowedTransitions,
  Refusal,
  type Actor,
  type OrderStatus,
} from '@cake-market/contract';
import type { Updateable } from 'kysely';
import type { Orders } from '../../platform/database/tables';
import { enqueue } from '../../platform/jobs';
import type { Tx } from '../../platform/services';
import { notifyUser } from '../notifications/notifyUser';
import { expireOpenChange } from './changes/expireChange';
import { insertHistoryEntry } from './history';
import { updateOrder, type OrderRow } from './orderRows';
import { hasAvailableRider } from './riderAvailability';

/** Enqueued with `{ orderId }` on cancellation. The payments feature implements it. */
export const ORDER_CANCELLED_JOB = 'order-cancelled';

interface TransitionRequest {
  status: OrderStatus;
  actor: Actor;
  actorId?: string;
  /** Stored for a cancellation only. Required when `actor` is the baker. */
  reason?: string;
}

async function isTransitionAllowed(
  { db }: Tx,
  order: OrderRow,
  { status, actor }: TransitionRequest,
): Promise<boolean> {
  const { bakerHasRider } = await db
    .selectFrom('orders')
    .select(hasAvailableRider.as('bakerHasRider'))
    .where('id', '=', order.id)
    .executeTakeFirstOrThrow();
  const state = { ...order, isOpen: !order.closedAt, bakerHasRider };
  return getAllowedTransitions(state, actor).includes(status);
}

function getTransitionChanges(
  order: OrderRow,
  { status, reason }: TransitionRequest,
  now: Date,
): Updateable<Orders> {
  switch (status) {
    case 'confirmed':
      return { status, isPaid: true };
    case 'cancelled':
      return { status, closedAt: now, cancelReason: reason || null };
    case 'delivered': {
      // An assigned rider who never picked the cake up did not deliver it.
      const riderId = order.status === 'picked_up' ? order.riderId : null;
      return { status, closedAt: now, deliveredAt: now, riderId };
    }
    default:
      return { status };
  }
}

/** Notifies every participant except the one who made the transition. */
async function notifyParticipants(tx: Tx, order: OrderRow, actorId?: string): Promise<void> {
  if (order.status === 'pending_payment') return;
  const isCollected = order.status === 'delivered' && order.isCollection;
  const kind = isCollected ? 'order_collected' : (`order_${order.status}` as const);
  for (const userId of [order.customerId, order.bakerId, order.riderId]) {
    if (!userId || userId === actorId) continue;
    await notifyUser(tx, userId, { kind, actorId, orderId: order.id });
  }
}

/** Applies a transition to a locked order and returns the updated row. Idempotent. */
export async function transitionOrder(
  tx: Tx,
  order: OrderRow,
  request: TransitionRequest,
): Promise<OrderRow> {
  const { status, actor, actorId, reason } = request;
  if (order.status === status) return order;
  if (!(await isTransitionAllowed(tx, order, request))) throw new Refusal('order_status_conflict');
  if (status === 'cancelled' && actor === 'baker' && !reason) {
    throw Refusal.ofField('reason', 'required');
  }

  const updated = await updateOrder(
    tx,
    order,
    getTransitionChanges(order, request, tx.clock.now()),
  );
  await insertHistoryEntry(tx, order.id, request);
  await notifyParticipants(tx, updated, actorId);
  await expireOpenChange(tx, updated);
  if (status === 'cancelled') {
    await enqueue(tx, { name: ORDER_CANCELLED_JOB, maxAttempts: 1 }, { orderId: order.id });
  }
  return updated;
}

/** Records a full refund of a locked order, which closes it and keeps its status. */
export async function markOrderRefunded(tx: Tx, order: OrderRow): Promise<OrderRow> {
  if (order.riderId && !order.closedAt) {
    // A rider receives no payment details, so the closed job is reported as cancelled.
    await notifyUser(tx, order.riderId, { kind: 'order_cancelled', orderId: order.id });
  }
  const closedAt = order.closedAt ?? tx.clock.now();
  const updated = await updateOrder(tx, order, { refunded: true, closedAt });
  await expireOpenChange(tx, updated);
  return updated;
}

/** Assigns a locked order to `riderId`, or unassigns it. The caller locks and checks the link. */
export async function setOrderRider(
  tx: Tx,
  order: OrderRow,
  riderId: string | null,
): Promise<OrderRow> {
  if (order.riderId === riderId) return order;
  if (order.isCollection) throw new Refusal('order_is_collection');
  if (order.closedAt || order.status === 'pending_payment') {
    throw new Refusal('order_status_conflict');
  }
  return updateOrder(tx, order, { riderId });
}
