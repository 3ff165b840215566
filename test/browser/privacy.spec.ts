import { text } from 'node:stream/consumers';
import { newCustomer } from '../support/people';
import { button, expect, shown, test } from './support/fixtures';

test('a customer downloads her data, requests deletion and undoes it', async ({
  openApp,
  market,
}) => {
  const customer = await newCustomer(market);
  const page = await openApp({ as: customer, path: '/account' });
  await button(page, 'Download or delete my data').click();

  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(await text(await (await download).createReadStream())).toContain(customer.email);

  await button(page, 'Delete my data').click();
  await button(page, /^Delete on /).click();
  await expect(shown(page, 'Your data will be deleted')).toBeVisible();
  expect((await customer.getMe()).deletionRequestedAt).not.toBeNull();

  await button(page, 'Keep my account').click();
  await expect(button(page, 'Delete my data')).toBeVisible();
  expect((await customer.getMe()).deletionRequestedAt).toBeNull();
});
