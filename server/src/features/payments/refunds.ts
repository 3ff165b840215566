import { formatRupees, MIN_REFUND_MINOR, Refusal, type Refund } from '@cake-market/contract';
import type { Selectable } from 'kysely';
import type { PaymentCaptures } from '../../platform/database/tables';
import { enqueue } from '../../platform/jobs';
import type { Reader, Tx } from '../../platform/services';
import { hasPostings } from '../ledger/entries';
import { postRefund } from '../ledger/postings';
import { notifyUser } from '../notifications/notifyUser';
import { markOrderRefunded } from '../orders/lifecycle';
import { publishOrderChange, type OrderRow } from '../orders/orderRows';
import { processRefundJob } from './refundProcessing';
import type { RefundRow } from './refundSettlement';

export type CaptureRow = Selectable<PaymentCaptures>;

interface NewRefund {
  /** Idempotency key. Generated if omitted. */
  id?: string;
  /** Defaults to the whole refundable amount. */
  amountMinor?: number;
  reason: Refund['reason'];
}

export function findAppliedCapture(
  { db }: Reader,
  orderId: string,
): Promise<CaptureRow | undefined> {
  return db
    .selectFrom('paymentCaptures')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('isApplied', '=', true)
    .executeTakeFirst();
}

/** Marks the locked `order` refunded when nothing remains of the capture that paid for it. */
export async function reduceRefundableAmount(
  tx: Tx,
  order: OrderRow,
  capture: CaptureRow,
  amountMinor: number,
): Promise<void> {
  const refundableMinor = capture.refundableMinor - amountMinor;
  await tx.db
    .updateTable('paymentCaptures')
    .set({ refundableMinor })
    .where('id', '=', capture.id)
    .execute();
  if (capture.isApplied && refundableMinor === 0) await markOrderRefunded(tx, order);
  else publishOrderChange(tx, order);
}

/** Records a refund of `capture` under the order's lock. The provider is called after commit. */
export async function insertRefund(
  tx: Tx,
  order: OrderRow,
  capture: CaptureRow,
  { id, amountMinor = capture.refundableMinor, reason }: NewRefund,
): Promise<RefundRow> {
  const now = tx.clock.now();
  const refund = await tx.db
    .insertInto('refunds')
    .values({
      id,
      captureId: capture.id,
      orderId: order.id,
      amountMinor,
      reason,
      createdAt: now,
      nextCheckAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('refund_id_conflict'));
  await reduceRefundableAmount(tx, order, capture, amountMinor);
  const kind = capture.isApplied ? 'refund_started' : 'payment_unapplied';
  await notifyUser(tx, order.customerId, { kind, orderId: order.id, amountMinor });
  await enqueue(tx, processRefundJob, { refundId: refund.id });
  return refund;
}

function assertRefundable(amountMinor: number, refundableMinor: number): void {
  const limits = { min: formatRupees(MIN_REFUND_MINOR), max: formatRupees(refundableMinor) };
  const remainderMinor = refundableMinor - amountMinor;
  if (remainderMinor < 0) throw Refusal.ofField('amountMinor', 'refund_too_large', limits);
  if (amountMinor < MIN_REFUND_MINOR) {
    throw Refusal.ofField('amountMinor', 'amount_out_of_range', limits);
  }
  if (remainderMinor > 0 && remainderMinor < MIN_REFUND_MINOR) {
    throw Refusal.ofField('amountMinor', 'refund_remainder_too_small', limits);
  }
}

/** Returns the refund that an earlier request with the same `id` created. */
async function findRepeatedRefund(
  { db }: Tx,
  orderId: string,
  { id, amountMinor }: NewRefund,
): Promise<RefundRow | undefined> {
  if (!id) return undefined;
  const refund = await db
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', id)
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  if (refund && amountMinor !== undefined && refund.amountMinor !== amountMinor) {
    throw new Refusal('refund_id_conflict');
  }
  return refund;
}

/** Refunds part or all of a locked order. Throws `nothing_to_refund` if unpaid or refunded. */
export async function refundOrder(tx: Tx, order: OrderRow, request: NewRefund): Promise<RefundRow> {
  const repeated = await findRepeatedRefund(tx, order.id, request);
  if (repeated) return repeated;
  // The client chooses `id`, and the ledger treats postings with one source id as one event.
  if (request.id && (await hasPostings(tx, request.id))) throw new Refusal('refund_id_conflict');
  const capture = await findAppliedCapture(tx, order.id);
  if (!capture?.refundableMinor) throw new Refusal('nothing_to_refund');
  const { refundableMinor } = capture;
  if (request.amountMinor !== undefined) assertRefundable(request.amountMinor, refundableMinor);

  const refund = await insertRefund(tx, order, capture, request);
  const { id, amountMinor } = refund;
  await postRefund(tx, order, { id, amountMinor, refundableMinor });
  // For the other reasons, the baker made the refund or was notified of the cancellation.
  if (request.reason === 'operator' || request.reason === 'overdue') {
    await notifyUser(tx, order.bakerId, {
      kind: 'refund_deducted',
      orderId: order.id,
      amountMinor,
    });
  }
  return refund;
}
