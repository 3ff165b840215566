import type { Page } from '@playwright/test';
import { newBaker, newCustomer } from '../support/people';
import { button, expect, shown, signIn, tab, test } from './support/fixtures';

const DEFERRED_CHUNK = /deferredScreens-\w+\.js$/;

async function countScriptRequests(page: Page) {
  await page.waitForLoadState('networkidle');
  const requests = await page.requests();
  return requests.filter((request) => request.resourceType() === 'script').length;
}

test('the welcome screen downloads only the entry script', async ({ openApp }) => {
  const page = await openApp();

  await expect(button(page, 'Get started')).toBeVisible();
  expect(await countScriptRequests(page)).toBe(1);
});

test('a shop link downloads only the entry script', async ({ market, openApp }) => {
  const { url } = await (await newBaker(market)).getShopLink();
  const page = await openApp({ path: new URL(url).pathname });

  await expect(button(page, 'Start an order')).toBeVisible();
  expect(await countScriptRequests(page)).toBe(1);
});

test('the other screens download while a visitor fills in the sign-up form', async ({
  openApp,
}) => {
  const page = await openApp();
  const response = page.waitForResponse(DEFERRED_CHUNK);

  await button(page, 'Get started').click();

  expect((await response).ok()).toBe(true);
});

test('a failed prefetch is repeated after sign-in', async ({ market, openApp }) => {
  const customer = await newCustomer(market);
  const page = await openApp();
  await page.route(DEFERRED_CHUNK, (route) => route.abort(), { times: 1 });

  await signIn(page, customer.email);

  await expect(tab(page, 'Design')).toBeVisible();
});

test('a page from before a release recovers with "Try again"', async ({ market, openApp }) => {
  const customer = await newCustomer(market);
  const page = await openApp();
  await page.route(DEFERRED_CHUNK, (route) => route.fulfill({ status: 404 }));
  await signIn(page, customer.email);
  await expect(shown(page, 'That didn’t load')).toBeVisible();

  await page.unroute(DEFERRED_CHUNK);
  await button(page, 'Try again').click();

  await expect(tab(page, 'Design')).toBeVisible();
});
