import type { Page } from '@playwright/test';
import { newCustomer } from '../support/people';
import { button, expect, shown, tab, test } from './support/fixtures';

const SCRIPT_URLS = '**/*.js';

async function selectLanguage(page: Page, name: string) {
  await button(page, /^(Language|भाषा)/).click();
  await page.getByRole('radio', { name }).click();
}

test('a language selected on Welcome survives a reload @hindi', async ({ openApp }) => {
  const page = await openApp();
  await selectLanguage(page, 'हिन्दी');
  await expect(button(page, 'शुरू करें')).toBeVisible();

  await page.reload();

  await expect(button(page, 'शुरू करें')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
});

test('a Hindi device can switch to English and back @hindi', async ({ openApp }) => {
  const page = await openApp({ locale: 'hi-IN' });
  await selectLanguage(page, 'English');
  await expect(button(page, 'Get started')).toBeVisible();
  await selectLanguage(page, 'Device language');
  await expect(button(page, 'शुरू करें')).toBeVisible();
});

test('a switch in Account applies to that screen, open tabs and the account @hindi', async ({
  openApp,
  market,
}) => {
  const customer = await newCustomer(market);
  const page = await openApp({ as: customer });
  await tab(page, 'Account').click();

  await selectLanguage(page, 'हिन्दी');

  await expect(button(page, 'पासवर्ड बदलें')).toBeVisible();
  await tab(page, 'डिज़ाइन').click();
  await expect(button(page, 'जन्मदिन')).toBeVisible();
  await expect.poll(async () => (await customer.getMe()).language).toBe('hi');
});

test('Hindi is downloaded on demand, and a failed download can be retried @hindi', async ({
  openApp,
}) => {
  const page = await openApp();
  await expect(button(page, 'Get started')).toBeVisible();
  await page.route(SCRIPT_URLS, (route) => route.abort());
  await selectLanguage(page, 'हिन्दी');
  await expect(shown(page, 'That language didn’t load')).toBeVisible();

  await page.unroute(SCRIPT_URLS);
  await selectLanguage(page, 'हिन्दी');

  await expect(button(page, 'शुरू करें')).toBeVisible();
});
