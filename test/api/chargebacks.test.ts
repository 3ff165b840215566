import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@cake-market/contract';
import { afterEach, describe, expect, test } from 'vitest';
import { expectRefusal, marketForFile } from '../support/api';
import { orderIn } from '../support/journey';
import { runOperator } from '../support/operator';
import {
  checkPayment,
  getLedgerBalances,
  listProviderRefunds,
  listRefunds,
  refundAsBaker,
  resetPaymentStandIn,
  runSweepsAfter,
  startCheckout,
  startRefund,
  waitForRefundStatus,
} from '../support/payments';

const market = await marketForFile();
const standIn = market.standIns.payments;
afterEach(() => resetPaymentStandIn(market));

const recordChargeback = ({ order }, rupees: string, disputeId = randomUUID(), ...options) =>
  runOperator(market, 'orders', 'chargeback', order.number, rupees, disputeId, ...options);

describe('a chargeback', () => {
  test('recorded twice debits the baker once', async () => {
    const fixture = await orderIn(market, 'confirmed');
    const disputeId = randomUUID();
    await recordChargeback(fixture, '800', disputeId);
    await recordChargeback(fixture, '800', disputeId);
    expect(await getLedgerBalances(market, fixture)).toMatchObject({ baker: 725_00 });
  });

  test('reduces the refundable amount', async () => {
    const fixture = await orderIn(market, 'confirmed');
    await recordChargeback(fixture, '800');
    await expectRefusal(refundAsBaker(fixture, 800_01), 'refund_too_large');
  });

  test('of an amount already refunded is the marketplace’s loss', async () => {
    const fixture = await orderIn(market, 'confirmed');
    await refundAsBaker(fixture, 400_00);
    await waitForRefundStatus(fixture, 'completed');
    await recordChargeback(fixture, '1600');
    expect(await getLedgerBalances(market, fixture)).toEqual({
      gateway: 432_00,
      gateway_fees: -32_00,
      chargeback_losses: -400_00,
    });
  });

  test('is rejected if the payment’s chargebacks would exceed its amount', async () => {
    const fixture = await orderIn(market, 'confirmed');
    await recordChargeback(fixture, '800');
    await expectRefusal(recordChargeback(fixture, '800.01'), 'chargeback_too_large');
  });

  test('of an unpaid order is rejected', async () => {
    const fixture = await orderIn(market, 'pending_payment');
    await expectRefusal(recordChargeback(fixture, '1'), 'chargeback_too_large');
  });
});

describe('a chargeback that covers an unpaid refund', () => {
  test('stops the retries of a failed refund', async () => {
    const fixture = await startRefund(market, 'failed');
    await recordChargeback(fixture, '1600');
    standIn.setRefundOutcome('completed');
    await runSweepsAfter(market, DAY);
    expect(await listProviderRefunds(market, fixture)).toMatchObject([{ state: 'failed' }]);
  });

  test('costs the marketplace only the gateway fee', async () => {
    const fixture = await startRefund(market, 'failed');
    await recordChargeback(fixture, '1600');
    expect(await getLedgerBalances(market, fixture)).toEqual({
      gateway: 32_00,
      gateway_fees: -32_00,
    });
  });

  test('leaves a refund pending while the provider may still pay it', async () => {
    const fixture = await startRefund(market, 'pending');
    await recordChargeback(fixture, '1600');
    expect(await listRefunds(fixture)).toMatchObject([{ status: 'pending' }]);
  });

  test('completes a pending refund that fails later', async () => {
    const fixture = await startRefund(market, 'pending');
    await recordChargeback(fixture, '1600');
    standIn.setRefundOutcome('failed');
    await runSweepsAfter(market, HOUR);
    expect(await listRefunds(fixture)).toMatchObject([{ status: 'completed' }]);
  });
});

describe('a chargeback that covers part of a failed ₹400 refund', () => {
  /** The first ₹1,200 of the chargebacks is the part of the payment that was not refunded. */
  async function chargeBackAndRetry(...amounts: string[]) {
    const fixture = await startRefund(market, 'failed');
    for (const rupees of amounts) await recordChargeback(fixture, rupees);
    standIn.setRefundOutcome('completed');
    await runSweepsAfter(market, DAY);
    return fixture;
  }

  test.each([
    ['the remainder', ['1300'], 300_00],
    ['the remainder after two chargebacks', ['1300', '50'], 250_00],
    ['at least the provider’s minimum', ['1599.50'], 1_00],
  ])('leaves the provider %s to pay', async (_title, amounts, expectedMinor) => {
    const fixture = await chargeBackAndRetry(...amounts);
    expect(await listProviderRefunds(market, fixture)).toMatchObject([
      { state: 'failed' },
      { state: 'completed', amountMinor: expectedMinor },
    ]);
  });

  test('costs the marketplace only the gateway fee', async () => {
    expect(await getLedgerBalances(market, await chargeBackAndRetry('1300'))).toEqual({
      gateway: 32_00,
      gateway_fees: -32_00,
    });
  });

  test('is deducted once from the amount that the operator sees after another failure', async () => {
    const fixture = await startRefund(market, 'failed');
    await recordChargeback(fixture, '1300');
    await runSweepsAfter(market, DAY);
    const [refunds] = (await runOperator(market, 'refunds', 'list')).tables;
    expect(refunds.find(({ id }) => id === fixture.refundId)).toMatchObject({
      failureCount: 2,
      amount: '₹300',
    });
  });
});

describe('a chargeback on an order that was paid twice', () => {
  /** The refund of the second payment fails. */
  async function payTwice() {
    const checkout = await startCheckout(market);
    standIn.setRefundOutcome('failed');
    standIn.capturePayment(checkout.linkRef);
    standIn.capturePayment(checkout.linkRef);
    await checkPayment(checkout);
    await waitForRefundStatus(checkout, 'delayed');
    return { ...checkout, secondRef: standIn.getPayment(checkout.linkRef).captures[1].ref };
  }

  test('requires the payment’s id', async () => {
    await expectRefusal(recordChargeback(await payTwice(), '1600'), 'chargeback_payment_required');
  });

  test('of the second payment replaces its refund and costs the baker nothing', async () => {
    const fixture = await payTwice();
    await recordChargeback(fixture, '1600', randomUUID(), '--payment', fixture.secondRef);
    expect(await getLedgerBalances(market, fixture)).toEqual({
      gateway: -1536_00,
      gateway_fees: -64_00,
      baker: 1450_00,
      commission: 150_00,
    });
  });
});
