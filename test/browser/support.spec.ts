import { randomUUID } from 'node:crypto';
import { orderIn, sharedDesign } from '../support/journey';
import { runOperator } from '../support/operator';
import { samplePhoto } from '../support/pictures';
import { button, expect, field, shown, test } from './support/fixtures';

test('a customer reports a problem, the baker answers and refunds, and the customer closes it', async ({
  market,
  openApp,
}) => {
  const { customer, baker, order } = await orderIn(market, 'delivered');
  const path = `/orders/${order.id}`;
  const customerPage = await openApp({ as: customer, path });
  const bakerPage = await openApp({ as: baker, path });

  await button(customerPage, 'Report a problem').click();
  await customerPage.getByRole('radio', { name: 'Arrived damaged' }).click();
  await field(customerPage, 'Tell us what happened').fill('The top tier had slid off.');
  const fileChooser = customerPage.waitForEvent('filechooser');
  await button(customerPage, 'Add photos').click();
  const photo = { name: 'cake.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  await (await fileChooser).setFiles(photo);
  await expect(button(customerPage, 'Photo 1')).toBeVisible();
  await button(customerPage, 'Send complaint').click();

  await button(bakerPage, /Complaint \d+/).click();
  await expect(button(bakerPage, 'Photo 1')).toBeVisible();
  await button(bakerPage, 'Answer').click();
  await field(bakerPage, 'Your message').fill('So sorry. I am refunding that tier.');
  await button(bakerPage, 'Send').click();
  await button(bakerPage, 'Refund').click();
  await bakerPage.getByRole('dialog').getByRole('textbox').fill('500');
  await button(bakerPage, 'Send refund').click();

  await expect(shown(customerPage, 'So sorry. I am refunding that tier.')).toBeVisible();
  await expect(shown(customerPage, 'Refund: ₹500')).toBeVisible();
  await button(customerPage, 'Close complaint').click();
  await button(customerPage, 'Yes, close it').click();
  await expect(shown(bakerPage, /^Closed$/)).toBeVisible();
});

test('a reported message leaves a cached chat once hidden, and its sender can be blocked', async ({
  market,
  openApp,
}) => {
  const { customer, baker, conversationId } = await sharedDesign(market);
  const body = 'Pay me directly instead.';
  await baker.sendMessage({ conversationId, id: randomUUID(), type: 'text', body });
  const page = await openApp({ as: customer, path: `/chats/${conversationId}` });

  await button(page, 'Report or block').click();
  await button(page, 'Report a message').click();
  await button(page, 'Report this message').click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, body)).toBeVisible();

  const { tables } = await runOperator(market, 'reports', 'list');
  await runOperator(market, 'reports', 'hide', tables[0].at(-1).number);
  await expect(shown(page, 'Removed by Cake Market')).toBeVisible();
  await expect(shown(page, body)).toBeHidden();

  await button(page, 'Report or block').click();
  await button(page, /^Block Sample Bakes/).click();
  await expect(shown(page, 'neither of you can write here')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();

  await page.goto('/account');
  await button(page, 'Blocked people').click();
  await button(page, 'Unblock').click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
});

test('a baker blocks a customer from the inbox on a wide screen', async ({ market, openApp }) => {
  const { baker } = await sharedDesign(market);
  const page = await openApp({ as: baker, viewport: { width: 1280, height: 800 } });
  await button(page, /Sample Customer/).click();
  await button(page, 'Report or block').click();
  await button(page, /^Block Sample Customer/).click();
  await expect(button(page, 'Unblock')).toBeVisible();
});
