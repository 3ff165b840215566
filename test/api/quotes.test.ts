import { randomUUID } from 'node:crypto';
import { HOUR, later, parse, parseRupees, WeightInput } from '@cake-market/contract';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { expireQuotesOfUser } from '../../server/src/features/quotes/expiry';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { buildQuoteTerms, openQuote, sharedDesign, windowIn } from '../support/journey';
import { startMarket } from '../support/market';
import { bandra, newBaker, newCustomer } from '../support/people';

const market = await marketForFile();
const customer = await newCustomer(market);
const baker = await newBaker(market);
const otherCustomer = await newCustomer(market);
const otherBaker = await newBaker(market);

beforeEach(() => market.clock.set(new Date()));

const createQuote = async (terms = {}) =>
  (await openQuote(market, { customer, baker, terms })).quote;
const getStatus = async ({ id }) => (await customer.getQuote({ id })).status;
const getChat = ({ conversationId }) => baker.getConversation({ id: conversationId });

const sendQuote = (sender, { conversationId, design }, terms = {}) =>
  sender.sendQuote({
    conversationId,
    id: randomUUID(),
    ...buildQuoteTerms(market, design),
    priceMinor: 1800_00,
    deliveryFeeMinor: 0,
    ...terms,
  });

const shareDesign = ({ conversationId, design }, fields = {}) =>
  customer.sendMessage({
    conversationId,
    id: randomUUID(),
    type: 'design',
    designId: design.designId,
    ...fields,
  });

async function createCompetingQuote({ design }) {
  const { id } = await customer.openConversation({ bakerId: otherBaker.id });
  return sendQuote(otherBaker, await shareDesign({ conversationId: id, design }));
}

function createQuoteDueIn(hourCount) {
  const deliveryAt = windowIn(market, 3);
  market.clock.set(later(deliveryAt, -hourCount * HOUR));
  return createQuote({ deliveryAt });
}

async function countNotifications(user, { conversationId }, kind) {
  const rows = await market.services.db
    .selectFrom('notifications')
    .select('id')
    .where((eb) => eb.and({ userId: user.id, conversationId, kind }))
    .execute();
  return rows.length;
}

describe('sending', () => {
  test('totals ₹1,099.10 and a fee in paise', async () => {
    const quote = await createQuote({ priceMinor: parseRupees('₹1,099.10') });
    expect(quote).toMatchObject({ priceMinor: 109910, totalMinor: 119910, status: 'open' });
  });

  test('stores the description, weight and locality', async () => {
    const terms = { description: 'Two tiers in ganache', weightKg: 1.5, locality: bandra };
    expect(await createQuote(terms)).toMatchObject(terms);
  });

  test('defaults to the requested locality', async () => {
    const request = await shareDesign(await createQuote(), { requestedLocality: bandra });
    expect(await sendQuote(baker, request)).toMatchObject({ locality: { name: bandra.name } });
  });

  test('a new quote expires the open one', async () => {
    const quote = await createQuote();
    await sendQuote(baker, quote);
    expect(await getStatus(quote)).toBe('expired');
  });

  test('concurrent quotes leave one open', async () => {
    const quote = await createQuote();
    const quotes = await Promise.all([sendQuote(baker, quote), sendQuote(baker, quote)]);
    const statuses = await Promise.all(quotes.map(getStatus));
    expect(new Set(statuses)).toEqual(new Set(['expired', 'open']));
  });

  test('a retry returns the stored quote and notifies once', async () => {
    const quote = await createQuote();
    expect(await sendQuote(baker, quote, { id: quote.id })).toEqual(quote);
    expect(await countNotifications(customer, quote, 'quote_received')).toBe(1);
  });

  test('rejects a window under 24 hours ahead', () =>
    expectFieldRefusal(createQuoteDueIn(23.9), 'deliveryAt', 'delivery_too_soon'));

  test('rejects a design copy from another conversation', async () => {
    const [{ conversationId }, { design }] = [await createQuote(), await createQuote()];
    await expectRefusal(sendQuote(baker, { conversationId, design }), 'quote_needs_design');
  });

  test('another baker’s quote id returns not_found', async () => {
    const quote = await createQuote();
    const competing = await createCompetingQuote(quote);
    await expectRefusal(sendQuote(otherBaker, competing, { id: quote.id }), 'not_found');
  });
});

describe('deadline', () => {
  test('a quote for 25 hours ahead is accepted after 12 hours', async () => {
    const { id } = await createQuoteDueIn(25);
    market.clock.advance(12 * HOUR);
    expect(await customer.acceptQuote({ id })).toMatchObject({ status: 'pending_payment' });
  });

  test('a quote for 25 hours ahead is refused after 14 hours', async () => {
    const { id } = await createQuoteDueIn(25);
    market.clock.advance(14 * HOUR);
    await expectRefusal(customer.acceptQuote({ id }), 'quote_expired');
  });

  test.each([
    [47.9, 'open'],
    [48, 'expired'],
  ])('after %s hours and no sweep it reads as %s', async (hourCount, expected) => {
    const quote = await createQuoteDueIn(100);
    market.clock.advance(hourCount * HOUR);
    expect(await getStatus(quote)).toBe(expected);
  });

  test('concurrent sweeps send one reminder', async () => {
    const quote = await createQuote();
    market.clock.set(later(quote.expiresAt, -HOUR));
    await Promise.all([market.sweep(), market.sweep()]);
    expect(await countNotifications(customer, quote, 'quote_expiring')).toBe(1);
  });

  test('a deadline during downtime sends the expiry notice instead of the reminder', async () => {
    const quote = await createQuote();
    await market.whileDown(() => market.clock.advance(49 * HOUR));
    await market.sweep();
    expect(await countNotifications(customer, quote, 'quote_expired')).toBe(1);
    expect(await countNotifications(customer, quote, 'quote_expiring')).toBe(0);
  });
});

describe('accepting', () => {
  test('two concurrent accepts return one order', async () => {
    const { id } = await createQuote();
    const orders = await Promise.all([1, 2].map(() => customer.acceptQuote({ id })));
    const { orderId } = await baker.getQuote({ id });
    expect(orders.map((order) => order.id)).toEqual([orderId, orderId]);
  });

  test('an accept racing a re-quote never takes the new price', async () => {
    const quote = await createQuote();
    const [outcome] = await Promise.all([
      customer.acceptQuote({ id: quote.id }).catch((error) => error),
      sendQuote(baker, quote),
    ]);
    const expected = { accepted: { totalMinor: 1600_00 }, expired: { code: 'quote_expired' } };
    expect(outcome).toMatchObject(expected[await getStatus(quote)]);
  });

  test('of two quotes for one design accepted concurrently, one stays open', async () => {
    const quote = await createQuote();
    const quotes = [quote, await createCompetingQuote(quote)];
    const results = await Promise.allSettled(quotes.map(({ id }) => customer.acceptQuote({ id })));
    const rejectedIndex = results.findIndex(({ status }) => status === 'rejected');
    expect(results[rejectedIndex].reason.code).toBe('design_has_unpaid_order');
    expect(await getStatus(quotes[rejectedIndex])).toBe('open');
  });

  test('dropUnpaidOrder cancels the design’s unpaid order', async () => {
    const quote = await createQuote();
    const { id } = await customer.acceptQuote({ id: quote.id });
    const competing = await createCompetingQuote(quote);
    await customer.acceptQuote({ id: competing.id, dropUnpaidOrder: true });
    expect(await customer.getOrder({ id })).toMatchObject({ status: 'cancelled' });
  });

  test('is refused without a payment provider', async () => {
    const unconfigured = await startMarket({ providers: { payments: undefined } });
    onTestFinished(() => unconfigured.close());
    const { customer: buyer, quote } = await openQuote(unconfigured);
    await expectRefusal(buyer.acceptQuote({ id: quote.id }), 'payments_unavailable');
  });

  test.each([
    ['customer', 'deletion_pending'],
    ['baker', 'no_new_business'],
  ])('is refused while the %s awaits deletion', async (role, code) => {
    const quoted = await openQuote(market);
    await market.services.db
      .updateTable('users')
      .set({ deletionRequestedAt: new Date() })
      .where('id', '=', quoted[role].id)
      .execute();
    await expectRefusal(quoted.customer.acceptQuote({ id: quoted.quote.id }), code);
  });
});

describe('declining and withdrawing', () => {
  test('a decline with a reason reopens the request, once', async () => {
    const quote = await createQuote();
    await Promise.all([1, 2].map(() => customer.declineQuote({ id: quote.id, reason: 'Smaller' })));
    expect(await getChat(quote)).toMatchObject({
      requestStatus: 'pending',
      lastMessage: { number: 3, type: 'quote_declined', body: 'Smaller' },
    });
  });

  test('a declined quote cannot be accepted', async () => {
    const { id } = await createQuote();
    await customer.declineQuote({ id });
    await expectRefusal(customer.acceptQuote({ id }), 'quote_is_declined');
  });

  test('a withdrawn quote cannot be accepted', async () => {
    const { id } = await createQuote();
    await baker.withdrawQuote({ id });
    await expectRefusal(customer.acceptQuote({ id }), 'quote_is_withdrawn');
  });

  test('an accepted quote cannot be withdrawn', async () => {
    const { id } = await createQuote();
    await customer.acceptQuote({ id });
    await expectRefusal(baker.withdrawQuote({ id }), 'quote_is_accepted');
  });

  test('expireQuotesOfUser expires only that user’s quotes', async () => {
    const quote = await createQuote();
    const competing = await createCompetingQuote(quote);
    await market.services.transact((tx) => expireQuotesOfUser(tx, otherBaker.id));
    expect([await getStatus(quote), await getStatus(competing)]).toEqual(['open', 'expired']);
  });
});

describe('requests', () => {
  test('a repeated rejection posts one message with its reason', async () => {
    const { conversationId } = await sharedDesign(market, { customer, baker });
    await Promise.all([1, 2].map(() => baker.rejectRequest({ conversationId, reason: 'Booked' })));
    expect(await getChat({ conversationId })).toMatchObject({
      requestStatus: 'rejected',
      lastMessage: { number: 2, body: 'Booked' },
    });
  });

  test('a repeated request for a fresh quote posts one message', async () => {
    const { conversationId } = await createQuote();
    market.clock.advance(48 * HOUR);
    await Promise.all([1, 2].map(() => customer.requestFreshQuote({ conversationId })));
    const { lastMessage } = await getChat({ conversationId });
    expect(lastMessage).toMatchObject({ number: 3, type: 'quote_requested' });
  });

  test('a request for a fresh quote is ignored while one is open', async () => {
    const { conversationId } = await createQuote();
    await customer.requestFreshQuote({ conversationId });
    expect(await getChat({ conversationId })).toMatchObject({ requestStatus: 'quoted' });
  });
});

test.each([
  ['getQuote', otherBaker],
  ['withdrawQuote', otherBaker],
  ['rejectRequest', otherBaker],
  ['acceptQuote', otherCustomer],
  ['declineQuote', otherCustomer],
  ['requestFreshQuote', otherCustomer],
])('%s returns not_found to a non-participant', async (endpoint, user) => {
  const { id, conversationId } = await createQuote();
  await expectRefusal(user[endpoint]({ id, conversationId }), 'not_found');
});

describe('WeightInput', () => {
  test.each([
    ['1.5', 1.5],
    [' 2 Kg ', 2],
    ['500g', 0.5],
    ['१.५', 1.5],
    ['', null],
  ])('parses "%s"', (input, expected) => expect(parse(WeightInput, input)).toBe(expected));

  test.each(['1,5', '0', '500', '-1', 'two'])('rejects "%s"', (input) => {
    expect(parse(WeightInput, input)).toMatchObject({ fields: { '': { code: 'weight_invalid' } } });
  });
});
