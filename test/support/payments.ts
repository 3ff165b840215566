import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../dev/waitUntil';
import { lockOrder } from '../../server/src/features/orders/orderRows';
import { orderIn } from './journey';
import type { Market } from './market';
import type { Person } from './people';

/** Creates an unpaid order with an open payment link. */
export async function startCheckout(market: Market) {
  const fixture = await orderIn(market, 'pending_payment');
  const { url } = await fixture.customer.startPayment({ orderId: fixture.order.id });
  return { ...fixture, url, linkRef: url.split('/').at(-1)! };
}

interface OrderFixture {
  customer: Person;
  baker: Person;
  order: { id: string };
}

export const getOrderStatus = async ({ customer, order }: OrderFixture) =>
  (await customer.getOrder({ id: order.id })).status;

export const listRefunds = async ({ customer, order }: OrderFixture) =>
  (await customer.getOrderPayment({ orderId: order.id })).refunds;

export const checkPayment = ({ customer, order }: OrderFixture) =>
  customer.checkPayment({ orderId: order.id });

export const cancelOrder = ({ customer, order }: OrderFixture) =>
  customer.moveOrder({ id: order.id, status: 'cancelled' });

export const refundAsBaker = (
  { baker, order }: OrderFixture,
  amountMinor: number,
  id = randomUUID(),
) => baker.refundOrder({ orderId: order.id, id, amountMinor });

/** Runs a server operation of the form `(tx, lockedOrder, input)`. */
export const runOrderOperation = (market: Market, { order }: OrderFixture, operation, input) =>
  market.services.transact(async (tx) => operation(tx, await lockOrder(tx, order.id), input));

/** Returns the order's nonzero ledger balances by account. */
export async function getLedgerBalances(market: Market, { order }: OrderFixture) {
  const { rows } = await market.services.pool.query(
    `select account, sum(amount_minor)::bigint as balance from ledger_entries
     where order_id = $1 group by account having sum(amount_minor) <> 0`,
    [order.id],
  );
  return Object.fromEntries(rows.map((row) => [row.account, row.balance]));
}

export function resetPaymentStandIn({ standIns: { payments } }: Market) {
  payments.faults.clear();
  payments.setRefundOutcome('completed');
}

export async function runSweepsAfter(market: Market, duration: number) {
  market.clock.advance(duration);
  await market.sweep();
}

export async function listProviderRefunds(market: Market, { customer, order }: OrderFixture) {
  const { capture } = await customer.getOrderPayment({ orderId: order.id });
  return market.standIns.payments
    .listRefunds()
    .filter(({ captureRef }) => captureRef === capture?.ref);
}

export const waitForRefundStatus = (fixture: OrderFixture, status: string) =>
  waitUntil(`the order has one refund, which is ${status}`, async () => {
    const refunds = await listRefunds(fixture);
    return refunds.length === 1 && refunds[0]?.status === status;
  });

/** Creates a ₹400 refund whose first attempt ends in `outcome`. */
export async function startRefund(market: Market, outcome: 'pending' | 'failed') {
  const fixture = { ...(await orderIn(market, 'baking')), refundId: randomUUID() };
  market.standIns.payments.setRefundOutcome(outcome);
  await refundAsBaker(fixture, 400_00, fixture.refundId);
  await waitUntil('the provider has the refund', async () => {
    const providerRefunds = await listProviderRefunds(market, fixture);
    return providerRefunds.length === 1;
  });
  await waitForRefundStatus(fixture, outcome === 'failed' ? 'delayed' : 'pending');
  return fixture;
}
