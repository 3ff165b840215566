import type { Page } from '@playwright/test';

/** The accessible name of a button to click, or a function that performs the steps. */
export type Trigger = string | RegExp | ((page: Page) => Promise<unknown>);

export interface CatalogScreen {
  name: string;
  /** Each `:name` segment is a key of the result of `createPathParams`. */
  path: string;
  /** Where Back leads when `path` was opened directly. The default is `path` without its last segment. */
  backPath?: string;
  /** Stores the device state that the screen needs. Runs before `path` is opened. */
  setUp?: (page: Page) => Promise<void>;
  /** Leads from `path` to a state that has no URL. */
  trigger?: Trigger;
  /** Excludes the entry from Jest, which cannot run the `trigger` that its dialogs need. */
  isBrowserOnly?: boolean;
  /** The screen's sheets, confirmations and photo viewers, by name. */
  dialogs?: Record<string, Trigger>;
}

export interface CatalogAudience {
  /** Omitted for a visitor. */
  email?: string;
  screens: CatalogScreen[];
}
