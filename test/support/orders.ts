import { markOrderRefunded } from '../../server/src/features/orders/lifecycle';
import { lockOrder } from '../../server/src/features/orders/orderRows';
import { openQuote, payOrder } from './journey';
import type { Market } from './market';
import type { Person } from './people';

/** A paid order that the customer collects. */
export async function createCollectionOrder(market: Market) {
  const terms = { isCollection: true, deliveryFeeMinor: 0 };
  const { customer, baker, quote } = await openQuote(market, { terms });
  const { id: orderId } = await customer.acceptQuote({ id: quote.id });
  return { customer, baker, order: await payOrder(customer, orderId) };
}

export function markRefunded(market: Market, orderId: string) {
  return market.services.transact(async (tx) =>
    markOrderRefunded(tx, await lockOrder(tx, orderId)),
  );
}

/** The kinds of `person`'s order notifications for `orderId`, oldest first. */
export async function listOrderNotificationKinds(person: Person, orderId: string) {
  const { items } = await person.listNotifications({ limit: 100 });
  return items
    .filter((item) => item.orderId === orderId && item.kind.startsWith('order_'))
    .map((item) => item.kind)
    .reverse();
}
