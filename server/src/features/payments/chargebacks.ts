import { formatRupees, Refusal, sumAmounts } from '@cake-market/contract';
import type { Reader, Tx } from '../../platform/services';
import { postChargeback } from '../ledger/postings';
import { notifyUser } from '../notifications/notifyUser';
import type { OrderRow } from '../orders/lifecycle';
import { findAppliedCapture, reduceRefundableAmount } from './refunds';

interface NewChargeback {
  /** The provider's id for the dispute, used as the idempotency key. */
  disputeRef: string;
  amountMinor: number;
}

async function getChargebackTotal({ db }: Reader, orderId: string): Promise<number> {
  return sumAmounts(
    await db
      .selectFrom('chargebacks')
      .select('amountMinor')
      .where('orderId', '=', orderId)
      .execute(),
  );
}

/** Records that the customer's bank reversed part or all of a locked order's payment. */
export async function recordChargeback(
  tx: Tx,
  order: OrderRow,
  { disputeRef, amountMinor }: NewChargeback,
): Promise<void> {
  const existing = await tx.db
    .selectFrom('chargebacks')
    .select(['orderId', 'amountMinor'])
    .where('disputeRef', '=', disputeRef)
    .executeTakeFirst();
  if (existing?.orderId === order.id && existing.amountMinor === amountMinor) return;
  if (existing) throw new Refusal('payment_reference_used');

  const capture = await findAppliedCapture(tx, order.id);
  const maxMinor = (capture?.amountMinor ?? 0) - (await getChargebackTotal(tx, order.id));
  if (!capture || amountMinor > maxMinor) {
    throw new Refusal('chargeback_too_large', { max: formatRupees(maxMinor) });
  }

  const { refundableMinor } = capture;
  const { id } = await tx.db
    .insertInto('chargebacks')
    .values({ orderId: order.id, disputeRef, amountMinor, createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await postChargeback(tx, order, { id, amountMinor, refundableMinor });
  if (refundableMinor === 0) return;

  const deductedMinor = Math.min(amountMinor, refundableMinor);
  await reduceRefundableAmount(tx, order, capture, deductedMinor);
  await notifyUser(tx, order.bakerId, {
    kind: 'chargeback_deducted',
    orderId: order.id,
    amountMinor: deductedMinor,
  });
}
