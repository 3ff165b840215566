import {
  atBusinessHour,
  businessDay,
  getWeeklyStatus,
  type Availability,
  type Schedule,
} from '@cake-market/contract';
import { sql } from 'kysely';
import type { Reader } from '../../platform/services';
import { bookings, deliveryDay, selectDayStatus, selectOrderCount } from './dayStatus';
import { getScheduleSettings } from './settings';

export async function getSchedule(
  reader: Reader,
  bakerId: string,
  fromDay: string,
): Promise<Schedule> {
  const { db } = reader;
  const settings = await getScheduleSettings(reader, bakerId);
  const bookedDays = db
    .selectFrom(bookings.as('bookings'))
    .select(deliveryDay.as('day'))
    .where('bakerId', '=', bakerId)
    .where('deliveryAt', '>=', atBusinessHour(fromDay, 0));
  const overriddenDays = db
    .selectFrom('dayOverrides')
    .select('day')
    .where('bakerId', '=', bakerId)
    .where('day', '>=', fromDay);
  const bakerDay = { bakerId, day: sql.ref<string>('days.day') };
  const days = await db
    .selectFrom(bookedDays.union(overriddenDays).as('days'))
    .select([
      'day',
      selectDayStatus(bakerDay).as('status'),
      selectOrderCount(bakerDay).as('orderCount'),
    ])
    .orderBy('day')
    .execute();
  return { ...settings, days };
}

/** Omits a day whose status is the weekly default: listing it would reveal that it has orders. */
export async function getAvailability(reader: Reader, bakerId: string): Promise<Availability> {
  const today = businessDay(reader.clock.now());
  const { daysOff, noticeDays, days } = await getSchedule(reader, bakerId, today);
  return {
    daysOff,
    noticeDays,
    days: days
      .filter(({ day, status }) => status !== getWeeklyStatus(daysOff, day))
      .map(({ day, status }) => ({ day, status })),
  };
}
