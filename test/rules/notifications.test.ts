import { getNotificationPath } from '@cake-market/contract';
import { expect, test } from 'vitest';

test.each([
  ['order_ready', 'customer', '/orders/order-id'],
  ['order_ready', 'delivery', '/jobs/order-id'],
  ['job_unassigned', 'delivery', '/jobs'],
  ['payout_paid', 'baker', '/account/earnings'],
] as const)('%s opens, for the %s role, %s', (kind, role, expected) => {
  expect(getNotificationPath({ kind, orderId: 'order-id', conversationId: null }, role)).toBe(
    expected,
  );
});
