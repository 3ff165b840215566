import type { Tx } from '../../platform/services';
import { insertPosting } from './entries';

interface LedgerOrder {
  id: string;
  bakerId: string;
  totalMinor: number;
  commissionMinor: number;
}

/** The capture, refund, chargeback or payout that a posting records. */
interface Source {
  id: string;
  amountMinor: number;
}

/** A refund or chargeback of the capture that paid for an order. */
interface Reversal extends Source {
  /** The capture's refundable amount before this reversal. */
  refundableMinor: number;
}

/** Who paid a refund: the provider, or the operator by transfer. */
export type FundingAccount = 'gateway' | 'bank';

function getPostingIds(
  order: LedgerOrder,
  source: Source,
): { sourceId: string; orderId: string; bakerId: string } {
  return { sourceId: source.id, orderId: order.id, bakerId: order.bakerId };
}

/** An applied capture is owed to the baker, less commission. Any other is owed to the customer. */
export async function postCapture(
  tx: Tx,
  order: LedgerOrder,
  capture: Source & { feeMinor: number; isApplied: boolean },
): Promise<void> {
  const { amountMinor, feeMinor, isApplied } = capture;
  const ids = getPostingIds(order, capture);
  const creditAccount = isApplied ? 'baker' : 'refunds_payable';
  await insertPosting(tx, {
    ...ids,
    kind: 'capture',
    amounts: { gateway: -amountMinor, [creditAccount]: amountMinor },
  });
  await insertPosting(tx, {
    ...ids,
    kind: 'gateway_fee',
    amounts: { gateway_fees: -feeMinor, gateway: feeMinor },
  });
  if (!isApplied) return;
  await insertPosting(tx, {
    ...ids,
    kind: 'commission',
    amounts: { baker: -order.commissionMinor, commission: order.commissionMinor },
  });
}

/** Pro rata commission on `retainedMinor`, rounded down. The product can exceed 2^53. */
function prorateCommission(order: LedgerOrder, retainedMinor: number): number {
  return Number((BigInt(order.commissionMinor) * BigInt(retainedMinor)) / BigInt(order.totalMinor));
}

/** Uses the difference of two prorated totals, so rounding errors never accumulate. */
function postCommissionReversal(tx: Tx, order: LedgerOrder, reversal: Reversal): Promise<void> {
  const retainedMinor = Math.max(reversal.refundableMinor - reversal.amountMinor, 0);
  const reversedMinor =
    prorateCommission(order, reversal.refundableMinor) - prorateCommission(order, retainedMinor);
  return insertPosting(tx, {
    ...getPostingIds(order, reversal),
    kind: 'commission_reversal',
    amounts: { commission: -reversedMinor, baker: reversedMinor },
  });
}

/** Debits the baker when the refund is created, so a pending refund can never be paid out. */
export async function postRefund(tx: Tx, order: LedgerOrder, refund: Reversal): Promise<void> {
  await insertPosting(tx, {
    ...getPostingIds(order, refund),
    kind: 'refund',
    amounts: { baker: -refund.amountMinor, refunds_payable: refund.amountMinor },
  });
  await postCommissionReversal(tx, order, refund);
}

/** `chargedBackMinor` reached the customer through her bank, so it is no longer a loss. */
export function postRefundSettlement(
  tx: Tx,
  refund: Source & { orderId: string; chargedBackMinor: number; dueMinor: number },
  fundingAccount: FundingAccount,
): Promise<void> {
  return insertPosting(tx, {
    kind: 'refund_settlement',
    sourceId: refund.id,
    orderId: refund.orderId,
    amounts: {
      refunds_payable: -refund.amountMinor,
      chargeback_losses: refund.chargedBackMinor,
      [fundingAccount]: refund.dueMinor,
    },
  });
}

/** Returns the baker's share, at most `refundableMinor`. The excess is the marketplace's loss. */
export async function postChargeback(
  tx: Tx,
  order: LedgerOrder,
  chargeback: Reversal,
): Promise<number> {
  const { amountMinor, refundableMinor } = chargeback;
  const bakerShareMinor = Math.min(amountMinor, refundableMinor);
  const lossMinor = amountMinor - bakerShareMinor;
  await insertPosting(tx, {
    ...getPostingIds(order, chargeback),
    kind: 'chargeback',
    amounts: { baker: -bakerShareMinor, chargeback_losses: -lossMinor, gateway: amountMinor },
  });
  await postCommissionReversal(tx, order, chargeback);
  return bakerShareMinor;
}

export function postPayout(tx: Tx, payout: Source & { bakerId: string }): Promise<void> {
  return insertPosting(tx, {
    kind: 'payout',
    sourceId: payout.id,
    bakerId: payout.bakerId,
    amounts: { baker: -payout.amountMinor, bank: payout.amountMinor },
  });
}
