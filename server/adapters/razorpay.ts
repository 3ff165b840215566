import { createHmac } from 'node:crypto';
import { type } from 'arktype';
import { signaturesMatch } from '../src/platform/signing';
import type { PaymentProvider, WebhookEvent } from '../src/providers';
import { createRazorpayClient, type RazorpayClientOptions } from './razorpayClient';
import { cancelLink, createLink, findLink, verifyLink } from './razorpayLinks';
import { createRefund, verifyRefund } from './razorpayRefunds';

interface RazorpayOptions extends RazorpayClientOptions {
  webhookSecret: string;
}

const WebhookEntity = type({ entity: { id: 'string' } });
const WebhookBody = type({
  payload: { 'payment_link?': WebhookEntity, 'refund?': WebhookEntity },
});

function parseWebhook(secret: string, body: Buffer, signature: unknown): WebhookEvent | null {
  const expectedSignature = createHmac('sha256', secret).update(body).digest('hex');
  if (typeof signature !== 'string' || !signaturesMatch(expectedSignature, signature)) return null;
  const { payload } = WebhookBody.assert(JSON.parse(body.toString()));
  return { paymentRef: payload.payment_link?.entity.id, refundRef: payload.refund?.entity.id };
}

/** Takes payments through Razorpay Standard Payment Links. The account must auto-capture. */
export function createRazorpayProvider(options: RazorpayOptions): PaymentProvider {
  const client = createRazorpayClient(options);
  return {
    createPayment: (request) => createLink(client, request),
    findPayment: (attemptId) => findLink(client, attemptId),
    verifyPayment: (ref) => verifyLink(client, ref),
    cancelPayment: (ref) => cancelLink(client, ref),
    createRefund: (request) => createRefund(client, request),
    verifyRefund: (ref) => verifyRefund(client, ref),
    parseWebhook: (body, headers) =>
      parseWebhook(options.webhookSecret, body, headers['x-razorpay-signature']),
  };
}
