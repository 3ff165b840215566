import { randomUUID } from 'node:crypto';
import { orderIn } from '../support/journey';
import { button, expect, shown, tab, test } from './support/fixtures';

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

test('the chat that is open beside the inbox causes no toast', async ({ market, openApp }) => {
  const { customer, baker, order } = await orderIn(market, 'baking');
  const { conversationId } = order;
  const page = await openApp({ as: customer, viewport: { width: 1280, height: 800 } });
  // A read receipt would clear the notification, possibly before the app fetches it.
  await page.route('**/conversations/*/read', (route) => route.fulfill({ status: 204 }));
  await tab(page, 'Chats').click();
  await button(page, new RegExp(order.baker.name)).click();
  const { count } = await customer.getUnreadNotifications();

  await baker.sendMessage({ conversationId, id: randomUUID(), type: 'text', body: 'In the oven' });
  await expect(button(page, `Notifications, ${count + 1} unread`)).toBeVisible();
  await baker.moveOrder({ id: order.id, status: 'ready' });

  await expect(shown(page, `Order ${order.number} is ready`)).toBeVisible();
  expect(await page.getByText('New message from').count()).toBe(0);
});
