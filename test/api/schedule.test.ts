import { randomUUID } from 'node:crypto';
import { atBusinessHour, businessDay, describeProblem, formatDay } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { buildQuoteTerms, openQuote, orderIn, sharedDesign, windowIn } from '../support/journey';
import { markRefunded } from '../support/orders';
import { bandra, newBaker, newCustomer, newPerson } from '../support/people';
import { uploadSmallPhoto } from '../support/pictures';
import { saveSampleOutsideOrder } from '../support/schedule';

const market = await marketForFile();
market.clock.set(atBusinessHour(businessDay(new Date()), 12));
const customer = await newCustomer(market);
const deliveryAt = windowIn(market, 3);
const day = businessDay(deliveryAt);
const nextDay = businessDay(windowIn(market, 4));
const weekday = new Date(day).getUTCDay();

async function createBaker(settings = {}) {
  const businessName = `Sample ${randomUUID()}`;
  const baker = await newBaker(market, { businessName });
  await baker.saveScheduleSettings(settings);
  return { ...baker, businessName };
}

const getWindow = (windowDay, hour) => atBusinessHour(windowDay, hour).toISOString();
const createQuote = async (baker) => (await openQuote(market, { customer, baker })).quote;
const listDays = async (baker) => (await baker.getSchedule({ fromDay: day })).days;

async function sendRequest(baker, requestedDeliveryAt) {
  const { conversationId, design } = await sharedDesign(market, { customer, baker });
  const message = { conversationId, id: randomUUID(), designId: design.id, requestedDeliveryAt };
  return customer.sendMessage({ ...message, type: 'design' });
}

async function isInSearch({ businessName }, filter = {}) {
  const { lat, lon } = bandra;
  const { items } = await customer.searchBakers({ lat, lon, businessName, ...filter });
  return items.length === 1;
}

describe('capacity', () => {
  test('15 concurrent acceptances for a capacity of 4 create 4 orders and 11 refusals', async () => {
    const baker = await createBaker({ dailyCapacity: 4 });
    const quotes = await Promise.all(
      Array.from({ length: 15 }, () => openQuote(market, { baker })),
    );
    const results = await Promise.allSettled(
      quotes.map((quoted) => quoted.customer.acceptQuote({ id: quoted.quote.id })),
    );
    const messages = results
      .filter((result) => result.status === 'rejected')
      .map(({ reason }) => describeProblem(reason));
    const expected = `The bakery is fully booked on ${formatDay(deliveryAt)}, so this cake needs another date.`;
    expect(messages).toEqual(Array(11).fill(expected));
    expect((await baker.listOrders({})).items).toHaveLength(4);
  });

  test('a refused quote can be accepted after a cancellation', async () => {
    const baker = await createBaker({ dailyCapacity: 1 });
    const { id } = await createQuote(baker);
    const { order } = await orderIn(market, 'pending_payment', { customer, baker });
    await expectRefusal(customer.acceptQuote({ id }), 'day_full');
    await customer.moveOrder({ id: order.id, status: 'cancelled' });
    expect(await customer.acceptQuote({ id })).toMatchObject({ status: 'pending_payment' });
  });

  test('a full refund before delivery releases capacity', async () => {
    const { baker, order } = await orderIn(market, 'baking', { customer });
    await markRefunded(market, order.id);
    expect(await listDays(baker)).toEqual([]);
  });

  test('a delivered order counts even after a full refund', async () => {
    const { baker, order } = await orderIn(market, 'delivered', { customer });
    await markRefunded(market, order.id);
    expect(await listDays(baker)).toEqual([{ day, status: 'available', orderCount: 1 }]);
  });

  test('a revised quote can replace the unpaid order that fills the day', async () => {
    const baker = await createBaker({ dailyCapacity: 1 });
    const { conversationId, copy } = await orderIn(market, 'pending_payment', { customer, baker });
    const terms = { ...buildQuoteTerms(market, copy), deliveryAt };
    const { id } = await baker.sendQuote({ conversationId, id: randomUUID(), ...terms });
    await customer.acceptQuote({ id, dropUnpaidOrder: true });
    expect(await listDays(baker)).toEqual([{ day, status: 'full', orderCount: 1 }]);
  });

  test('days change at midnight in India', async () => {
    const baker = await createBaker({ dailyCapacity: 2 });
    for (const windowStart of [getWindow(day, 0), getWindow(day, 23), getWindow(nextDay, 0)]) {
      await saveSampleOutsideOrder(baker, { deliveryAt: windowStart });
    }
    expect(await listDays(baker)).toEqual([
      { day, status: 'full', orderCount: 2 },
      { day: nextDay, status: 'available', orderCount: 1 },
    ]);
  });
});

describe.each([
  ['a weekly day off', 'day_closed', (baker) => baker.saveScheduleSettings({ daysOff: [weekday] })],
  ['a closed date', 'day_closed', (baker) => baker.setDayClosed({ day, isClosed: true })],
  ['a full day', 'day_full', (baker) => saveSampleOutsideOrder(baker, { deliveryAt })],
] as const)('%s', async (_name, code, makeUnavailable) => {
  const baker = await createBaker({ dailyCapacity: 1 });
  const earlierQuote = await createQuote(baker);
  await makeUnavailable(baker);

  test('refuses a request', () =>
    expectFieldRefusal(sendRequest(baker, deliveryAt), 'requestedDeliveryAt', code));
  test('refuses a quote', () => expectFieldRefusal(createQuote(baker), 'deliveryAt', code));
  test('refuses an acceptance', () =>
    expectRefusal(customer.acceptQuote({ id: earlierQuote.id }), code));
  test('excludes the baker from a search for that day only', async () => {
    expect(await isInSearch(baker, { availableOn: day })).toBe(false);
    expect(await isInSearch(baker, { availableOn: nextDay })).toBe(true);
    expect(await isInSearch(baker)).toBe(true);
  });
});

describe('date overrides', () => {
  test('one weekly day off can be opened', async () => {
    const baker = await createBaker({ daysOff: [weekday] });
    await baker.setDayClosed({ day, isClosed: false });
    expect(await createQuote(baker)).toMatchObject({ status: 'open' });
  });

  test('a reopened date follows a later weekly day off', async () => {
    const baker = await createBaker();
    await baker.setDayClosed({ day, isClosed: true });
    await baker.setDayClosed({ day, isClosed: false });
    await baker.saveScheduleSettings({ daysOff: [weekday] });
    await expectRefusal(createQuote(baker), 'day_closed');
  });

  test.each([
    ['2030-02-30', 'day_invalid'],
    ['2020-01-01', 'day_out_of_range'],
    ['2999-01-01', 'day_out_of_range'],
  ] as const)('closing %s is refused', async (invalidDay, code) => {
    const baker = await createBaker();
    await expectFieldRefusal(baker.setDayClosed({ day: invalidDay, isClosed: true }), 'day', code);
  });
});

describe('a notice of 4 days', async () => {
  const baker = await createBaker({ noticeDays: 4 });

  test('refuses an earlier request', () =>
    expectRefusal(sendRequest(baker, deliveryAt), 'notice_too_short'));
  test('excludes the baker from a search for an earlier day', async () => {
    expect(await isInSearch(baker, { availableOn: day })).toBe(false);
    expect(await isInSearch(baker, { availableOn: nextDay })).toBe(true);
  });
  test('is waived by the baker’s own quote', async () => {
    const { id } = await createQuote(baker);
    expect(await customer.acceptQuote({ id })).toMatchObject({ deliveryAt });
  });
});

describe('a paused bakery', async () => {
  const baker = await createBaker();
  const earlierQuote = await createQuote(baker);
  const { id: withdrawnId, conversationId } = await createQuote(baker);
  await baker.withdrawQuote({ id: withdrawnId });
  await baker.setBakeryPaused({ isPaused: true });

  test('is absent from search', async () => expect(await isInSearch(baker)).toBe(false));
  test('refuses a shared design', () =>
    expectRefusal(sharedDesign(market, { customer, baker }), 'baker_paused'));
  test('refuses a request for a fresh quote', () =>
    expectRefusal(customer.requestFreshQuote({ conversationId }), 'baker_paused'));
  test('keeps an earlier quote acceptable', async () => {
    expect(await customer.acceptQuote({ id: earlierQuote.id })).toMatchObject({ deliveryAt });
  });
});

test('public availability reveals neither counts nor partly booked days', async () => {
  const baker = await createBaker({ dailyCapacity: 2 });
  for (const bookedDay of [day, day, nextDay]) {
    await saveSampleOutsideOrder(baker, { deliveryAt: getWindow(bookedDay, 10) });
  }
  expect(await market.visitor.getAvailability({ bakerId: baker.id })).toEqual({
    daysOff: [],
    noticeDays: 1,
    days: [{ day, status: 'full' }],
  });
});

describe('outside orders', () => {
  test('may exceed capacity', async () => {
    const baker = await createBaker({ dailyCapacity: 1 });
    await saveSampleOutsideOrder(baker, { deliveryAt });
    await saveSampleOutsideOrder(baker, { deliveryAt });
    expect(await listDays(baker)).toEqual([{ day, status: 'full', orderCount: 2 }]);
  });

  test('the day’s list has the veg mark', async () => {
    const baker = await createBaker();
    await saveSampleOutsideOrder(baker, { deliveryAt, vegMark: 'veg' });
    const { outsideOrders } = await baker.listDayOrders({ day });
    expect(outsideOrders).toMatchObject([{ vegMark: 'veg' }]);
  });

  test('an eggless cake cannot be marked as having egg', async () => {
    const saving = saveSampleOutsideOrder(await createBaker(), {
      deliveryAt,
      dietary: ['eggless'],
      vegMark: 'non_veg_egg',
    });
    await expectRefusal(saving, 'egg_not_allowed');
  });

  test('an edit moves the count to the new day', async () => {
    const baker = await createBaker();
    const { id } = await saveSampleOutsideOrder(baker, { deliveryAt });
    await saveSampleOutsideOrder(baker, { id, deliveryAt: getWindow(nextDay, 10) });
    expect(await listDays(baker)).toEqual([{ day: nextDay, status: 'available', orderCount: 1 }]);
  });

  test('deletion removes the order and its photo', async () => {
    const baker = await createBaker();
    const imageId = await uploadSmallPhoto(baker);
    const { id, image } = await saveSampleOutsideOrder(baker, { deliveryAt, imageId });
    await baker.deleteOutsideOrder({ id });
    await market.sweep();
    expect(await listDays(baker)).toEqual([]);
    expect((await fetch(market.url + image!.url)).status).toBe(404);
  });

  test('another baker cannot read, replace or delete one', async () => {
    const [owner, otherBaker] = [await createBaker(), await createBaker()];
    const order = await saveSampleOutsideOrder(owner, { deliveryAt, allergens: ['peanuts'] });
    const { id } = order;
    await expectRefusal(otherBaker.getOutsideOrder({ id }), 'not_found');
    await expectRefusal(saveSampleOutsideOrder(otherBaker, { id, deliveryAt }), 'not_found');
    await otherBaker.deleteOutsideOrder({ id });
    expect(await owner.getOutsideOrder({ id })).toEqual(order);
  });

  test('another user’s image is refused', async () => {
    const fields = { deliveryAt, imageId: await uploadSmallPhoto(customer) };
    await expectRefusal(saveSampleOutsideOrder(await createBaker(), fields), 'not_found');
  });

  test('a baker without a bakery is refused', async () => {
    const baker = await newPerson(market, 'baker');
    await expectRefusal(saveSampleOutsideOrder(baker, { deliveryAt }), 'not_found');
  });
});

test('a day lists its uncancelled orders by due time, with the quoted weight and veg mark', async () => {
  const baker = await createBaker();
  const terms = { deliveryAt: getWindow(day, 9), weightKg: 1.5 };
  const afternoon = await orderIn(market, 'confirmed', { customer, baker });
  const morning = await orderIn(market, 'confirmed', { customer, baker, terms });
  await orderIn(market, 'cancelled', { customer, baker });
  expect((await baker.listDayOrders({ day })).orders).toMatchObject([
    { id: morning.order.id, weightKg: 1.5, vegMark: 'veg' },
    { id: afternoon.order.id, weightKg: null },
  ]);
});
