import { expect, test } from 'vitest';
import { expectRefusal, marketForFile } from '../support/api';
import { openQuote, orderIn, sampleAddress, type Given } from '../support/journey';
import { createCollectionOrder } from '../support/orders';
import { bandra, newBaker, newCustomer, northOf } from '../support/people';

const market = await marketForFile();

/** An unpaid order from a baker who delivers within 5 km. */
async function createUnpaidOrder(given: Given = {}) {
  const baker = await newBaker(market, { radiusKm: 5 });
  const { customer, quote } = await openQuote(market, { ...given, baker });
  const { id } = await customer.acceptQuote({ id: quote.id });
  return {
    setAddress: (changes = {}) => customer.setOrderAddress({ id, ...sampleAddress, ...changes }),
  };
}

test('an address inside the radius is stored with its phone in E.164', async () => {
  const { setAddress } = await createUnpaidOrder();
  const locality = northOf(bandra, 4.9);
  const { address } = await setAddress({ locality, recipientPhone: '098765-01234' });
  expect(address).toEqual({ ...sampleAddress, locality });
});

test('an address outside the radius is rejected with its distance', async () => {
  const { setAddress } = await createUnpaidOrder();
  await expect(setAddress({ locality: northOf(bandra, 11.99) })).rejects.toMatchObject({
    code: 'address_out_of_range',
    params: { distance: 12, radius: 5 },
  });
});

test('an address within 5 km of the quoted locality is accepted', async () => {
  const { setAddress } = await createUnpaidOrder({ terms: { locality: northOf(bandra, 20) } });
  const locality = northOf(bandra, 24.9);
  expect((await setAddress({ locality })).address.locality).toEqual(locality);
});

test('an address over 5 km from the quoted locality is rejected', async () => {
  const { setAddress } = await createUnpaidOrder({ terms: { locality: northOf(bandra, 20) } });
  await expectRefusal(setAddress({ locality: northOf(bandra, 25.1) }), 'address_out_of_range');
});

test('a collection order takes no address', async () => {
  const { customer, order } = await createCollectionOrder(market);
  const request = customer.setOrderAddress({ id: order.id, ...sampleAddress });
  await expectRefusal(request, 'order_is_collection');
});

test('the address cannot change after payment', async () => {
  const { customer, order } = await orderIn(market, 'confirmed');
  const request = customer.setOrderAddress({
    id: order.id,
    ...sampleAddress,
    street: 'Other Road',
  });
  await expectRefusal(request, 'order_status_conflict');
});

test('each address is remembered once, most recent first', async () => {
  const customer = await newCustomer(market);
  for (const changes of [{}, { street: 'Other Road' }, { isSurprise: true }]) {
    const { setAddress } = await createUnpaidOrder({ customer });
    await setAddress(changes);
  }
  expect((await customer.listAddresses()).items).toEqual([
    sampleAddress,
    { ...sampleAddress, street: 'Other Road' },
  ]);
});
