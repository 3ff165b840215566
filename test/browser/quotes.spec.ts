import { randomUUID } from 'node:crypto';
import { formatWindow } from '@cake-market/contract';
import { buildQuoteTerms, openQuote, sampleCake, sharedDesign, windowIn } from '../support/journey';
import { bandra, newBaker, newCustomer } from '../support/people';
import { button, expect, field, shown, test } from './support/fixtures';
import { answerFoodSafety } from './support/foodSafety';
import { getQuoteCard, goBack, selectWindow, sendQuote } from './support/steps';
import { countTaps } from './support/taps';

const openChat = (openApp, user, conversationId) =>
  openApp({ as: user, path: `/chats/${conversationId}` });

/** Sends a quote with a total of ₹1,900. */
const sendSecondQuote = (market, { baker, conversationId, copy }) =>
  baker.sendQuote({
    conversationId,
    id: randomUUID(),
    ...buildQuoteTerms(market, copy),
    priceMinor: 1800_00,
  });

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

/** A pending request for a one-tier cake, with a delivery window and a locality. */
async function createRequest(market, baker, cake) {
  const shared = await sharedDesign(market, { baker, cake: { tiers: 1, ...cake } });
  const request = { requestedDeliveryAt: windowIn(market, 5), requestedLocality: bandra };
  await shared.customer.sendMessage({
    ...request,
    conversationId: shared.conversationId,
    id: randomUUID(),
    type: 'design',
    designId: shared.design.id,
  });
  return { ...shared, ...request };
}

/** Her base price for the sample cake is ₹1,200. */
async function createBakerWithBasePrice(market) {
  const baker = await newBaker(market);
  await baker.saveBasePrices({ basePrices: [{ size: '8', priceMinor: 1200_00 }] });
  return baker;
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);

test('acceptance 6: a quote of 1500 with a fee of 100 shows a total of 1600', async ({
  market,
  openApp,
}) => {
  const { customer, baker, conversationId } = await sharedDesign(market);
  const customerPage = await openChat(openApp, customer, conversationId);
  const bakerPage = await openChat(openApp, baker, conversationId);
  await button(bakerPage, 'Send quote').click();
  await field(bakerPage, 'Cake price in ₹').fill('1500');
  await field(bakerPage, 'Delivery fee in ₹').fill('100');
  await answerFoodSafety(bakerPage);
  await selectWindow(bakerPage);
  await button(bakerPage, 'Send quote').click();
  await expect(button(getQuoteCard(customerPage, '₹1,600'), 'Accept')).toBeVisible();
});

test('acceptance 7: a new quote shows the first one as expired', async ({ market, openApp }) => {
  const { customer, baker, conversationId } = await openQuote(market);
  const customerPage = await openChat(openApp, customer, conversationId);
  await expect(getQuoteCard(customerPage, '₹1,600')).toContainText('Open');
  const bakerPage = await openChat(openApp, baker, conversationId);
  await button(bakerPage, 'Send quote').click();
  await field(bakerPage, 'Cake price in ₹').fill('Rs. 1,800/-');
  await answerFoodSafety(bakerPage);
  await button(bakerPage, 'Send quote').click();
  for (const page of [customerPage, bakerPage]) {
    await expect(getQuoteCard(page, '₹1,600')).toContainText('Expired');
    await expect(getQuoteCard(page, '₹1,900')).toContainText('Open');
  }
});

test('a re-quote sent while the app is in the background shows on return', async ({
  market,
  openApp,
}) => {
  const quoted = await openQuote(market);
  const page = await openChat(openApp, quoted.customer, quoted.conversationId);
  // A suspended app receives no socket events.
  let isSuspended = false;
  let droppedEventCount = 0;
  await page.routeWebSocket('**/live', (socket) => {
    socket.connectToServer().onMessage((event) => {
      if (isSuspended) droppedEventCount += 1;
      else socket.send(event);
    });
  });
  await page.reload();
  await expect(getQuoteCard(page, '₹1,600')).toContainText('Open');

  await setVisibility(page, 'hidden');
  isSuspended = true;
  await sendSecondQuote(market, quoted);
  await expect.poll(() => droppedEventCount).toBeGreaterThan(0);
  isSuspended = false;
  await setVisibility(page, 'visible');
  await expect(getQuoteCard(page, '₹1,600')).toContainText('Expired');
  await expect(getQuoteCard(page, '₹1,900')).toContainText('Open');
});

test.describe('from the inbox to a sent quote', () => {
  test('the base price takes 3 taps', async ({ market, openApp }) => {
    const baker = await createBakerWithBasePrice(market);
    const { requestedDeliveryAt } = await createRequest(market, baker, { dietary: [] });
    const page = await openApp({ as: baker });

    const tapCount = await countTaps(page, async () => {
      await button(page, 'Quote now').click();
      await expect(shown(page, /You receive/)).toBeVisible();
      await getRadio(page, 'Veg').click();
      await button(page, 'Send quote').click();
    });

    await expect(getQuoteCard(page, '₹1,200')).toContainText(formatWindow(requestedDeliveryAt));
    expect(tapCount).toBe(3);
  });

  test('a first eggless cake at the base price takes 4 taps on a laptop', async ({
    market,
    openApp,
  }) => {
    const baker = await createBakerWithBasePrice(market);
    await createRequest(market, baker, { dietary: ['eggless', 'low_calorie'] });
    const page = await openApp({ as: baker, viewport: { width: 1366, height: 768 } });

    const tapCount = await countTaps(page, async () => {
      await button(page, 'Quote now').click();
      await getRadio(page, 'Veg. I confirm: Eggless, Low-calorie').click();
      await getRadio(page, 'Yes').click();
      await button(page, 'Send quote').click();
    });

    await expect(getQuoteCard(page, '₹1,200')).toContainText(
      'Baker confirms: Eggless, Low-calorie',
    );
    expect(tapCount).toBe(4);
  });

  test('a later eggless cake with a typed price takes 4 taps', async ({ market, openApp }) => {
    const { baker, conversationId } = await openQuote(market);
    const page = await openChat(openApp, baker, conversationId);
    await sendQuote(page);
    await goBack(page);
    await createRequest(market, baker, { dietary: ['eggless'] });

    const tapCount = await countTaps(page, async () => {
      await button(page, 'Quote now').click();
      await field(page, 'Cake price in ₹').fill('1750');
      await getRadio(page, 'Veg. I confirm: Eggless').click();
      await button(page, 'Send quote').click();
    });

    // The total includes the previous quote's fee of ₹100.
    await expect(getQuoteCard(page, '₹1,850')).toContainText('Baker confirms: Eggless');
    expect(tapCount).toBe(4);
  });
});

test('the veg mark does not confirm an allergen', async ({ market, openApp }) => {
  const baker = await createBakerWithBasePrice(market);
  await createRequest(market, baker, { dietary: ['low_calorie'], allergens: ['peanuts'] });
  const page = await openApp({ as: baker });

  await button(page, 'Quote now').click();
  await getRadio(page, 'Veg. I confirm: Low-calorie').click();
  await getRadio(page, 'No').click();
  await button(page, 'Send quote').click();

  await expect(shown(page, /^Confirm each of the customer’s needs/)).toBeInViewport();
  await expect(page.getByRole('checkbox', { name: 'I confirm: No peanuts' })).not.toBeChecked();
});

test('the quote form shows the customer’s unanswered messages', async ({ market, openApp }) => {
  const { customer, baker, conversationId } = await sharedDesign(market);
  const sendText = (sender, body) =>
    sender.sendMessage({ conversationId, id: randomUUID(), type: 'text', body });
  await sendText(customer, 'Are you open?');
  await sendText(baker, 'Yes, I am');
  await sendText(customer, 'Less sugar, please');
  const page = await openApp({ as: baker });

  await button(page, 'Quote now').click();

  await expect(page.getByRole('group', { name: 'From the customer' })).toHaveText(
    'From the customerLess sugar, please',
  );
});

test('the window and budget of a request are remembered for the next baker', async ({
  market,
  openApp,
}) => {
  const customer = await newCustomer(market);
  const [firstBaker, secondBaker] = [await newBaker(market), await newBaker(market)];
  await customer.saveDesign({ id: randomUUID(), ...sampleCake });
  const page = await openApp({ as: customer, path: `/bakers/${firstBaker.id}/share` });
  await selectWindow(page);
  await field(page, 'Budget in ₹').fill('2,000');
  await button(page, 'Ask for a quote').click();
  await expect(field(page, 'Sent')).toBeVisible();

  await page.goto(`/bakers/${secondBaker.id}/share`);
  await button(page, 'Ask for a quote').click();
  await expect(field(page, 'Sent')).toBeVisible();
  await expect(page.getByRole('article')).toContainText(/ 15 \w+, 4–6 pm.*₹2,000/);
});

test('accepting a second quote offers to drop the unpaid order, then opens Checkout', async ({
  market,
  openApp,
}) => {
  const quoted = await openQuote(market);
  const { customer, conversationId, quote } = quoted;
  const unpaidOrder = await customer.acceptQuote({ id: quote.id });
  await sendSecondQuote(market, quoted);
  const page = await openChat(openApp, customer, conversationId);
  await button(page, 'Accept').click();
  await button(page, 'Drop it and accept').click();
  await expect(page).toHaveURL(/checkout/);
  expect(await customer.getOrder({ id: unpaidOrder.id })).toMatchObject({ status: 'cancelled' });
});

test('declining posts what should change', async ({ market, openApp }) => {
  const { customer, conversationId } = await openQuote(market);
  const page = await openChat(openApp, customer, conversationId);
  await button(page, 'Decline').click();
  await field(page, 'What should change?').fill('One tier, please');
  await button(page, 'Decline quote').click();
  await expect(page.getByRole('article').filter({ hasText: 'Declined the quote' })).toContainText(
    'One tier, please',
  );
});

test('a withdrawn quote offers a one-tap request for a fresh one', async ({ market, openApp }) => {
  const { customer, baker, conversationId, quote } = await openQuote(market);
  await baker.withdrawQuote({ id: quote.id });
  const page = await openChat(openApp, customer, conversationId);
  await button(page, 'Ask for a fresh quote').click();
  await expect(shown(page, 'Asked for a fresh quote')).toBeVisible();
});
