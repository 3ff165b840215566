import { EARNINGS_HOLD_DURATION, later, WINDOW_LENGTH, type Earnings } from '@cake-market/contract';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { Reader } from '../../platform/services';
import { selectAmountSum } from '../ledger/entries';

export type Balances = Pick<
  Earnings,
  'pendingMinor' | 'payableMinor' | 'reservedMinor' | 'paidMinor'
>;

/** A condition on `orders`: true once the order's earnings can be paid out. */
export function isReadyForPayout(now: Date): Expression<SqlBool> {
  const eb = expressionBuilder<DB, 'orders'>();
  const cutoff = later(now, -EARNINGS_HOLD_DURATION);
  const payoutLink = eb
    .selectFrom('payoutOrders')
    .whereRef('payoutOrders.orderId', '=', 'orders.id');
  const openComplaint = eb
    .selectFrom('complaints')
    .whereRef('complaints.orderId', '=', 'orders.id')
    .where('complaints.closedAt', 'is', null);
  const hasHoldEnded = eb.and([
    eb('orders.status', '=', 'delivered'),
    eb('orders.deliveredAt', '<=', cutoff),
    eb('orders.deliveryAt', '<=', later(cutoff, -WINDOW_LENGTH)),
    eb.not(eb.exists(openComplaint)),
  ]);
  return eb.or([eb.exists(payoutLink), hasHoldEnded]);
}

/** Uses one statement, so the balances are consistent during a concurrent refund or payout. */
export async function getBalances({ db, clock }: Reader, bakerId: string): Promise<Balances> {
  const reservedAmount = db
    .selectFrom('payouts')
    .select('payouts.amountMinor')
    .where('payouts.bakerId', '=', bakerId)
    .where('payouts.status', '=', 'reserved');
  // An order has several entries. Summing them first looks each order up once.
  const orderTotals = db
    .selectFrom('ledgerEntries')
    .select((eb) => [
      'orderId',
      eb('kind', '=', 'payout').as('isPayout'),
      eb.fn.sum('amountMinor').as('amountMinor'),
    ])
    .where('bakerId', '=', bakerId)
    .groupBy(['orderId', 'isPayout']);
  const totals = await db
    .selectFrom(orderTotals.as('orderTotals'))
    .leftJoin('orders', 'orders.id', 'orderTotals.orderId')
    .select((eb) => [
      selectAmountSum(eb.not(eb.ref('isPayout'))).as('earnedMinor'),
      selectAmountSum(isReadyForPayout(clock.now())).as('clearedMinor'),
      selectAmountSum(eb.ref('isPayout')).as('payoutDebitsMinor'),
      reservedAmount.as('reservedMinor'),
    ])
    .executeTakeFirstOrThrow();

  const paidMinor = Math.abs(totals.payoutDebitsMinor);
  const reservedMinor = totals.reservedMinor ?? 0;
  return {
    pendingMinor: totals.earnedMinor - totals.clearedMinor,
    payableMinor: totals.clearedMinor - paidMinor - reservedMinor,
    reservedMinor,
    paidMinor,
  };
}
