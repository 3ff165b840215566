import fc from 'fast-check';
import { expect, test } from 'vitest';
import { marketForFile } from '../support/api';
import { sharedDesign } from '../support/journey';
import { bandra, newBaker, newCustomer } from '../support/people';

const market = await marketForFile();

const character = fc.tuple(
  fc.integer({ min: 0x4e00, max: 0x9fa5 }),
  fc.array(fc.integer({ min: 0x1dc0, max: 0x1df5 }), { minLength: 15, maxLength: 15 }),
);

/** 80 letters with 15 random combining marks each: too large for a btree index, even compressed. */
const longName = fc
  .sample(fc.noBias(character), { numRuns: 80, seed: 1 })
  .map(([letter, marks]) => String.fromCodePoint(letter, ...marks))
  .join('');

test('a baker with the longest valid name is found by it', async () => {
  const baker = await newBaker(market, { businessName: longName });
  const customer = await newCustomer(market);
  const { items } = await customer.searchBakers({ ...bandra, businessName: longName.slice(0, 32) });
  expect(items).toMatchObject([{ id: baker.id }]);
});

test('a customer with the longest valid name is found in the inbox', async () => {
  const baker = await newBaker(market);
  const customer = await newCustomer(market, longName);
  const { conversationId } = await sharedDesign(market, { customer, baker });
  const { items } = await baker.listConversations({ q: longName.slice(0, 32) });
  expect(items).toMatchObject([{ id: conversationId }]);
});
