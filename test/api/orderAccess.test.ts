import { MINUTE } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { transitionOrder } from '../../server/src/features/orders/lifecycle';
import { lockOrder } from '../../server/src/features/orders/orderRows';
import { expectRefusal, marketForFile } from '../support/api';
import { orderIn, payOrder, sampleAddress } from '../support/journey';
import { createCollectionOrder, markRefunded } from '../support/orders';
import { bandra, newBaker, newCustomer, newRider } from '../support/people';
import { uploadSamplePhoto } from '../support/pictures';
import { createJob } from '../support/staff';

const market = await marketForFile();

const PROFILE_PHONE = '+919876543210';
const pickup = { address: '12 Sample Lane', lat: bandra.lat, lon: bandra.lon };
const noContactDetails = { address: null, pickup: null, bakerPhone: null, customerPhone: null };

test('only participants can read an order', async () => {
  const { baker, order } = await createJob(market, 'confirmed');
  const others = [await newCustomer(market), await newBaker(market), await newRider(market, baker)];
  for (const other of others) await expectRefusal(other.getOrder({ id: order.id }), 'not_found');
});

describe('the customer', () => {
  test.each([
    ['pending_payment', null],
    ['confirmed', PROFILE_PHONE],
    ['cancelled', null],
  ] as const)('in %s gets %s as the baker phone', async (status, expected) => {
    expect((await orderIn(market, status)).order.bakerPhone).toBe(expected);
  });

  test('never sees the pickup address of a delivery order', async () => {
    expect((await orderIn(market, 'ready')).order.pickup).toBeNull();
  });

  test('sees the pickup address of a collection order from baking on', async () => {
    const { customer, baker, order } = await createCollectionOrder(market);
    expect(order.pickup).toBeNull();
    await baker.moveOrder({ id: order.id, status: 'baking' });
    expect((await customer.getOrder({ id: order.id })).pickup).toEqual(pickup);
  });

  test('does not see the commission', async () => {
    expect((await orderIn(market, 'confirmed')).order.commissionMinor).toBeNull();
  });
});

describe('the baker', () => {
  test('sees only the name and locality before payment', async () => {
    const { baker, order } = await orderIn(market, 'pending_payment');
    expect(await baker.getOrder({ id: order.id })).toMatchObject({
      customer: { name: 'Sample Customer' },
      localityName: bandra.name,
      address: null,
      customerPhone: null,
    });
  });

  test('sees the address and phone after payment', async () => {
    const { baker, order } = await orderIn(market, 'confirmed');
    expect(await baker.getOrder({ id: order.id })).toMatchObject({
      address: sampleAddress,
      customerPhone: PROFILE_PHONE,
    });
  });

  test('does not see the address of an order cancelled before payment', async () => {
    const { customer, baker, order } = await orderIn(market, 'pending_payment');
    await customer.moveOrder({ id: order.id, status: 'cancelled' });
    expect((await baker.getOrder({ id: order.id })).address).toBeNull();
  });
});

describe('the assigned rider', () => {
  test('sees both addresses and the baker phone', async () => {
    const { rider, order } = await createJob(market, 'confirmed');
    expect(await rider.getOrder({ id: order.id })).toMatchObject({
      address: sampleAddress,
      pickup,
      bakerPhone: PROFILE_PHONE,
      customerPhone: null,
    });
  });

  test('sees no amounts, chat or design notes', async () => {
    const { rider, order } = await createJob(market, 'ready', { cake: { notes: 'Private' } });
    const summary = { totalMinor: null, design: { cake: { notes: '' } } };
    expect((await rider.listOrders({})).items).toMatchObject([summary]);
    expect(await rider.getOrder({ id: order.id })).toMatchObject({
      ...summary,
      priceMinor: null,
      deliveryFeeMinor: null,
      commissionMinor: null,
      conversationId: null,
      quoteId: null,
    });
  });

  test('sees no reference photos', async () => {
    const customer = await newCustomer(market);
    const image = await uploadSamplePhoto(customer);
    const cake = { referencePhotoIds: [image.id] };
    const { rider, order } = await createJob(market, 'confirmed', { customer, cake });
    expect(order.design.referencePhotos).toHaveLength(1);
    expect((await rider.getOrder({ id: order.id })).design.referencePhotos).toEqual([]);
  });

  test('loses the contact details one hour after delivering', async () => {
    const { rider, order } = await orderIn(market, 'delivered');
    market.clock.advance(58 * MINUTE);
    expect((await rider.getOrder({ id: order.id })).address).toEqual(sampleAddress);
    market.clock.advance(2 * MINUTE);
    expect(await rider.getOrder({ id: order.id })).toMatchObject(noContactDetails);
  });

  test('loses the contact details on cancellation', async () => {
    const { rider, order } = await createJob(market, 'cancelled');
    expect(await rider.getOrder({ id: order.id })).toMatchObject(noContactDetails);
  });

  test('loses the contact details on a full refund', async () => {
    const { rider, order } = await orderIn(market, 'picked_up');
    await markRefunded(market, order.id);
    expect(await rider.getOrder({ id: order.id })).toMatchObject(noContactDetails);
  });

  test('loses the contact details when the operator completes the delivery', async () => {
    const { rider, order } = await orderIn(market, 'picked_up');
    await market.services.transact(async (tx) =>
      transitionOrder(tx, await lockOrder(tx, order.id), {
        status: 'delivered',
        actor: 'operator',
      }),
    );
    expect(await rider.getOrder({ id: order.id })).toMatchObject(noContactDetails);
  });

  test('loses all access on reassignment', async () => {
    const { baker, rider, order } = await createJob(market, 'ready');
    await baker.assignRider({ orderId: order.id, riderId: (await newRider(market, baker)).id });
    await expectRefusal(rider.moveOrder({ id: order.id, status: 'picked_up' }), 'not_found');
    await expectRefusal(rider.getOrder({ id: order.id }), 'not_found');
    expect((await rider.listOrders({})).items).toEqual([]);
  });

  test('gets the phone of the buyer, not the recipient, for a surprise', async () => {
    const { customer, baker, rider, order } = await createJob(market, 'pending_payment');
    await customer.setOrderAddress({ id: order.id, ...sampleAddress, isSurprise: true });
    await payOrder(customer, order.id);
    await baker.assignRider({ orderId: order.id, riderId: rider.id });
    const job = await rider.getOrder({ id: order.id });
    expect(job.address).toMatchObject({ isSurprise: true, recipientPhone: PROFILE_PHONE });
    expect(JSON.stringify(job)).not.toContain(sampleAddress.recipientPhone);
  });
});

describe('photos', () => {
  async function addPhoto(person, orderId) {
    const image = await uploadSamplePhoto(person);
    await person.setOrderPhoto({ id: orderId, imageId: image.id });
    return image;
  }

  test('the customer can open the photo that the baker adds at ready', async () => {
    const { customer, baker, order } = await orderIn(market, 'ready');
    await addPhoto(baker, order.id);
    const { readyPhoto } = await customer.getOrder({ id: order.id });
    expect((await fetch(market.url + readyPhoto.url)).status).toBe(200);
  });

  test('the customer sees the photo that the rider adds after delivering', async () => {
    const { customer, rider, order } = await orderIn(market, 'delivered');
    const image = await addPhoto(rider, order.id);
    expect((await customer.getOrder({ id: order.id })).deliveryPhoto.id).toBe(image.id);
  });

  test('a replaced photo is deleted', async () => {
    const { baker, order } = await orderIn(market, 'ready');
    const replaced = await addPhoto(baker, order.id);
    await addPhoto(baker, order.id);
    await market.sweep();
    expect((await fetch(market.url + replaced.url)).status).toBe(404);
  });

  test('the baker cannot add a photo before ready', async () => {
    const { baker, order } = await orderIn(market, 'baking');
    await expectRefusal(addPhoto(baker, order.id), 'order_status_conflict');
  });

  test('an image of another user is rejected', async () => {
    const { customer, baker, order } = await orderIn(market, 'ready');
    const image = await uploadSamplePhoto(customer);
    await expectRefusal(baker.setOrderPhoto({ id: order.id, imageId: image.id }), 'not_found');
  });
});
