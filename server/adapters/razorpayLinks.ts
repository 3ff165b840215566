import { MINUTE, SECOND } from '@cake-market/contract';
import { type } from 'arktype';
import type { Capture, PaymentLink, PaymentRequest, PaymentState } from '../src/providers';
import { isBadRequest, type RazorpayClient } from './razorpayClient';

/** Razorpay requires `expire_by` over 15 minutes ahead. The extra minute covers clock skew. */
const MIN_LINK_LIFETIME = 16 * MINUTE;

const Link = type({
  id: 'string',
  short_url: 'string',
  reference_id: 'string',
  status: 'string',
  'payments?': type({ payment_id: 'string' }).array().or('null'),
});
const LinkList = type({ payment_links: Link.array() });
const Payment = type({
  id: 'string',
  amount: 'number.integer',
  status: 'string',
  'fee?': 'number.integer | null',
});

export async function findLink(
  client: RazorpayClient,
  attemptId: string,
): Promise<PaymentLink | null> {
  const list = LinkList.assert(await client.getJson(`/v1/payment_links?reference_id=${attemptId}`));
  const link = list.payment_links.find((candidate) => candidate.reference_id === attemptId);
  return link ? { ref: link.id, url: link.short_url } : null;
}

export async function createLink(
  client: RazorpayClient,
  { attemptId, orderNumber, amountMinor, expiresAt, returnUrl }: PaymentRequest,
): Promise<PaymentLink> {
  const expiryTime = Math.max(expiresAt.getTime(), Date.now() + MIN_LINK_LIFETIME);
  const body = {
    amount: amountMinor,
    currency: 'INR',
    accept_partial: false,
    reference_id: attemptId,
    description: `Cake Market order ${orderNumber}`,
    expire_by: Math.ceil(expiryTime / SECOND),
    callback_url: returnUrl,
    callback_method: 'get',
    notify: { sms: false, email: false },
    reminder_enable: false,
  };
  try {
    const link = Link.assert(await client.postJson('/v1/payment_links', body));
    return { ref: link.id, url: link.short_url };
  } catch (error) {
    // The link can exist after a timeout, or after a 400 for a repeated `reference_id`.
    const existingLink = await findLink(client, attemptId);
    if (!existingLink) throw error;
    return existingLink;
  }
}

/** The link's own payment list has no fees. A `refunded` payment was captured earlier. */
async function findCapture(client: RazorpayClient, paymentId: string): Promise<Capture | null> {
  const payment = Payment.assert(await client.getJson(`/v1/payments/${paymentId}`));
  if (payment.status !== 'captured' && payment.status !== 'refunded') return null;
  return { ref: payment.id, amountMinor: payment.amount, feeMinor: payment.fee ?? 0 };
}

export async function verifyLink(client: RazorpayClient, ref: string): Promise<PaymentState> {
  const { status, payments } = Link.assert(await client.getJson(`/v1/payment_links/${ref}`));
  const captures = await Promise.all(
    (payments ?? []).map((payment) => findCapture(client, payment.payment_id)),
  );
  return { isOpen: status === 'created', captures: captures.filter((capture) => capture !== null) };
}

export async function cancelLink(client: RazorpayClient, ref: string): Promise<void> {
  try {
    await client.postJson(`/v1/payment_links/${ref}/cancel`, {});
  } catch (error) {
    // Razorpay also returns 400 for a link that is already paid, expired or cancelled.
    if (!isBadRequest(error) || (await verifyLink(client, ref)).isOpen) throw error;
  }
}
