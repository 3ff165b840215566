import type { OrderStatus, OrderSummary } from '@cake-market/contract';

/** An order's status as users see it, which distinguishes a collection and a full refund. */
export type DisplayStatus = OrderStatus | 'collected' | 'refunded';

export type StatusFields = Pick<OrderSummary, 'status' | 'refunded' | 'isCollection'>;

export function getDisplayStatus({ status, refunded, isCollection }: StatusFields): DisplayStatus {
  if (refunded && status !== 'cancelled') return 'refunded';
  return status === 'delivered' && isCollection ? 'collected' : status;
}
