import type { Page } from '@playwright/test';
import { openQuote, orderIn } from '../support/journey';
import { newCustomer } from '../support/people';
import { button, expect, field, shown, tab, test } from './support/fixtures';
import { findBakers, openChat, payOrder, sendQuote, startDesign } from './support/steps';

const getTitle = (page: Page) => page.getByRole('heading', { level: 1 });

/** Starts on the Account tab. */
async function editName(page: Page) {
  await button(page, /^Name and phone/).click();
  await field(page, 'Your name').fill('Sample Renamed');
}

test('Back and Forward retrace screens and repeated tabs', async ({ market, openApp }) => {
  const { customer, order } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: customer, path: '/orders' });
  await tab(page, 'Chats').click();
  await tab(page, 'Orders').click();
  await button(page, new RegExp(order.number)).click();
  await expect(getTitle(page)).toContainText(order.number);

  for (const title of ['Orders', 'Chats', 'Orders']) {
    await page.goBack();
    await expect(getTitle(page)).toHaveText(title);
  }
  for (const title of ['Chats', 'Orders', order.number]) {
    await page.goForward();
    await expect(getTitle(page)).toContainText(title);
  }
});

test('Back and Forward work after a reload', async ({ market, openApp }) => {
  const { customer, order } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: customer, path: `/orders/${order.id}` });
  await button(page, 'Receipt').click();
  await expect(getTitle(page)).toHaveText('Receipt');
  await page.reload();
  await expect(getTitle(page)).toHaveText('Receipt');

  await page.goBack();
  await expect(getTitle(page)).toContainText(order.number);
  await page.goForward();
  await expect(getTitle(page)).toHaveText('Receipt');
});

test('Back after "Find a baker" returns to the designs', async ({ market, openApp }) => {
  const page = await openApp({ as: await newCustomer(market) });
  await startDesign(page);
  await findBakers(page);
  await expect(page).toHaveURL('/bakers');

  await page.goBack();

  await expect(page).toHaveURL('/designs');
});

test('Back after sign-in keeps the screen and its URL', async ({ market, openApp }) => {
  const page = await openApp({ as: await newCustomer(market), path: '/chats' });
  await expect(page).toHaveURL('/chats');

  await page.goBack();

  await expect(page).toHaveURL('/chats');
  await expect(getTitle(page)).toHaveText('Chats');
});

test('Forward does not reopen a sent quote’s form', async ({ market, openApp }) => {
  const { baker, conversationId } = await openQuote(market);
  const page = await openApp({ as: baker });
  await openChat(page, 'Sample Customer');
  await sendQuote(page, { price: '1500' });
  await expect(page).toHaveURL(`/chats/${conversationId}`);

  await page.goForward();

  await expect(page).toHaveURL(`/chats/${conversationId}`);
  await expect(getTitle(page)).toHaveText('Sample Customer');
});

test('Back past the payment page shows the order, not Checkout', async ({ market, openApp }) => {
  const { customer, order } = await orderIn(market, 'pending_payment');
  const page = await openApp({ as: customer, path: `/checkout/${order.id}` });
  await payOrder(page, '₹1,600');

  await page.goBack();
  await page.goBack();

  await expect(page).toHaveURL(`/orders/${order.id}`);
  await expect(shown(page, 'Your order is confirmed')).toBeVisible();
});

test('Back from an edited form asks before it discards', async ({ market, openApp }) => {
  const page = await openApp({ as: await newCustomer(market), path: '/account' });
  await editName(page);

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/account/details');
  await expect(field(page, 'Your name')).toHaveValue('Sample Renamed');

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/account');
});

test('a reload of an edited form asks first', async ({ market, openApp }) => {
  const page = await openApp({ as: await newCustomer(market), path: '/account' });
  await editName(page);
  const dialogPromise = page.waitForEvent('dialog');

  // `page.reload` would wait for a navigation that the dismissal cancels.
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await dialogPromise).dismiss();

  await expect(field(page, 'Your name')).toHaveValue('Sample Renamed');
});

test('Back closes a sheet or a confirmation with its screen', async ({ market, openApp }) => {
  const page = await openApp({ as: await newCustomer(market), path: '/chats' });

  for (const buttonName of [/^Language/, 'Sign out everywhere']) {
    await tab(page, 'Account').click();
    await button(page, buttonName).click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.goBack();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getTitle(page)).toHaveText('Chats');
  }
});
