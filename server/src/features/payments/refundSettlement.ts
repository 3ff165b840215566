import { notFound, Refusal } from '@cake-market/contract';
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

export async function updateRefund(
  { db }: Tx,
  refundId: string,
  changes: Updateable<Refunds>,
): Promise<void> {
  await db.updateTable('refunds').set(changes).where('id', '=', refundId).execute();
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

/**
 * Completes an unpaid refund whose amount a chargeback has already returned to the customer, so
 * that she is not paid twice. Returns true if it did.
 */
export async function completeRefundIfChargedBack(tx: Tx, locked: LockedRefund): Promise<boolean> {
  const lossMinor = await getChargebackLoss(tx, locked.order.id);
  if (lossMinor < locked.refund.amountMinor) return false;
  await completeRefund(tx, locked, 'chargeback_losses');
  return true;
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
