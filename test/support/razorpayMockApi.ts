import { randomBytes } from 'node:crypto';
import { type } from 'arktype';

const MIN_LINK_LIFETIME_SECONDS = 15 * 60;

const LinkRequest = type({
  '+': 'reject',
  amount: 'number.integer >= 100',
  currency: "'INR'",
  accept_partial: 'false',
  reference_id: 'string <= 40',
  description: 'string <= 2048',
  expire_by: 'number.integer',
  callback_url: /^https?:\/\//,
  callback_method: "'get'",
  notify: { sms: 'false', email: 'false' },
  reminder_enable: 'false',
});
const RefundRequest = type({ '+': 'reject', amount: 'number.integer >= 100', receipt: 'string' });

export const createRazorpayId = (prefix: string) => `${prefix}_${randomBytes(7).toString('hex')}`;

function rejectRequest(description: string, statusCode = 400): never {
  throw Object.assign(new Error(description), { statusCode });
}

function validateBody(schema, body) {
  const result = schema(body);
  if (result instanceof type.errors) rejectRequest(result.summary);
}

export function getEntity(entities, id: string) {
  return entities.get(id) ?? rejectRequest(`The id ${id} does not exist`);
}

export function authenticateRequest({ headers }, { keyId, keySecret }) {
  const expected = `Basic ${btoa(`${keyId}:${keySecret}`)}`;
  if (headers.authorization !== expected) rejectRequest('Authentication failed');
}

export function serveLinkApi(api, { links, payments }) {
  api.post('/payment_links', ({ body, host }) => {
    validateBody(LinkRequest, body);
    if (body.expire_by <= Date.now() / 1000 + MIN_LINK_LIFETIME_SECONDS) {
      rejectRequest('expire_by must be over 15 minutes ahead');
    }
    const referenceIds = [...links.values()].map((link) => link.reference_id.toLowerCase());
    if (referenceIds.includes(body.reference_id.toLowerCase())) {
      rejectRequest('reference_id already exists');
    }
    const id = createRazorpayId('plink');
    const link = { ...body, id, status: 'created', amount_paid: 0, payments: null };
    links.set(id, { ...link, short_url: `http://${host}/pay/${id}` });
    return links.get(id);
  });
  api.get('/payment_links', ({ query }) => ({
    payment_links: [...links.values()].filter((link) => link.reference_id === query.reference_id),
  }));
  api.get('/payment_links/:id', ({ params }) => getEntity(links, params.id));
  api.post('/payment_links/:id/cancel', ({ params }) => {
    const link = getEntity(links, params.id);
    if (link.status !== 'created') rejectRequest(`A link in status ${link.status} is final`);
    link.status = 'cancelled';
    return link;
  });
  api.get('/payments/:id', ({ params }) => getEntity(payments, params.id));
  api.get('/orders/:id/payments', ({ params }) => {
    const items = [...payments.values()].filter((payment) => payment.order_id === params.id);
    return { entity: 'collection', count: items.length, items };
  });
}

const listPaymentRefunds = ({ refunds }, paymentId: string) =>
  [...refunds.values()].filter((refund) => refund.payment_id === paymentId);

export function updateRefundedAmount(state, paymentId: string) {
  const payment = getEntity(state.payments, paymentId);
  payment.amount_refunded = listPaymentRefunds(state, paymentId)
    .filter((refund) => refund.status !== 'failed')
    .reduce((total, refund) => total + refund.amount, 0);
  payment.status = payment.amount_refunded === payment.amount ? 'refunded' : 'captured';
}

export function serveRefundApi(api, state) {
  const requestsByKey = new Map();

  api.post('/payments/:id/refund', ({ params, body, headers }) => {
    validateBody(RefundRequest, body);
    const idempotencyKey = headers['x-refund-idempotency'] ?? '';
    if (!/^[\w-]{10,}$/.test(idempotencyKey)) rejectRequest('X-Refund-Idempotency is invalid');
    const fingerprint = JSON.stringify([params.id, body]);
    const previous = requestsByKey.get(idempotencyKey);
    if (previous?.fingerprint === fingerprint) return previous.refund;
    if (previous) rejectRequest('The idempotency key was used with a different request', 409);

    const payment = getEntity(state.payments, params.id);
    if (body.amount > payment.amount - payment.amount_refunded) {
      rejectRequest('The refund amount exceeds the unrefunded amount');
    }
    const id = createRazorpayId('rfnd');
    const refund = { ...body, id, payment_id: payment.id, status: state.newRefundStatus };
    state.refunds.set(id, refund);
    requestsByKey.set(idempotencyKey, { fingerprint, refund });
    updateRefundedAmount(state, payment.id);
    return refund;
  });
  api.get('/payments/:id/refunds', ({ params, query: { skip = 0, count = 10 } }) => {
    const items = listPaymentRefunds(state, params.id).slice(Number(skip)).slice(0, Number(count));
    return { entity: 'collection', count: items.length, items };
  });
  api.get('/refunds/:id', ({ params }) => getEntity(state.refunds, params.id));
}
