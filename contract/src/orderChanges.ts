import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';
import type { ProblemTable } from './core/refusal';
import type { NoticeTable } from './notifications';
import type { OrderState } from './orderFlow';
import { ChangeValues, Order, type Address, type ChangeField } from './orders';

export const MAX_PROPOSALS_PER_PARTY = 15;

export const orderChangeProblems = {
  change_empty: [400, 'Nothing is different yet. Change at least one detail.'],
  change_time_past: [409, 'That time has passed. A later one is needed.'],
  change_already_open: [409, 'Another change to this order is still waiting for an answer.'],
  change_already_sent: [409, 'An earlier version of this request was sent. Go back to see it.'],
  change_not_open: [409, 'This change is no longer waiting for an answer.'],
  change_limit_reached: [409, 'You can ask for at most {{max}} changes to one order.'],
} as const satisfies ProblemTable;

export const orderChangeNotices = {
  change_proposed: ['orders', '{{name}} asks for a change to order {{order}}'],
  change_accepted: ['orders', '{{name}} accepted your change to order {{order}}'],
  change_declined: ['orders', '{{name}} declined your change to order {{order}}'],
  change_withdrawn: ['orders', '{{name}} withdrew the change to order {{order}}'],
  change_expired: ['orders', 'Order {{order}} left the bakery without the change you asked for'],
  job_changed: ['orders', 'Order {{order}} has changed. Check its details before you set off'],
} as const satisfies NoticeTable;

/** True from payment until the cake leaves the baker. */
export function isChangeable({ status, isOpen }: Pick<OrderState, 'status' | 'isOpen'>): boolean {
  return isOpen && (status === 'confirmed' || status === 'baking' || status === 'ready');
}

/** Splits an order's address into its two changeable fields. Empty for a collection order. */
export function splitAddress(address: Address | null): Pick<ChangeValues, 'address' | 'recipient'> {
  if (!address) return {};
  const { building, street, landmark, locality, recipientName, recipientPhone } = address;
  return {
    address: { building, street, landmark, locality },
    recipient: { recipientName, recipientPhone },
  };
}

export function pickChangeValues(values: ChangeValues, fields: ChangeField[]): ChangeValues {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

const ChangeResolution = type("'accepted' | 'declined' | 'withdrawn'");
export type ChangeResolution = typeof ChangeResolution.infer;

export const orderChangeEndpoints = {
  proposeOrderChange: {
    summary: 'Propose a change to a paid order, idempotently by id. Unchanged fields are ignored',
    method: 'PUT',
    path: '/orders/:orderId/changes/:id',
    access: ['customer', 'baker'],
    input: ChangeValues,
    output: Order,
  },
  resolveOrderChange: {
    summary: 'Accept or decline the other party’s change, or withdraw mine. Idempotent',
    method: 'PUT',
    path: '/orders/:orderId/changes/:id/status',
    access: ['customer', 'baker'],
    input: type({ status: ChangeResolution }),
    output: Order,
  },
} as const satisfies EndpointTable;
