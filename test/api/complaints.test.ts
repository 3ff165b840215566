import { randomUUID } from 'node:crypto';
import { DAY, getNotificationPath, supportLimits } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { expectRefusal, listenAs, marketForFile } from '../support/api';
import { createPayableOrder, payBaker, SAMPLE_EARNINGS_MINOR } from '../support/earnings';
import { orderIn } from '../support/journey';
import { mailsTo } from '../support/mail';
import { runOperator } from '../support/operator';
import { newBaker, newCustomer } from '../support/people';
import { uploadSmallPhoto } from '../support/pictures';

const operatorEmail = 'operator@example.com';
const market = await marketForFile({ settings: { operatorEmail } });

const createComplaint = ({ customer, order }, overrides = {}) =>
  customer.createComplaint({
    orderId: order.id,
    id: randomUUID(),
    category: 'damaged',
    body: 'The top tier fell.',
    ...overrides,
  });

const addEntry = (author, complaint, overrides = {}) =>
  author.addComplaintEntry({
    complaintId: complaint.id,
    id: randomUUID(),
    body: 'Sorry!',
    ...overrides,
  });

const getLatestComplaint = async ({ customer, order }) =>
  (await customer.listComplaints({ orderId: order.id })).items[0];

const getLatestNotification = async (person) => (await person.listNotifications({})).items[0];

const settleComplaint = ({ number }, ...options) =>
  runOperator(market, 'complaints', 'settle', number, 'Sample decision', ...options);

async function createOrderWithComplaint(overrides = {}) {
  const context = await orderIn(market, 'confirmed');
  return { ...context, complaint: await createComplaint(context, overrides) };
}

describe('opening a complaint', () => {
  test('the baker reads its text and photo', async () => {
    const context = await orderIn(market, 'delivered');
    const imageId = await uploadSmallPhoto(context.customer);
    const { number } = await createComplaint(context, { imageIds: [imageId] });
    expect((await context.baker.listComplaints({ orderId: context.order.id })).items).toMatchObject(
      [
        {
          number,
          status: 'open',
          entries: [{ author: 'customer', body: 'The top tier fell.', photos: [{ id: imageId }] }],
        },
      ],
    );
  });

  test('parallel retries create one complaint', async () => {
    const context = await orderIn(market, 'confirmed');
    const id = randomUUID();
    const results = await Promise.all([1, 2, 3].map(() => createComplaint(context, { id })));
    const expected = await getLatestComplaint(context);
    expect(results).toEqual([expected, expected, expected]);
    expect(expected.entries).toHaveLength(1);
  });

  test('needs a paid order', async () => {
    await expectRefusal(
      createComplaint(await orderIn(market, 'pending_payment')),
      'complaint_needs_payment',
    );
  });

  test('is refused while another is open', async () => {
    await expectRefusal(
      createComplaint(await createOrderWithComplaint()),
      'complaint_already_open',
    );
  });

  test('is limited per order', async () => {
    const context = await orderIn(market, 'confirmed');
    for (let count = 0; count < supportLimits.complaintsPerOrder; count++) {
      await context.customer.resolveComplaint({ id: (await createComplaint(context)).id });
    }
    await expectRefusal(createComplaint(context), 'complaint_limit_reached');
  });

  test('refuses another user’s photo', async () => {
    const context = await orderIn(market, 'confirmed');
    await expectRefusal(
      createComplaint(context, { imageIds: [await uploadSmallPhoto(context.baker)] }),
      'not_found',
    );
  });

  test('refuses the id of another order’s complaint', async () => {
    const { complaint } = await createOrderWithComplaint();
    await expectRefusal(createOrderWithComplaint({ id: complaint.id }), 'not_found');
  });

  test('sends the baker a notification that opens it', async () => {
    const { baker, order } = await createOrderWithComplaint();
    expect(getNotificationPath(await getLatestNotification(baker), 'baker')).toBe(
      `/orders/${order.id}/complaints`,
    );
  });

  test('mails the operator', async () => {
    const { complaint, order } = await createOrderWithComplaint();
    await expect
      .poll(() => mailsTo(market, operatorEmail).map(({ subject }) => subject))
      .toContain(`Complaint ${complaint.number} about order ${order.number}`);
  });
});

describe('an open complaint', () => {
  test('is inaccessible to other users', async () => {
    const { complaint, order } = await createOrderWithComplaint();
    const [customer, baker] = await Promise.all([newCustomer(market), newBaker(market)]);
    await expectRefusal(baker.listComplaints({ orderId: order.id }), 'not_found');
    await expectRefusal(addEntry(baker, complaint), 'not_found');
    await expectRefusal(createComplaint({ customer, order }, { id: complaint.id }), 'not_found');
    await expectRefusal(customer.resolveComplaint({ id: complaint.id }), 'not_found');
  });

  test('stores a retried answer once', async () => {
    const { baker, complaint } = await createOrderWithComplaint();
    const id = randomUUID();
    await addEntry(baker, complaint, { id });
    const { entries } = await addEntry(baker, complaint, { id });
    expect(entries.map(({ author }) => author)).toEqual(['customer', 'baker']);
  });

  test('publishes an answer to the customer', async () => {
    const { customer, baker, complaint } = await createOrderWithComplaint();
    const { hints } = await listenAs(market, customer);
    await addEntry(baker, complaint);
    await expect.poll(() => hints).toContainEqual(['orders']);
    expect((await getLatestNotification(customer)).kind).toBe('complaint_updated');
  });

  test('counts only the refunds made while it is open', async () => {
    const context = await orderIn(market, 'delivered');
    const refundOrder = (amountMinor) =>
      context.baker.refundOrder({ orderId: context.order.id, id: randomUUID(), amountMinor });
    await refundOrder(100_00);
    const { id } = await createComplaint(context);
    await refundOrder(200_00);
    await context.customer.resolveComplaint({ id });
    await refundOrder(400_00);
    expect((await getLatestComplaint(context)).refundedMinor).toBe(200_00);
  });

  test('takes no entry after the customer closes it', async () => {
    const { customer, baker, complaint } = await createOrderWithComplaint();
    await customer.resolveComplaint({ id: complaint.id });
    await expectRefusal(addEntry(baker, complaint), 'complaint_closed');
  });
});

describe('the operator', () => {
  test('lists open complaints oldest first', async () => {
    const older = await createOrderWithComplaint();
    market.clock.advance(DAY);
    const newer = await createOrderWithComplaint();
    const { tables } = await runOperator(market, 'complaints', 'list');
    expect(tables[0].slice(-2)).toMatchObject([
      { number: older.complaint.number, age: '1 d 0 h' },
      { number: newer.complaint.number, age: '0 d 0 h' },
    ]);
  });

  test('reads the chat record with line breaks and direction overrides escaped', async () => {
    const { baker, conversationId, complaint } = await createOrderWithComplaint();
    await baker.sendMessage({
      conversationId,
      id: randomUUID(),
      type: 'text',
      body: 'केक\n\u202Eok',
    });
    const { text } = await runOperator(market, 'complaints', 'show', complaint.number);
    expect(text).toContain('baker [text]: "केक\\n\\u202eok"');
  });

  test('settles without a refund', async () => {
    const context = await createOrderWithComplaint();
    await settleComplaint(context.complaint);
    expect(await getLatestComplaint(context)).toMatchObject({
      status: 'settled',
      refundedMinor: 0,
      entries: [{ author: 'customer' }, { author: 'operator', body: 'Sample decision' }],
    });
  });

  test('notifies both parties of a settlement', async () => {
    const { customer, baker, complaint } = await createOrderWithComplaint();
    await settleComplaint(complaint);
    expect((await getLatestNotification(customer)).kind).toBe('complaint_settled');
    expect((await getLatestNotification(baker)).kind).toBe('complaint_settled');
  });

  test('refunds once when a settlement is repeated', async () => {
    const { customer, order, complaint } = await createOrderWithComplaint();
    await settleComplaint(complaint, '--refund', '₹500');
    await expectRefusal(settleComplaint(complaint, '--refund', '₹500'), 'complaint_closed');
    const { refunds } = await customer.getOrderPayment({ orderId: order.id });
    expect(refunds).toMatchObject([{ amountMinor: 500_00, reason: 'operator' }]);
  });

  test('leaves the complaint open if the refund is too large', async () => {
    const context = await createOrderWithComplaint();
    await expectRefusal(settleComplaint(context.complaint, '--refund', '1601'), 'refund_too_large');
    expect((await getLatestComplaint(context)).status).toBe('open');
  });

  test('has a settlement recorded', async () => {
    const { complaint } = await createOrderWithComplaint();
    await settleComplaint(complaint, '--refund', '500');
    const { tables } = await runOperator(market, 'audit', 1);
    expect(tables[0]).toMatchObject([
      { command: 'complaints settle', subjectId: complaint.id, amount: '₹500' },
    ]);
  });
});

describe('earnings', () => {
  test('are held until the complaint is closed', async () => {
    const context = await createPayableOrder(market);
    const { id } = await createComplaint(context);
    expect((await context.baker.getEarnings()).payableMinor).toBe(0);
    await context.customer.resolveComplaint({ id });
    expect((await context.baker.getEarnings()).payableMinor).toBe(SAMPLE_EARNINGS_MINOR);
  });

  test('of other orders are not held by a complaint about a paid-out order', async () => {
    const paidOut = await createPayableOrder(market);
    const { baker } = paidOut;
    await payBaker(market, baker);
    await orderIn(market, 'delivered', { baker });
    market.clock.advance(8 * DAY);
    await createComplaint(paidOut);
    expect(await baker.getEarnings()).toMatchObject({
      pendingMinor: 0,
      payableMinor: SAMPLE_EARNINGS_MINOR,
    });
  });
});

describe('erasure', () => {
  async function requestErasureDuringComplaint() {
    const context = await orderIn(market, 'delivered');
    const complaint = await createComplaint(context);
    await context.customer.requestDeletion();
    market.clock.advance(31 * DAY);
    await market.sweep();
    return { ...context, complaint };
  }

  test('waits until the complaint is closed', async () => {
    const { customer, complaint } = await requestErasureDuringComplaint();
    expect((await customer.getMe()).name).toBe('Sample Customer');
    await settleComplaint(complaint);
    await market.sweep();
    await expectRefusal(customer.getMe(), 'signed_out');
  });

  test('of the customer deletes the baker’s complaint photos too', async () => {
    const { baker, complaint } = await requestErasureDuringComplaint();
    const { entries } = await addEntry(baker, complaint, {
      imageIds: [await uploadSmallPhoto(baker)],
    });
    await settleComplaint(complaint);
    await market.sweep();
    expect((await fetch(market.url + entries[1].photos[0].url)).status).toBe(404);
  });
});
