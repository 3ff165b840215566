import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';
import { Id } from './core/fields';
import { feeRange, paise, priceRange } from './core/money';
import type { ProblemTable } from './core/refusal';
import { HOUR, Instant, later, WindowStart, type Moment } from './core/time';
import type { NoticeTable } from './notifications';
import { Order } from './orders';
import { Place } from './places';

export const MIN_NOTICE = 24 * HOUR;
const QUOTE_LIFETIME = 48 * HOUR;
const TIME_TO_BAKE = 12 * HOUR;

export function quoteDeadline(sentAt: Moment, deliveryAt: Moment): Date {
  const byAge = later(sentAt, QUOTE_LIFETIME);
  const byWindow = later(deliveryAt, -TIME_TO_BAKE);
  return byAge < byWindow ? byAge : byWindow;
}

export const quoteProblems = {
  delivery_too_soon: [400, 'Delivery must be at least 24 hours from now.'],
  quote_expired: [409, 'This quote has expired. Ask the baker for a fresh one.'],
} as const satisfies ProblemTable;

export const quoteNotices = {
  quote_received: ['quotes', '{{name}} sent you a quote for {{amount}}'],
} as const satisfies NoticeTable;

export const Quote = type({
  id: Id,
  conversationId: Id,
  designCopyId: Id.or('null'),
  priceMinor: 'number.integer',
  deliveryFeeMinor: 'number.integer',
  totalMinor: 'number.integer',
  currency: "'INR'",
  deliveryAt: Instant,
  /** Where the customer said the cake is wanted. */
  locality: Place.or('null'),
  status: "'open' | 'accepted' | 'declined' | 'expired'",
  expiresAt: Instant,
  orderId: Id.or('null'),
});
export type Quote = typeof Quote.infer;

export const quoteEndpoints = {
  sendQuote: {
    summary: 'Quote for a shared design, which expires the open quote',
    method: 'PUT',
    path: '/conversations/:conversationId/quotes/:id',
    access: ['baker'],
    input: type({
      designCopyId: Id,
      priceMinor: paise(priceRange),
      deliveryFeeMinor: paise(feeRange),
      deliveryAt: WindowStart,
    }),
    output: Quote,
  },
  acceptQuote: {
    summary: 'Accept a quote, which makes the order. Accepting again gives the same order',
    method: 'POST',
    path: '/quotes/:id/acceptance',
    access: ['customer'],
    input: type({ dropUnpaidOrder: 'boolean = false' }),
    output: Order,
  },
  declineQuote: {
    summary: 'Decline a quote',
    method: 'POST',
    path: '/quotes/:id/decline',
    access: ['customer'],
    output: Quote,
  },
} as const satisfies EndpointTable;
