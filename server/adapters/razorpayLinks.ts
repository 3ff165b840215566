import { MINUTE, SECOND } from '@cake-market/contract';
import { type } from 'arktype';
import type { PaymentLink, PaymentRequest, PaymentState } from '../src/providers';
import { isBadRequest, type RazorpayClient } from './razorpayClient';

/** Razorpay requires `expire_by` over 15 minutes ahead. The extra minute covers clock skew. */
const MIN_LINK_LIFETIME = 16 * MINUTE;

const Link = type({
  id: 'string',
  short_url: 'string',
  reference_id: 'string',
  status: 'string',
  'order_id?': 'string | null',
  'payments?': type({ payment_id: 'string' }).array().or('null'),
});
const LinkList = type({ payment_links: Link.array() });
const Payment = type({
  id: 'string',
  amount: 'number.integer',
  status: 'string',
  'captured?': 'boolean',
  'fee?': 'number.integer | null',
});
const PaymentList = type({ items: Payment.array() });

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

/**
 * Prefers the link's Razorpay order, which lists every payment. Razorpay doesn't document whether
 * `link.payments` includes one captured after the link closed. `order_id` is not always present.
 */
async function listPayments(
  client: RazorpayClient,
  link: typeof Link.infer,
): Promise<(typeof Payment.infer)[]> {
  if (link.order_id) {
    return PaymentList.assert(await client.getJson(`/v1/orders/${link.order_id}/payments`)).items;
  }
  const paths = (link.payments ?? []).map((payment) => `/v1/payments/${payment.payment_id}`);
  return Promise.all(paths.map(async (path) => Payment.assert(await client.getJson(path))));
}

export async function verifyLink(client: RazorpayClient, ref: string): Promise<PaymentState> {
  const link = Link.assert(await client.getJson(`/v1/payment_links/${ref}`));
  const captures = (await listPayments(client, link))
    // `captured` stays true after a refund, and is false for an authorization that was released.
    .filter(({ status, captured }) => status === 'captured' || captured)
    .map(({ id, amount, fee }) => ({ ref: id, amountMinor: amount, feeMinor: fee ?? 0 }));
  return { isOpen: link.status === 'created', captures };
}

export async function cancelLink(client: RazorpayClient, ref: string): Promise<void> {
  try {
    await client.postJson(`/v1/payment_links/${ref}/cancel`, {});
  } catch (error) {
    // Razorpay also returns 400 for a link that is already paid, expired or cancelled.
    if (!isBadRequest(error) || (await verifyLink(client, ref)).isOpen) throw error;
  }
}
