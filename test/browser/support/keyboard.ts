import type { Locator } from '@playwright/test';
import { expect } from './fixtures';

const MAX_TAB_COUNT = 80;

export const containsFocus = (locator: Locator) =>
  locator.evaluate((element) => element.contains(document.activeElement));

const isBeforeFocus = (locator: Locator) =>
  locator.evaluate((element) => {
    const position = element.compareDocumentPosition(document.activeElement);
    return position === Node.DOCUMENT_POSITION_FOLLOWING;
  });

async function tabTo(target: Locator) {
  await expect(target).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await containsFocus(target)) return;
    await target.page().keyboard.press((await isBeforeFocus(target)) ? 'Shift+Tab' : 'Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not focus ${String(target)}`);
}

/** Tabs to `target`, expects a focus ring on it, and presses `key`. */
export async function activateControl(target: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(target);
  await expect(target).not.toHaveCSS('outline-style', 'none');
  await target.page().keyboard.press(key);
}

export async function typeText(input: Locator, text: string) {
  await tabTo(input);
  await input.page().keyboard.insertText(text);
}
