import type { Page } from '@playwright/test';
import { orderIn } from '../support/journey';
import { samplePhoto } from '../support/pictures';
import { button, expect, field, shown, tab, test } from './support/fixtures';

const getColumnChip = (page: Page, name: string) => page.getByRole('radio', { name });
const getTimelineStep = (page: Page, name: string) =>
  page.getByRole('list', { name: 'Progress' }).getByRole('listitem').filter({ hasText: name });

const TIMESTAMP = /\d:\d\d [ap]m/;

test('acceptance 9: Cancel is not shown for an order in baking', async ({ openApp, market }) => {
  const { customer, baker, order } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: customer });
  await tab(page, 'Orders').click();
  await shown(page, `#${order.number}`).click();
  await expect(button(page, 'Cancel order')).toBeVisible();

  await baker.moveOrder({ id: order.id, status: 'baking' });

  await expect(shown(page, 'Your cake is in the oven')).toBeVisible();
  await expect(button(page, /cancel/i)).toHaveCount(0);
});

test('tracking follows the board live', async ({ openApp, market }) => {
  const { customer, baker, order } = await orderIn(market, 'confirmed');
  const tracking = await openApp({ as: customer, path: `/orders/${order.id}` });
  const board = await openApp({ as: baker, path: '/orders' });

  for (const [column, action, step] of [
    ['Confirmed (1)', 'Start baking', 'Baking'],
    ['Baking (1)', 'Mark ready', 'Ready'],
    ['Ready (1)', 'Mark delivered', 'Delivered'],
  ]) {
    await expect(getTimelineStep(tracking, step)).toHaveText(step);
    await getColumnChip(board, column).click();
    await button(board, action).click();
    await expect(getTimelineStep(tracking, step)).toHaveText(TIMESTAMP);
  }
});

test('a double tap on Advance applies one transition', async ({ openApp, market }) => {
  const { baker, order } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: baker, path: `/orders/${order.id}` });

  // The delay gives the first response time to relabel the button before the second tap.
  await button(page, 'Start baking').dblclick({ delay: 120 });

  await expect(button(page, 'Mark ready')).toBeEnabled();
  expect((await baker.getOrder({ id: order.id })).status).toBe('baking');
});

test('the customer cancels after seeing the refund amount', async ({ openApp, market }) => {
  const { customer, order } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: customer, path: `/orders/${order.id}` });

  await button(page, 'Cancel order').click();
  await expect(shown(page, 'You’ll get the full ₹1,600 back')).toBeVisible();
  await button(page, 'Cancel and refund').click();

  await expect(shown(page, 'This order was cancelled')).toBeVisible();
});

test('the baker cancels only with a reason', async ({ openApp, market }) => {
  const { baker, order } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: baker, path: `/orders/${order.id}` });

  await button(page, 'Cancel order').click();
  await button(page, 'Cancel and refund').click();
  await expect(shown(page, 'This is needed.')).toBeVisible();
  await field(page, 'Reason').fill('The oven is broken');
  await button(page, 'Cancel and refund').click();

  await expect(shown(page, 'Cancelled by you')).toBeVisible();
});

for (const label of ['Take a photo', 'Choose a photo']) {
  test(`"${label}" adds a photo of the finished cake`, async ({ openApp, market }) => {
    const { baker, order } = await orderIn(market, 'ready');
    const page = await openApp({ as: baker, path: `/orders/${order.id}` });
    const file = { name: 'cake.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };

    const fileChooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await fileChooser).setFiles(file);

    await expect(button(page, 'Enlarge: The finished cake')).toBeVisible();
  });
}

test('Advance is disabled offline and says why', async ({ openApp, market }) => {
  const { baker } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: baker, path: '/orders' });
  await expect(button(page, 'Start baking')).toBeEnabled();

  // The app detects the lost connection from a failed request.
  await page.route('**/api/v1/**', (route) => route.abort());
  await button(page, 'Start baking').click({ force: true });

  await expect(shown(page, 'This needs a connection.')).toBeVisible();
  await expect(button(page, 'Start baking')).toBeDisabled();
});
