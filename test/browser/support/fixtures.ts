import { fileURLToPath } from 'node:url';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { startMarket, type Market } from '../../support/market';
import { bandra, PASSWORD } from '../../support/people';

export const webRoot = fileURLToPath(new URL('../../../app/dist/web', import.meta.url));

const TILES = 'https://tiles.example';
export const mapTiles = { url: `${TILES}/{z}/{x}/{y}`, attribution: 'Sample tiles' };
const SAMPLE_TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <path d="M0 0h256v256H0z" fill="#ece7dc"/>
  <path d="M0 64h256M0 192h256M64 0v256M192 0v256" stroke="#fff" stroke-width="3"/>
</svg>`;

const phone: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  // Far from India, so that a screen which leans on the phone's zone fails.
  timezoneId: 'America/Los_Angeles',
};

/** For `openApp`. Without it, location permission is refused. */
export const locatedAt = ({ lat, lon } = bandra): BrowserContextOptions => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lon },
});

type Scope = Pick<Page, 'getByRole' | 'getByText' | 'getByLabel'>;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
/** A comma and an unread count may follow `name`. */
export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) });
// Screens under the top one stay in the page, hidden.
export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const shown = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await button(page, 'I already have an account').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Password')).toBeHidden();
}

interface AppOptions extends BrowserContextOptions {
  as?: { email: string };
  path?: string;
}

export const test = base.extend<{
  market: Market;
  openApp: (options?: AppOptions) => Promise<Page>;
}>({
  /** Each test has its own server and database, so it never finds another test's bakers. */
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  market: async ({}, provide) => {
    const market = await startMarket({ settings: { webRoot, mapTiles } });
    await provide(market);
    await market.close();
  },

  /** Each call is another person's phone. An uncaught error on any of them fails the test. */
  openApp: async ({ browser, market }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async ({ as, path = '/', ...options } = {}) => {
      const context = await browser.newContext({ ...phone, baseURL: market.url, ...options });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error()));
      await context.route(`${TILES}/**`, (route) =>
        route.fulfill({ contentType: 'image/svg+xml', body: SAMPLE_TILE }),
      );
      const page = await context.newPage();
      await page.goto(path);
      if (as) await signIn(page, as.email);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
