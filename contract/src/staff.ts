import { type } from 'arktype';
import { Party } from './accounts';
import { roles, type EndpointTable } from './core/endpoint';
import { defineEnumSet, Id, text, typedField } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { Refusal, type ProblemTable } from './core/refusal';
import { HOUR, Instant } from './core/time';
import { toLatinDigits } from './core/unicode';
import type { NoticeTable } from './notifications';
import { Order } from './orders';

export const LINK_CODE_LENGTH = 6;
export const LINK_CODE_TTL = 24 * HOUR;
export const MAX_HANDLING_NOTE_LENGTH = 200;

export const staffProblems = {
  link_code_malformed: [400, 'A code has {{length}} letters and digits.'],
  link_code_wrong: [400, 'That code is wrong or has expired. Ask the baker for a new one.'],
  rider_unavailable: [409, 'This rider can’t take deliveries for you right now.'],
  delivery_in_progress: [409, 'Order {{order}} is on its way. Try again once it is delivered.'],
} as const satisfies ProblemTable;

export const staffNotices = {
  rider_joined: ['orders', '{{name}} joined you as a rider'],
  rider_left: ['orders', '{{name}} no longer delivers for you'],
  rider_removed: ['orders', 'You no longer deliver for {{name}}'],
  rider_needed: ['orders', 'Order {{order}} no longer has a rider'],
  job_assigned: ['orders', '{{name}} gave you order {{order}} to deliver'],
  job_unassigned: ['orders', 'Order {{order}} is no longer yours to deliver'],
  delivery_failed: ['orders', '{{name}} can’t deliver order {{order}}'],
} as const satisfies NoticeTable;

export const LinkCode = type({ code: 'string', expiresAt: Instant });
export type LinkCode = typeof LinkCode.infer;

/** Ignores case, whitespace and punctuation, including the asterisks of WhatsApp's bold markup. */
const TypedLinkCode = typedField((typed) => {
  const code = toLatinDigits(typed)
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .toUpperCase();
  if (!code) return new Refusal('required');
  const isWellFormed = code.length === LINK_CODE_LENGTH && /^[A-Z\d]+$/.test(code);
  return isWellFormed ? code : new Refusal('link_code_malformed', { length: LINK_CODE_LENGTH });
});

export const JoinRequest = type({ code: TypedLinkCode });

/** A link from the viewer's side: `id`, `name` and `phone` are the other party's. */
export const RiderLink = Party.merge({ phone: 'string | null', away: 'boolean' });
export type RiderLink = typeof RiderLink.infer;

export const handlingInstructions = ['keep_level', 'keep_cool', 'fragile', 'car_only'] as const;

export const HandlingNotes = type({
  instructions: defineEnumSet(handlingInstructions),
  note: text({ max: MAX_HANDLING_NOTE_LENGTH }),
});
export type HandlingNotes = typeof HandlingNotes.infer;

export const deliveryFailureReasons = [
  'no_answer',
  'address_not_found',
  'refused',
  'cake_damaged',
  'vehicle_problem',
] as const;
export type DeliveryFailureReason = (typeof deliveryFailureReasons)[number];

export const DeliveryDetails = type({
  /** Null for the customer, and for a closed order. */
  handling: HandlingNotes.or('null'),
  failure: type({ reason: type.enumerated(...deliveryFailureReasons), reportedAt: Instant }).or(
    'null',
  ),
});
export type DeliveryDetails = typeof DeliveryDetails.infer;

export const staffEndpoints = {
  getLinkCode: {
    summary: 'Get my link code, or null if it has expired',
    method: 'GET',
    path: '/link-code',
    access: ['baker'],
    output: type({ linkCode: LinkCode.or('null') }),
  },
  createLinkCode: {
    summary: 'Create a link code for riders, replacing the previous one',
    method: 'POST',
    path: '/link-code',
    access: ['baker'],
    output: LinkCode,
  },
  joinBaker: {
    summary: 'Link to a baker by link code',
    method: 'POST',
    path: '/links',
    access: ['delivery'],
    input: JoinRequest,
    output: Party,
  },
  listLinks: {
    summary: 'List my riders, or my bakers, oldest link first',
    method: 'GET',
    path: '/links',
    access: ['baker', 'delivery'],
    input: PageQuery,
    output: pageOf(RiderLink),
  },
  setRiderAway: {
    summary: 'Mark a rider as away, which unassigns jobs not yet picked up, or as available',
    method: 'PUT',
    path: '/links/:userId/away',
    access: ['baker'],
    input: type({ away: 'boolean' }),
  },
  deleteLink: {
    summary: 'Unlink from a rider or a baker, and unassign the jobs between us',
    method: 'DELETE',
    path: '/links/:userId',
    access: ['baker', 'delivery'],
  },
  assignRider: {
    summary: 'Assign an order to a linked rider, or unassign it',
    method: 'PUT',
    path: '/orders/:orderId/rider',
    access: ['baker'],
    input: type({ riderId: Id.or('null') }),
    output: Order,
  },
  getDeliveryDetails: {
    summary: 'Get an open order’s handling notes and delivery failure',
    method: 'GET',
    path: '/orders/:orderId/delivery',
    access: roles,
    output: DeliveryDetails,
  },
  setHandlingNotes: {
    summary: 'Set the handling notes that an order’s rider sees',
    method: 'PUT',
    path: '/orders/:orderId/delivery/handling',
    access: ['baker'],
    input: HandlingNotes,
  },
  reportDeliveryFailure: {
    summary: 'Tell the baker and the customer that I cannot deliver an order',
    method: 'PUT',
    path: '/orders/:orderId/delivery/failure',
    access: ['delivery'],
    input: type({ reason: type.enumerated(...deliveryFailureReasons) }),
  },
} as const satisfies EndpointTable;
