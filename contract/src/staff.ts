import { type } from 'arktype';
import { Party } from './accounts';
import type { EndpointTable } from './core/endpoint';
import { Id, text } from './core/fields';
import type { ProblemTable } from './core/refusal';
import { Instant } from './core/time';
import type { NoticeTable } from './notifications';
import { Order } from './orders';

export const staffProblems = {
  link_code_wrong: [400, 'That code is wrong or has expired. Ask the baker for a new one.'],
} as const satisfies ProblemTable;

export const staffNotices = {
  rider_joined: ['orders', '{{name}} joined you as a rider'],
} as const satisfies NoticeTable;

export const staffEndpoints = {
  createLinkCode: {
    summary: 'Make a code for riders to join with, replacing the last one',
    method: 'POST',
    path: '/link-code',
    access: ['baker'],
    output: type({ code: 'string', expiresAt: Instant }),
  },
  joinBaker: {
    summary: 'Join a baker with her code',
    method: 'POST',
    path: '/links',
    access: ['delivery'],
    input: type({ code: text({ min: 1, max: 20 }) }),
    output: Party,
  },
  assignRider: {
    summary: 'Give an order to a linked rider, or to nobody',
    method: 'PUT',
    path: '/orders/:orderId/rider',
    access: ['baker'],
    input: type({ riderId: Id.or('null') }),
    output: Order,
  },
} as const satisfies EndpointTable;
