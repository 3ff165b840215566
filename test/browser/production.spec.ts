import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createPushToken } from '../support/expoPushMock';
import { newBaker, newCustomer, PASSWORD } from '../support/people';
import { startProductionSite, type ProductionSite } from '../support/productionSite';
import {
  test as base,
  button,
  expect,
  field,
  locatedAt,
  mapTiles,
  shown,
  tab,
} from './support/fixtures';
import * as steps from './support/steps';

const BANK_REFERENCE = 'SBIN427001234567';

const test = base.extend<{ site: ProductionSite }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  site: async ({}, provide) => {
    const site = await startProductionSite({
      MAP_TILE_URL: mapTiles.url,
      MAP_ATTRIBUTION: mapTiles.attribution,
    });
    await provide(site);
    await site.close();
  },
});

async function confirmEmail(page: Page, { mailbox }: ProductionSite) {
  const findCode = () =>
    mailbox.mails.flatMap(({ text }) => /code is (\d{6})/.exec(text)?.[1] ?? [])[0];
  await button(page, 'Send code').click();
  await expect.poll(findCode).toBeDefined();
  await field(page, '6-digit code').fill(findCode());
  await button(page, 'Confirm').click();
}

/** Returns each account's balance in paise, with credits positive. */
function sumLedgerByAccount(csv: string) {
  const toPaise = (rupees: string) => Number(rupees.replace('.', ''));
  const balances: Record<string, number> = {};
  for (const line of csv.trim().split('\r\n').slice(1)) {
    const [, , , , account, , , credit, debit] = line.replaceAll('"', '').split(',');
    balances[account] = (balances[account] ?? 0) + toPaise(credit) - toPaise(debit);
  }
  return balances;
}

test('an order is paid, partly refunded and paid out through the built server @production', async ({
  openApp,
  site,
}) => {
  test.slow();
  const [customer, baker] = [await newCustomer(site), await newBaker(site)];
  const customerPage = await openApp({ as: customer, baseURL: site.url, ...locatedAt() });
  const bakerPage = await openApp({ as: baker, baseURL: site.url });
  const pushToken = createPushToken();
  await customer.setPushToken({ token: pushToken });
  const getOrder = async () => (await customer.listOrders({})).items[0];

  await test.step('a preview comes from the image API and is served from S3', async () => {
    await steps.startDesign(customerPage);
    await steps.generatePreviews(customerPage);
    expect(site.imageApi.requests).toHaveLength(1);
    const image = customerPage.getByRole('radio', { name: 'Preview 1' }).locator('img');
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  });

  await test.step('the signed webhook alone confirms the payment', async () => {
    await steps.findBakers(customerPage);
    await steps.requestQuote(customerPage, 'Sample Bakes');
    await steps.openChat(bakerPage, customer.name);
    await steps.sendQuote(bakerPage, { price: '1500', fee: '100' });
    await steps.acceptQuote(customerPage, '₹1,600');
    await steps.addDeliveryAddress(customerPage, 'Bandra West');
    // The app is unloaded while the provider's page is open, so it cannot request a check.
    await steps.openPayPage(customerPage, '₹1,600');
    await site.disablePaymentPolling();

    const [linkId] = site.razorpay.state.links.keys();
    await site.razorpay.capturePayment(linkId);

    await expect.poll(getOrder).toMatchObject({ status: 'confirmed' });
  });
  const order = await getOrder();

  await test.step('a push reaches the customer’s closed app', async () => {
    await expect
      .poll(() => site.push.getMessagesTo(pushToken).map(({ data }) => data.path))
      .toContain(`/orders/${order.id}`);
  });

  await test.step('the baker delivers, then refunds a quarter', async () => {
    await customerPage.goto(`/orders/${order.id}`);
    await steps.goBack(bakerPage);
    await steps.openBoardOrder(bakerPage, 'confirmed', order.number);
    await steps.advanceOrder(bakerPage, 'baking');
    await steps.advanceOrder(bakerPage, 'ready');
    await button(bakerPage, 'Mark delivered').click();
    await expect(steps.getTrackingHeadline(customerPage, 'delivered')).toBeVisible();
    await button(bakerPage, 'Refund').click();
    await field(bakerPage, 'Amount in rupees').fill('400');
    await button(bakerPage, 'Send refund').click();

    await expect(shown(customerPage, /^₹400 refunded/)).toBeVisible();
    expect([...site.razorpay.state.refunds.values()]).toMatchObject([{ amount: 400_00 }]);
  });

  await test.step('the baker enters her payout details', async () => {
    await steps.goBack(bakerPage);
    await tab(bakerPage, 'Account').click();
    await button(bakerPage, 'Earnings').click();
    await button(bakerPage, 'Add payout details').click();
    await confirmEmail(bakerPage, site);
    await field(bakerPage, 'UPI id').fill('sample@okbank');
    await field(bakerPage, 'Your Cake Market password').fill(PASSWORD);
    await button(bakerPage, 'Save payout details').click();

    await expect(shown(bakerPage, 'payouts are held until')).toBeVisible();
  });

  await test.step('the operator’s payout appears on Earnings', async () => {
    await site.expirePayoutHolds();
    // Three quarters of ₹1,450, which is ₹1,600 less 10% of the cake's price.
    expect(await site.runOperator('payouts', 'reserve')).toContain(
      'Payout 1 is reserved: ₹1,087.50 to Sample Baker, UPI sample@okbank',
    );
    await site.runOperator('payouts', 'record', '1', BANK_REFERENCE);

    await expect(shown(bakerPage, BANK_REFERENCE)).toBeVisible();
    await expect(shown(bakerPage, 'Paid to you₹1,087.50')).toBeVisible();
  });

  await test.step('the ledger balances and matches the provider', async () => {
    const ledgerPath = test.info().outputPath('ledger.csv');
    await site.runOperator('ledger', 'export', ledgerPath);
    const balances = sumLedgerByAccount(await readFile(ledgerPath, 'utf8'));

    expect(balances).toEqual({
      gateway: -1162_24,
      gateway_fees: -37_76,
      commission: 112_50,
      bank: 1087_50,
      baker: 0,
      refunds_payable: 0,
    });
    expect(Object.values(balances).reduce((sum, balance) => sum + balance)).toBe(0);
    expect(await site.runOperator('ledger', 'reconcile')).toContain('The ledger matches');
  });
});
