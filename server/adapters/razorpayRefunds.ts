import { type } from 'arktype';
import type { RefundRequest, RefundResult, RefundState } from '../src/providers';
import { isBadRequest, type RazorpayClient } from './razorpayClient';

const PAGE_SIZE = 100;

const Refund = type({
  id: 'string',
  status: "'pending' | 'processed' | 'failed'",
  'receipt?': 'string | null',
});
const RefundList = type({ items: Refund.array() });

function toRefundResult({ id, status }: typeof Refund.infer): RefundResult {
  return { ref: id, state: status === 'processed' ? 'completed' : status };
}

async function findRefund(
  client: RazorpayClient,
  { attemptId, captureRef }: RefundRequest,
): Promise<RefundResult | null> {
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const path = `/v1/payments/${captureRef}/refunds?count=${PAGE_SIZE}&skip=${offset}`;
    const { items } = RefundList.assert(await client.getJson(path));
    const refund = items.find((candidate) => candidate.receipt === attemptId);
    if (refund) return toRefundResult(refund);
    if (items.length < PAGE_SIZE) return null;
  }
}

export async function createRefund(
  client: RazorpayClient,
  request: RefundRequest,
): Promise<RefundResult> {
  const { attemptId, captureRef, amountMinor } = request;
  try {
    const response = await client.postJson(
      `/v1/payments/${captureRef}/refund`,
      { amount: amountMinor, receipt: attemptId },
      { 'x-refund-idempotency': attemptId },
    );
    return toRefundResult(Refund.assert(response));
  } catch (error) {
    if (!isBadRequest(error)) throw error;
    // Invalid credentials also give 400, and an earlier request with this key may have succeeded.
    // The failure is definite only if the payment has no refund for this attempt.
    return (await findRefund(client, request)) ?? { ref: null, state: 'failed' };
  }
}

export async function verifyRefund(client: RazorpayClient, ref: string): Promise<RefundState> {
  return toRefundResult(Refund.assert(await client.getJson(`/v1/refunds/${ref}`))).state;
}
