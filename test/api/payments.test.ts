import { API_PREFIX, DAY, HOUR, MINUTE, SECOND } from '@cake-market/contract';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { expectRefusal, marketForFile } from '../support/api';
import { answerPayPage, openQuote, orderIn } from '../support/journey';
import { listNotificationsOfKind } from '../support/notifications';
import {
  cancelOrder,
  checkPayment,
  getLedgerBalances,
  getOrderStatus,
  listRefunds,
  resetPaymentStandIn,
  runSweepsAfter,
  startCheckout,
} from '../support/payments';
import { newBaker, newCustomer } from '../support/people';

const market = await marketForFile({ settings: { logLevel: 'silent' } });
const standIn = market.standIns.payments;
afterEach(() => {
  resetPaymentStandIn(market);
  vi.restoreAllMocks();
});

const listLinks = ({ number }) =>
  standIn.listPayments().filter((link) => link.orderNumber === number);

/** Creates an unpaid order whose link exists at the provider but is unknown to the server. */
async function startCheckoutWithTimeout() {
  const fixture = await orderIn(market, 'pending_payment');
  standIn.faults.set('createPayment', 'timeout');
  await expectRefusal(
    fixture.customer.startPayment({ orderId: fixture.order.id }),
    'payment_provider_failed',
  );
  standIn.faults.clear();
  return fixture;
}

describe('starting a payment', () => {
  test('charges the total that the server computed', async () => {
    const { linkRef } = await startCheckout(market);
    expect(standIn.getPayment(linkRef).amountMinor).toBe(1600_00);
  });

  test('concurrent requests share one link', async () => {
    const { customer, order } = await orderIn(market, 'pending_payment');
    await Promise.all([1, 2, 3].map(() => customer.startPayment({ orderId: order.id })));
    expect(listLinks(order)).toHaveLength(1);
  });

  test('a retry after a timeout returns the link that was created', async () => {
    const { customer, order } = await startCheckoutWithTimeout();
    const { url } = await customer.startPayment({ orderId: order.id });
    expect(listLinks(order)).toMatchObject([{ url }]);
  });

  test('requires a delivery address', async () => {
    const { customer, quote } = await openQuote(market);
    const { id } = await customer.acceptQuote({ id: quote.id });
    await expectRefusal(customer.startPayment({ orderId: id }), 'address_required');
  });

  test('is rejected after 30 minutes, before any sweep', async () => {
    const { customer, order } = await orderIn(market, 'pending_payment');
    market.clock.advance(30 * MINUTE);
    await expectRefusal(customer.startPayment({ orderId: order.id }), 'payment_deadline_passed');
  });

  test('is rejected for a paid order', async () => {
    const { customer, order } = await orderIn(market, 'confirmed');
    await expectRefusal(customer.startPayment({ orderId: order.id }), 'order_status_conflict');
  });

  test.each(['startPayment', 'checkPayment', 'getOrderPayment'])(
    '%s hides the order from another customer',
    async (endpoint) => {
      const { order } = await orderIn(market, 'pending_payment');
      const otherCustomer = await newCustomer(market);
      await expectRefusal(otherCustomer[endpoint]({ orderId: order.id }), 'not_found');
    },
  );
});

describe('the return URL', () => {
  async function getReturnUrlForOrigin(origin: string) {
    const { customer, order } = await orderIn(market, 'pending_payment');
    await fetch(`${market.url}${API_PREFIX}/orders/${order.id}/payment`, {
      method: 'POST',
      headers: { authorization: `Bearer ${customer.token}`, origin },
    });
    return { order, returnUrl: listLinks(order)[0].returnUrl };
  }

  test('gives a phone a deep link to the checkout', async () => {
    const { order, linkRef } = await startCheckout(market);
    const response = await fetch(standIn.getPayment(linkRef).returnUrl);
    expect(await response.text()).toContain(
      `href="cakemarket://checkout/${order.id}?from=payment"`,
    );
  });

  test('redirects a browser to the checkout', async () => {
    const { order, returnUrl } = await getReturnUrlForOrigin(market.url);
    const response = await fetch(returnUrl, { redirect: 'manual' });
    expect(response.headers.get('location')).toBe(`/checkout/${order.id}?from=payment`);
  });

  test('ignores a foreign Origin', async () => {
    const { returnUrl } = await getReturnUrlForOrigin('https://other.example');
    expect(new URL(returnUrl).origin).toBe(market.url);
  });
});

describe('verifying a payment', () => {
  test('a failed payment leaves the order pending', async () => {
    const checkout = await startCheckout(market);
    await answerPayPage(checkout.url, 'fail');
    expect((await checkPayment(checkout)).status).toBe('pending_payment');
  });

  test('a provider error leaves the order pending', async () => {
    const checkout = await startCheckout(market);
    await answerPayPage(checkout.url, 'succeed');
    standIn.faults.set('verifyPayment', 'error');
    expect((await checkPayment(checkout)).status).toBe('pending_payment');
  });

  test('a sweep confirms a payment with no return and no webhook within 30 seconds', async () => {
    const checkout = await startCheckout(market);
    await runSweepsAfter(market, 20 * MINUTE);
    await answerPayPage(checkout.url, 'succeed');
    await runSweepsAfter(market, 30 * SECOND);
    expect(await getOrderStatus(checkout)).toBe('confirmed');
  });

  test('concurrent checks record one capture', async () => {
    const checkout = await startCheckout(market);
    await answerPayPage(checkout.url, 'succeed');
    await Promise.all([checkPayment(checkout), checkPayment(checkout), market.sweep()]);
    expect(await getLedgerBalances(market, checkout)).toMatchObject({ gateway: -1568_00 });
  });

  test('a wrong amount is refunded instead of confirming the order', async () => {
    const checkout = await startCheckout(market);
    standIn.capturePayment(checkout.linkRef, 1599_99);
    expect((await checkPayment(checkout)).status).toBe('pending_payment');
    expect(await listRefunds(checkout)).toMatchObject([{ amountMinor: 1599_99 }]);
  });

  test('a second payment is refunded and the order stays paid', async () => {
    const checkout = await startCheckout(market);
    standIn.capturePayment(checkout.linkRef);
    standIn.capturePayment(checkout.linkRef);
    expect(await checkPayment(checkout)).toMatchObject({ status: 'confirmed', refunded: false });
    expect(await listRefunds(checkout)).toMatchObject([
      { amountMinor: 1600_00, reason: 'unapplied_payment' },
    ]);
  });
});

describe('the payment deadline', () => {
  test('an order is still pending after 29 minutes', async () => {
    const checkout = await startCheckout(market);
    await runSweepsAfter(market, 29 * MINUTE);
    expect(await getOrderStatus(checkout)).toBe('pending_payment');
  });

  test('an unpaid order is cancelled after 30 minutes', async () => {
    const checkout = await startCheckout(market);
    await runSweepsAfter(market, 30 * MINUTE);
    expect(await getOrderStatus(checkout)).toBe('cancelled');
  });

  test('a payment made before downtime confirms the order after the deadline', async () => {
    const checkout = await startCheckout(market);
    standIn.capturePayment(checkout.linkRef);
    await market.whileDown(() => market.clock.advance(2 * HOUR));
    await market.sweep();
    expect(await getOrderStatus(checkout)).toBe('confirmed');
  });

  test('an order is not cancelled while the provider is unreachable', async () => {
    const checkout = await startCheckout(market);
    standIn.faults.set('verifyPayment', 'error');
    await runSweepsAfter(market, HOUR);
    expect(await getOrderStatus(checkout)).toBe('pending_payment');
  });

  test('an order is cancelled once the provider is reachable again', async () => {
    const checkout = await startCheckout(market);
    standIn.faults.set('verifyPayment', 'error');
    await runSweepsAfter(market, HOUR);
    standIn.faults.clear();
    await runSweepsAfter(market, 30 * SECOND);
    expect(await getOrderStatus(checkout)).toBe('cancelled');
  });

  test('an order whose link was never created is cancelled', async () => {
    const fixture = await orderIn(market, 'pending_payment');
    standIn.faults.set('createPayment', 'error');
    const request = fixture.customer.startPayment({ orderId: fixture.order.id });
    await expectRefusal(request, 'payment_provider_failed');
    await runSweepsAfter(market, 30 * MINUTE);
    expect(await getOrderStatus(fixture)).toBe('cancelled');
  });

  test('a payment just before the link is cancelled confirms the order', async () => {
    const checkout = await startCheckout(market);
    const cancelPayment = standIn.provider.cancelPayment.bind(standIn.provider);
    vi.spyOn(standIn.provider, 'cancelPayment').mockImplementation((ref) => {
      if (ref === checkout.linkRef) standIn.capturePayment(ref);
      return cancelPayment(ref);
    });
    await runSweepsAfter(market, 30 * MINUTE);
    expect(await getOrderStatus(checkout)).toBe('confirmed');
  });

  test('cancelling an order cancels its link', async () => {
    const checkout = await startCheckout(market);
    await cancelOrder(checkout);
    await expect.poll(() => standIn.getPayment(checkout.linkRef).isOpen).toBe(false);
  });

  test('a link whose creation timed out is found and cancelled', async () => {
    const { order } = await startCheckoutWithTimeout();
    await runSweepsAfter(market, 30 * MINUTE);
    expect(listLinks(order)).toMatchObject([{ isOpen: false }]);
  });
});

describe('a payment after the order was cancelled', () => {
  async function payLate(delay: number) {
    const checkout = await startCheckout(market);
    await runSweepsAfter(market, delay);
    standIn.capturePayment(checkout.linkRef);
    await runSweepsAfter(market, delay);
    return checkout;
  }

  test('is refunded once', async () => {
    const checkout = await payLate(31 * MINUTE);
    await Promise.all([checkPayment(checkout), runSweepsAfter(market, HOUR)]);
    await expect
      .poll(() => listRefunds(checkout))
      .toMatchObject([{ amountMinor: 1600_00, status: 'completed' }]);
  });

  test('notifies the customer', async () => {
    const { customer } = await payLate(31 * MINUTE);
    expect(await listNotificationsOfKind(customer, 'payment_unapplied')).toMatchObject([
      { amountMinor: 1600_00 },
    ]);
  });

  test('is still found on the fifth day', async () => {
    expect(await listRefunds(await payLate(5 * DAY - HOUR))).toHaveLength(1);
  });

  test('is no longer polled for after 5 days', async () => {
    const checkout = await orderIn(market, 'confirmed');
    await runSweepsAfter(market, 5 * DAY);
    const verifyPayment = vi.spyOn(standIn.provider, 'verifyPayment');
    await runSweepsAfter(market, 10 * DAY);
    expect(verifyPayment).not.toHaveBeenCalledWith(listLinks(checkout.order)[0].ref);
  });
});

test('a receipt keeps the FSSAI number that the baker had at the time of sale', async () => {
  const baker = await newBaker(market, { fssaiNumber: '21500000000001' });
  const { customer, order } = await orderIn(market, 'confirmed', { baker });
  await baker.saveBakery({ ...(await baker.getBakery()), fssaiNumber: '21500000000002' });
  const payment = await customer.getOrderPayment({ orderId: order.id });
  expect(payment.bakerFssaiNumber).toBe('21500000000001');
});
