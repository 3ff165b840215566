import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { sampleCake } from '../../support/journey';
import { newCustomer } from '../../support/people';
import { samplePhoto } from '../../support/pictures';
import { test as base, expect, shown } from './fixtures';

export const waitUntilSaved = (page: Page) => expect(shown(page, /^Saved$/)).toBeVisible();

export const test = base.extend({
  /** Saves `sampleCake` for a new customer, and opens it in the builder at `step`. */
  openBuilder: async ({ market, openApp }, provide) => {
    await provide(async (step: string) => {
      const customer = await newCustomer(market);
      const { id } = await customer.saveDesign({ id: randomUUID(), ...sampleCake });
      const page = await openApp({ as: customer, path: `/designs/${id}?step=${step}` });
      await waitUntilSaved(page);
      return { customer, id, page };
    });
  },

  /** Replaces the image generator with one that counts its calls and returns `result`. */
  imageGenerator: async ({ market }, provide) => {
    const generator = {
      callCount: 0,
      result: [await samplePhoto()],
      async generate() {
        generator.callCount += 1;
        return generator.result;
      },
    };
    market.services.providers.imageGenerator = generator;
    await provide(generator);
  },
});
