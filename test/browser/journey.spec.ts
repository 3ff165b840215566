import type { Page } from '@playwright/test';
import { newBaker, newCustomer } from '../support/people';
import { expect, shown, test } from './support/fixtures';
import { setExpectedLanguage } from './support/labels';
import * as steps from './support/steps';
import { countTaps } from './support/taps';

// Tests share a database, so each search uses a city of its own.
const mysuru = { name: 'Mysuru, Karnataka, India', lat: 12.3, lon: 76.65 };

async function completeOrder([customer, baker, rider]: Page[], locality: string) {
  await test.step('sign up', async () => {
    await steps.signUp(customer, 'customer', 'Sample Customer');
    await steps.signUp(rider, 'delivery', 'Sample Rider');
    await steps.signUp(baker, 'baker', 'Sample Baker');
    await steps.setUpBakery(baker, 'Sample Oven', locality);
    await steps.setBasePrice(baker, '1,200');
    await steps.joinBaker(rider, await steps.createLinkCode(baker));
  });

  await test.step('design a cake and request a quote', async () => {
    await steps.startDesign(customer);
    await steps.generatePreviews(customer);
    await steps.findBakers(customer, locality);
    await steps.requestQuote(customer, 'Sample Oven');
    await steps.sendMessage(customer, 'Less sugar, please');
  });

  await test.step('agree a price and pay', async () => {
    await steps.openInbox(baker);
    await steps.openChat(baker, 'Sample Customer');
    await expect(shown(baker.getByRole('article'), 'Less sugar, please')).toBeVisible();
    await steps.sendQuote(baker, { price: '1500', fee: '100' });
    await steps.acceptQuote(customer, '₹1,600');
    await steps.addDeliveryAddress(customer, locality);
    await steps.payOrder(customer, '₹1,600');
  });

  await test.step('bake and deliver', async () => {
    await steps.goBack(baker);
    await steps.openBoardOrder(baker, 'confirmed', 'Sample Customer');
    await steps.assignRider(baker, 'Sample Rider');
    for (const [actor, status] of [
      [baker, 'baking'],
      [baker, 'ready'],
      [rider, 'picked_up'],
      [rider, 'delivered'],
    ] as const) {
      await steps.advanceOrder(actor, status);
      await expect(steps.getTrackingHeadline(customer, status)).toBeVisible();
    }
  });

  await test.step('review', async () => {
    await steps.goBack(baker);
    await steps.openOwnReviews(baker);
    await steps.submitReview(customer, 'Exactly as designed');
    await expect(shown(baker, 'Exactly as designed')).toBeVisible();
  });
}

test('three new people complete an order side by side @journey', async ({ openApp }) => {
  test.slow();
  await completeOrder(await Promise.all([openApp(), openApp(), openApp()]), 'Navrangpura');
});

test('three new people complete an order on Hindi devices @hindi', async ({ openApp }) => {
  test.slow();
  const device = { locale: 'hi-IN', viewport: { width: 360, height: 740 } };
  const pages = await Promise.all([openApp(device), openApp(device), openApp(device)]);
  for (const page of pages) setExpectedLanguage(page, 'hi');
  await completeOrder(pages, 'Lucknow');
});

test('a starter becomes a sent request in at most 10 taps', async ({ openApp, market }) => {
  await newBaker(market, { locality: mysuru });
  // The longest path: location is refused, and the date is in the next month.
  const page = await openApp({ as: await newCustomer(market) });

  const tapCount = await countTaps(page, async () => {
    await steps.startDesign(page);
    await steps.findBakers(page, 'Mysuru');
    await steps.requestQuote(page, 'Sample Bakes');
  });

  expect(tapCount).toBeLessThanOrEqual(10);
});
