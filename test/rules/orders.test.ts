import {
  actors,
  calculateCommission,
  getAllowedTransitions,
  orderStatuses,
  type OrderState,
} from '@cake-market/contract';
import { expect, test } from 'vitest';

function listTransitions(overrides: Partial<OrderState> = {}) {
  const state = { isOpen: true, isCollection: false, bakerHasRider: true, ...overrides };
  return orderStatuses.flatMap((status) =>
    actors.flatMap((actor) =>
      getAllowedTransitions({ ...state, status }, actor).map((to) => `${status} > ${to}: ${actor}`),
    ),
  );
}

test('an open delivery order has exactly the specified transitions', () => {
  expect(listTransitions()).toEqual([
    'pending_payment > cancelled: customer',
    'pending_payment > confirmed: system',
    'pending_payment > cancelled: system',
    'confirmed > cancelled: customer',
    'confirmed > baking: baker',
    'confirmed > cancelled: baker',
    'baking > ready: baker',
    'ready > picked_up: delivery',
    'ready > delivered: operator',
    'picked_up > delivered: delivery',
    'picked_up > delivered: operator',
  ]);
});

test.each([{ bakerHasRider: false }, { isCollection: true }])(
  'the baker may deliver a ready order when %o',
  (overrides) => {
    expect(listTransitions(overrides)).toContain('ready > delivered: baker');
  },
);

test('a closed order has no transitions', () => {
  expect(listTransitions({ isOpen: false })).toEqual([]);
});

test.each([
  [1500_00, 10, 150_00],
  [1099_10, 12.5, 137_39],
  [1500_00, 0, 0],
  [1500_00, 100, 1500_00],
  [15_00, 2.3, 35],
])('the commission on %i paise at %d percent is %i paise', (priceMinor, percent, expected) => {
  expect(calculateCommission(priceMinor, percent)).toBe(expected);
});
