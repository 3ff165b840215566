import { randomUUID } from 'node:crypto';
import { DAY, HOUR, later, MINUTE } from '@cake-market/contract';
import { afterEach, describe, expect, test } from 'vitest';
import { updateOrder } from '../../server/src/features/orders/orderRows';
import { recordManualRefund } from '../../server/src/features/payments/refundSettlement';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { orderIn } from '../support/journey';
import { mailsTo } from '../support/mail';
import { listNotificationsOfKind } from '../support/notifications';
import { proposeChange } from '../support/orderChanges';
import {
  cancelOrder,
  getLedgerBalances,
  getOrderStatus,
  listProviderRefunds,
  listRefunds,
  refundAsBaker,
  resetPaymentStandIn,
  runOrderOperation,
  runSweepsAfter,
  startRefund,
  waitForRefundStatus,
} from '../support/payments';
import { newBaker } from '../support/people';

const operatorEmail = 'operator@example.com';
const market = await marketForFile({ settings: { operatorEmail, logLevel: 'silent' } });
const standIn = market.standIns.payments;
afterEach(() => resetPaymentStandIn(market));

describe('cancelling a paid order', () => {
  test('twice refunds once', async () => {
    const fixture = await orderIn(market, 'confirmed');
    await Promise.all([cancelOrder(fixture), cancelOrder(fixture)]);
    await market.sweep();
    await waitForRefundStatus(fixture, 'completed');
    expect(await listProviderRefunds(market, fixture)).toMatchObject([{ amountMinor: 1600_00 }]);
  });

  test('as the baker starts baking refunds only if the cancellation wins', async () => {
    const fixture = await orderIn(market, 'confirmed');
    const baking = fixture.baker.moveOrder({ id: fixture.order.id, status: 'baking' });
    await Promise.allSettled([baking, cancelOrder(fixture)]);
    await market.sweep();
    const expectedCount = (await getOrderStatus(fixture)) === 'cancelled' ? 1 : 0;
    expect(await listRefunds(fixture)).toHaveLength(expectedCount);
  });

  test('refunds the remainder after a pending refund', async () => {
    const fixture = await orderIn(market, 'confirmed');
    standIn.setRefundOutcome('pending');
    await refundAsBaker(fixture, 400_00);
    await cancelOrder(fixture);
    await expect
      .poll(() => listRefunds(fixture))
      .toMatchObject([{ amountMinor: 400_00 }, { amountMinor: 1200_00 }]);
  });

  test('is refunded by the sweep if the job is lost', async () => {
    const fixture = await orderIn(market, 'confirmed');
    const changes = { status: 'cancelled', closedAt: market.clock.now() };
    await runOrderOperation(market, fixture, updateOrder, changes);
    await market.sweep();
    await waitForRefundStatus(fixture, 'completed');
  });

  test('notifies the customer when the refund completes', async () => {
    const { customer } = await orderIn(market, 'cancelled');
    await expect
      .poll(() => listNotificationsOfKind(customer, 'refund_completed'))
      .toMatchObject([{ amountMinor: 1600_00 }]);
  });
});

describe('a refund by the baker', () => {
  test('repeated with the same id refunds once', async () => {
    const fixture = await orderIn(market, 'baking');
    const id = randomUUID();
    await Promise.all([refundAsBaker(fixture, 400_00, id), refundAsBaker(fixture, 400_00, id)]);
    expect(await listRefunds(fixture)).toMatchObject([{ id, amountMinor: 400_00 }]);
  });

  test('repeated with another amount is rejected', async () => {
    const fixture = await startRefund(market, 'pending');
    await expectRefusal(refundAsBaker(fixture, 500_00, fixture.refundId), 'refund_id_conflict');
  });

  test('with the id of another order’s refund is rejected', async () => {
    const { refundId } = await startRefund(market, 'pending');
    const otherFixture = await orderIn(market, 'baking');
    await expectRefusal(refundAsBaker(otherFixture, 400_00, refundId), 'refund_id_conflict');
  });

  test('with the id of a payment in her earnings is rejected', async () => {
    const fixture = await orderIn(market, 'baking');
    const { items } = await fixture.baker.listEarningsEntries({});
    await expectRefusal(refundAsBaker(fixture, 400_00, items[0].id), 'refund_id_conflict');
  });

  test('in full closes the order and keeps its status', async () => {
    const fixture = await orderIn(market, 'baking');
    await refundAsBaker(fixture, 1600_00);
    const order = await fixture.customer.getOrder({ id: fixture.order.id });
    expect(order).toMatchObject({ status: 'baking', refunded: true, isOpen: false });
  });

  test.each([
    [99, 'too_small'],
    [1599_01, 'refund_remainder_too_small'],
    [1600_01, 'refund_too_large'],
  ] as const)('of %i paise is rejected with %s', async (amountMinor, code) => {
    const fixture = await orderIn(market, 'confirmed');
    await expectFieldRefusal(refundAsBaker(fixture, amountMinor), 'amountMinor', code);
  });

  test('never exceeds the total under concurrent requests', async () => {
    const fixture = await orderIn(market, 'baking');
    await Promise.allSettled([1, 2, 3].map(() => refundAsBaker(fixture, 700_00)));
    expect(await listRefunds(fixture)).toHaveLength(2);
  });

  test('of an unpaid order is rejected', async () => {
    const fixture = await orderIn(market, 'pending_payment');
    await expectRefusal(refundAsBaker(fixture, 400_00), 'nothing_to_refund');
  });

  test('of another baker’s order is rejected', async () => {
    const fixture = await orderIn(market, 'confirmed');
    const baker = await newBaker(market);
    await expectRefusal(refundAsBaker({ ...fixture, baker }, 400_00), 'not_found');
  });
});

describe('provider faults', () => {
  const listOperatorMails = (refundId: string) =>
    mailsTo(market, operatorEmail).filter((mail) => mail.text.includes(refundId));

  test('a timed-out attempt is repeated with the same key', async () => {
    standIn.faults.set('createRefund', 'timeout');
    const fixture = await startRefund(market, 'pending');
    resetPaymentStandIn(market);
    await runSweepsAfter(market, MINUTE);
    await runSweepsAfter(market, HOUR);
    expect(await listProviderRefunds(market, fixture)).toMatchObject([{ state: 'completed' }]);
  });

  test('a failed attempt is not retried before its backoff', async () => {
    const fixture = await startRefund(market, 'failed');
    await runSweepsAfter(market, 4 * MINUTE);
    expect(await listProviderRefunds(market, fixture)).toHaveLength(1);
  });

  test('a failed attempt is retried with a new key', async () => {
    const fixture = await startRefund(market, 'failed');
    standIn.setRefundOutcome('completed');
    await runSweepsAfter(market, 5 * MINUTE);
    expect(await listProviderRefunds(market, fixture)).toMatchObject([
      { state: 'failed' },
      { state: 'completed' },
    ]);
  });

  test('the third failure mails the operator', async () => {
    const { refundId } = await startRefund(market, 'failed');
    await runSweepsAfter(market, 5 * MINUTE);
    await runSweepsAfter(market, 30 * MINUTE);
    await expect.poll(() => listOperatorMails(refundId)).toHaveLength(1);
  });

  test('the 15th call without a result mails the operator', async () => {
    standIn.faults.set('createRefund', 'timeout');
    const { refundId } = await startRefund(market, 'pending');
    for (let callCount = 1; callCount < 15; callCount++) await runSweepsAfter(market, MINUTE);
    await expect.poll(() => listOperatorMails(refundId)).toHaveLength(1);
  });
});

describe('a manual refund', () => {
  const recordTransfer = ({ refundId }) =>
    market.services.transact((tx) => recordManualRefund(tx, refundId, `UTR-${refundId}`));

  test('stops the retries', async () => {
    const fixture = await startRefund(market, 'failed');
    await recordTransfer(fixture);
    await runSweepsAfter(market, DAY);
    expect(await listProviderRefunds(market, fixture)).toHaveLength(1);
  });

  test('recorded twice is paid from the bank account once', async () => {
    const fixture = await startRefund(market, 'failed');
    await recordTransfer(fixture);
    await recordTransfer(fixture);
    expect(await getLedgerBalances(market, fixture)).toMatchObject({ bank: 400_00 });
  });

  test('is rejected while the provider may still pay', async () => {
    await expectRefusal(recordTransfer(await startRefund(market, 'pending')), 'refund_in_progress');
  });
});

describe('7 days after the delivery window', () => {
  const setClockToCutoff = ({ order }, offset = 0) =>
    market.clock.set(later(order.deliveryAt, 2 * HOUR + 7 * DAY + offset));

  test.each([
    ['confirmed', 1],
    ['baking', 1],
    ['ready', 1],
    ['picked_up', 0],
    ['delivered', 0],
  ] as const)('an order in %s has %i refunds', async (status, expectedCount) => {
    const fixture = await orderIn(market, status);
    setClockToCutoff(fixture);
    await market.sweep();
    expect(await listRefunds(fixture)).toHaveLength(expectedCount);
  });

  test('an order that was moved to a later day is not refunded', async () => {
    const fixture = await orderIn(market, 'ready');
    const { customer, baker, order } = fixture;
    const deliveryAt = later(order.deliveryAt, DAY).toISOString();
    const change = await proposeChange(customer, order.id, { deliveryAt });
    await baker.resolveOrderChange({ ...change, status: 'accepted' });
    setClockToCutoff(fixture);
    await market.sweep();
    expect(await listRefunds(fixture)).toEqual([]);
  });

  test('an order is not refunded a minute early', async () => {
    const fixture = await orderIn(market, 'ready');
    setClockToCutoff(fixture, -MINUTE);
    await market.sweep();
    expect(await listRefunds(fixture)).toEqual([]);
  });
});
