import { lockOrder, markOrderRefunded } from '../../server/src/features/orders/lifecycle';
import { answerPayPage, openQuote, type Given } from './journey';
import type { Market } from './market';
import type { Person } from './people';

/** A paid order that the customer collects. */
export async function createCollectionOrder(market: Market, given: Given = {}) {
  const terms = { isCollection: true, deliveryFeeMinor: 0 };
  const { customer, baker, quote } = await openQuote(market, { ...given, terms });
  const { id: orderId } = await customer.acceptQuote({ id: quote.id });
  await answerPayPage((await customer.startPayment({ orderId })).url, 'succeed');
  return { customer, baker, order: await customer.checkPayment({ orderId }) };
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
