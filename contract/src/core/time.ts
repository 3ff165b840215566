import { type } from 'arktype';
import { typedField } from './fields';
import { Refusal, type ProblemTable } from './refusal';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const WINDOW_LENGTH = 2 * HOUR;

/** Business time is Asia/Kolkata, which keeps one offset all year. */
const INDIA_OFFSET = 5.5 * HOUR;

export const timeProblems = {
  day_invalid: [400, 'Choose a date.'],
  window_invalid: [400, 'Choose a date and a time that starts on the hour.'],
} as const satisfies ProblemTable;

/** A moment in ISO 8601, in UTC. A server handler may give a `Date` for it. */
export type Instant = `${string}Z`;
export const Instant = type('string').configure({ format: 'date-time' }).as<Instant>();

export type Moment = Date | string | number;

export function later(moment: Moment, milliseconds: number): Date {
  return new Date(new Date(moment).getTime() + milliseconds);
}

/** A date whose UTC fields read as a clock in India does. */
export const toIndiaClock = (moment: Moment): Date => later(moment, INDIA_OFFSET);

/** The calendar day in India, as "2027-01-09". */
export function businessDay(moment: Moment): string {
  return toIndiaClock(moment).toISOString().slice(0, 10);
}

export function businessHour(moment: Moment): number {
  return toIndiaClock(moment).getUTCHours();
}

export function atBusinessHour(day: string, hour: number): Date {
  return later(`${day}T00:00:00Z`, hour * HOUR - INDIA_OFFSET);
}

/** `Date` would read 30 February as 2 March. */
export function isCalendarDay(day: string): boolean {
  return /^2\d{3}-\d\d-\d\d$/.test(day) && new Date(day).getUTCDate() === Number(day.slice(8));
}

/** A calendar day in India, as "2027-01-09". */
export const CalendarDay = typedField((input) =>
  isCalendarDay(input) ? input : new Refusal('day_invalid'),
);

const WITH_ZONE = /T[\d:.]+(?:Z|[+-]\d\d:\d\d)$/;

/** The start of a delivery window: an ISO 8601 moment on the hour in India. */
export const WindowStart = typedField((typed) => {
  if (!typed) return new Refusal('required');
  const isOnTheHour =
    isCalendarDay(typed.slice(0, 10)) &&
    WITH_ZONE.test(typed) &&
    toIndiaClock(typed).getTime() % HOUR === 0;
  return isOnTheHour ? new Date(typed).toISOString() : new Refusal('window_invalid');
});
