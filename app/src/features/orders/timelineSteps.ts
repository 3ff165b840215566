import { orderStatuses, type Instant, type Order, type OrderStatus } from '@cake-market/contract';
import { getDisplayStatus, type DisplayStatus } from './displayStatus';

export interface TimelineStep {
  status: DisplayStatus;
  /** Null for a future step. */
  at: Instant | null;
}

function getRemainingStatuses({ status, isOpen, isCollection }: Order): OrderStatus[] {
  if (!isOpen) return [];
  const excluded: OrderStatus[] = isCollection ? ['cancelled', 'picked_up'] : ['cancelled'];
  return orderStatuses
    .slice(orderStatuses.indexOf(status) + 1)
    .filter((next) => !excluded.includes(next));
}

export function getTimelineSteps(order: Order): TimelineStep[] {
  const toStep = (status: OrderStatus, at: Instant | null): TimelineStep => ({
    status: getDisplayStatus({ status, isCollection: order.isCollection, refunded: false }),
    at,
  });
  const pastSteps = order.history.map(({ status, at }) => toStep(status, at));
  const isClosedByRefund = getDisplayStatus(order) === 'refunded' && order.status !== 'delivered';
  if (isClosedByRefund) return [...pastSteps, { status: 'refunded', at: order.closedAt }];
  return [...pastSteps, ...getRemainingStatuses(order).map((status) => toStep(status, null))];
}
