import { openQuote } from '../support/journey';
import { newCustomer } from '../support/people';
import { button, expect, shown, test } from './support/fixtures';

test('without payments, an open quote says that orders can’t be placed', async ({
  market,
  openApp,
}) => {
  market.services.providers.payments = undefined;
  const { customer, conversationId } = await openQuote(market);
  const page = await openApp({ as: customer, path: `/chats/${conversationId}` });
  await expect(shown(page, 'Payments aren’t set up here yet')).toBeVisible();
});

test('without mail, the sign-in form says how to reset a password', async ({ market, openApp }) => {
  market.services.providers.mailer = undefined;
  const page = await openApp();
  await button(page, 'I already have an account').click();
  await expect(shown(page, 'Contact support to reset a password')).toBeVisible();
});

test('without mail, the notification settings promise no e-mail', async ({ market, openApp }) => {
  market.services.providers.mailer = undefined;
  const page = await openApp({ as: await newCustomer(market), path: '/account/notifications' });
  await expect(shown(page, /^You’ll see what’s new when you open the app\.$/)).toBeVisible();
});
