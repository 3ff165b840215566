import { MIN_REFUND_MINOR, notFound, Refusal } from '@cake-market/contract';
import { sumBy } from 'es-toolkit/math';
import type { Selectable, Updateable } from 'kysely';
import { violates } from '../../platform/database/sql';
import type { Refunds } from '../../platform/database/tables';
import type { Reader, Tx } from '../../platform/services';
import { getChargebackLoss } from '../ledger/entries';
import { postRefundSettlement, type FundingAccount } from '../ledger/postings';
import { notifyUser } from '../notifications/notifyUser';
import { lockOrder, publishOrderChange, type OrderRow } from '../orders/orderRows';

export type RefundRow = Selectable<Refunds>;

export interface LockedRefund {
  order: OrderRow;
  refund: RefundRow;
}

export function listRefunds({ db }: Reader, orderId: string): Promise<RefundRow[]> {
  return db
    .selectFrom('refunds')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('createdAt')
    .execute();
}

/** Locks the refund's order first, as the lock order requires. */
export async function lockRefund(tx: Tx, refundId: string): Promise<LockedRefund> {
  const query = tx.db.selectFrom('refunds').where('id', '=', refundId);
  const { orderId } = await query.select('orderId').executeTakeFirstOrThrow(notFound);
  const order = await lockOrder(tx, orderId);
  const refund = await query.selectAll().forUpdate().executeTakeFirstOrThrow();
  return { order, refund };
}

export function updateRefund(
  { db }: Tx,
  refundId: string,
  changes: Updateable<Refunds>,
): Promise<RefundRow> {
  return db
    .updateTable('refunds')
    .set(changes)
    .where('id', '=', refundId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function completeRefund(
  tx: Tx,
  { order, refund }: LockedRefund,
  fundingAccount: FundingAccount,
): Promise<void> {
  await updateRefund(tx, refund.id, { completedAt: tx.clock.now() });
  await postRefundSettlement(tx, refund, fundingAccount);
  await notifyUser(tx, order.customerId, {
    kind: 'refund_completed',
    orderId: order.id,
    amountMinor: refund.amountMinor,
  });
  publishOrderChange(tx, order);
}

/** The order's chargeback loss, less the deductions that are posted when their refunds complete. */
async function getDeductibleLoss(reader: Reader, orderId: string): Promise<number> {
  const lossMinor = await getChargebackLoss(reader, orderId);
  const refunds = await listRefunds(reader, orderId);
  const unpaidRefunds = refunds.filter((refund) => !refund.completedAt);
  return lossMinor - sumBy(unpaidRefunds, (refund) => refund.chargedBackMinor);
}

/**
 * Deducts what chargebacks have returned to the customer from an unpaid refund with no attempt in
 * flight, so that she is not paid twice. Returns true if that completed the refund.
 */
export async function deductChargebacks(tx: Tx, { order, refund }: LockedRefund): Promise<boolean> {
  const lossMinor = await getDeductibleLoss(tx, order.id);
  if (lossMinor >= refund.dueMinor) {
    const updated = await updateRefund(tx, refund.id, { chargedBackMinor: refund.amountMinor });
    await completeRefund(tx, { order, refund: updated }, 'gateway');
    return true;
  }
  // The provider rejects a refund below MIN_REFUND_MINOR.
  const deductionMinor = Math.min(lossMinor, refund.dueMinor - MIN_REFUND_MINOR);
  if (deductionMinor > 0) {
    const chargedBackMinor = refund.chargedBackMinor + deductionMinor;
    await updateRefund(tx, refund.id, { chargedBackMinor });
  }
  return false;
}

/**
 * Records that the operator paid a failed refund by bank transfer, which stops its retries.
 * Throws `refund_in_progress` while a provider attempt is unresolved, since that may still pay.
 */
export async function recordManualRefund(
  tx: Tx,
  refundId: string,
  bankReference: string,
): Promise<void> {
  const locked = await lockRefund(tx, refundId);
  if (locked.refund.bankReference === bankReference) return;
  if (locked.refund.completedAt) throw new Refusal('refund_already_completed');
  if (locked.refund.attemptId) throw new Refusal('refund_in_progress');
  await updateRefund(tx, refundId, { bankReference }).catch((error: unknown) => {
    throw violates(error, 'unique') ? new Refusal('payment_reference_used') : error;
  });
  await completeRefund(tx, locked, 'bank');
}
