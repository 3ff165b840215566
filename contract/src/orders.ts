import { type } from 'arktype';
import { Party, PersonName, Phone } from './accounts';
import { Cake } from './cake';
import { roles, type EndpointTable } from './core/endpoint';
import { Id, text } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import type { ProblemTable } from './core/refusal';
import { Instant, later, MINUTE, WindowStart, type Moment } from './core/time';
import { DesignCopy } from './designs';
import { Image } from './media';
import type { NoticeTable } from './notifications';
import { actors, orderActions, orderStatuses } from './orderFlow';
import { Place, Point } from './places';

export const PAYMENT_TIMEOUT = 30 * MINUTE;
export const MAX_CANCEL_REASON_LENGTH = 300;

export function getPaymentDeadline(orderCreatedAt: Moment): Date {
  return later(orderCreatedAt, PAYMENT_TIMEOUT);
}

/** Commission in paise. `priceMinor` is the cake's price without the delivery fee. */
export function calculateCommission(priceMinor: number, percent: number): number {
  // Integer basis points avoid floating-point error for a fractional `percent`.
  const basisPoints = Math.round(percent * 100);
  return Math.round((priceMinor * basisPoints) / 10_000);
}

export const orderProblems = {
  order_status_conflict: [409, 'This order has moved on, so that can’t be done now.'],
  address_out_of_range: [
    409,
    'This address is {{distance}} km away. The baker delivers within {{radius}} km.',
  ],
  order_is_collection: [409, 'This order is collected from the baker, so it has no delivery.'],
  design_has_unpaid_order: [409, 'This design already has an order that is waiting for payment.'],
  design_already_ordered: [409, 'This design is already ordered.'],
} as const satisfies ProblemTable;

export const orderNotices = {
  order_confirmed: ['orders', 'Order {{order}} is paid and confirmed'],
  order_baking: ['orders', '{{name}} has started baking order {{order}}'],
  order_ready: ['orders', 'Order {{order}} is ready'],
  order_picked_up: ['orders', 'Order {{order}} is on its way'],
  order_delivered: ['orders', 'Order {{order}} was delivered'],
  order_collected: ['orders', 'Order {{order}} was collected'],
  order_cancelled: ['orders', 'Order {{order}} was cancelled'],
  order_due_tomorrow: ['reminders', 'Order {{order}} is due tomorrow'],
  order_due_today: ['reminders', 'Order {{order}} is due today'],
  order_overdue: ['orders', 'Order {{order}} is more than a day late'],
} as const satisfies NoticeTable;

const Status = type.enumerated(...orderStatuses);

export const Address = type({
  building: text({ min: 1, max: 120 }),
  street: text({ min: 1, max: 120 }),
  landmark: text({ max: 120 }),
  /** Its coordinates are the pin, which the customer may have moved. */
  locality: Place,
  recipientName: PersonName,
  recipientPhone: Phone,
  /** When true, a rider receives the buyer's phone in `recipientPhone`. */
  'isSurprise?': 'boolean',
});
export type Address = typeof Address.infer;

export const changeFields = ['message', 'deliveryAt', 'address', 'recipient'] as const;
export type ChangeField = (typeof changeFields)[number];

/** The fields of a paid order that its parties can change by agreement. */
export const ChangeValues = type({
  'message?': Cake.get('message'),
  'deliveryAt?': WindowStart,
  'address?': Address.pick('building', 'street', 'landmark', 'locality'),
  'recipient?': Address.pick('recipientName', 'recipientPhone'),
});
export type ChangeValues = typeof ChangeValues.infer;

export const OrderChange = type({
  id: Id,
  proposerId: Id,
  /** `expired` means that the order was picked up or closed before an answer. */
  status: "'open' | 'accepted' | 'declined' | 'withdrawn' | 'expired'",
  fields: type.enumerated(...changeFields).array(),
  /** Both omit a field whose value is erased, or hidden from the viewer. */
  oldValues: ChangeValues,
  newValues: ChangeValues,
  resolvedAt: Instant.or('null'),
});
export type OrderChange = typeof OrderChange.infer;

/** A field that the viewer may not see is null. */
export const OrderSummary = type({
  id: Id,
  number: 'string',
  status: Status,
  /** Not delivered, cancelled or fully refunded. */
  isOpen: 'boolean',
  /** Refunded in full. `status` keeps its last value. */
  refunded: 'boolean',
  /** The customer collects the cake, so the order has no address and no rider. */
  isCollection: 'boolean',
  /** The quoted copy, with the cake's message replaced if a change to it was accepted. */
  design: DesignCopy.or('null'),
  deliveryAt: Instant,
  customer: Party,
  baker: Party,
  rider: Party.or('null'),
  localityName: 'string | null',
  totalMinor: 'number.integer | null',
  /** The target statuses that the viewer may request. */
  transitions: Status.array(),
  /** The viewer's other permitted operations. */
  actions: type.enumerated(...orderActions).array(),
  createdAt: Instant,
  closedAt: Instant.or('null'),
});
export type OrderSummary = typeof OrderSummary.infer;

export const Order = OrderSummary.merge({
  quoteId: Id.or('null'),
  conversationId: Id.or('null'),
  priceMinor: 'number.integer | null',
  deliveryFeeMinor: 'number.integer | null',
  commissionMinor: 'number.integer | null',
  paymentDeadline: Instant.or('null'),
  quotedLocality: Place.or('null'),
  address: Address.or('null'),
  pickup: Point.merge({ address: 'string' }).or('null'),
  bakerPhone: 'string | null',
  customerPhone: 'string | null',
  cancelReason: 'string | null',
  readyPhoto: Image.or('null'),
  deliveryPhoto: Image.or('null'),
  history: type({ status: Status, at: Instant, by: type.enumerated(...actors) }).array(),
  /** Oldest first. At most one is open. */
  changes: OrderChange.array(),
});
export type Order = typeof Order.infer;

export const OrderFilter = type({
  'open?': 'boolean',
  /** An order that was refunded in full before delivery matches `cancelled`. */
  'status?': Status,
});
export type OrderFilter = typeof OrderFilter.infer;

export const OrderCount = type({ status: Status, count: 'number.integer' });
export type OrderCount = typeof OrderCount.infer;

export const orderEndpoints = {
  listOrders: {
    summary: 'List my orders or jobs: open ones by due time, then closed ones newest first',
    method: 'GET',
    path: '/orders',
    access: roles,
    input: PageQuery.merge(OrderFilter),
    output: pageOf(OrderSummary),
  },
  countOrders: {
    summary: 'Count my orders for each value of the status filter',
    method: 'GET',
    path: '/order-counts',
    access: ['baker'],
    output: type({ items: OrderCount.array() }),
  },
  getOrder: {
    summary: 'Get one of my orders or jobs',
    method: 'GET',
    path: '/orders/:id',
    access: roles,
    output: Order,
  },
  setOrderAddress: {
    summary: 'Set the delivery address of an unpaid order',
    method: 'PUT',
    path: '/orders/:id/address',
    access: ['customer'],
    input: Address,
    output: Order,
  },
  listAddresses: {
    summary: 'List my delivery addresses, most recently used first',
    method: 'GET',
    path: '/addresses',
    access: ['customer'],
    output: type({ items: Address.array() }),
  },
  moveOrder: {
    summary: 'Transition an order to a target status. Repeating the request changes nothing',
    method: 'PUT',
    path: '/orders/:id/status',
    access: roles,
    input: type({ status: Status, 'reason?': text({ max: MAX_CANCEL_REASON_LENGTH }) }),
    output: Order,
  },
  setOrderPhoto: {
    summary: 'Set the baker’s photo of the finished cake, or the rider’s photo of the delivery',
    method: 'PUT',
    path: '/orders/:id/photo',
    access: ['baker', 'delivery'],
    input: type({ imageId: Id }),
    output: Order,
  },
} as const satisfies EndpointTable;
