import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';
import { Id } from './core/fields';
import { feeRange, paise, priceRange, rupees, type AmountRange } from './core/money';
import type { ProblemTable } from './core/refusal';
import { Instant } from './core/time';
import type { NoticeTable } from './notifications';
import { Order } from './orders';

/** Payment providers reject a refund below ₹1. */
export const MIN_REFUND_MINOR = 100;
const refundRange: AmountRange = {
  min: MIN_REFUND_MINOR,
  max: priceRange.max + feeRange.max,
};

/** Days after its delivery window until an order that never left the baker is refunded. */
export const OVERDUE_REFUND_DAYS = 7;

export function sumAmounts(items: readonly { amountMinor: number }[]): number {
  return items.reduce((totalMinor, item) => totalMinor + item.amountMinor, 0);
}

/** The app route that a customer returns to from the provider's payment page. */
export function getPaymentReturnPath(orderId: string): string {
  return `checkout/${orderId}?from=payment`;
}

/** The scheme must match `scheme` in the Expo config. */
export function getPaymentReturnDeepLink(orderId: string): string {
  return `cakemarket://${getPaymentReturnPath(orderId)}`;
}

export const paymentProblems = {
  payments_unavailable: [503, 'Payments aren’t set up here yet, so orders can’t be placed.'],
  payment_provider_failed: [502, 'The payment page didn’t open. Please try again.'],
  payment_deadline_passed: [409, 'The time to pay has run out. Ask the baker for a fresh quote.'],
  address_required: [409, 'Add the delivery address before you pay.'],
  webhook_signature_invalid: [400, 'The webhook signature does not match the request body.'],
  nothing_to_refund: [409, 'There is nothing to refund on this order.'],
  refund_too_large: [409, 'At most {{max}} is left to refund.'],
  refund_remainder_too_small: [
    409,
    'That would leave less than ₹1. Refund all {{max}}, or a smaller amount.',
  ],
  refund_id_conflict: [409, 'This refund was already made, with another amount.'],
  refund_in_progress: [409, 'The payment provider is still working on this refund.'],
  refund_already_completed: [409, 'This refund is already paid.'],
  chargeback_too_large: [409, 'At most {{max}} of this order can be charged back.'],
  chargeback_payment_required: [400, 'Give the id of the disputed payment: one of {{refs}}.'],
  payment_reference_used: [409, 'This reference is already recorded for something else.'],
} as const satisfies ProblemTable;

export const paymentNotices = {
  refund_started: ['orders', 'A refund of {{amount}} for order {{order}} is on its way'],
  refund_completed: ['orders', '{{amount}} for order {{order}} was refunded'],
  payment_unapplied: [
    'orders',
    'Your payment of {{amount}} couldn’t be used for order {{order}}, so we are refunding it',
  ],
  refund_deducted: ['orders', 'The customer of order {{order}} is being refunded {{amount}}'],
  chargeback_deducted: ['orders', 'The customer’s bank took back {{amount}} for order {{order}}'],
} as const satisfies NoticeTable;

export const Refund = type({
  id: Id,
  amountMinor: 'number.integer',
  /** `unapplied_payment` is a late, duplicate or wrong-amount payment. */
  reason: "'cancellation' | 'unapplied_payment' | 'overdue' | 'baker' | 'operator'",
  /** `delayed` is pending after at least one failed attempt. */
  status: "'pending' | 'delayed' | 'completed'",
  createdAt: Instant,
  completedAt: Instant.or('null'),
});
export type Refund = typeof Refund.infer;

/** Parses the amount that a baker types in rupees. */
export const RefundForm = type({ amountMinor: rupees(refundRange) });

export const OrderPayment = type({
  /** The capture that paid for the order. `ref` is the provider's id for it. */
  capture: type({ ref: 'string', createdAt: Instant, refundableMinor: 'number.integer' }).or(
    'null',
  ),
  refunds: Refund.array(),
  chargebackMinor: 'number.integer',
  /** Net of commission, refunds and chargebacks. Null for the customer. */
  bakerEarningsMinor: 'number.integer | null',
  /** The number when the order was created. Null if she had none, or is erased. */
  bakerFssaiNumber: 'string | null',
});
export type OrderPayment = typeof OrderPayment.infer;

export const paymentEndpoints = {
  startPayment: {
    summary: 'Get the URL of the provider’s payment page for an order',
    method: 'POST',
    path: '/orders/:orderId/payment',
    access: ['customer'],
    output: type({ url: 'string' }),
  },
  checkPayment: {
    summary: 'Verify an order’s payment attempts with the provider',
    method: 'POST',
    path: '/orders/:orderId/payment/check',
    access: ['customer'],
    output: Order,
  },
  getOrderPayment: {
    summary: 'Get an order’s payment and refunds',
    method: 'GET',
    path: '/orders/:orderId/payment',
    access: ['customer', 'baker'],
    output: OrderPayment,
  },
  refundOrder: {
    summary: 'Refund part or all of an order. Repeating the request with the same id refunds once',
    method: 'PUT',
    path: '/orders/:orderId/refunds/:id',
    access: ['baker'],
    input: type({ amountMinor: paise(refundRange) }),
    output: OrderPayment,
  },
} as const satisfies EndpointTable;
