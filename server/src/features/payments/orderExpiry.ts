import { later, PAYMENT_TIMEOUT } from '@cake-market/contract';
import { eachInTurn } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import { transitionOrder } from '../orders/lifecycle';
import { lockOrder } from '../orders/orderRows';

async function cancelOrderIfUnpaid(tx: Tx, orderId: string): Promise<void> {
  const order = await lockOrder(tx, orderId);
  if (order.status !== 'pending_payment') return;
  await transitionOrder(tx, order, { status: 'cancelled', actor: 'system' });
}

/**
 * Skips an order with an open attempt, which may be paid. `pollOpenAttempts` closes the attempt
 * once the provider has answered, so the order stays pending while the provider is down.
 */
export async function expireUnpaidOrders(services: Services): Promise<void> {
  const expiredOrders = await services.db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'pending_payment')
    .where('createdAt', '<=', later(services.clock.now(), -PAYMENT_TIMEOUT))
    .where((eb) => {
      const openAttempts = eb
        .selectFrom('paymentAttempts')
        .whereRef('orderId', '=', 'orders.id')
        .where('isOpen', '=', true);
      return eb.not(eb.exists(openAttempts));
    })
    .execute();
  await eachInTurn(services, expiredOrders, ({ id }) =>
    services.transact((tx) => cancelOrderIfUnpaid(tx, id)),
  );
}
