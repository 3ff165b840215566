import {
  DAY,
  later,
  OVERDUE_REFUND_DAYS,
  WINDOW_LENGTH,
  type OrderStatus,
} from '@cake-market/contract';
import { eachInTurn, type Job } from '../../platform/jobs';
import type { Reader, Services, Tx } from '../../platform/services';
import { ORDER_CANCELLED_JOB } from '../orders/lifecycle';
import { lockOrder } from '../orders/orderRows';
import { findAppliedCapture, refundOrder } from './refunds';
import { verifyOrderAttempts } from './verification';

const statusesBeforePickup: OrderStatus[] = ['confirmed', 'baking', 'ready'];

/** An order whose `deliveryAt` is at or before the cutoff is overdue. */
function getOverdueCutoff({ clock }: Reader): Date {
  return later(clock.now(), -(WINDOW_LENGTH + OVERDUE_REFUND_DAYS * DAY));
}

async function refundOrderIfOwed(tx: Tx, orderId: string): Promise<void> {
  const order = await lockOrder(tx, orderId);
  const capture = await findAppliedCapture(tx, orderId);
  if (!capture?.refundableMinor) return;
  const isOverdue =
    statusesBeforePickup.includes(order.status) && order.deliveryAt <= getOverdueCutoff(tx);
  if (order.status === 'cancelled') await refundOrder(tx, order, { reason: 'cancellation' });
  else if (isOverdue) await refundOrder(tx, order, { reason: 'overdue' });
}

/** Refunds and cancels links without delay. The sweeps do the same if this job is lost. */
export const orderCancelledJob: Job<{ orderId: string }> = {
  name: ORDER_CANCELLED_JOB,
  maxAttempts: 1,
  async run(services, { orderId }) {
    await services.transact((tx) => refundOrderIfOwed(tx, orderId));
    await verifyOrderAttempts(services, orderId);
  },
};

/** Refunds paid orders that were cancelled, or are overdue and never left the baker. */
export async function refundUndeliveredOrders(services: Services): Promise<void> {
  const owedOrders = await services.db
    .selectFrom('orders')
    .select('id')
    .where((eb) => {
      // The object form of `and` emits IS TRUE, which doesn't match the partial index.
      const isCancelledAndOwed = eb.and([
        eb('status', '=', 'cancelled'),
        eb('isPaid', '=', true),
        eb('refunded', '=', false),
      ]);
      const isOverdue = eb.and([
        eb('closedAt', 'is', null),
        eb('status', 'in', statusesBeforePickup),
        eb('deliveryAt', '<=', getOverdueCutoff(services)),
      ]);
      return eb.or([isCancelledAndOwed, isOverdue]);
    })
    .execute();
  await eachInTurn(services, owedOrders, ({ id }) =>
    services.transact((tx) => refundOrderIfOwed(tx, id)),
  );
}
