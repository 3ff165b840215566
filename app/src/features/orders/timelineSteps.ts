import {
  orderStatuses,
  type Instant,
  type Order,
  type OrderChange,
  type OrderStatus,
} from '@cake-market/contract';
import { t as changeWords } from './changes/words';
import { getDisplayStatus, type DisplayStatus } from './displayStatus';
import { t } from './words';

export interface TimelineStep {
  key: string;
  label: string;
  /** Null for a future step. */
  at: Instant | null;
  /** A cancellation, a refund, or a change that was not accepted. */
  isAborted: boolean;
  change?: OrderChange;
}

function getRemainingStatuses({ status, isOpen, isCollection }: Order): OrderStatus[] {
  if (!isOpen) return [];
  const excluded: OrderStatus[] = isCollection ? ['cancelled', 'picked_up'] : ['cancelled'];
  return orderStatuses
    .slice(orderStatuses.indexOf(status) + 1)
    .filter((next) => !excluded.includes(next));
}

function toStatusStep(status: DisplayStatus, at: Instant | null): TimelineStep {
  const isAborted = status === 'cancelled' || status === 'refunded';
  return { key: status, label: t(`timeline.${status}`), at, isAborted };
}

function toChangeStep(change: OrderChange): TimelineStep {
  return {
    key: change.id,
    label: changeWords(`timeline.${change.status}`),
    at: change.resolvedAt,
    isAborted: change.status !== 'accepted',
    change,
  };
}

function getStatusSteps(order: Order): TimelineStep[] {
  const { isCollection } = order;
  const toStep = (status: OrderStatus, at: Instant | null): TimelineStep =>
    toStatusStep(getDisplayStatus({ status, isCollection, refunded: false }), at);
  const pastSteps = order.history.map(({ status, at }) => toStep(status, at));
  const isClosedByRefund = getDisplayStatus(order) === 'refunded' && order.status !== 'delivered';
  if (isClosedByRefund) return [...pastSteps, toStatusStep('refunded', order.closedAt)];
  return [...pastSteps, ...getRemainingStatuses(order).map((status) => toStep(status, null))];
}

/** Past statuses and resolved changes in chronological order, then the remaining statuses. */
export function getTimelineSteps(order: Order): TimelineStep[] {
  const statusSteps = getStatusSteps(order);
  const pastSteps = [...statusSteps, ...order.changes.map(toChangeStep)]
    .filter((step): step is TimelineStep & { at: Instant } => step.at !== null)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return [...pastSteps, ...statusSteps.filter((step) => step.at === null)];
}
