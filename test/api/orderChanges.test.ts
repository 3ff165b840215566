import {
  businessDay,
  DELETION_GRACE_PERIOD,
  MAX_PROPOSALS_PER_PARTY,
  type OrderStatus,
} from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { eraseDueAccounts } from '../../server/src/features/privacy/erasure';
import { expectRefusal, listErrorCodes, marketForFile } from '../support/api';
import { orderIn, payOrder, sampleAddress, sampleCake } from '../support/journey';
import { listNotificationsOfKind } from '../support/notifications';
import { createOrderWithProposal, proposeChange } from '../support/orderChanges';
import { createCollectionOrder, markRefunded } from '../support/orders';
import { bandra, newCustomer, newRider, northOf } from '../support/people';

const market = await marketForFile();

const message = 'Happy Anniversary';
const address = {
  building: 'Sample Villa',
  street: 'Sample Lane',
  landmark: '',
  locality: northOf(bandra, 40),
};
const recipient = { recipientName: 'Sample Neighbour', recipientPhone: '+919876505678' };

const createProposal = (values = { message }, status?: OrderStatus) =>
  createOrderWithProposal(market, values, status);

async function createAcceptedChange(values) {
  const context = await createProposal(values);
  const order = await context.baker.resolveOrderChange({ ...context.change, status: 'accepted' });
  return { ...context, order };
}

async function countNotifications(person, kind) {
  return (await listNotificationsOfKind(person, kind)).length;
}

describe('a proposal', () => {
  test('shows old and new values, and leaves the order unchanged', async () => {
    const { baker, order } = await createProposal();
    expect(await baker.getOrder({ id: order.id })).toMatchObject({
      design: { cake: { message: sampleCake.message } },
      changes: [
        { status: 'open', oldValues: { message: sampleCake.message }, newValues: { message } },
      ],
    });
  });

  test('marks the order only in the list of the party who must answer', async () => {
    const { customer, baker } = await createProposal();
    expect((await baker.listOrders({})).items[0].actions).toContain('answer_change');
    expect((await customer.listOrders({})).items[0].actions).toEqual([]);
  });

  test('is stored and notified once when retried', async () => {
    const { customer, baker, change } = await createProposal();
    const order = await customer.proposeOrderChange({ ...change, message });
    expect(order.changes).toHaveLength(1);
    expect(await countNotifications(baker, 'change_proposed')).toBe(1);
  });

  test('is refused when its id is reused with other values', async () => {
    const { customer, change } = await createProposal();
    const request = customer.proposeOrderChange({ ...change, message: 'Edited' });
    await expectRefusal(request, 'change_already_sent');
  });

  test('is refused for one of two parties who propose at once', async () => {
    const { customer, baker, order } = await orderIn(market, 'baking');
    const requests = [customer, baker].map((party) => proposeChange(party, order.id, { message }));
    expect(await listErrorCodes(requests)).toEqual(['change_already_open']);
  });

  test('is refused when it differs only in formatting', async () => {
    const { customer, order } = await orderIn(market, 'confirmed');
    const { recipientName, recipientPhone, ...currentAddress } = sampleAddress;
    const request = proposeChange(customer, order.id, {
      message: ` ${sampleCake.message} `,
      deliveryAt: order.deliveryAt,
      address: currentAddress,
      recipient: { recipientName, recipientPhone: recipientPhone.replace('+91', '0') },
    });
    await expectRefusal(request, 'change_empty');
  });

  test.each(['pending_payment', 'picked_up', 'cancelled'])('is refused in %s', async (status) => {
    const { customer, order } = await orderIn(market, status);
    await expectRefusal(proposeChange(customer, order.id, { message }), 'order_status_conflict');
  });

  test('cannot give a collection order an address', async () => {
    const { customer, order } = await createCollectionOrder(market);
    await expectRefusal(proposeChange(customer, order.id, { address }), 'order_is_collection');
  });

  test('is refused for another customer’s order', async () => {
    const { order } = await orderIn(market, 'confirmed');
    const otherCustomer = await newCustomer(market);
    await expectRefusal(proposeChange(otherCustomer, order.id, { message }), 'not_found');
  });

  test('is refused above the limit per party', async () => {
    const { customer, order } = await orderIn(market, 'confirmed');
    for (let index = 0; index < MAX_PROPOSALS_PER_PARTY; index++) {
      const change = await proposeChange(customer, order.id, { message });
      await customer.resolveOrderChange({ ...change, status: 'withdrawn' });
    }
    await expectRefusal(proposeChange(customer, order.id, { message }), 'change_limit_reached');
  });
});

describe('resolving a proposal', () => {
  test.each([
    ['baker', 'declined', 'customer'],
    ['customer', 'withdrawn', 'baker'],
    ['baker', 'accepted', 'customer'],
  ])('the %s’s repeated "%s" notifies the %s once', async (actor, status, otherParty) => {
    const context = await createProposal();
    const request = { ...context.change, status };
    await Promise.all([1, 2].map(() => context[actor].resolveOrderChange(request)));
    expect(await countNotifications(context[otherParty], `change_${status}`)).toBe(1);
  });

  test('declining leaves the order unchanged', async () => {
    const { baker, change } = await createProposal();
    const order = await baker.resolveOrderChange({ ...change, status: 'declined' });
    expect(order.design.cake.message).toBe(sampleCake.message);
  });

  test('the proposer cannot accept', async () => {
    const { customer, change } = await createProposal();
    await expectRefusal(
      customer.resolveOrderChange({ ...change, status: 'accepted' }),
      'wrong_role',
    );
  });

  test('a withdrawn proposal cannot be accepted', async () => {
    const { customer, baker, change } = await createProposal();
    await customer.resolveOrderChange({ ...change, status: 'withdrawn' });
    await expectRefusal(
      baker.resolveOrderChange({ ...change, status: 'accepted' }),
      'change_not_open',
    );
  });

  test('a proposal cannot be accepted through another order', async () => {
    const { change } = await createProposal();
    const { baker, order } = await orderIn(market, 'confirmed');
    const request = { id: change.id, orderId: order.id, status: 'accepted' };
    await expectRefusal(baker.resolveOrderChange(request), 'not_found');
  });

  test.each([
    ['ready', 'rider', 'picked_up'],
    ['confirmed', 'customer', 'cancelled'],
  ])('accepting in %s is atomic against the %s’s "%s"', async (initialStatus, actor, status) => {
    const context = await createProposal({ message }, initialStatus);
    const { baker, order, change } = context;
    const errorCodes = await listErrorCodes([
      baker.resolveOrderChange({ ...change, status: 'accepted' }),
      context[actor].moveOrder({ id: order.id, status }),
    ]);
    const { changes, design } = await baker.getOrder({ id: order.id });
    expect([
      [[], 'accepted', message],
      [['change_not_open'], 'expired', sampleCake.message],
    ]).toContainEqual([errorCodes, changes[0].status, design.cake.message]);
  });
});

describe('an unanswered proposal', () => {
  test('stays open when baking starts', async () => {
    const { baker, order } = await createProposal();
    const { changes } = await baker.moveOrder({ id: order.id, status: 'baking' });
    expect(changes).toMatchObject([{ status: 'open' }]);
  });

  test('expires at pickup, with a notification to its proposer', async () => {
    const { customer, rider, order } = await createProposal({ address }, 'ready');
    await rider.moveOrder({ id: order.id, status: 'picked_up' });
    expect(await countNotifications(customer, 'change_expired')).toBe(1);
  });

  test('expires on a full refund', async () => {
    const { baker, order } = await createProposal();
    await markRefunded(market, order.id);
    expect((await baker.getOrder({ id: order.id })).changes).toMatchObject([{ status: 'expired' }]);
  });

  test('is hidden from the rider', async () => {
    const { rider, order } = await createProposal({ address });
    expect((await rider.getOrder({ id: order.id })).changes).toEqual([]);
  });
});

describe('an accepted change', () => {
  test('shows its message in every party’s list and in the day’s orders', async () => {
    const { customer, baker, rider, order } = await createAcceptedChange({ message });
    const expected = [{ design: { cake: { message } } }];
    for (const party of [customer, baker, rider]) {
      expect((await party.listOrders({})).items).toMatchObject(expected);
    }
    const { orders } = await baker.listDayOrders({ day: businessDay(order.deliveryAt) });
    expect(orders).toMatchObject(expected);
  });

  test('leaves the chat’s design copy frozen', async () => {
    const { baker, conversationId } = await createAcceptedChange({ message });
    const { design } = await baker.getConversation({ id: conversationId });
    expect(design.cake.message).toBe(sampleCake.message);
  });

  test('can remove the message', async () => {
    const { order } = await createAcceptedChange({ message: '' });
    expect(order.design.cake.message).toBe('');
  });

  test('keeps the price, even for an address beyond the baker’s range', async () => {
    const { order } = await createAcceptedChange({ address });
    expect(order).toMatchObject({ totalMinor: 1600_00, address: { ...sampleAddress, ...address } });
  });

  test('notifies the assigned rider', async () => {
    const { rider } = await createAcceptedChange({ address });
    expect(await countNotifications(rider, 'job_changed')).toBe(1);
  });

  test('hides the new recipient’s phone from the rider of a surprise', async () => {
    const { customer, baker, order } = await orderIn(market, 'pending_payment');
    const rider = await newRider(market, baker);
    await customer.setOrderAddress({ id: order.id, ...sampleAddress, isSurprise: true });
    await payOrder(customer, order.id);
    await baker.assignRider({ orderId: order.id, riderId: rider.id });
    const change = await proposeChange(customer, order.id, { recipient });
    await baker.resolveOrderChange({ ...change, status: 'accepted' });

    const job = await rider.getOrder({ id: order.id });
    expect(job.address.recipientName).toBe(recipient.recipientName);
    expect(JSON.stringify(job)).not.toContain(recipient.recipientPhone);
  });

  test('hides its address and recipient from the baker after cancellation', async () => {
    const { customer, baker, order } = await createAcceptedChange({ address, recipient });
    await customer.moveOrder({ id: order.id, status: 'cancelled' });
    const [{ oldValues, newValues }] = (await baker.getOrder({ id: order.id })).changes;
    expect([oldValues, newValues]).toEqual([{}, {}]);
  });

  test('is in the customer’s data export', async () => {
    const { customer } = await createAcceptedChange({ message, address });
    const { orderChanges } = JSON.parse((await customer.exportMyData()).json);
    expect(orderChanges).toMatchObject([{ newValues: { message, address } }]);
  });
});

test('a proposal for an erased customer’s order is refused', async () => {
  const { customer, baker, order } = await orderIn(market, 'delivered');
  await customer.requestDeletion();
  market.clock.advance(DELETION_GRACE_PERIOD);
  await eraseDueAccounts(market.services);
  expect(await baker.getOrder({ id: order.id })).toMatchObject({ design: null });
  await expectRefusal(proposeChange(baker, order.id, { message }), 'order_status_conflict');
});
