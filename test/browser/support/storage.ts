import type { Page } from '@playwright/test';

/** Returns the contents of localStorage and IndexedDB as JSON text. */
export async function readDeviceStorage(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}
