import type { Page } from '@playwright/test';
import { openQuote, orderIn, type Given } from '../support/journey';
import type { Market } from '../support/market';
import { newBaker } from '../support/people';
import { button, expect, field, shown, test } from './support/fixtures';

/** The limit that acceptance check 8 sets. */
const CONFIRMATION_TIMEOUT = 5000;

const getAmountLine = (page: Page, label: string) =>
  page.getByRole('listitem').filter({ hasText: label });

async function createOrderWithoutAddress(market: Market, given?: Given) {
  const { customer, baker, quote } = await openQuote(market, given);
  const { id } = await customer.acceptQuote({ id: quote.id });
  return { customer, baker, orderId: id };
}

async function fillAddress(page: Page, locality: string) {
  await button(page, 'Add delivery address').click();
  await field(page, 'Locality').fill(locality);
  await button(page, new RegExp(`^${locality}`))
    .first()
    .click();
  await field(page, 'Flat and building').fill('Flat 9, Sample Court');
  await field(page, 'Street').fill('Sample Street');
}

test('acceptance 8: a paid order shows as confirmed on both phones within 5 seconds', async ({
  openApp,
  market,
}) => {
  const { customer, baker, orderId } = await createOrderWithoutAddress(market);
  const customerPage = await openApp({ as: customer, path: `/checkout/${orderId}` });
  const bakerPage = await openApp({ as: baker, path: '/orders' });
  await fillAddress(customerPage, 'Bandra West');
  await button(customerPage, 'Save address').click();
  await button(customerPage, 'Pay ₹1,600').click();

  await button(customerPage, 'Succeed').click();

  const options = { timeout: CONFIRMATION_TIMEOUT };
  await Promise.all([
    expect(shown(customerPage, 'Your order is confirmed')).toBeVisible(options),
    expect(bakerPage.getByRole('radio', { name: 'Confirmed (1)' })).toBeVisible(options),
  ]);
});

test('a failed payment can be retried', async ({ openApp, market }) => {
  const { customer, order } = await orderIn(market, 'pending_payment');
  const page = await openApp({ as: customer, path: `/checkout/${order.id}` });
  await button(page, 'Pay ₹1,600').click();
  await button(page, 'Fail').click();
  await expect(shown(page, 'Payment not confirmed yet')).toBeVisible();

  await button(page, 'Try paying ₹1,600 again').click();
  await button(page, 'Succeed').click();

  await expect(shown(page, 'Your order is confirmed')).toBeVisible();
});

test('an out-of-range address shows its error beside the locality', async ({ openApp, market }) => {
  const { customer, orderId } = await createOrderWithoutAddress(market);
  const page = await openApp({ as: customer, path: `/checkout/${orderId}` });
  await fillAddress(page, 'Kothrud');
  await field(page, 'Recipient’s phone').fill('98765 01234');

  await button(page, 'Save address').click();

  await expect(shown(page, 'The baker delivers within 15 km.')).toBeInViewport();
});

test('a surprise gift is saved with its recipient', async ({ openApp, market }) => {
  const { customer, orderId } = await createOrderWithoutAddress(market);
  const page = await openApp({ as: customer, path: `/checkout/${orderId}` });
  await fillAddress(page, 'Bandra West');
  await page.getByRole('checkbox', { name: 'It’s a gift' }).click();
  await page.getByRole('checkbox', { name: 'It’s a surprise' }).click();
  await field(page, 'Recipient’s name').fill('Sample Friend');
  await field(page, 'Recipient’s phone').fill('98765 01234');

  await button(page, 'Save address').click();

  await expect(button(page, 'Pay ₹1,600')).toBeVisible();
  expect((await customer.getOrder({ id: orderId })).address).toMatchObject({
    recipientName: 'Sample Friend',
    recipientPhone: '+919876501234',
    isSurprise: true,
  });
});

test('a remembered address is selected with one tap', async ({ openApp, market }) => {
  const { customer } = await orderIn(market, 'confirmed');
  const { orderId } = await createOrderWithoutAddress(market, { customer });
  const page = await openApp({ as: customer, path: `/checkout/${orderId}` });

  await page.getByRole('radio', { name: 'Flat 4, Sample House, Sample Road' }).click();

  await expect(button(page, 'Pay ₹1,600')).toBeEnabled();
});

test('the baker’s partial refund reaches the customer and the receipt', async ({
  openApp,
  market,
}) => {
  const { customer, baker, order } = await orderIn(market, 'baking');
  const customerPage = await openApp({ as: customer, path: `/orders/${order.id}` });
  const bakerPage = await openApp({ as: baker, path: `/orders/${order.id}` });

  await button(bakerPage, 'Refund').click();
  await field(bakerPage, 'Amount in rupees').fill('Rs. 400/-');
  await button(bakerPage, 'Send refund').click();

  await expect(shown(customerPage, '₹400 refunded')).toBeVisible();
  await button(customerPage, 'Receipt').click();
  await expect(shown(customerPage, 'The baker gave none')).toBeVisible();
  await expect(getAmountLine(customerPage, 'Paid after refunds')).toContainText('₹1,200');
});

test('the printed receipt shows the baker’s details as text', async ({ openApp, market }) => {
  const details = { businessName: 'Sample <b>Bakes</b> & Co', fssaiNumber: '21500000000001' };
  const baker = await newBaker(market, details);
  const { customer, order } = await orderIn(market, 'confirmed', { baker });
  const page = await openApp({ as: customer, path: `/orders/${order.id}/receipt` });

  await button(page, 'Print or save as PDF').click();

  await expect(page.frameLocator('#print-frame').locator('td')).toContainText([
    ...Object.values(details),
    'Veg',
  ]);
});

test('cancelling after a partial refund offers the remaining amount', async ({
  openApp,
  market,
}) => {
  const { customer, baker, order } = await orderIn(market, 'confirmed');
  await baker.refundOrder({ orderId: order.id, id: crypto.randomUUID(), amountMinor: 500_00 });
  const page = await openApp({ as: customer, path: `/orders/${order.id}` });
  await expect(shown(page, /^You can cancel/)).toContainText('₹1,100');
});
