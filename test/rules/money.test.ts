import { formatRupees, parse, parseRupees, priceRange, rupees } from '@cake-market/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['1500', 150000],
  ['1,500', 150000],
  ['₹1,50,000', 15000000],
  ['150,000', 15000000],
  ['Rs. 1500/-', 150000],
  [' rs 1500 only ', 150000],
  ['1500 Rs', 150000],
  ['१५००', 150000],
  ['1099.10', 109910],
  ['₹1,099.1', 109910],
  ['0', 0],
])('%j is %i paise', (typed, paise) => {
  expect(parseRupees(typed)).toBe(paise);
});

test.each([
  ['15,00', 'amount_comma'],
  ['1,5', 'amount_comma'],
  ['1.500', 'amount_decimals'],
  ['1e3', 'amount_unreadable'],
  ['1500-2000', 'amount_unreadable'],
  ['.', 'amount_unreadable'],
  ['-50', 'amount_negative'],
  ['₹ -50', 'amount_negative'],
  ['  ', 'required'],
])('%j is refused as %s', (typed, code) => {
  expect(parseRupees(typed)).toMatchObject({ code });
});

test('a price is from ₹1 to ₹5,00,000', () => {
  const price = rupees(priceRange);
  expect([parse(price, '1'), parse(price, '5,00,000')]).toEqual([100, 50000000]);
  for (const typed of ['0.99', '500000.01']) {
    expect(parse(price, typed)).toMatchObject({
      fields: { '': { code: 'amount_out_of_range', params: { min: '₹1', max: '₹5,00,000' } } },
    });
  }
});

test('whatever the app prints, it reads back to the paisa', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e9 }), (paise) => {
      expect(parseRupees(formatRupees(paise))).toBe(paise);
    }),
  );
});
