import { orderIn } from '../support/journey';
import { button, expect, shown, test } from './support/fixtures';

test('a notification arrives live as a toast and a badge, and opens its order', async ({
  market,
  openApp,
}) => {
  const { customer, baker, order } = await orderIn(market, 'baking');
  const { count } = await customer.getUnreadNotifications();
  const page = await openApp({ as: customer });
  await expect(button(page, `Notifications, ${count} unread`)).toBeVisible();
  expect(await button(page, 'Open').count()).toBe(0);

  await baker.moveOrder({ id: order.id, status: 'ready' });

  await expect(shown(page, `Order ${order.number} is ready`)).toBeVisible();
  await expect(button(page, `Notifications, ${count + 1} unread`)).toBeVisible();
  await button(page, 'Open').click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});
