import { randomUUID } from 'node:crypto';
import {
  atBusinessHour,
  businessDay,
  DAY,
  formatDate,
  formatWindow,
  later,
} from '@cake-market/contract';
import { openQuote, sampleCake, sharedDesign } from '../support/journey';
import { runOperator } from '../support/operator';
import { newBaker, newCustomer, northOf } from '../support/people';
import { button, expect, field, shown, tab, test } from './support/fixtures';
import { answerFoodSafety } from './support/foodSafety';
import * as steps from './support/steps';

const viewport = { width: 360, height: 740 };
const businessNames = ['Sample Crumbs', 'Sample Oven', 'Sample Whisk'];

const getCheckbox = (page, name) => page.getByRole('checkbox', { name });
const getCell = (page, businessName, label) =>
  page.getByRole('cell', { name: `${businessName}, ${label}:` });
const getFoodSafety = (page) => page.getByRole('group', { name: 'Food safety' });

/** The first Saturday that is at least three days away, at 5 pm. */
function getSaturdayWindow() {
  const days = [3, 4, 5, 6, 7, 8, 9].map((count) => businessDay(later(new Date(), count * DAY)));
  const saturday = days.find((day) => new Date(day).getUTCDay() === 6);
  return atBusinessHour(saturday, 17);
}

async function selectSaturdayWindow(page) {
  const getMonth = (moment) => businessDay(moment).slice(0, 7);
  await button(page, /Choose a date and time/).click();
  if (getMonth(getSaturdayWindow()) !== getMonth(later(new Date(), DAY))) {
    await button(page, 'Next month').click();
  }
  await page
    .getByRole('radio', { name: new RegExp(`^${formatDate(getSaturdayWindow())}`) })
    .click();
  await page.getByRole('radio', { name: '5–7 pm' }).click();
}

/** Creates one baker for each of `businessNames`, 1, 2 and 3 km from `localityName`. */
async function createBakers(market, customer, localityName) {
  const { items } = await customer.searchPlaces({ q: localityName });
  return Promise.all(
    businessNames.map((businessName, index) =>
      newBaker(market, { businessName, locality: northOf(items[0], index + 1) }),
    ),
  );
}

async function openRequestForm(page) {
  for (const businessName of businessNames) await getCheckbox(page, businessName).click();
  await button(page, 'Ask 3 bakers').click();
}

test('@compare an eggless, nut-free gift for 20 is ordered from one of three bakers', async ({
  market,
  openApp,
}) => {
  test.slow();
  const customer = await newCustomer(market);
  const bakers = await createBakers(market, customer, 'Kothrud');
  const [page, crumbsPage, ovenPage, whiskPage] = await Promise.all(
    [customer, ...bakers].map((user) => openApp({ as: user, viewport })),
  );
  const expectedFoodSafety =
    /^Veg.*No peanuts, No tree nuts, Eggless.*also handles: Egg.*Not used in the kitchen: Peanuts, Tree nuts/;

  await test.step('the customer designs the cake', async () => {
    await steps.startDesign(page);
    await tab(page, 'Size').click();
    await field(page, 'How many guests?').fill('20');
    await tab(page, 'Dietary').click();
    for (const name of ['Eggless', 'Peanuts', 'Tree nuts']) await getCheckbox(page, name).click();
  });

  await test.step('she asks three bakers in another city with one form', async () => {
    await steps.findBakers(page, 'Kothrud');
    await openRequestForm(page);
    await selectSaturdayWindow(page);
    await button(page, 'Send request').click();
    await expect(shown(page, 'Waiting for 3 bakers to answer')).toBeVisible();
  });

  await test.step('two bakers quote', async () => {
    for (const bakerPage of [crumbsPage, ovenPage, whiskPage]) {
      await steps.openChat(bakerPage, 'Sample Customer');
    }
    await steps.sendQuote(crumbsPage, { price: '1800', handledIngredients: ['Egg', 'Peanuts'] });
    await steps.sendQuote(ovenPage, { price: '2000', fee: '100', handledIngredients: ['Egg'] });
  });

  await test.step('the comparison updates live', async () => {
    const expectedCells = [
      ['Sample Crumbs', 'Total', /₹1,800.*Lowest/],
      ['Sample Crumbs', 'Peanuts in the kitchen', 'Traces possible'],
      ['Sample Oven', 'Total', '₹2,100'],
      ['Sample Oven', 'When', formatWindow(getSaturdayWindow())],
      ['Sample Oven', 'Veg or non-veg', /^Veg$/],
      ['Sample Oven', 'Peanuts in the kitchen', 'Not used'],
      ['Sample Oven', 'Weight', '2.5 kg'],
      ['Sample Oven', 'Rating', 'New'],
      ['Sample Oven', 'Distance', /^2 km$/],
      ['Sample Whisk', 'Total', 'No answer yet'],
    ];
    for (const [businessName, label, expected] of expectedCells) {
      await expect(getCell(page, businessName, label)).toContainText(expected);
    }
    await expect(getCell(page, 'Sample Whisk', 'Total')).toBeInViewport({ ratio: 1 });
  });

  await test.step('a chat leads back to the comparison', async () => {
    await button(page, 'Chat with Sample Oven').click();
    await expect(getFoodSafety(page)).toHaveText(expectedFoodSafety);
    await button(page, 'Compare quotes').click();
  });

  await test.step('she pays the nut-free kitchen, for a surprise gift', async () => {
    await button(page.getByRole('group', { name: 'Sample Oven' }), 'Accept').click();
    await expect(getFoodSafety(page)).toHaveText(expectedFoodSafety);
    await button(page, 'Add delivery address').click();
    await field(page, 'Flat and building').fill('Flat 9, Sample Court');
    await field(page, 'Street').fill('Sample Street');
    await getCheckbox(page, 'It’s a gift').click();
    await getCheckbox(page, 'It’s a surprise').click();
    await field(page, 'Recipient’s name').fill('Sample Relative');
    await field(page, 'Recipient’s phone').fill('98765 01234');
    await button(page, 'Save address').click();
    await steps.payOrder(page, '₹2,100');
  });

  await test.step('both parties see the answers on the order', async () => {
    await button(ovenPage, 'View order').click();
    await expect(shown(ovenPage, 'Sample Relative')).toBeVisible();
    await expect(getFoodSafety(ovenPage)).toHaveText(expectedFoodSafety);
    await expect(getFoodSafety(page)).toHaveText(expectedFoodSafety);
  });

  await test.step('the other bakers are told', async () => {
    await expect(steps.getQuoteCard(crumbsPage, '₹1,800')).toContainText('Closed');
    await expect(shown(whiskPage, /ordered this cake from another baker/)).toBeVisible();
    await expect(button(whiskPage, 'Send quote')).toBeHidden();
  });
});

test('a baker who is closed on the requested day is not asked', async ({ market, openApp }) => {
  const customer = await newCustomer(market);
  const [closedBaker] = await createBakers(market, customer, 'Adyar');
  await closedBaker.setDayClosed({ day: businessDay(getSaturdayWindow()), isClosed: true });
  await customer.saveDesign({ id: randomUUID(), ...sampleCake });
  const page = await openApp({ as: customer, viewport });
  await tab(page, 'Bakers').click();
  await steps.selectPlace(page, 'Delivery address', 'Adyar');
  await openRequestForm(page);
  await selectSaturdayWindow(page);
  await expect(shown(page, 'Sample Crumbs won’t be asked')).toBeVisible();

  await button(page, 'Send request').click();

  await expect(shown(page, 'Waiting for 2 bakers to answer')).toBeVisible();
  await expect(shown(page, 'Sample Crumbs')).toBeHidden();
});

test('a suspended baker is named, and the others get the request', async ({ market, openApp }) => {
  const customer = await newCustomer(market);
  const [suspendedBaker] = await createBakers(market, customer, 'Adyar');
  await customer.saveDesign({ id: randomUUID(), ...sampleCake });
  const page = await openApp({ as: customer, viewport });
  await tab(page, 'Bakers').click();
  await steps.selectPlace(page, 'Delivery address', 'Adyar');
  await openRequestForm(page);
  await runOperator(market, 'accounts', 'suspend', suspendedBaker.email);

  await button(page, 'Send request').click();

  await expect(shown(page, 'Waiting for 2 bakers to answer')).toBeVisible();
  await expect(shown(page, 'Your request to Sample Crumbs wasn’t sent')).toBeVisible();
  await button(page, 'Got it').click();
  await expect(shown(page, /Sample Crumbs/)).toBeHidden();
});

test('a design sent to two bakers leads to their comparison', async ({ market, openApp }) => {
  const { customer, design } = await sharedDesign(market);
  const { id: conversationId } = await customer.openConversation({
    bakerId: (await newBaker(market)).id,
  });
  await customer.sendMessage({
    conversationId,
    id: randomUUID(),
    type: 'design',
    designId: design.id,
  });
  const page = await openApp({ as: customer, viewport });
  await button(page, 'Compare quotes').click();
  await expect(shown(page, 'Waiting for 2 bakers to answer')).toBeVisible();
});

test('only kitchen answers carry over to the baker’s next quote', async ({ market, openApp }) => {
  const { baker, conversationId } = await openQuote(market);
  const page = await openApp({ as: baker, path: `/chats/${conversationId}`, viewport });
  await steps.sendQuote(page, { handledIngredients: ['Egg'] });

  await button(page, 'Send quote').click();

  await expect(page.getByRole('radio', { name: 'Yes' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Veg. I confirm: Eggless' })).not.toBeChecked();
});

test('a quote for collection is paid with no fee and no address', async ({ market, openApp }) => {
  const { customer, baker, conversationId } = await openQuote(market);
  const path = `/chats/${conversationId}`;
  const bakerPage = await openApp({ as: baker, path });
  await button(bakerPage, 'Send quote').click();
  await bakerPage.getByRole('radio', { name: 'Customer collects' }).click();
  await answerFoodSafety(bakerPage);
  await button(bakerPage, 'Send quote').click();

  const page = await openApp({ as: customer, path, viewport });
  await expect(steps.getQuoteCard(page, '₹1,500')).toContainText('Collect fromBandra West');
  await steps.acceptQuote(page, '₹1,500');
  await steps.payOrder(page, '₹1,500');

  await expect(shown(page, 'Collection time')).toBeVisible();
});
