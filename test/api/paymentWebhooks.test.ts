import { afterAll, expect, test } from 'vitest';
import { createRazorpayProvider } from '../../server/adapters/razorpay';
import { PAYMENT_WEBHOOK_PATH } from '../../server/src/features/payments/webhook';
import { marketForFile } from '../support/api';
import { countJobs } from '../support/jobs';
import { orderIn } from '../support/journey';
import { getLedgerBalances, getOrderStatus, listRefunds, startCheckout } from '../support/payments';
import { signWebhook, startRazorpayMock } from '../support/razorpayMock';

const mock = await startRazorpayMock();
afterAll(() => mock.close());
const market = await marketForFile({
  providers: { payments: createRazorpayProvider(mock.options) },
});
const webhookUrl = market.url + PAYMENT_WEBHOOK_PATH;
mock.state.webhookUrl = webhookUrl;
mock.state.newRefundStatus = 'pending';

const countWebhookJobs = () => countJobs(market, 'payment-webhook');

async function createPendingRefund() {
  const fixture = await orderIn(market, 'cancelled');
  const query = market.services.db
    .selectFrom('refunds')
    .select('providerRef')
    .where('orderId', '=', fixture.order.id);
  const getProviderRef = async () => (await query.executeTakeFirst())?.providerRef;
  await expect.poll(getProviderRef).toBeTruthy();
  return { ...fixture, refundRef: (await getProviderRef())! };
}

test('a webhook alone confirms a paid order', async () => {
  const checkout = await startCheckout(market);
  await mock.capturePayment(checkout.linkRef);
  await expect.poll(() => getOrderStatus(checkout)).toBe('confirmed');
});

test('a repeated webhook records one capture', async () => {
  const checkout = await startCheckout(market);
  await mock.capturePayment(checkout.linkRef);
  await mock.sendWebhook('payment_link.paid', { payment_link: { id: checkout.linkRef } });
  await expect.poll(countWebhookJobs).toBe(0);
  expect(await getLedgerBalances(market, checkout)).toMatchObject({ gateway: -1562_24 });
});

test('the status in a webhook is not trusted', async () => {
  const checkout = await startCheckout(market);
  await mock.sendWebhook('payment_link.paid', {
    payment_link: { id: checkout.linkRef, status: 'paid' },
  });
  await expect.poll(countWebhookJobs).toBe(0);
  expect(await getOrderStatus(checkout)).toBe('pending_payment');
});

test('a webhook for an unknown link is acknowledged', async () => {
  expect(await mock.sendWebhook('payment_link.paid', { payment_link: { id: 'plink_0' } })).toBe(
    204,
  );
});

test('a webhook signed for another body is rejected', async () => {
  const headers = { 'x-razorpay-signature': signWebhook('{}') };
  const response = await fetch(webhookUrl, { method: 'POST', headers, body: '{"payload":{}}' });
  expect(await response.json()).toMatchObject({ error: { code: 'webhook_signature_invalid' } });
});

test.each([
  ['processed', 'completed'],
  ['failed', 'delayed'],
] as const)('refund.%s makes a pending refund %s', async (providerStatus, expectedStatus) => {
  const fixture = await createPendingRefund();
  await mock.resolveRefund(fixture.refundRef, providerStatus);
  await expect.poll(() => listRefunds(fixture)).toMatchObject([{ status: expectedStatus }]);
});
