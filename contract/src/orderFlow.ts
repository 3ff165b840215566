import { roles } from './core/endpoint';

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

export const orderActions = ['pay', 'assign', 'refund', 'review', 'ask_again'] as const;
export type OrderAction = (typeof orderActions)[number];

export interface OrderFacts {
  status: OrderStatus;
  /** Not delivered, cancelled or fully refunded. */
  isOpen: boolean;
  bakerHasRider: boolean;
}

interface Transition {
  from: OrderStatus;
  to: OrderStatus;
  by: Actor[];
  when?: (order: OrderFacts) => boolean;
}

export const orderTransitions: readonly Transition[] = [
  { from: 'pending_payment', to: 'confirmed', by: ['system'] },
  { from: 'pending_payment', to: 'cancelled', by: ['customer', 'system'] },
  { from: 'confirmed', to: 'baking', by: ['baker'] },
  { from: 'confirmed', to: 'cancelled', by: ['customer', 'baker'] },
  { from: 'baking', to: 'ready', by: ['baker'] },
  { from: 'ready', to: 'picked_up', by: ['delivery'] },
  { from: 'ready', to: 'delivered', by: ['baker'], when: (order) => !order.bakerHasRider },
  { from: 'ready', to: 'delivered', by: ['operator'] },
  { from: 'picked_up', to: 'delivered', by: ['delivery', 'operator'] },
];

export function allowedMoves(order: OrderFacts, actor: Actor): OrderStatus[] {
  if (!order.isOpen) return [];
  return orderTransitions
    .filter(
      ({ from, by, when }) =>
        from === order.status && by.includes(actor) && (when?.(order) ?? true),
    )
    .map(({ to }) => to);
}
