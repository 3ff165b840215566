// Converts the browser tests' screen catalog to JSON, because Jest cannot load Playwright.
import type { User } from '@cake-market/contract';
import { DEMO_PASSWORD } from '../../../dev/demo/accounts';
import { catalog } from '../../browser/catalog';
import { createPathParams } from '../../browser/catalog/data';
import type { Trigger } from '../../browser/catalog/types';
import type { Market } from '../../support/market';

export interface ScreenCase {
  title: string;
  path: string;
  /** Omitted for a visitor. */
  session?: { token: string; user: User };
  /** Regular expressions for the names of the buttons that open a dialog. */
  dialogButtonPatterns: string[];
}

/** Returns no pattern for a function trigger, which needs a browser page. */
function toButtonPatterns(trigger: Trigger): string[] {
  if (typeof trigger === 'function') return [];
  return [typeof trigger === 'string' ? `^${trigger}$` : trigger.source];
}

export async function createScreenCases(market: Market): Promise<ScreenCase[]> {
  const pathParams = await createPathParams(market);
  const screenCases: ScreenCase[] = [];
  for (const [audienceName, { email, screens }] of Object.entries(catalog)) {
    const session = email && (await market.visitor.login({ email, password: DEMO_PASSWORD }));
    for (const { name, path, trigger, dialogs, isBrowserOnly } of screens) {
      if (isBrowserOnly) continue;
      // Triggers do not run here, so such an entry would repeat another one.
      if (trigger && !dialogs && screens.some((other) => other.path === path && !other.trigger))
        continue;
      screenCases.push({
        title: `${audienceName}: ${name}`,
        path: path.replace(/:(\w+)/g, (_match, paramName) => pathParams[paramName]),
        session,
        dialogButtonPatterns: Object.values(dialogs ?? {}).flatMap(toButtonPatterns),
      });
    }
  }
  return screenCases;
}
