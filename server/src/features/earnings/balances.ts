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
  // A scalar subquery, because PostgreSQL can plan EXISTS as a scan of every baker's rows.
  const payoutId = eb
    .selectFrom('payoutOrders')
    .select('payoutOrders.payoutId')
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
  // In this order, most orders need no lookup of their payout.
  return eb.or([hasHoldEnded, eb(payoutId, 'is not', null)]);
}

/** Uses one statement, so the balances are consistent during a concurrent refund or payout. */
export async function getBalances({ db, clock }: Reader, bakerId: string): Promise<Balances> {
  const reservedAmount = db
    .selectFrom('payouts')
    .select('payouts.amountMinor')
    .where('payouts.bakerId', '=', bakerId)
    .where('payouts.status', '=', 'reserved');
  const pendingOrderIds = db
    .selectFrom('orders')
    .select('orders.id')
    .where('orders.bakerId', '=', bakerId)
    .where((eb) => eb.not(isReadyForPayout(clock.now())));
  const totals = await db
    .selectFrom('ledgerEntries')
    .select((eb) => [
      selectAmountSum().as('balanceMinor'),
      selectAmountSum(eb('orderId', 'in', pendingOrderIds)).as('pendingMinor'),
      selectAmountSum(eb('kind', '=', 'payout')).as('payoutDebitsMinor'),
      reservedAmount.as('reservedMinor'),
    ])
    .where('bakerId', '=', bakerId)
    .executeTakeFirstOrThrow();

  const { balanceMinor, pendingMinor } = totals;
  const reservedMinor = totals.reservedMinor ?? 0;
  return {
    pendingMinor,
    payableMinor: balanceMinor - pendingMinor - reservedMinor,
    reservedMinor,
    paidMinor: Math.abs(totals.payoutDebitsMinor),
  };
}
