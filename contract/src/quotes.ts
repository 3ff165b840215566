import { type } from 'arktype';
import { Baker } from './bakers';
import { Conversation } from './chat';
import type { EndpointTable } from './core/endpoint';
import { Id, text, typedField } from './core/fields';
import { feeRange, paise, priceRange } from './core/money';
import { Refusal, type ProblemTable } from './core/refusal';
import { HOUR, Instant, later, WindowStart, type Moment } from './core/time';
import { toLatinDigits } from './core/unicode';
import { DesignCopy } from './designs';
import { FoodSafety } from './foodSafety';
import type { NoticeTable } from './notifications';
import { Order } from './orders';
import { Place } from './places';

export const MIN_QUOTE_LEAD_TIME = 24 * HOUR;
const MIN_ACCEPTANCE_LEAD_TIME = 12 * HOUR;
const QUOTE_TTL = 48 * HOUR;

export const MAX_BAKERS_PER_REQUEST = 3;
/** Repeated requests can reach more bakers than one request does. */
export const MAX_COMPARED_REQUESTS = 12;

export const quoteLimits = { description: 500, reason: 300 };
const weightRangeKg = { min: 0.1, max: 100 };

export function isQuotableWindow(deliveryAt: Moment, now: Moment): boolean {
  return new Date(deliveryAt) >= later(now, MIN_QUOTE_LEAD_TIME);
}

export function calculateQuoteDeadline(sentAt: Moment, deliveryAt: Moment): Date {
  const byAge = later(sentAt, QUOTE_TTL);
  const byWindow = later(deliveryAt, -MIN_ACCEPTANCE_LEAD_TIME);
  return byAge < byWindow ? byAge : byWindow;
}

export const quoteProblems = {
  delivery_too_soon: [400, 'Delivery must be at least 24 hours from now.'],
  weight_invalid: [400, 'Enter kilograms from {{min}} to {{max}}, such as 1.5.'],
  collection_has_fee: [400, 'A cake that is collected has no delivery fee.'],
  quote_needs_design: [409, 'A quote needs a design that was shared in this chat.'],
  quote_expired: [409, 'This quote has expired.'],
  quote_is_withdrawn: [409, 'This quote was withdrawn.'],
  quote_is_declined: [409, 'This quote was declined.'],
  quote_is_accepted: [409, 'This quote has already been accepted.'],
  quote_is_closed: [409, 'This quote closed when another one was paid for.'],
  request_closed: [
    409,
    'The customer ordered this cake from another baker, so this request is closed.',
  ],
  request_already_quoted: [409, 'You have already quoted for this request.'],
} as const satisfies ProblemTable;

export const quoteNotices = {
  quote_received: ['quotes', '{{name}} sent you a quote for {{amount}}'],
  quote_accepted: ['quotes', '{{name}} accepted your quote for {{amount}}'],
  quote_declined: ['quotes', '{{name}} declined your quote for {{amount}}'],
  quote_withdrawn: ['quotes', '{{name}} withdrew the quote for {{amount}}'],
  quote_expired: ['quotes', 'The quote for {{amount}} in your chat with {{name}} has expired'],
  quote_expiring: ['reminders', 'The quote for {{amount}} from {{name}} expires soon'],
  quote_requested: ['quotes', '{{name}} asked for a fresh quote'],
  request_closed: ['quotes', '{{name}} chose another baker for this cake'],
  request_rejected: ['quotes', '{{name}} can’t take your request'],
} as const satisfies NoticeTable;

/** Form field for an optional weight. Accepts "1.5", "1.5 kg" and "500 g", and outputs kilograms. */
export const WeightInput = typedField((typed) => {
  const input = toLatinDigits(typed).trim();
  if (!input) return null;
  const [, amount, gramUnit] = /^(\d*\.?\d{1,3})\s*(?:kgs?|(g|gms?|grams?))?$/i.exec(input) ?? [];
  const weightKg = gramUnit ? Number(amount) / 1000 : Number(amount);
  const isInRange = weightKg >= weightRangeKg.min && weightKg <= weightRangeKg.max;
  return isInRange ? weightKg : new Refusal('weight_invalid', weightRangeKg);
});

export const QuoteDescription = text({ max: quoteLimits.description, multiline: true });

export const NewQuote = type({
  designCopyId: Id,
  priceMinor: paise(priceRange),
  deliveryFeeMinor: paise(feeRange),
  deliveryAt: WindowStart,
  foodSafety: FoodSafety,
  /** The customer collects the cake. Requires a `deliveryFeeMinor` of 0. */
  'isCollection?': 'boolean',
  'description?': QuoteDescription,
  'weightKg?': type.number.atLeast(weightRangeKg.min).atMost(weightRangeKg.max).or('null'),
  /** Defaults to the locality requested with the design copy. Ignored for collection. */
  'locality?': Place.or('null'),
});
export type NewQuote = typeof NewQuote.infer;

export const Quote = type({
  id: Id,
  conversationId: Id,
  design: DesignCopy.or('null'),
  description: 'string',
  weightKg: 'number | null',
  /** Null after the customer's erasure. */
  foodSafety: FoodSafety.or('null'),
  isCollection: 'boolean',
  priceMinor: 'number.integer',
  deliveryFeeMinor: 'number.integer',
  totalMinor: 'number.integer',
  currency: "'INR'",
  deliveryAt: Instant,
  /** The locality that the delivery fee covers. */
  locality: Place.or('null'),
  /** `closed` means that another quote for the design was paid. */
  status: "'open' | 'accepted' | 'declined' | 'expired' | 'withdrawn' | 'closed'",
  expiresAt: Instant,
  orderId: Id.or('null'),
});
export type Quote = typeof Quote.infer;

/** One baker's request for a design, with her latest quote. */
const ComparedRequest = type({
  baker: Baker.pick('id', 'businessName', 'locality', 'ratingAvg', 'ratingCount'),
  conversation: Conversation,
  quote: Quote.or('null'),
});
export type ComparedRequest = typeof ComparedRequest.infer;

export const DeclineReason = type({
  'reason?': text({ max: quoteLimits.reason, multiline: true }),
});

export const quoteEndpoints = {
  sendQuote: {
    summary: 'Quote for a shared design, idempotently by id. Expires the chat’s open quote',
    method: 'PUT',
    path: '/conversations/:conversationId/quotes/:id',
    access: ['baker'],
    input: NewQuote,
    output: Quote,
  },
  getQuote: {
    summary: 'A quote in one of my chats',
    method: 'GET',
    path: '/quotes/:id',
    access: ['customer', 'baker'],
    output: Quote,
  },
  listComparedRequests: {
    summary: 'The most recently active requests for one of my designs, with their latest quotes',
    method: 'GET',
    path: '/designs/:designId/requests',
    access: ['customer'],
    output: type({ items: ComparedRequest.array() }),
  },
  acceptQuote: {
    summary: 'Accept a quote, which creates the order. Accepting again returns the same order',
    method: 'POST',
    path: '/quotes/:id/acceptance',
    access: ['customer'],
    input: type({ dropUnpaidOrder: 'boolean = false' }),
    output: Order,
  },
  declineQuote: {
    summary: 'Decline a quote. A reason asks the baker for a revised one',
    method: 'POST',
    path: '/quotes/:id/decline',
    access: ['customer'],
    input: DeclineReason,
    output: Quote,
  },
  withdrawQuote: {
    summary: 'Withdraw my open quote',
    method: 'POST',
    path: '/quotes/:id/withdrawal',
    access: ['baker'],
    output: Quote,
  },
  requestFreshQuote: {
    summary: 'Ask for a new quote. Does nothing while a request is pending or a quote is open',
    method: 'POST',
    path: '/conversations/:conversationId/request',
    access: ['customer'],
  },
  rejectRequest: {
    summary: 'Reject the pending request for a quote',
    method: 'POST',
    path: '/conversations/:conversationId/request/rejection',
    access: ['baker'],
    input: DeclineReason,
  },
} as const satisfies EndpointTable;
