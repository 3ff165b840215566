import { randomUUID } from 'node:crypto';
import { formatWindow } from '@cake-market/contract';
import { buildQuoteTerms, openQuote, sampleCake, sharedDesign, windowIn } from '../support/journey';
import { bandra, newBaker, newCustomer } from '../support/people';
import { button, expect, field, shown, test } from './support/fixtures';
import { answerFoodSafety } from './support/foodSafety';
import { getQuoteCard, selectWindow } from './support/steps';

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

/** Selects 4–6 pm on the 15th of the next month. */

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

test('a request without restrictions is quoted from the inbox in four taps', async ({
  market,
  openApp,
}) => {
  const { customer, baker, design, conversationId } = await sharedDesign(market, {
    cake: { tiers: 1, dietary: [] },
  });
  const request = { requestedDeliveryAt: windowIn(market, 5), requestedLocality: bandra };
  await customer.sendMessage({
    ...request,
    conversationId,
    id: randomUUID(),
    type: 'design',
    designId: design.id,
  });
  await baker.saveBasePrices({ basePrices: [{ size: '8', priceMinor: 1200_00 }] });
  const page = await openApp({ as: baker });

  await button(page, /Sample Customer/).click();
  await button(page, 'Send quote').click();
  await expect(shown(page, /You receive/)).toBeVisible();
  await page.getByRole('radio', { name: 'Veg', exact: true }).click();
  await button(page, 'Send quote').click();
  await expect(getQuoteCard(page, '₹1,200')).toContainText(
    formatWindow(request.requestedDeliveryAt),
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
