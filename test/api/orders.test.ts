import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectFieldRefusal, expectRefusal, listenAs, marketForFile } from '../support/api';
import { orderIn, windowIn } from '../support/journey';
import { createCollectionOrder, listOrderNotificationKinds, markRefunded } from '../support/orders';
import { newBaker, newCustomer, newRider } from '../support/people';
import { createJob } from '../support/staff';

const market = await marketForFile();

const getStatuses = (order) => order.history.map((entry) => entry.status);
const getIds = (page) => page.items.map((item) => item.id);

describe('a new order', () => {
  test('has a short number of digits only', async () => {
    const { order } = await orderIn(market, 'pending_payment');
    expect(order.number).toMatch(/^\d{5}$/);
  });

  test('keeps the commission on its cake price when the setting changes', async (context) => {
    const { baker, order } = await orderIn(market, 'pending_payment');
    const { settings } = market.services;
    const { commissionPercent } = settings;
    context.onTestFinished(() => void Object.assign(settings, { commissionPercent }));
    settings.commissionPercent = 25;
    expect(await baker.getOrder({ id: order.id })).toMatchObject({
      totalMinor: 1600_00,
      commissionMinor: 150_00,
    });
  });
});

describe('transitions', () => {
  test('the history records each status with its actor', async () => {
    const { order } = await orderIn(market, 'delivered');
    expect(order.history.map(({ status, by }) => [status, by])).toEqual([
      ['pending_payment', 'customer'],
      ['confirmed', 'system'],
      ['baking', 'baker'],
      ['ready', 'baker'],
      ['picked_up', 'delivery'],
      ['delivered', 'delivery'],
    ]);
  });

  test('the customer is notified of each status', async () => {
    const { customer, order } = await orderIn(market, 'delivered');
    expect(await listOrderNotificationKinds(customer, order.id)).toEqual([
      'order_confirmed',
      'order_baking',
      'order_ready',
      'order_picked_up',
      'order_delivered',
    ]);
  });

  test('the actor is not notified of her own transition', async () => {
    const { baker, order } = await orderIn(market, 'ready');
    expect(await listOrderNotificationKinds(baker, order.id)).toEqual(['order_confirmed']);
  });

  test('a transition is published to the customer and the rider', async () => {
    const baker = await newBaker(market);
    const rider = await newRider(market, baker);
    const { customer, order } = await orderIn(market, 'confirmed', { baker, rider });
    const listeners = [await listenAs(market, customer), await listenAs(market, rider)];
    await baker.moveOrder({ id: order.id, status: 'baking' });
    for (const { hints } of listeners) await expect.poll(() => hints).toContainEqual(['orders']);
  });

  test.each([
    ['customer', 'pending_payment', 'confirmed'],
    ['baker', 'pending_payment', 'baking'],
    ['customer', 'confirmed', 'baking'],
    ['baker', 'confirmed', 'ready'],
    ['customer', 'baking', 'cancelled'],
    ['baker', 'baking', 'cancelled'],
    ['baker', 'picked_up', 'delivered'],
  ] as const)('the %s cannot change %s to %s', async (role, from, status) => {
    const scenario = await orderIn(market, from);
    const request = scenario[role].moveOrder({ id: scenario.order.id, status, reason: 'Sample' });
    await expectRefusal(request, 'order_status_conflict');
  });

  test('another baker cannot change the status', async () => {
    const { order } = await orderIn(market, 'confirmed');
    const otherBaker = await newBaker(market);
    await expectRefusal(otherBaker.moveOrder({ id: order.id, status: 'baking' }), 'not_found');
  });

  test('a baker without a rider delivers the order herself', async () => {
    const { baker, order } = await orderIn(market, 'ready');
    const delivered = await baker.moveOrder({ id: order.id, status: 'delivered' });
    expect(delivered).toMatchObject({ status: 'delivered', isOpen: false });
  });

  test('a baker with a linked rider cannot deliver the order herself', async () => {
    const { baker, order } = await orderIn(market, 'ready');
    await newRider(market, baker);
    expect((await baker.getOrder({ id: order.id })).transitions).toEqual([]);
    const request = baker.moveOrder({ id: order.id, status: 'delivered' });
    await expectRefusal(request, 'order_status_conflict');
  });

  test('a baker with a linked rider hands over a collection order', async () => {
    const { customer, baker, order } = await createCollectionOrder(market);
    await newRider(market, baker);
    for (const status of ['baking', 'ready', 'delivered'] as const) {
      await baker.moveOrder({ id: order.id, status });
    }
    expect(await listOrderNotificationKinds(customer, order.id)).toContain('order_collected');
  });

  test('a collection order cannot be assigned to a rider', async () => {
    const { baker, order } = await createCollectionOrder(market);
    const rider = await newRider(market, baker);
    const request = baker.assignRider({ orderId: order.id, riderId: rider.id });
    await expectRefusal(request, 'order_is_collection');
  });

  test('a full refund notifies the rider who carries the cake', async () => {
    const { rider, order } = await orderIn(market, 'picked_up');
    await markRefunded(market, order.id);
    expect(await listOrderNotificationKinds(rider, order.id)).toContain('order_cancelled');
  });

  test('a full refund closes the order and keeps its status', async () => {
    const { baker, order } = await orderIn(market, 'baking');
    await markRefunded(market, order.id);
    const refunded = await baker.getOrder({ id: order.id });
    expect(refunded).toMatchObject({ status: 'baking', refunded: true, isOpen: false });
    await expectRefusal(
      baker.moveOrder({ id: order.id, status: 'ready' }),
      'order_status_conflict',
    );
  });
});

describe('cancellation', () => {
  test.each([undefined, '  '])('the baker cannot cancel with reason %j', async (reason) => {
    const { baker, order } = await orderIn(market, 'confirmed');
    const request = baker.moveOrder({ id: order.id, status: 'cancelled', reason });
    await expectFieldRefusal(request, 'reason', 'required');
  });

  test('the customer sees the reason that the baker gave', async () => {
    const { customer, baker, order } = await orderIn(market, 'confirmed');
    await baker.moveOrder({ id: order.id, status: 'cancelled', reason: 'The oven is broken' });
    expect((await customer.getOrder({ id: order.id })).cancelReason).toBe('The oven is broken');
  });
});

describe('concurrent requests', () => {
  test('duplicate requests apply one transition', async () => {
    const { customer, baker, order } = await orderIn(market, 'confirmed');
    const request = { id: order.id, status: 'baking' } as const;
    await Promise.all(Array.from({ length: 5 }, () => baker.moveOrder(request)));
    expect(await listOrderNotificationKinds(customer, order.id)).toEqual([
      'order_confirmed',
      'order_baking',
    ]);
  });

  test('exactly one of cancelling and starting to bake succeeds', { repeats: 4 }, async () => {
    const { customer, baker, order } = await orderIn(market, 'confirmed');
    const results = await Promise.allSettled([
      customer.moveOrder({ id: order.id, status: 'cancelled' }),
      baker.moveOrder({ id: order.id, status: 'baking' }),
    ]);
    const fulfilled = results.filter((result) => result.status === 'fulfilled');
    expect(fulfilled).toHaveLength(1);
    expect(getStatuses(await customer.getOrder({ id: order.id }))).toEqual([
      'pending_payment',
      'confirmed',
      fulfilled[0].value.status,
    ]);
  });
});

describe('lists', async () => {
  const customer = await newCustomer(market);
  const baker = await newBaker(market);
  async function createOrder(status, daysAhead) {
    const terms = { deliveryAt: windowIn(market, daysAhead) };
    return (await orderIn(market, status, { customer, baker, terms })).order.id;
  }
  const dueLast = await createOrder('confirmed', 9);
  const cancelled = await createOrder('cancelled', 4);
  const dueFirst = await createOrder('baking', 3);
  const refunded = await createOrder('baking', 5);
  const dueSecond = await createOrder('confirmed', 6);
  await markRefunded(market, refunded);

  test.each([
    [{}, [dueFirst, dueSecond, dueLast, refunded, cancelled]],
    [{ open: true }, [dueFirst, dueSecond, dueLast]],
    [{ open: false }, [refunded, cancelled]],
    [{ status: 'confirmed' }, [dueSecond, dueLast]],
    [{ status: 'baking' }, [dueFirst]],
    [{ status: 'cancelled' }, [refunded, cancelled]],
  ] as const)('filter %j pages through its orders in sort order', async (filter, expected) => {
    const ids = [];
    let cursor;
    do {
      const page = await baker.listOrders({ ...filter, limit: 1, cursor });
      ids.push(...getIds(page));
      cursor = page.nextCursor;
    } while (cursor);
    expect(ids).toEqual(expected);
  });

  test('the counts match the status filter', async () => {
    const { items } = await baker.countOrders();
    expect(items.filter(({ count }) => count > 0)).toEqual([
      { status: 'confirmed', count: 2 },
      { status: 'baking', count: 1 },
      { status: 'cancelled', count: 2 },
    ]);
  });

  test('a list excludes the orders of other users', async () => {
    const otherCustomer = await newCustomer(market);
    expect(getIds(await otherCustomer.listOrders({}))).toEqual([]);
  });

  test('a malformed cursor is rejected', async () => {
    const request = customer.listOrders({ cursor: `abc_${randomUUID()}` });
    await expectFieldRefusal(request, 'cursor', 'invalid');
  });
});

test('an unpaid order is listed before a paid one that is due earlier', async () => {
  const { customer, order: paidOrder } = await orderIn(market, 'confirmed');
  const terms = { deliveryAt: windowIn(market, 10) };
  const { order: unpaidOrder } = await orderIn(market, 'pending_payment', { customer, terms });
  expect((await customer.listOrders({})).items).toMatchObject([
    { id: unpaidOrder.id },
    { id: paidOrder.id },
  ]);
});

test('an open order is delivered while all its participants are pending deletion', async () => {
  const { customer, baker, rider, orderId: id } = await createJob(market, 'baking');
  await Promise.all([customer, baker, rider].map((person) => person.requestDeletion()));
  await baker.moveOrder({ id, status: 'ready' });
  await rider.moveOrder({ id, status: 'picked_up' });
  await rider.moveOrder({ id, status: 'delivered' });
  expect((await customer.getOrder({ id })).status).toBe('delivered');
});

test('a collected order can be reviewed', async () => {
  const { customer, baker, order } = await createCollectionOrder(market);
  for (const status of ['baking', 'ready', 'delivered'] as const) {
    await baker.moveOrder({ id: order.id, status });
  }
  await customer.reviewOrder({ orderId: order.id, rating: 5 });
  expect((await baker.getBakery()).ratingCount).toBe(1);
});
