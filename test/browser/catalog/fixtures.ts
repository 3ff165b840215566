import type { BrowserContextOptions, Page, Request } from '@playwright/test';
import { DEMO_PASSWORD } from '../../../dev/demo/accounts';
import { seedDemoData } from '../../../dev/demo/seed';
import { startMarket, type Market } from '../../support/market';
import { test as base, button, expect, mapTiles, signIn, webRoot } from '../support/fixtures';
import { createPathParams } from './data';
import type { CatalogAudience, CatalogScreen, Trigger } from './types';

const backgroundColors = { light: 'rgb(251, 244, 234)', dark: 'rgb(29, 19, 16)' };

/** Each worker signs an account in once, and its later tests restore that browser state. */
const storageStatesByEmail = new Map<string, BrowserContextOptions['storageState']>();

function trackPendingRequests(page: Page) {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  // A request of the previous document may fire no further event.
  page.on('domcontentloaded', () => requests.clear());
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

function createNavigator(page: Page, pathParams: Record<string, string>) {
  const pendingRequests = trackPendingRequests(page);
  const getPendingUrls = () => [...pendingRequests].map((request) => request.url());

  /** Waits until no request, spinner or transition is in progress. */
  async function waitUntilIdle() {
    await expect(async () => {
      expect(getPendingUrls()).toEqual([]);
      // Two frames let the last response render, which can start further requests.
      const animationCount = await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
        return document.getAnimations().filter(({ playState }) => playState === 'running').length;
      });
      expect(animationCount).toBe(0);
      expect(getPendingUrls()).toEqual([]);
    }).toPass({ intervals: [50], timeout: 20_000 });
  }

  const toUrl = (path: string) => path.replace(/:(\w+)/g, (_match, name) => pathParams[name]);

  async function runTrigger(trigger: Trigger) {
    if (typeof trigger === 'function') await trigger(page);
    else await button(page, trigger).first().click();
    await waitUntilIdle();
  }

  return {
    page,
    toUrl,
    waitUntilIdle,
    async openScreen({ path, setUp, trigger }: CatalogScreen) {
      if (setUp) await runTrigger(setUp);
      await page.goto(toUrl(path));
      await page.getByRole('heading').first().waitFor();
      await waitUntilIdle();
      await expect(page, 'A reload keeps the screen').toHaveURL(toUrl(path));
      if (trigger) await runTrigger(trigger);
    },
    async openDialog(trigger: Trigger) {
      await runTrigger(trigger);
      await page.getByRole('dialog').waitFor();
    },
    async closeDialog() {
      await page.keyboard.press('Escape');
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
    async setColorScheme(colorScheme: 'light' | 'dark') {
      await page.emulateMedia({ colorScheme });
      await expect(page.getByRole('main')).toHaveCSS(
        'background-color',
        backgroundColors[colorScheme],
      );
      await waitUntilIdle();
    },
  };
}

export type CatalogNavigator = ReturnType<typeof createNavigator>;

type OpenCatalog = (
  audience: CatalogAudience,
  options?: BrowserContextOptions,
) => Promise<CatalogNavigator>;

export const test = base.extend<
  { openCatalog: OpenCatalog },
  { demoMarket: Market; pathParams: Record<string, string> }
>({
  demoMarket: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const market = await startMarket({ settings: { webRoot, mapTiles }, seed: seedDemoData });
      await provide(market);
      await market.close();
    },
    { scope: 'worker' },
  ],

  // Seeding is slow, so the catalog's tests share one server per worker.
  market: ({ demoMarket }, provide) => provide(demoMarket),

  pathParams: [
    async ({ demoMarket }, provide) => provide(await createPathParams(demoMarket)),
    { scope: 'worker' },
  ],

  openCatalog: async ({ openApp, pathParams }, provide) => {
    async function getSignedInState(email: string) {
      if (!storageStatesByEmail.has(email)) {
        const page = await openApp();
        await signIn(page, email, DEMO_PASSWORD);
        storageStatesByEmail.set(email, await page.context().storageState({ indexedDB: true }));
        await page.close();
      }
      return storageStatesByEmail.get(email);
    }

    await provide(async ({ email }, options) => {
      const storageState = email ? await getSignedInState(email) : undefined;
      // `openScreen` loads the app, so the first page is a trivial one.
      const page = await openApp({ ...options, storageState, path: '/healthz' });
      return createNavigator(page, pathParams);
    });
  },
});
