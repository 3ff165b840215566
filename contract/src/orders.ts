import { type } from 'arktype';
import { Party, PersonName, Phone } from './accounts';
import { roles, type EndpointTable } from './core/endpoint';
import { Id, text } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import type { ProblemTable } from './core/refusal';
import { Instant, MINUTE } from './core/time';
import { DesignCopy } from './designs';
import type { NoticeTable } from './notifications';
import { actors, orderActions, orderStatuses } from './orderFlow';
import { Place, Point } from './places';

export const TIME_TO_PAY = 30 * MINUTE;

export const orderProblems = {
  order_moved_on: [409, 'This order has moved on, so that can’t be done now.'],
  address_out_of_range: [
    409,
    'This address is {{distance}} km away. The baker delivers within {{radius}} km.',
  ],
  design_has_unpaid_order: [409, 'This design already has an order that is waiting for payment.'],
  design_already_ordered: [409, 'This design is already ordered.'],
} as const satisfies ProblemTable;

export const orderNotices = {
  order_confirmed: ['orders', 'Order {{order}} is paid and confirmed'],
} as const satisfies NoticeTable;

const Status = type.enumerated(...orderStatuses);

export const Address = type({
  building: text({ min: 1, max: 120 }),
  street: text({ min: 1, max: 120 }),
  landmark: text({ max: 120 }),
  /** Its point is the pin, which the customer may have moved. */
  locality: Place,
  recipientName: PersonName,
  recipientPhone: Phone,
});
export type Address = typeof Address.infer;

/** Whatever the viewer may not see is null. */
export const OrderSummary = type({
  id: Id,
  number: 'string',
  status: Status,
  /** Refunded in full. It keeps its status. */
  refunded: 'boolean',
  design: DesignCopy.or('null'),
  deliveryAt: Instant,
  customer: Party,
  baker: Party,
  rider: Party.or('null'),
  localityName: 'string | null',
  totalMinor: 'number.integer | null',
  /** The states that the viewer can move it to. */
  moves: Status.array(),
  /** What else the viewer can do. */
  actions: type.enumerated(...orderActions).array(),
  createdAt: Instant,
});
export type OrderSummary = typeof OrderSummary.infer;

export const Order = OrderSummary.merge({
  conversationId: Id.or('null'),
  priceMinor: 'number.integer | null',
  deliveryFeeMinor: 'number.integer | null',
  payBy: Instant.or('null'),
  address: Address.or('null'),
  pickup: Point.merge({ address: 'string' }).or('null'),
  bakerPhone: 'string | null',
  cancelReason: 'string | null',
  history: type({ status: Status, at: Instant, by: type.enumerated(...actors) }).array(),
});
export type Order = typeof Order.infer;

export const orderEndpoints = {
  listOrders: {
    summary: 'My orders or jobs: open ones by due time, closed ones newest first',
    method: 'GET',
    path: '/orders',
    access: roles,
    input: PageQuery.merge({ 'open?': 'boolean', 'status?': Status }),
    output: pageOf(OrderSummary),
  },
  getOrder: {
    summary: 'One of my orders or jobs',
    method: 'GET',
    path: '/orders/:id',
    access: roles,
    output: Order,
  },
  setOrderAddress: {
    summary: 'Say where an unpaid order goes',
    method: 'PUT',
    path: '/orders/:id/address',
    access: ['customer'],
    input: Address,
    output: Order,
  },
  listAddresses: {
    summary: 'Addresses I have used, latest first',
    method: 'GET',
    path: '/addresses',
    access: ['customer'],
    output: type({ items: Address.array() }),
  },
  moveOrder: {
    summary: 'Move an order to a state. Asking again for the same state changes nothing',
    method: 'PUT',
    path: '/orders/:id/status',
    access: roles,
    input: type({ status: Status, 'reason?': text({ max: 300 }) }),
    output: Order,
  },
} as const satisfies EndpointTable;
