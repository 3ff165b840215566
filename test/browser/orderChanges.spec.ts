import { orderIn } from '../support/journey';
import { button, expect, field, shown, test } from './support/fixtures';

test('the baker accepts the customer’s corrected message', async ({ openApp, market }) => {
  const cake = { message: 'Hapy Birthday' };
  const { customer, baker, order } = await orderIn(market, 'confirmed', { cake });
  const customerPage = await openApp({ as: customer, path: `/orders/${order.id}` });
  const bakerPage = await openApp({ as: baker, path: '/orders' });

  await button(customerPage, /^Ask for a change/).click();
  await button(customerPage, /^Message on the cake/).click();
  await field(customerPage, 'New message').fill('Happy Birthday');
  await button(customerPage, 'Send the request').click();

  await shown(bakerPage, 'A change needs your answer').click();
  await expect(bakerPage.getByRole('group', { name: 'Message on the cake' })).toHaveText(
    /Before“Hapy Birthday”After“Happy Birthday”/,
  );
  await button(bakerPage, 'Accept').click();

  await expect(
    customerPage.getByRole('listitem').filter({ hasText: 'Order changed' }),
  ).toContainText('“Happy Birthday”');
});
