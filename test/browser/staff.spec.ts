import { formatMoment, HOUR, MINUTE } from '@cake-market/contract';
import type { Page } from '@playwright/test';
import { sampleAddress } from '../support/journey';
import { newBaker, newPerson, newRider } from '../support/people';
import { createJob } from '../support/staff';
import { button, expect, field, shown, tab, test } from './support/fixtures';
import { readDeviceStorage } from './support/storage';

/** Whether the delivery address is anywhere in the app's IndexedDB store. */
async function isAddressStored(page: Page) {
  return (await readDeviceStorage(page)).includes(sampleAddress.building);
}

test('acceptance 10: Picked up and Delivered appear on the timeline with timestamps', async ({
  market,
  openApp,
}) => {
  const { customer, rider, order } = await createJob(market, 'ready');
  const customerPage = await openApp({ as: customer, path: `/orders/${order.id}` });
  const riderPage = await openApp({ as: rider });

  await button(riderPage, new RegExp(order.number)).click();
  await button(riderPage, 'Picked up').click();
  await button(riderPage, 'Delivered').click();
  await expect(button(riderPage, 'Delivered')).toBeHidden();

  const [pickup, delivery] = (await customer.getOrder({ id: order.id })).history.slice(-2);
  expect([pickup.status, delivery.status]).toEqual(['picked_up', 'delivered']);
  for (const page of [riderPage, customerPage]) {
    const steps = page.getByRole('listitem');
    await expect(steps.filter({ hasText: /^Picked up/ })).toContainText(formatMoment(pickup.at));
    await expect(steps.filter({ hasText: /^Delivered/ })).toContainText(formatMoment(delivery.at));
  }
});

test('a rider joins a baker with the code on her screen', async ({ market, openApp }) => {
  const bakerPage = await openApp({ as: await newBaker(market), path: '/account/riders' });
  await button(bakerPage, 'Get a code').click();
  const code = await shown(bakerPage, /^[A-Z\d]{6}$/).innerText();

  const riderPage = await openApp({ as: await newPerson(market, 'delivery', 'Sample Rider') });
  await field(riderPage, 'Baker’s code').fill(code.toLowerCase());
  await button(riderPage, 'Join').click();

  await expect(shown(riderPage, 'No jobs right now')).toBeVisible();
  await expect(button(bakerPage, 'Unlink Sample Rider')).toBeVisible();
});

test('a reassigned job leaves the first rider’s list and device', async ({ market, openApp }) => {
  const { baker, rider, order } = await createJob(market, 'ready');
  const page = await openApp({ as: rider });
  await expect.poll(() => isAddressStored(page)).toBe(true);

  await baker.assignRider({ orderId: order.id, riderId: (await newRider(market, baker)).id });

  await expect(shown(page, 'No jobs right now')).toBeVisible();
  await expect.poll(() => isAddressStored(page)).toBe(false);
});

test('a delivered job’s address leaves the device', async ({ market, openApp }) => {
  const { rider, order } = await createJob(market, 'picked_up');
  const page = await openApp({ as: rider });
  await expect.poll(() => isAddressStored(page)).toBe(true);

  await button(page, 'Delivered').click();
  await expect.poll(() => isAddressStored(page)).toBe(false);

  market.clock.advance(HOUR);
  await tab(page, 'History').click();
  await button(page, new RegExp(order.number)).click();
  await expect(shown(page, 'Addresses and phone numbers are removed')).toBeVisible();
});

test('a device that goes offline at delivery loses the address within an hour', async ({
  market,
  openApp,
}) => {
  const { rider, order } = await createJob(market, 'picked_up');
  const page = await openApp({ as: rider });
  await page.clock.install();
  await button(page, new RegExp(order.number)).click();
  await expect.poll(() => isAddressStored(page)).toBe(true);
  await page.route('**/orders/*/status', async (route) => {
    const response = await route.fetch();
    await page.route('**/api/**', (laterRoute) => laterRoute.abort());
    await route.fulfill({ response });
  });

  await button(page, 'Delivered').click();
  await expect.poll(() => isAddressStored(page)).toBe(false);
  await expect(shown(page, sampleAddress.building)).toBeVisible();

  await page.clock.fastForward(HOUR + MINUTE);
  await expect(shown(page, 'Addresses and phone numbers are removed')).toBeVisible();
});

test('a job that was never opened shows its address and phone offline', async ({
  market,
  openApp,
}) => {
  const { rider, order } = await createJob(market, 'ready');
  const page = await openApp({ as: rider, path: '/history' });
  await expect.poll(() => isAddressStored(page)).toBe(true);

  await page.context().setOffline(true);
  await tab(page, 'Jobs').click();
  await button(page, new RegExp(order.number)).click();

  await expect(shown(page, sampleAddress.building)).toBeVisible();
  await expect(shown(page, '98765 01234')).toBeVisible();
});
