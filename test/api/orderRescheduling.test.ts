import { DAY, HOUR, businessDay, later } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { expectFieldRefusal, expectRefusal, listErrorCodes, marketForFile } from '../support/api';
import { orderIn, windowIn } from '../support/journey';
import { listNotificationsOfKind } from '../support/notifications';
import { createOrderWithProposal, proposeChange } from '../support/orderChanges';
import { newBaker } from '../support/people';
import { saveSampleOutsideOrder } from '../support/schedule';

const market = await marketForFile();

describe('a new time', () => {
  test('cannot be proposed in the past', async () => {
    const { baker, order } = await orderIn(market, 'confirmed');
    const request = proposeChange(baker, order.id, { deliveryAt: windowIn(market, -1) });
    await expectFieldRefusal(request, 'deliveryAt', 'change_time_past');
  });

  test('cannot be accepted once it has passed', async () => {
    const deliveryAt = windowIn(market, 1);
    const { baker, change } = await createOrderWithProposal(market, { deliveryAt });
    market.clock.set(new Date(deliveryAt));
    await expectRefusal(
      baker.resolveOrderChange({ ...change, status: 'accepted' }),
      'change_time_past',
    );
  });

  test('cannot be proposed on a closed day', async () => {
    const { customer, baker, order } = await orderIn(market, 'confirmed');
    const deliveryAt = windowIn(market, 5);
    await baker.setDayClosed({ day: businessDay(deliveryAt), isClosed: true });
    await expectRefusal(proposeChange(customer, order.id, { deliveryAt }), 'day_closed');
  });

  test('is accepted for only one of two orders that move to a day with capacity 1', async () => {
    const baker = await newBaker(market);
    const changes = [];
    for (let index = 0; index < 2; index++) {
      const { customer, order } = await orderIn(market, 'confirmed', { baker });
      changes.push(await proposeChange(customer, order.id, { deliveryAt: windowIn(market, 5) }));
    }
    await baker.saveScheduleSettings({ dailyCapacity: 1 });
    const requests = changes.map((change) =>
      baker.resolveOrderChange({ ...change, status: 'accepted' }),
    );
    expect(await listErrorCodes(requests)).toEqual(['day_full']);
  });

  test('can be a later hour of the order’s own overbooked day', async () => {
    const { customer, baker, order } = await orderIn(market, 'confirmed');
    await baker.saveScheduleSettings({ dailyCapacity: 1 });
    await saveSampleOutsideOrder(baker, { deliveryAt: order.deliveryAt });
    const deliveryAt = later(order.deliveryAt, 2 * HOUR).toISOString();
    const change = await proposeChange(baker, order.id, { deliveryAt });
    const updated = await customer.resolveOrderChange({ ...change, status: 'accepted' });
    expect(updated.deliveryAt).toBe(deliveryAt);
  });

  test('gets its own due reminder', async () => {
    const deliveryAt = windowIn(market, 6);
    const { customer, baker, order, change } = await createOrderWithProposal(market, {
      deliveryAt,
    });
    market.clock.set(later(order.deliveryAt, -DAY));
    await market.sweep();
    await baker.resolveOrderChange({ ...change, status: 'accepted' });
    market.clock.set(later(deliveryAt, -DAY));
    await market.sweep();
    expect(await listNotificationsOfKind(customer, 'order_due_tomorrow')).toHaveLength(2);
  });
});
