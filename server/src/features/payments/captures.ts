import type { Reader, Tx } from '../../platform/services';
import type { Capture } from '../../providers';
import { postCapture } from '../ledger/postings';
import { transitionOrder } from '../orders/lifecycle';
import { lockOrder } from '../orders/orderRows';
import { closeCompetingRequests, lockCompetingRequests } from '../quotes/competingRequests';
import type { AttemptRow } from './attempts';
import { insertRefund } from './refunds';

export async function isCaptureRecorded({ db }: Reader, { ref }: Capture): Promise<boolean> {
  const row = await db
    .selectFrom('paymentCaptures')
    .select('id')
    .where('providerRef', '=', ref)
    .executeTakeFirst();
  return row !== undefined;
}

/** Confirms the order with `capture`, or refunds `capture` if it can't be applied. Idempotent. */
export async function recordCapture(tx: Tx, attempt: AttemptRow, capture: Capture): Promise<void> {
  const { ref, amountMinor, feeMinor } = capture;
  const competingRequests = await lockCompetingRequests(tx, attempt.orderId);
  const order = await lockOrder(tx, attempt.orderId);
  const isApplied = order.status === 'pending_payment' && amountMinor === order.totalMinor;
  const inserted = await tx.db
    .insertInto('paymentCaptures')
    .values({
      attemptId: attempt.id,
      orderId: order.id,
      providerRef: ref,
      amountMinor,
      refundableMinor: amountMinor,
      isApplied,
      createdAt: tx.clock.now(),
    })
    .onConflict((conflict) => conflict.column('providerRef').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!inserted) return;

  await postCapture(tx, order, { id: inserted.id, amountMinor, feeMinor, isApplied });
  if (isApplied) {
    await transitionOrder(tx, order, { status: 'confirmed', actor: 'system' });
    await closeCompetingRequests(tx, competingRequests);
  } else {
    await insertRefund(tx, order, inserted, { reason: 'unapplied_payment' });
  }
}
