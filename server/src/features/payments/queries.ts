import { notFound, sumAmounts, type OrderPayment, type Refund } from '@cake-market/contract';
import { readFromSnapshot } from '../../platform/database/snapshot';
import type { Served } from '../../platform/http/route';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader, Services } from '../../platform/services';
import { getBakerBalance } from '../ledger/entries';
import { participantColumns } from '../orders/visibility';
import { findAppliedCapture } from './refunds';
import { listRefunds, type RefundRow } from './refundSettlement';

function getRefundStatus({ completedAt, failureCount }: RefundRow): Refund['status'] {
  if (completedAt) return 'completed';
  return failureCount > 0 ? 'delayed' : 'pending';
}

async function readOrderPayment(
  reader: Reader,
  viewer: Viewer,
  orderId: string,
): Promise<Served<OrderPayment>> {
  const { bakerFssaiNumber } = await reader.db
    .selectFrom('orders')
    .select('bakerFssaiNumber')
    .where('orders.id', '=', orderId)
    .where(participantColumns[viewer.role], '=', viewer.id)
    .executeTakeFirstOrThrow(notFound);
  const capture = await findAppliedCapture(reader, orderId);
  const allRefunds = await listRefunds(reader, orderId);
  const appliedRefunds = allRefunds.filter((refund) => refund.captureId === capture?.id);
  const isBaker = viewer.role === 'baker';
  const visibleRefunds = isBaker ? appliedRefunds : allRefunds;

  return {
    capture: capture ? { ...capture, ref: capture.providerRef } : null,
    refunds: visibleRefunds.map((refund) => ({ ...refund, status: getRefundStatus(refund) })),
    chargebackMinor: capture
      ? capture.amountMinor - capture.refundableMinor - sumAmounts(appliedRefunds)
      : 0,
    bakerEarningsMinor: isBaker ? await getBakerBalance(reader, viewer.id, orderId) : null,
    bakerFssaiNumber,
  };
}

/** Reads from one snapshot, so the amounts add up even during a concurrent refund. */
export function getOrderPayment(
  services: Services,
  viewer: Viewer,
  orderId: string,
): Promise<Served<OrderPayment>> {
  return readFromSnapshot(services, (reader) => readOrderPayment(reader, viewer, orderId));
}
