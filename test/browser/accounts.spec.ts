import { mailedCode } from '../support/mail';
import { newCustomer, newEmail, PASSWORD } from '../support/people';
import { button, expect, field, shown, tab, test } from './support/fixtures';

test('a form keeps what was typed and shows each error beside its field', async ({ openApp }) => {
  const page = await openApp();
  await button(page, 'Get started').click();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await field(page, 'E-mail').fill(newEmail());
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await field(page, 'Your name').fill('Sample Rider');
  await field(page, 'Phone').fill('98765');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Enter a 10-digit number')).toBeVisible();
  await field(page, 'Phone').fill('098765-43210');
  await button(page, 'Continue').click();

  await tab(page, 'Account').click();
  await page.reload();
  await expect(shown(page, '+91 98765 43210')).toBeVisible();
});

test('a forgotten password is reset with an e-mailed code', async ({ openApp, market }) => {
  const { email } = await newCustomer(market);
  const page = await openApp({ path: '/sign-in' });
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot your password?').click();
  const code = await mailedCode(market, email, () => button(page, 'Send code').click());
  await field(page, '6-digit code').fill(code);
  await field(page, 'New password').fill('remembered this time');
  await button(page, 'Set password and sign in').click();
  await expect(tab(page, 'Account')).toBeVisible();
});

test('a link opens after signing in, and leaving its form asks first', async ({
  openApp,
  market,
}) => {
  const page = await openApp({ as: await newCustomer(market), path: '/account/details' });
  await field(page, 'Your name').fill('Sample Renamed');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await tab(page, 'Account').click();
  await expect(shown(page, 'Sample Renamed')).toBeVisible();
});

test('signing out everywhere signs another open app out', async ({ openApp, market }) => {
  const customer = await newCustomer(market);
  const [here, there] = [
    await openApp({ as: customer, path: '/account' }),
    await openApp({ as: customer }),
  ];
  await button(here, 'Sign out everywhere').click();
  await button(here.getByRole('dialog'), 'Sign out everywhere').click();
  await expect(button(here, 'Get started')).toBeVisible();
  await expect(button(there, 'Get started')).toBeVisible();
});

test('with the server out of reach nobody signs in, and a session is read-only', async ({
  openApp,
  market,
}) => {
  const customer = await newCustomer(market);
  const [visitor, signedIn] = [
    await openApp({ path: '/sign-in' }),
    await openApp({ as: customer, path: '/account/details' }),
  ];
  await field(visitor, 'E-mail').fill(customer.email);
  await field(visitor, 'Password').fill(PASSWORD);
  await market.whileDown(async () => {
    await button(visitor, 'Sign in').click();
    await expect(shown(visitor, 'Can’t sign in right now')).toBeVisible();
    await expect(button(signedIn, 'Save')).toBeDisabled();
    await expect(field(signedIn, 'Your name')).toHaveValue(customer.name);
  });
  await expect(button(signedIn, 'Save')).toBeEnabled();
});
