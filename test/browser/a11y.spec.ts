import { readdirSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { catalog } from './catalog';
import { test, type CatalogNavigator } from './catalog/fixtures';
import type { CatalogScreen } from './catalog/types';
import { button, expect } from './support/fixtures';
import { containsFocus } from './support/keyboard';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR = `a[href], button, input, textarea,
  [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]`;
/** These screens, like the tabs, have no Back button. */
const FIRST_SCREEN_PATHS = ['/welcome', '/setup', '/setup/bakery'];
const viewport = { width: 360, height: 740 };

const appSource = new URL('../../app/src/', import.meta.url);

/** Read as text, because the route tables import React Native. */
function readRoutePaths() {
  return readdirSync(appSource, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\b(routes|tabSets)\.tsx?$/.test(file))
    .flatMap((file) => [
      ...readFileSync(new URL(file, appSource), 'utf8').matchAll(/path: '(.+?)'/g),
    ])
    .map(([, path]) => `/${path}`);
}

const toPathPattern = (path: string) => path.replace(/\?.*/, '').replace(/:\w+/g, '*');

async function findAxeViolations(page: Page) {
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    // These options only shorten the report. Every default rule runs.
    const { violations } = await window.axe.run({ resultTypes: ['violations'], selectors: false });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

async function findSmallTargets(page: Page) {
  const targets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `${name}: ${width}x${height}`);
}

async function expectAccessible(app: CatalogNavigator, name: string) {
  expect.soft(await findSmallTargets(app.page), `${name}: target size`).toEqual([]);
  // Starting with the current color scheme saves one re-render.
  const isDark = await app.page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const colorScheme of isDark ? ['dark', 'light'] : ['light', 'dark']) {
    await app.setColorScheme(colorScheme);
    expect.soft(await findAxeViolations(app.page), `${name}: ${colorScheme}`).toEqual([]);
  }
}

async function expectPageTitle(page: Page, name: string) {
  const heading = await page.getByRole('heading', { level: 1 }).textContent();
  expect.soft(await page.title(), `${name}: title`).toContain(heading);
}

async function expectBackToParent(app: CatalogNavigator, screen: CatalogScreen) {
  const { page } = app;
  const isTab = await page.getByRole('navigation').isVisible();
  if (isTab || FIRST_SCREEN_PATHS.includes(screen.path)) return;

  await button(page, 'Back').click();
  if (screen.dialogs?.discard) await button(page, 'Discard').click();

  const backPath = screen.backPath ?? screen.path.replace(/\/[^/]+$/, '');
  await expect(page, 'Back leads to the parent screen').toHaveURL(app.toUrl(backPath));
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

test('@a11y the catalog has every route', () => {
  const screens = Object.values(catalog).flatMap((audience) => audience.screens);
  const catalogPatterns = screens.map(({ path }) => toPathPattern(path));
  const routePatterns = readRoutePaths().map(toPathPattern);

  expect(routePatterns).toContain('/orders/*');
  expect(routePatterns.filter((pattern) => !catalogPatterns.includes(pattern))).toEqual([]);
});

for (const [audienceName, audience] of Object.entries(catalog)) {
  for (const screen of audience.screens) {
    test(`@a11y ${audienceName}: ${screen.name}`, async ({ openCatalog }) => {
      const dialogs = Object.entries(screen.dialogs ?? {});
      test.slow(dialogs.length > 1);
      const app = await openCatalog(audience, { viewport });
      await app.openScreen(screen);
      await expectPageTitle(app.page, screen.name);
      await expectAccessible(app, screen.name);

      for (const [dialogName, trigger] of dialogs) {
        const name = `${dialogName} dialog`;
        await app.openDialog(trigger);
        await expectAccessible(app, name);
        await app.closeDialog();
        expect
          .soft(await containsFocus(app.page.getByRole('main')), `${name}: focus returns`)
          .toBe(true);
      }

      await expectBackToParent(app, screen);
    });
  }
}
