import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import {
  answerPayPage,
  buildQuoteTerms,
  openQuote,
  payOrder,
  sampleAddress,
  sampleCake,
} from '../support/journey';
import { bandra, newBaker, newCustomer } from '../support/people';

const market = await marketForFile();
const customer = await newCustomer(market);
const chosenBaker = await newBaker(market, { businessName: 'Sample Bakery A' });
const otherBaker = await newBaker(market, { businessName: 'Sample Bakery B' });
const pendingBaker = await newBaker(market, { businessName: 'Sample Bakery C' });

const CHOSEN_PRICE_MINOR = 123_457_00;

async function sendRequest(baker, designId) {
  const { id: conversationId } = await customer.openConversation({ bakerId: baker.id, designId });
  return customer.sendMessage({ conversationId, id: randomUUID(), type: 'design', designId });
}

const sendQuote = (baker, { conversationId, design }, terms = {}) =>
  baker.sendQuote({
    ...buildQuoteTerms(market, design),
    conversationId,
    id: randomUUID(),
    ...terms,
  });

/** One design with two open quotes and one pending request. */
async function createRequests() {
  const { id: designId } = await customer.saveDesign({ id: randomUUID(), ...sampleCake });
  const chosenQuote = await sendQuote(chosenBaker, await sendRequest(chosenBaker, designId), {
    priceMinor: CHOSEN_PRICE_MINOR,
    deliveryFeeMinor: 0,
  });
  const otherQuote = await sendQuote(otherBaker, await sendRequest(otherBaker, designId));
  const pendingRequest = await sendRequest(pendingBaker, designId);
  return { designId, chosenQuote, otherQuote, pendingRequest };
}

async function createUnpaidOrder(quote) {
  const { id } = await customer.acceptQuote({ id: quote.id });
  return customer.setOrderAddress({ id, ...sampleAddress });
}

const payQuote = async (quote) => payOrder(customer, (await createUnpaidOrder(quote)).id);
const getQuoteStatus = async ({ id }) => (await customer.getQuote({ id })).status;

async function countClosureNotifications(baker, { conversationId }) {
  const { items } = await baker.listNotifications({ limit: 100 });
  return items.filter(
    (item) => item.conversationId === conversationId && item.kind === 'request_closed',
  ).length;
}

describe('food safety', () => {
  const cake = { dietary: ['eggless'], allergens: ['peanuts'] };
  const eggAnswer = { ingredient: 'egg', isHandled: true };
  const peanutAnswer = { ingredient: 'peanuts', isHandled: false };
  const foodSafety = {
    confirmedRestrictions: ['peanuts', 'eggless'],
    kitchenAnswers: [peanutAnswer, eggAnswer],
    vegMark: 'veg',
  };
  const createQuote = (overrides = {}, quotedCake = cake) =>
    openQuote(market, {
      customer,
      baker: chosenBaker,
      cake: quotedCake,
      terms: { foodSafety: { ...foodSafety, ...overrides } },
    });

  test('the customer receives the baker’s answers', async () => {
    const { quote } = await createQuote();
    expect(await customer.getQuote({ id: quote.id })).toMatchObject({ foodSafety });
  });

  test.each([
    ['an unconfirmed allergen', { confirmedRestrictions: ['eggless'] }, 'restriction_unconfirmed'],
    ['an unconfirmed diet', { confirmedRestrictions: ['peanuts'] }, 'restriction_unconfirmed'],
    ['a missing kitchen answer', { kitchenAnswers: [peanutAnswer] }, 'kitchen_answer_missing'],
    [
      'opposite kitchen answers',
      { kitchenAnswers: [peanutAnswer, eggAnswer, { ...eggAnswer, isHandled: false }] },
      'kitchen_answer_missing',
    ],
    ['egg in an eggless cake', { vegMark: 'non_veg_egg' }, 'egg_not_allowed'],
  ])('rejects %s', (_, overrides, code) => expectRefusal(createQuote(overrides), code));

  test('rejects egg for an egg allergy', () => {
    const overrides = { confirmedRestrictions: ['egg'], vegMark: 'non_veg_egg' };
    return expectRefusal(
      createQuote(overrides, { dietary: [], allergens: ['egg'] }),
      'egg_not_allowed',
    );
  });

  test('an eggless cake is not veg by default', () =>
    expectFieldRefusal(createQuote({ vegMark: undefined }), 'foodSafety.vegMark', 'required'));

  test('an eggless cake can be non-veg', async () => {
    const { quote } = await createQuote({ vegMark: 'non_veg_eggless' });
    expect(quote.foodSafety.vegMark).toBe('non_veg_eggless');
  });
});

describe('collection', () => {
  const createQuote = (terms) =>
    openQuote(market, { customer, baker: chosenBaker, terms: { isCollection: true, ...terms } });

  test('rejects a delivery fee', () =>
    expectFieldRefusal(
      createQuote({ deliveryFeeMinor: 50_00 }),
      'deliveryFeeMinor',
      'collection_has_fee',
    ));

  test('creates an order with no fee and no locality', async () => {
    const { quote } = await createQuote({ deliveryFeeMinor: 0, locality: bandra });
    const order = await customer.acceptQuote({ id: quote.id });
    expect(order).toMatchObject({ isCollection: true, totalMinor: 1500_00, quotedLocality: null });
  });
});

describe('comparison', () => {
  test('lists each baker with her quote or pending request', async () => {
    const { designId, chosenQuote, otherQuote } = await createRequests();
    expect((await customer.listComparedRequests({ designId })).items).toMatchObject([
      { baker: { id: chosenBaker.id }, quote: { id: chosenQuote.id } },
      { baker: { id: otherBaker.id }, quote: { id: otherQuote.id } },
      { baker: { id: pendingBaker.id }, quote: null, conversation: { requestStatus: 'pending' } },
    ]);
  });

  test('is refused to a baker', async () => {
    const { designId } = await createRequests();
    await expectRefusal(otherBaker.listComparedRequests({ designId }), 'wrong_role');
  });

  test('is empty for another customer', async () => {
    const { designId } = await createRequests();
    const otherCustomer = await newCustomer(market);
    expect(await otherCustomer.listComparedRequests({ designId })).toEqual({ items: [] });
  });

  test('two quotes accepted concurrently create one order', async () => {
    const { designId, chosenQuote, otherQuote } = await createRequests();
    await Promise.allSettled(
      [chosenQuote, otherQuote].map(({ id }) => customer.acceptQuote({ id })),
    );
    const { items } = await customer.listComparedRequests({ designId });
    expect(items.filter(({ quote }) => quote?.orderId)).toHaveLength(1);
  });

  test('an unpaid order leaves the other quote open', async () => {
    const { chosenQuote, otherQuote } = await createRequests();
    await createUnpaidOrder(chosenQuote);
    expect(await getQuoteStatus(otherQuote)).toBe('open');
  });
});

describe('paying one quote', () => {
  test('closes the other quote', async () => {
    const { chosenQuote, otherQuote } = await createRequests();
    await payQuote(chosenQuote);
    await expectRefusal(customer.acceptQuote({ id: otherQuote.id }), 'quote_is_closed');
  });

  test('notifies each other baker once', async () => {
    const { chosenQuote, otherQuote, pendingRequest } = await createRequests();
    const order = await payQuote(chosenQuote);
    await customer.checkPayment({ orderId: order.id });
    expect([
      await countClosureNotifications(chosenBaker, chosenQuote),
      await countClosureNotifications(otherBaker, otherQuote),
      await countClosureNotifications(pendingBaker, pendingRequest),
    ]).toEqual([0, 1, 1]);
  });

  test('reveals neither the chosen baker nor her price to another baker', async () => {
    const { chosenQuote, otherQuote } = await createRequests();
    const order = await payQuote(chosenQuote);
    const responses = JSON.stringify([
      await otherBaker.listNotifications({}),
      await otherBaker.listConversations({}),
      await otherBaker.listMessages({ conversationId: otherQuote.conversationId }),
      await otherBaker.getQuote({ id: otherQuote.id }),
      await otherBaker.listOrders({}),
    ]);
    for (const secret of [chosenBaker.id, 'Sample Bakery A', order.id, `${CHOSEN_PRICE_MINOR}`]) {
      expect(responses).not.toContain(secret);
    }
  });

  test('stops a baker with a pending request from quoting', async () => {
    const { chosenQuote, pendingRequest } = await createRequests();
    await payQuote(chosenQuote);
    await expectRefusal(sendQuote(pendingBaker, pendingRequest), 'request_closed');
  });

  test('stops a baker who rejected the request from quoting', async () => {
    const { chosenQuote, pendingRequest } = await createRequests();
    await pendingBaker.rejectRequest({ conversationId: pendingRequest.conversationId });
    await payQuote(chosenQuote);
    await expectRefusal(sendQuote(pendingBaker, pendingRequest), 'request_closed');
  });

  test('stops new requests to other bakers', async () => {
    const { designId, chosenQuote } = await createRequests();
    await payQuote(chosenQuote);
    await expectRefusal(sendRequest(otherBaker, designId), 'design_already_ordered');
  });

  test('leaves no open quote when another baker quotes concurrently', async () => {
    const { designId, chosenQuote, pendingRequest } = await createRequests();
    const { id: orderId } = await createUnpaidOrder(chosenQuote);
    const { url } = await customer.startPayment({ orderId });
    const [payment] = await Promise.allSettled([
      answerPayPage(url, 'succeed').then(() => customer.checkPayment({ orderId })),
      sendQuote(pendingBaker, pendingRequest),
    ]);
    const { items } = await customer.listComparedRequests({ designId });
    expect(payment).toMatchObject({ value: { status: 'confirmed' } });
    expect(items.map(({ quote }) => quote?.status)).not.toContain('open');
  });

  test('after cancellation, a closed request can be reopened and quoted', async () => {
    const { chosenQuote, otherQuote } = await createRequests();
    const { id } = await payQuote(chosenQuote);
    await customer.moveOrder({ id, status: 'cancelled' });
    await customer.requestFreshQuote({ conversationId: otherQuote.conversationId });
    expect(await sendQuote(otherBaker, otherQuote)).toMatchObject({ status: 'open' });
  });
});
