import { DailyCapacityInput, parse } from '@cake-market/contract';
import { expect, test } from 'vitest';

test.each([
  [' 4 ', 4],
  ['4 cakes', 4],
  ['४', 4],
  ['', null],
])('the capacity input "%s" parses to %s', (input, expected) => {
  expect(parse(DailyCapacityInput, input)).toBe(expected);
});

test.each(['0', '2.5', '-1', '201', '3-4'])('the capacity input "%s" is refused', (input) => {
  expect(parse(DailyCapacityInput, input)).toMatchObject({
    fields: { '': { code: 'capacity_invalid' } },
  });
});
