import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { fastify } from 'fastify';
import { sendPage } from '../../dev/stand-ins/page';
import { PAY_FORM_HTML } from '../../dev/stand-ins/paymentPages';
import { acceptBytes } from '../../server/src/platform/http/rawBodies';
import {
  authenticateRequest,
  createRazorpayId,
  getEntity,
  serveLinkApi,
  serveRefundApi,
  updateRefundedAmount,
} from './razorpayMockApi';

/** 2% plus 18% GST on it. */
const GATEWAY_FEE_RATE = 0.0236;

const credentials = {
  keyId: 'rzp_test_sample',
  keySecret: 'sample key secret',
  webhookSecret: 'sample webhook secret',
};

/** A number is an HTTP status returned instead of processing. `timeout` processes but never responds. */
type Fault = number | 'timeout' | undefined;

export const signWebhook = (body: string) =>
  createHmac('sha256', credentials.webhookSecret).update(body).digest('hex');

function getCallbackUrl(link, payment) {
  const params = {
    razorpay_payment_link_id: link.id,
    razorpay_payment_link_reference_id: link.reference_id,
    razorpay_payment_link_status: link.status,
    razorpay_payment_id: payment.id,
  };
  const message = Object.values(params).join('|');
  const signature = createHmac('sha256', credentials.keySecret).update(message).digest('hex');
  const query = new URLSearchParams({ ...params, razorpay_signature: signature });
  return `${link.callback_url}?${query.toString()}`;
}

/** A local Razorpay API with a payment page and signed webhooks. Tests configure it via `state`. */
export async function startRazorpayMock() {
  const state = {
    links: new Map(),
    payments: new Map(),
    refunds: new Map(),
    newRefundStatus: 'processed' as 'pending' | 'processed' | 'failed',
    /** No webhook is sent while this is null. */
    webhookUrl: null as string | null,
    getFault: (_request: { method: string; url: string }): Fault => undefined,
  };

  /** Returns the response status, or null if the webhook could not be delivered. */
  async function sendWebhook(event: string, entities: Record<string, object>) {
    if (!state.webhookUrl) return null;
    const contains = Object.keys(entities);
    const payload = Object.fromEntries(contains.map((name) => [name, { entity: entities[name] }]));
    // Indented, so a receiver that re-serializes the body computes a different signature.
    const body = JSON.stringify({ entity: 'event', event, contains, payload }, null, 1);
    const headers = {
      'content-type': 'application/json',
      'x-razorpay-signature': signWebhook(body),
    };
    const response = await fetch(state.webhookUrl, { method: 'POST', headers, body }).catch(
      () => null,
    );
    return response?.status ?? null;
  }

  /** Captures even on a closed link, which simulates a late or duplicate payment. */
  async function capturePayment(linkId: string) {
    const link = getEntity(state.links, linkId);
    const { amount } = link;
    const id = createRazorpayId('pay');
    const fee = Math.round(amount * GATEWAY_FEE_RATE);
    link.order_id ??= createRazorpayId('order');
    const payment = {
      id,
      order_id: link.order_id,
      amount,
      fee,
      status: 'captured',
      captured: true,
      amount_refunded: 0,
    };
    state.payments.set(id, payment);
    // The behaviour of a closed link is undocumented. The worst case is no change and no webhook.
    if (link.status !== 'created') return payment;

    link.status = 'paid';
    link.amount_paid = amount;
    link.payments = [{ payment_id: id, amount, status: 'captured' }];
    await sendWebhook('payment_link.paid', { payment_link: link, payment });
    return payment;
  }

  async function resolveRefund(refundId: string, status: 'processed' | 'failed') {
    const refund = getEntity(state.refunds, refundId);
    refund.status = status;
    updateRefundedAmount(state, refund.payment_id);
    await sendWebhook(`refund.${status}`, { refund });
  }

  async function serveApi(api) {
    api.decorateRequest('fault');
    api.addHook('onRequest', async (request, reply) => {
      authenticateRequest(request, credentials);
      request.fault = state.getFault(request);
      if (typeof request.fault === 'number') await reply.code(request.fault).send('Injected fault');
    });
    api.addHook('onSend', async (request, reply) => {
      if (request.fault === 'timeout') await once(reply.raw, 'close');
    });
    serveLinkApi(api, state);
    serveRefundApi(api, state);
  }

  async function servePayPage(pages) {
    acceptBytes(pages);
    pages.get('/pay/:id', (_request, reply) => sendPage(reply, 'Razorpay mock', PAY_FORM_HTML));
    pages.post('/pay/:id', async ({ params, body }, reply) => {
      const link = getEntity(state.links, params.id);
      const outcome = new URLSearchParams(String(body)).get('outcome');
      if (link.status !== 'created') return sendPage(reply, 'This link is closed', '');
      // Razorpay redirects to the callback URL only on success.
      if (outcome !== 'succeed') return sendPage(reply, 'Payment failed', PAY_FORM_HTML);
      return reply.redirect(getCallbackUrl(link, await capturePayment(link.id)), 303);
    });
  }

  const http = fastify({ forceCloseConnections: true });
  http.setErrorHandler(({ statusCode = 500, message }, _request, reply) =>
    reply.code(statusCode).send({ error: { code: 'BAD_REQUEST_ERROR', description: message } }),
  );
  await http.register(serveApi, { prefix: '/v1' });
  await http.register(servePayPage);
  const apiUrl = await http.listen({ host: '127.0.0.1', port: 0 });

  return {
    /** The argument for `createRazorpayProvider`. */
    options: { ...credentials, apiUrl },
    /** The environment variables that connect a production server to this mock. */
    variables: {
      RAZORPAY_API_URL: apiUrl,
      RAZORPAY_KEY_ID: credentials.keyId,
      RAZORPAY_KEY_SECRET: credentials.keySecret,
      RAZORPAY_WEBHOOK_SECRET: credentials.webhookSecret,
    },
    state,
    capturePayment,
    resolveRefund,
    sendWebhook,
    close: () => http.close(),
  };
}
