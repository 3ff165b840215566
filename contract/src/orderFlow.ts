import { roles } from './core/endpoint';

import { HOUR } from './core/time';

/** How long after delivering a rider keeps the job's addresses and phones. */
export const RIDER_GRACE_PERIOD = HOUR;

export const orderStatuses = [
  'pending_payment',
  'confirmed',
  'baking',
  'ready',
  'picked_up',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const actors = [...roles, 'system', 'operator'] as const;
export type Actor = (typeof actors)[number];

export const orderActions = [
  'pay',
  'assign',
  'refund',
  'review',
  'request_quote',
  'add_photo',
  'propose_change',
  'answer_change',
] as const;
export type OrderAction = (typeof orderActions)[number];

export interface OrderState {
  status: OrderStatus;
  /** Not delivered, cancelled or fully refunded. */
  isOpen: boolean;
  isCollection: boolean;
  /** The baker has a linked rider who is not marked away and can take this order. */
  bakerHasRider: boolean;
}

interface Transition {
  from: OrderStatus;
  to: OrderStatus;
  actors: Actor[];
  guard?: (order: OrderState) => boolean;
}

const orderTransitions: readonly Transition[] = [
  { from: 'pending_payment', to: 'confirmed', actors: ['system'] },
  { from: 'pending_payment', to: 'cancelled', actors: ['customer', 'system'] },
  { from: 'confirmed', to: 'baking', actors: ['baker'] },
  { from: 'confirmed', to: 'cancelled', actors: ['customer', 'baker'] },
  { from: 'baking', to: 'ready', actors: ['baker'] },
  { from: 'ready', to: 'picked_up', actors: ['delivery'] },
  {
    from: 'ready',
    to: 'delivered',
    actors: ['baker'],
    guard: (order) => order.isCollection || !order.bakerHasRider,
  },
  { from: 'ready', to: 'delivered', actors: ['operator'] },
  { from: 'picked_up', to: 'delivered', actors: ['delivery', 'operator'] },
];

/** Returns the target statuses that `actor` may request for `order`. */
export function getAllowedTransitions(order: OrderState, actor: Actor): OrderStatus[] {
  if (!order.isOpen) return [];
  return orderTransitions
    .filter((transition) => transition.from === order.status && transition.actors.includes(actor))
    .filter((transition) => transition.guard?.(order) ?? true)
    .map((transition) => transition.to);
}

/** False for `cancelled` too, since a cancellation refunds any payment. */
export function isPaidStatus(status: OrderStatus): boolean {
  return status !== 'pending_payment' && status !== 'cancelled';
}
