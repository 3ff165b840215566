import { waitUntil } from '../../../dev/waitUntil';
import { answerPayPage } from '../../support/journey';
import { passPaymentDeadline } from '../time';
import { requestTransition, runRace, type PlacedOrder } from './order';

interface Checkout extends PlacedOrder {
  url: string;
  linkId: string;
}

/** The app stays closed, so only a webhook or a sweep can detect the payment. */
async function payWithoutReturning({ environment, record, linkId }: Checkout) {
  const payment = await environment.provider.capturePayment(linkId);
  record.paymentIds.push(payment.id);
}

async function payAndReturn(checkout: Checkout) {
  await payWithoutReturning(checkout);
  await checkout.customer.api.checkPayment({ orderId: checkout.record.id });
}

async function payAfterFailure(checkout: Checkout) {
  await answerPayPage(checkout.url, 'fail');
  await checkout.customer.api.checkPayment({ orderId: checkout.record.id });
  await payAndReturn(await startCheckout(checkout));
}

async function payTwice(checkout: Checkout) {
  await payAndReturn(checkout);
  await payWithoutReturning(checkout);
  checkout.environment.records.countFault('double payments');
}

function abandonCheckout({ environment, record }: Checkout) {
  return passPaymentDeadline(environment, record.id);
}

async function payAtDeadline(checkout: Checkout) {
  await abandonCheckout(checkout);
  await payWithoutReturning(checkout);
}

async function payAfterLinkCloses(checkout: Checkout) {
  const { provider, records } = checkout.environment;
  const link = provider.state.links.get(checkout.linkId);
  await abandonCheckout(checkout);
  await waitUntil(`link ${link.id} is cancelled`, () => link.status === 'cancelled');
  await payWithoutReturning(checkout);
  records.countFault('late payments');
}

function cancelWhilePaying(checkout: Checkout) {
  return runRace(
    checkout,
    () => payAndReturn(checkout),
    () => requestTransition(checkout, checkout.customer, 'cancelled'),
  );
}

const irregularPayments = [
  payWithoutReturning,
  payAfterFailure,
  payTwice,
  abandonCheckout,
  payAtDeadline,
  payAfterLinkCloses,
  cancelWhilePaying,
];

async function startCheckout(order: PlacedOrder): Promise<Checkout> {
  const { url } = await order.customer.api.startPayment({ orderId: order.record.id });
  return { ...order, url, linkId: url.split('/').at(-1) };
}

/** Runs a random payment flow. Returns the status that follows `pending_payment`. */
export async function runPayment(order: PlacedOrder) {
  const { customer, random, record } = order;
  const runFlow = random.drawBoolean(0.5) ? payAndReturn : random.drawItem(irregularPayments);
  await runFlow(await startCheckout(order));
  return waitUntil(`order ${record.id} leaves pending_payment`, async () => {
    const { status } = await customer.api.getOrder({ id: record.id });
    return status === 'pending_payment' ? null : status;
  });
}
