import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '@cake-market/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { expectRefusal, marketForFile } from '../support/api';
import { createConfirmedBaker, sampleUpiDestination } from '../support/earnings';
import { openQuote, orderIn } from '../support/journey';
import { runOperator } from '../support/operator';
import { newBaker, newCustomer, newEmail, PASSWORD } from '../support/people';

const market = await marketForFile();
const { payments } = market.standIns;

describe('orders', () => {
  test('find lists the orders of an account', async () => {
    const { customer, order } = await orderIn(market, 'confirmed');
    const { tables } = await runOperator(market, 'orders', 'find', customer.email.toUpperCase());
    expect(tables[0]).toMatchObject([{ number: order.number, total: '₹1,600' }]);
  });

  test('show prints the participants and the history', async () => {
    const { customer, baker, order } = await orderIn(market, 'confirmed');
    const [, participants, history] = (
      await runOperator(market, 'orders', 'show', `#${order.number}`)
    ).tables;
    expect(participants).toMatchObject([{ email: customer.email }, { email: baker.email }]);
    expect(history).toMatchObject([{ status: 'pending_payment' }, { status: 'confirmed' }]);
  });

  test('show escapes a direction override in a name', async () => {
    const customer = await newCustomer(market, 'Sample\u202eName');
    const { order } = await orderIn(market, 'pending_payment', { customer });
    const [, participants] = (await runOperator(market, 'orders', 'show', order.number)).tables;
    expect(participants[0].name).toBe('Sample\\u202eName');
  });

  test('refund takes an amount in rupees', async () => {
    const { customer, order } = await orderIn(market, 'baking');
    await runOperator(market, 'orders', 'refund', order.number, 'Rs. 1,099.10');
    const { refunds } = await customer.getOrderPayment({ orderId: order.id });
    expect(refunds).toMatchObject([{ amountMinor: 109910, reason: 'operator' }]);
  });

  test('a chargeback reduces the baker’s earnings', async () => {
    const { baker, order } = await orderIn(market, 'delivered');
    await runOperator(market, 'orders', 'chargeback', order.number, '800', 'disp_sample');
    expect((await baker.getEarnings()).pendingMinor).toBe(725_00);
  });

  test('a dispute id that is pasted again with spaces is charged once', async () => {
    const { baker, order } = await orderIn(market, 'delivered');
    await runOperator(market, 'orders', 'chargeback', order.number, '800', 'disp_pasted');
    await runOperator(market, 'orders', 'chargeback', order.number, '800', ' disp_pasted ');
    expect((await baker.getEarnings()).pendingMinor).toBe(725_00);
  });

  test('deliver completes a stuck delivery', async () => {
    const { customer, order } = await orderIn(market, 'picked_up');
    await runOperator(market, 'orders', 'deliver', order.number);
    const { history } = await customer.getOrder({ id: order.id });
    expect(history.at(-1)).toMatchObject({ status: 'delivered', by: 'operator' });
  });

  test('deliver rejects an order that is not ready', async () => {
    const { order } = await orderIn(market, 'baking');
    await expectRefusal(
      runOperator(market, 'orders', 'deliver', order.number),
      'order_status_conflict',
    );
  });
});

test('a failed refund can be recorded as paid by bank transfer', async () => {
  payments.setRefundOutcome('failed');
  onTestFinished(() => payments.setRefundOutcome('completed'));
  const { customer, order } = await orderIn(market, 'cancelled');
  const getRefundStatus = async () =>
    (await customer.getOrderPayment({ orderId: order.id })).refunds[0]?.status;
  await expect.poll(getRefundStatus).toBe('delayed');

  const [pendingRefunds] = (await runOperator(market, 'refunds', 'list')).tables;
  const { id } = pendingRefunds.find((refund) => refund.order === order.number);
  await runOperator(market, 'refunds', 'record', id, 'UTR654321');
  expect(await getRefundStatus()).toBe('completed');
});

describe('accounts', () => {
  const suspendAccount = ({ email }) => runOperator(market, 'accounts', 'suspend', email);

  test('a suspended account loses its sessions and cannot sign in', async () => {
    const customer = await newCustomer(market);
    await suspendAccount(customer);
    await expectRefusal(customer.getMe(), 'signed_out');
    await expectRefusal(
      market.visitor.login({ email: customer.email, password: PASSWORD }),
      'account_suspended',
    );
  });

  test('a restored account can sign in', async () => {
    const { id, email } = await newCustomer(market);
    await suspendAccount({ email });
    await runOperator(market, 'accounts', 'restore', email);
    expect(await market.visitor.login({ email, password: PASSWORD })).toMatchObject({
      user: { id },
    });
  });

  test('suspension expires open quotes', async () => {
    const { customer, baker, quote } = await openQuote(market);
    await suspendAccount(baker);
    await runOperator(market, 'accounts', 'restore', baker.email);
    await expectRefusal(customer.acceptQuote({ id: quote.id }), 'quote_expired');
  });

  test.each([
    ['pending_payment', { status: 'cancelled', refunded: false }],
    ['baking', { status: 'baking', refunded: true }],
    ['delivered', { status: 'delivered', refunded: false }],
  ])('suspending a baker leaves her %s order as %o', async (status, expected) => {
    const { customer, baker, order } = await orderIn(market, status);
    await suspendAccount(baker);
    expect(await customer.getOrder({ id: order.id })).toMatchObject(expected);
  });

  test('suspending a rider unassigns her jobs', async () => {
    const { baker, rider, order } = await orderIn(market, 'picked_up');
    await suspendAccount(rider);
    expect((await baker.getOrder({ id: order.id })).rider).toBeNull();
  });

  test('recover replaces the credentials and ends the sessions', async () => {
    const customer = await newCustomer(market);
    const email = newEmail();
    const { text } = await runOperator(market, 'accounts', 'recover', customer.email, email);
    const { user } = await market.visitor.login({ email, password: text.split(' ').at(-1) });
    expect(user.id).toBe(customer.id);
    await expectRefusal(customer.getMe(), 'signed_out');
  });

  test('confirm marks the e-mail address as confirmed', async () => {
    const baker = await newBaker(market);
    await runOperator(market, 'accounts', 'confirm', baker.email);
    expect((await baker.getMe()).emailConfirmed).toBe(true);
  });
});

describe('ledger', () => {
  test('the exported credits equal the exported debits', async () => {
    await orderIn(market, 'confirmed', { terms: { priceMinor: 1099_10 } });
    const filePath = join(market.mediaDir, 'ledger.csv');
    await runOperator(market, 'ledger', 'export', filePath);
    const lines = (await readFile(filePath, 'utf8')).trim().split('\r\n').slice(1);
    const sumColumn = (index: number) =>
      lines.reduce((sum, line) => sum + Number(line.split(',').at(index).replace(/\D/g, '')), 0);
    expect(sumColumn(-2)).toBeGreaterThanOrEqual(1199_10);
    expect(sumColumn(-1)).toBe(sumColumn(-2));
  });

  test('export names a path that it cannot write', async () => {
    const filePath = join(market.mediaDir, 'missing', 'ledger.csv');
    await expect(runOperator(market, 'ledger', 'export', filePath)).rejects.toThrow(
      `Cannot write ${filePath}: ENOENT.`,
    );
  });

  test('reconcile reports a capture until the ledger has it', async () => {
    await orderIn(market, 'confirmed');
    payments.capturePayment(payments.listPayments().at(-1).ref);
    await expect(runOperator(market, 'ledger', 'reconcile')).rejects.toThrow(
      'amountMinor is 160000 at the provider and 0 in the ledger',
    );

    market.clock.advance(HOUR);
    await market.sweep();
    await expect
      .poll(async () => (await runOperator(market, 'ledger', 'reconcile')).text)
      .toContain('matches');
  });
});

describe('payouts', () => {
  test('a direction override in the holder’s name cannot reverse the destination', async () => {
    const baker = await createConfirmedBaker(market);
    await baker.savePayoutDestination({ ...sampleUpiDestination, holderName: 'Sample\u202eName' });
    await orderIn(market, 'delivered', { baker });
    market.clock.advance(8 * DAY);
    const { text } = await runOperator(market, 'payouts', 'reserve', baker.email);
    expect(text).toContain('Sample\\u202eName, UPI sample@okbank');
  });

  test('an unknown number is named', async () => {
    await expect(runOperator(market, 'payouts', 'release', 999)).rejects.toThrow(
      'No payout has the number 999.',
    );
  });
});

test('an action is recorded with its subject and amount', async () => {
  const { order } = await orderIn(market, 'baking');
  await runOperator(market, 'orders', 'refund', order.number);
  const { tables } = await runOperator(market, 'audit', 1);
  expect(tables[0]).toMatchObject([
    { command: 'orders refund', subjectId: order.id, amount: '₹1,600' },
  ]);
});
