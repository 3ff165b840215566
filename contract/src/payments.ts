import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';
import type { ProblemTable } from './core/refusal';
import type { NoticeTable } from './notifications';
import { Order } from './orders';

export const paymentProblems = {
  payments_unavailable: [503, 'Payments aren’t set up here yet, so orders can’t be placed.'],
} as const satisfies ProblemTable;

export const paymentNotices = {
  refund_started: ['orders', 'A refund of {{amount}} for order {{order}} is on its way'],
} as const satisfies NoticeTable;

export const paymentEndpoints = {
  startPayment: {
    summary: 'Get the address of the page where an order is paid',
    method: 'POST',
    path: '/orders/:orderId/payment',
    access: ['customer'],
    output: type({ url: 'string' }),
  },
  checkPayment: {
    summary: 'Ask the provider whether an order is paid',
    method: 'POST',
    path: '/orders/:orderId/payment/check',
    access: ['customer'],
    output: Order,
  },
} as const satisfies EndpointTable;
