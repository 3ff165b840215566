import { formatRupees, Refusal, sumAmounts } from '@cake-market/contract';
import type { Reader, Tx } from '../../platform/services';
import { postChargeback } from '../ledger/postings';
import { notifyUser } from '../notifications/notifyUser';
import type { OrderRow } from '../orders/orderRows';
import { reduceRefundableAmount, type CaptureRow } from './refunds';
import { deductChargebacks, listRefunds, lockRefund } from './refundSettlement';

export interface NewChargeback {
  /** The provider's id for the dispute, used as the idempotency key. */
  disputeRef: string;
  /** The provider's id for the disputed payment. Required if the order has several. */
  captureRef?: string;
  amountMinor: number;
}

async function getDisputedCapture(
  { db }: Reader,
  orderId: string,
  captureRef?: string,
): Promise<CaptureRow> {
  const captures = await db
    .selectFrom('paymentCaptures')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('createdAt')
    .execute();
  if (captures.length === 0) throw new Refusal('chargeback_too_large', { max: formatRupees(0) });
  const [match, otherMatch] = captures.filter(
    ({ providerRef }) => !captureRef || providerRef === captureRef,
  );
  if (match && !otherMatch) return match;
  const refs = captures.map((capture) => capture.providerRef).join(', ');
  throw new Refusal('chargeback_payment_required', { refs });
}

async function assertChargeable(
  { db }: Reader,
  capture: CaptureRow,
  amountMinor: number,
): Promise<void> {
  const chargebacks = await db
    .selectFrom('chargebacks')
    .select('amountMinor')
    .where('captureId', '=', capture.id)
    .execute();
  const maxMinor = capture.amountMinor - sumAmounts(chargebacks);
  if (amountMinor > maxMinor) {
    throw new Refusal('chargeback_too_large', { max: formatRupees(maxMinor) });
  }
}

/** Skips a refund with an unresolved attempt, which the provider may still pay. */
async function reduceUnpaidRefunds(tx: Tx, orderId: string): Promise<void> {
  for (const { id } of await listRefunds(tx, orderId)) {
    const locked = await lockRefund(tx, id);
    const { completedAt, attemptId } = locked.refund;
    if (!completedAt && !attemptId) await deductChargebacks(tx, locked);
  }
}

/** Records that the customer's bank reversed part or all of a payment for a locked order. */
export async function recordChargeback(
  tx: Tx,
  order: OrderRow,
  { disputeRef, captureRef, amountMinor }: NewChargeback,
): Promise<void> {
  const capture = await getDisputedCapture(tx, order.id, captureRef);
  const existing = await tx.db
    .selectFrom('chargebacks')
    .select(['captureId', 'amountMinor'])
    .where('disputeRef', '=', disputeRef)
    .executeTakeFirst();
  if (existing?.captureId === capture.id && existing.amountMinor === amountMinor) return;
  if (existing) throw new Refusal('payment_reference_used');
  await assertChargeable(tx, capture, amountMinor);

  const { refundableMinor } = capture;
  const { id } = await tx.db
    .insertInto('chargebacks')
    .values({ captureId: capture.id, disputeRef, amountMinor, createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const bakerShareMinor = await postChargeback(tx, order, { id, amountMinor, refundableMinor });
  await reduceUnpaidRefunds(tx, order.id);
  if (bakerShareMinor === 0) return;

  await reduceRefundableAmount(tx, order, capture, bakerShareMinor);
  await notifyUser(tx, order.bakerId, {
    kind: 'chargeback_deducted',
    orderId: order.id,
    amountMinor: bakerShareMinor,
  });
}
