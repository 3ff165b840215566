import { DAY, HOUR, later, MINUTE } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { marketForFile } from '../support/api';
import { orderIn } from '../support/journey';
import { mailsTo } from '../support/mail';
import { listOrderNotificationKinds } from '../support/orders';
import { createJob } from '../support/staff';

const operatorEmail = 'operator@example.com';
const market = await marketForFile({ settings: { operatorEmail } });

/** Runs two concurrent sweeps at `offset` from the start of the order's 4–6 pm window. */
async function sweepAt(order, offset) {
  market.clock.set(later(order.deliveryAt, offset));
  await Promise.all([market.sweep(), market.sweep()]);
}

async function listSweepNotifications(person, order) {
  const kinds = await listOrderNotificationKinds(person, order.id);
  return kinds.filter((kind) => kind.includes('due'));
}

describe('the due reminder', () => {
  test('is sent once to the baker and the customer on the day before', async () => {
    const { customer, baker, order } = await orderIn(market, 'confirmed');
    await sweepAt(order, -DAY);
    await sweepAt(order, -HOUR);
    expect(await listSweepNotifications(baker, order)).toEqual(['order_due_tomorrow']);
    expect(await listSweepNotifications(customer, order)).toEqual(['order_due_tomorrow']);
  });

  test('is sent to the assigned rider', async () => {
    const { rider, order } = await createJob(market, 'confirmed');
    await sweepAt(order, -DAY);
    expect(await listSweepNotifications(rider, order)).toEqual(['order_due_tomorrow']);
  });

  test.each([
    ['two days before', -2 * DAY],
    ['at 1 am on the day before', -DAY - 15 * HOUR],
  ])('is not sent %s', async (_, offset) => {
    const { baker, order } = await orderIn(market, 'confirmed');
    await sweepAt(order, offset);
    expect(await listSweepNotifications(baker, order)).toEqual([]);
  });

  test('says "today" when the server was down on the day before', async () => {
    const { baker, order } = await orderIn(market, 'confirmed');
    await market.whileDown(() => market.clock.set(later(order.deliveryAt, -5 * HOUR)));
    await market.sweep();
    expect(await listSweepNotifications(baker, order)).toEqual(['order_due_today']);
  });

  test('is not sent for a cancelled order', async () => {
    const { baker, order } = await orderIn(market, 'cancelled');
    await sweepAt(order, -DAY);
    expect(await listSweepNotifications(baker, order)).toEqual([]);
  });
});

describe('the overdue alert', () => {
  const OVERDUE_OFFSET = DAY + 2 * HOUR;

  test('is not sent until a day after the end of the window', async () => {
    const { customer, order } = await orderIn(market, 'baking');
    await sweepAt(order, OVERDUE_OFFSET - 5 * MINUTE);
    expect(await listSweepNotifications(customer, order)).toEqual([]);
  });

  test('is sent once to the customer and the baker, after downtime too', async () => {
    const { customer, baker, order } = await orderIn(market, 'picked_up');
    await market.whileDown(() => market.clock.set(later(order.deliveryAt, 3 * DAY)));
    await sweepAt(order, 3 * DAY);
    await sweepAt(order, 4 * DAY);
    expect(await listSweepNotifications(customer, order)).toEqual(['order_overdue']);
    expect(await listSweepNotifications(baker, order)).toEqual(['order_overdue']);
  });

  test('is mailed to the operator', async () => {
    const { order } = await orderIn(market, 'ready');
    await sweepAt(order, OVERDUE_OFFSET);
    const getSubjects = () => mailsTo(market, operatorEmail).map((mail) => mail.subject);
    await expect.poll(getSubjects).toContain(`Order ${order.number} is overdue`);
  });

  test('is not sent for a delivered order', async () => {
    const { customer, order } = await orderIn(market, 'delivered');
    await sweepAt(order, OVERDUE_OFFSET);
    expect(await listSweepNotifications(customer, order)).toEqual([]);
  });
});
