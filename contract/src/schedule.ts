import { type } from 'arktype';
import { Cake } from './cake';
import type { EndpointTable } from './core/endpoint';
import { Id, text, typedField } from './core/fields';
import { Refusal, type Problem, type ProblemTable } from './core/refusal';
import {
  businessDay,
  CalendarDay,
  DAY,
  Instant,
  later,
  WindowStart,
  type Moment,
} from './core/time';
import { toLatinDigits } from './core/unicode';
import { FoodSafety } from './foodSafety';
import { Image } from './media';
import { OrderSummary } from './orders';
import { NewQuote } from './quotes';

export const scheduleLimits = {
  dailyCapacity: 200,
  noticeDays: 30,
  overrideHorizonDays: 730,
  customerName: 80,
  outsideOrdersPerDay: 200,
};

export const scheduleProblems = {
  baker_paused: [409, 'This baker has paused new requests. Try again later, or ask another baker.'],
  day_closed: [409, 'The bakery is closed on {{day, day}}, so this cake needs another date.'],
  day_full: [409, 'The bakery is fully booked on {{day, day}}, so this cake needs another date.'],
  notice_too_short: [409, 'This baker needs {{days}} days’ notice. Choose a later date.'],
  capacity_invalid: [400, 'Enter a whole number from 1 to {{max}}, or leave it empty.'],
  outside_order_limit_reached: [409, 'You can add at most {{max}} outside orders to one day.'],
  day_out_of_range: [400, 'Choose a date between today and two years from now.'],
} as const satisfies ProblemTable;

/** The form field for `dailyCapacity`. Accepts "4" and "4 cakes". Blank input parses to null. */
export const DailyCapacityInput = typedField((input) => {
  const normalizedInput = toLatinDigits(input).trim();
  if (!normalizedInput) return null;
  const capacity = Number(/^(\d+)(?: ?cakes?)?$/i.exec(normalizedInput)?.[1]);
  const max = scheduleLimits.dailyCapacity;
  return capacity >= 1 && capacity <= max ? capacity : new Refusal('capacity_invalid', { max });
});

export const ScheduleSettings = type({
  /** Orders per day. Null means unlimited. */
  dailyCapacity: type('number.integer >= 1').atMost(scheduleLimits.dailyCapacity).or('null'),
  /** Weekday indexes, where 0 is Sunday. */
  daysOff: type('0 <= number.integer <= 6').array().atMostLength(7),
  /** The minimum lead time of a request, in periods of 24 hours. */
  noticeDays: type('number.integer >= 1').atMost(scheduleLimits.noticeDays),
});
export type ScheduleSettings = typeof ScheduleSettings.infer;

export const defaultScheduleSettings: ScheduleSettings = {
  dailyCapacity: null,
  daysOff: [],
  noticeDays: 1,
};

const AvailabilityDay = type({ day: 'string', status: "'available' | 'full' | 'closed'" });
export type DayStatus = typeof AvailabilityDay.infer.status;

/** The public schedule. `days` lists only those whose status differs from the weekly default. */
export const Availability = ScheduleSettings.omit('dailyCapacity').merge({
  days: AvailabilityDay.array(),
});
export type Availability = typeof Availability.infer;

/** The owner's schedule. `days` lists those with an order or a date override. */
export const Schedule = ScheduleSettings.merge({
  days: AvailabilityDay.merge({ orderCount: 'number.integer' }).array(),
});
export type Schedule = typeof Schedule.infer;

export function getWeeklyStatus(daysOff: number[], day: string): DayStatus {
  return daysOff.includes(new Date(day).getUTCDay()) ? 'closed' : 'available';
}

export function getDayStatus({ days, daysOff }: Availability, day: string): DayStatus {
  return days.find((entry) => entry.day === day)?.status ?? getWeeklyStatus(daysOff, day);
}

export function getDayProblem(status: DayStatus, deliveryAt: Moment): Problem | undefined {
  if (status === 'available') return undefined;
  return { code: `day_${status}`, params: { day: businessDay(deliveryAt) } };
}

/** Returns the reason why a customer cannot request `deliveryAt`, if there is one. */
export function getRequestProblem(
  availability: Availability,
  deliveryAt: Moment,
  now: Moment,
): Problem | undefined {
  const { noticeDays } = availability;
  if (new Date(deliveryAt) < later(now, noticeDays * DAY)) {
    return noticeDays > 1
      ? { code: 'notice_too_short', params: { days: noticeDays } }
      : { code: 'delivery_too_soon' };
  }
  return getDayProblem(getDayStatus(availability, businessDay(deliveryAt)), deliveryAt);
}

const OptionalVegMark = FoodSafety.get('vegMark').or('null');

export const OutsideOrderDetails = Cake.pick(
  'size',
  'flavor',
  'message',
  'dietary',
  'allergens',
  'notes',
).merge({
  customerName: text({ min: 1, max: scheduleLimits.customerName }),
  deliveryAt: WindowStart,
  'vegMark?': OptionalVegMark,
});

export const NewOutsideOrder = OutsideOrderDetails.merge(NewQuote.pick('weightKg')).merge({
  'imageId?': Id.or('null'),
});
export type NewOutsideOrder = typeof NewOutsideOrder.infer;

/** An order taken outside the app. It counts toward capacity, and has no payment or status. */
export const OutsideOrder = OutsideOrderDetails.merge({
  id: Id,
  deliveryAt: Instant,
  weightKg: 'number | null',
  vegMark: OptionalVegMark,
  image: Image.or('null'),
});
export type OutsideOrder = typeof OutsideOrder.infer;

/** Both lists are in order of due time. `orders` includes unpaid ones, which hold capacity. */
export const DayOrders = type({
  orders: OrderSummary.merge({
    weightKg: 'number | null',
    quoteDescription: 'string',
    vegMark: OptionalVegMark,
  }).array(),
  outsideOrders: OutsideOrder.array(),
});
export type DayOrders = typeof DayOrders.infer;

export const scheduleEndpoints = {
  getAvailability: {
    summary: 'A baker’s notice, days off, and upcoming full or closed days',
    method: 'GET',
    path: '/bakers/:bakerId/availability',
    access: 'public',
    output: Availability,
  },
  getSchedule: {
    summary: 'My schedule settings, and each day’s order count from a day on',
    method: 'GET',
    path: '/schedule',
    access: ['baker'],
    input: type({ fromDay: CalendarDay }),
    output: Schedule,
  },
  saveScheduleSettings: {
    summary: 'Change my capacity, days off or notice. Existing orders are kept',
    method: 'PATCH',
    path: '/schedule',
    access: ['baker'],
    input: ScheduleSettings.partial(),
  },
  setDayClosed: {
    summary: 'Close a date, or open one, even on a weekly day off. Existing orders are kept',
    method: 'PUT',
    path: '/schedule/day',
    access: ['baker'],
    input: type({ day: CalendarDay, isClosed: 'boolean' }),
  },
  getOutsideOrder: {
    summary: 'One of my outside orders',
    method: 'GET',
    path: '/outside-orders/:id',
    access: ['baker'],
    output: OutsideOrder,
  },
  saveOutsideOrder: {
    summary: 'Create or replace an outside order. It may exceed my capacity',
    method: 'PUT',
    path: '/outside-orders/:id',
    access: ['baker'],
    input: NewOutsideOrder,
    output: OutsideOrder,
  },
  deleteOutsideOrder: {
    summary: 'Delete one of my outside orders. Repeating the request changes nothing',
    method: 'DELETE',
    path: '/outside-orders/:id',
    access: ['baker'],
  },
} as const satisfies EndpointTable;

/** Implemented by the orders feature, which owns the summaries. */
export const dayOrderEndpoints = {
  listDayOrders: {
    summary: 'My orders and outside orders that are due on a day',
    method: 'GET',
    path: '/schedule/orders',
    access: ['baker'],
    input: type({ day: CalendarDay }),
    output: DayOrders,
  },
} as const satisfies EndpointTable;
