import { randomUUID } from 'node:crypto';
import { businessDay, DAY, HOUR, later, MINUTE, WINDOW_LENGTH } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { formatCsv } from '../../server/src/platform/csv';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import {
  createConfirmedBaker,
  createPayableOrder,
  payBaker,
  reservePayout,
  SAMPLE_EARNINGS_MINOR,
  sampleUpiDestination,
} from '../support/earnings';
import { orderIn } from '../support/journey';
import { mailsTo } from '../support/mail';
import { runOperator } from '../support/operator';
import { newBaker, newCustomer, PASSWORD } from '../support/people';

const market = await marketForFile();

describe('balances', () => {
  test('earnings become payable 3 days after the window of an early delivery', async () => {
    const { baker, order } = await orderIn(market, 'delivered');
    market.clock.set(later(order.deliveryAt, WINDOW_LENGTH + 3 * DAY - MINUTE));
    expect(await baker.getEarnings()).toMatchObject({ pendingMinor: 1450_00, payableMinor: 0 });
    market.clock.advance(MINUTE);
    expect(await baker.getEarnings()).toMatchObject({ pendingMinor: 0, payableMinor: 1450_00 });
  });

  test('earnings become payable 3 days after a late delivery', async () => {
    const { baker, rider, order } = await orderIn(market, 'picked_up');
    market.clock.advance(10 * DAY);
    await rider.moveOrder({ id: order.id, status: 'delivered' });
    market.clock.advance(3 * DAY - MINUTE);
    expect((await baker.getEarnings()).payableMinor).toBe(0);
    market.clock.advance(MINUTE);
    expect((await baker.getEarnings()).payableMinor).toBe(SAMPLE_EARNINGS_MINOR);
  });

  test('a cancelled order earns nothing', async () => {
    const { baker } = await orderIn(market, 'cancelled');
    await market.sweep();
    expect(await baker.getEarnings()).toMatchObject({ pendingMinor: 0, payableMinor: 0 });
  });

  test('a refund after a payout is deducted from the next payout', async () => {
    const { baker, order } = await createPayableOrder(market);
    await payBaker(market, baker);
    await baker.refundOrder({ orderId: order.id, id: randomUUID(), amountMinor: 800_00 });
    await orderIn(market, 'delivered', { baker });
    market.clock.advance(8 * DAY);
    expect(await baker.getEarnings()).toMatchObject({ payableMinor: 725_00, paidMinor: 1450_00 });
  });

  test('a payment just after midnight in India counts in the new month', async () => {
    const year = Number(businessDay(market.clock.now()).slice(0, 4)) + 1;
    market.clock.set(`${year}-03-01T00:10:00+05:30`);
    const { baker } = await orderIn(market, 'confirmed');
    expect((await baker.getEarnings()).months.slice(-2)).toEqual([
      { month: `${year}-02`, amountMinor: 0 },
      { month: `${year}-03`, amountMinor: SAMPLE_EARNINGS_MINOR },
    ]);
  });
});

describe('payout destination', () => {
  test('requires a confirmed e-mail address', async () => {
    const baker = await newBaker(market);
    await expectRefusal(baker.savePayoutDestination(sampleUpiDestination), 'email_unconfirmed');
  });

  test('requires the password', async () => {
    const baker = await createConfirmedBaker(market);
    const input = { ...sampleUpiDestination, currentPassword: 'not the password' };
    await expectFieldRefusal(
      baker.savePayoutDestination(input),
      'currentPassword',
      'password_wrong',
    );
  });

  test('a change sends a mail', async () => {
    const baker = await createConfirmedBaker(market);
    await baker.savePayoutDestination({ ...sampleUpiDestination, upiId: ' Sample @OkBank ' });
    await expect.poll(() => mailsTo(market, baker.email).at(-1).text).toContain('sample@okbank');
  });

  test('a bank account is normalised and returned masked', async () => {
    const baker = await createConfirmedBaker(market);
    await baker.savePayoutDestination({
      method: 'bank',
      holderName: 'Sample Baker',
      accountNumber: '0012 3456 7890',
      ifsc: 'sbin 0001234',
      currentPassword: PASSWORD,
    });
    expect((await baker.getEarnings()).destinationLabel).toBe('SBIN0001234 ••••7890');
  });

  test('an e-mail address is rejected as a UPI id', async () => {
    const baker = await newBaker(market);
    const input = { ...sampleUpiDestination, upiId: 'sample@example.com' };
    await expectFieldRefusal(baker.savePayoutDestination(input), 'upiId', 'upi_id_invalid');
  });

  test('a change holds payouts for 48 hours', async () => {
    const { baker } = await createPayableOrder(market);
    await baker.savePayoutDestination({ ...sampleUpiDestination, upiId: 'other@okbank' });
    market.clock.advance(48 * HOUR - MINUTE);
    await expectRefusal(reservePayout(market, baker), 'payout_held_for_destination_change');
    market.clock.advance(MINUTE);
    await expect(reservePayout(market, baker)).resolves.toBeGreaterThan(0);
  });

  test('saving it unchanged starts no hold, whatever the unused fields contain', async () => {
    const { baker } = await createPayableOrder(market);
    await baker.savePayoutDestination({ ...sampleUpiDestination, ifsc: 'unused' });
    expect((await baker.getEarnings()).payoutsHeldUntil).toBeNull();
  });
});

describe('payouts', () => {
  test('concurrent reservations create one payout', async () => {
    const { baker } = await createPayableOrder(market);
    const results = await Promise.allSettled([1, 2, 3].map(() => reservePayout(market, baker)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect(await baker.getEarnings()).toMatchObject({ payableMinor: 0, reservedMinor: 1450_00 });
  });

  test('a reservation freezes the amount and the destination', async () => {
    const { baker, order } = await createPayableOrder(market);
    const payoutNumber = await reservePayout(market, baker);
    await baker.savePayoutDestination({ ...sampleUpiDestination, upiId: 'other@okbank' });
    await baker.refundOrder({ orderId: order.id, id: randomUUID(), amountMinor: 100_00 });
    const { text } = await runOperator(market, 'payouts', 'record', payoutNumber, 'UTR-FROZEN');
    expect(text).toContain('is paid: ₹1,450 to Sample Baker, UPI sample@okbank');
  });

  test('a released payout is payable again', async () => {
    const { baker } = await createPayableOrder(market);
    await runOperator(market, 'payouts', 'release', await reservePayout(market, baker));
    expect(await baker.getEarnings()).toMatchObject({ payableMinor: 1450_00, reservedMinor: 0 });
  });

  test('a payout cannot be recorded twice', async () => {
    const { baker } = await createPayableOrder(market);
    const payoutNumber = await reservePayout(market, baker);
    await runOperator(market, 'payouts', 'record', payoutNumber, 'UTR-FIRST');
    await expectRefusal(
      runOperator(market, 'payouts', 'record', payoutNumber, 'UTR-SECOND'),
      'payout_not_reserved',
    );
  });

  test('a bank reference is unique, ignoring case and spaces', async () => {
    const firstNumber = await reservePayout(market, (await createPayableOrder(market)).baker);
    const secondNumber = await reservePayout(market, (await createPayableOrder(market)).baker);
    await runOperator(market, 'payouts', 'record', firstNumber, 'UTR123456');
    await expectRefusal(
      runOperator(market, 'payouts', 'record', secondNumber, 'utr 123 456'),
      'payment_reference_used',
    );
  });

  test('a suspended baker’s payouts are held', async () => {
    const { baker } = await createPayableOrder(market);
    await runOperator(market, 'accounts', 'suspend', baker.email);
    await expectRefusal(reservePayout(market, baker), 'payout_held_for_suspension');
  });

  test('reserving for all bakers skips one with no destination', async () => {
    const { baker: skippedBaker } = await orderIn(market, 'delivered');
    const { baker } = await createPayableOrder(market);
    await runOperator(market, 'payouts', 'reserve');
    const [reserved] = (await runOperator(market, 'payouts', 'list')).tables;
    const [due] = (await runOperator(market, 'payouts', 'due')).tables;
    expect(reserved.map(({ email }) => email)).toContain(baker.email);
    expect(due).toContainEqual({
      email: skippedBaker.email,
      payable: '₹1,450',
      holdReason: 'The baker has entered no payout details.',
    });
  });
});

describe('activity', () => {
  test('entries are paged newest first, net of commission', async () => {
    const { baker, order } = await createPayableOrder(market);
    await baker.refundOrder({ orderId: order.id, id: randomUUID(), amountMinor: 400_00 });
    await payBaker(market, baker);
    const firstPage = await baker.listEarningsEntries({ limit: 2 });
    const secondPage = await baker.listEarningsEntries({ cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { kind: 'payout', amountMinor: -1087_50 },
      { kind: 'refund', amountMinor: -362_50 },
      { kind: 'capture', amountMinor: 1450_00, orderNumber: order.number },
    ]);
  });

  test('the statement has a row for each entry, oldest first', async () => {
    const { baker, order } = await createPayableOrder(market);
    await baker.refundOrder({ orderId: order.id, id: randomUUID(), amountMinor: 400_00 });
    const payoutNumber = await reservePayout(market, baker);
    await runOperator(market, 'payouts', 'record', payoutNumber, 'UTR-STATEMENT');
    const { csv } = await baker.getEarningsStatement();
    const rowsWithoutDate = csv.replaceAll(/"\d{4}-\d\d-\d\d",/g, '').split('\r\n');
    expect(rowsWithoutDate.slice(1, -1)).toEqual([
      `"${order.number}","Payment from Sample Customer","1600.00",`,
      `"${order.number}","Commission",,"150.00"`,
      `"${order.number}","Refund to Sample Customer",,"400.00"`,
      `"${order.number}","Commission returned","37.50",`,
      ',"Payout, bank reference UTR-STATEMENT",,"1087.50"',
    ]);
  });

  test('the statement dates a payment just after midnight in India on the new day', async () => {
    const day = businessDay(later(market.clock.now(), DAY));
    market.clock.set(`${day}T00:10:00+05:30`);
    const { baker } = await orderIn(market, 'confirmed');
    expect((await baker.getEarningsStatement()).csv).toContain(`\r\n"${day}",`);
  });

  test('a CSV file of several chunks has each row once', async () => {
    const cells = Array.from({ length: 1001 }, (_, index) => String(index));
    const csv = await formatCsv(['Index'], cells, (cell) => [cell]);
    expect(csv.split('\r\n').slice(1, -1)).toEqual(cells.map((cell) => `"${cell}"`));
  });

  test('a customer’s name stays inside one text cell of the statement', async () => {
    const customer = await newCustomer(market, '=1+1",=2+2');
    const { baker, order } = await orderIn(market, 'confirmed', { customer });
    const rowStart = `"${businessDay(order.history[1].at)}","${order.number}"`;
    expect((await baker.getEarningsStatement()).csv.split('\r\n')).toEqual([
      '\uFEFF"Date","Order","Description","Credit (₹)","Debit (₹)"',
      `${rowStart},"Payment from =1+1"",=2+2","1600.00",`,
      `${rowStart},"Commission",,"150.00"`,
      '',
    ]);
  });
});
