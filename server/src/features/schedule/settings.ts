import {
  businessDay,
  DAY,
  defaultScheduleSettings,
  getWeeklyStatus,
  later,
  notFound,
  Refusal,
  scheduleLimits,
  type ScheduleSettings,
} from '@cake-market/contract';
import type { Reader, Tx } from '../../platform/services';

/** Throws `not_found` unless `bakerId` has a bakery. */
export async function getScheduleSettings(
  { db }: Reader,
  bakerId: string,
): Promise<ScheduleSettings> {
  const { dailyCapacity, daysOff, noticeDays } = await db
    .selectFrom('bakers')
    .leftJoin('scheduleSettings', 'bakerId', 'userId')
    .select(['dailyCapacity', 'daysOff', 'noticeDays'])
    .where('userId', '=', bakerId)
    .executeTakeFirstOrThrow(notFound);
  return {
    dailyCapacity,
    daysOff: daysOff ?? defaultScheduleSettings.daysOff,
    noticeDays: noticeDays ?? defaultScheduleSettings.noticeDays,
  };
}

export async function requireBakery(reader: Reader, bakerId: string): Promise<void> {
  await getScheduleSettings(reader, bakerId);
}

export async function saveScheduleSettings(
  tx: Tx,
  bakerId: string,
  changes: Partial<ScheduleSettings>,
): Promise<void> {
  await requireBakery(tx, bakerId);
  const columns = { ...changes, bakerId };
  await tx.db
    .insertInto('scheduleSettings')
    .values(columns)
    .onConflict((conflict) => conflict.column('bakerId').doUpdateSet(columns))
    .execute();
  tx.hint([bakerId], ['orders']);
}

export function getLastSchedulableDay(now: Date): string {
  return businessDay(later(now, scheduleLimits.overrideHorizonDays * DAY));
}

export async function setDayClosed(
  tx: Tx,
  bakerId: string,
  { day, isClosed }: { day: string; isClosed: boolean },
): Promise<void> {
  const now = tx.clock.now();
  const maxDay = getLastSchedulableDay(now);
  if (day < businessDay(now) || day > maxDay) throw Refusal.ofField('day', 'day_out_of_range');

  const { daysOff } = await getScheduleSettings(tx, bakerId);
  if (isClosed || getWeeklyStatus(daysOff, day) === 'closed') {
    await tx.db
      .insertInto('dayOverrides')
      .values({ bakerId, day, isClosed })
      .onConflict((conflict) => conflict.columns(['bakerId', 'day']).doUpdateSet({ isClosed }))
      .execute();
  } else {
    // A reopened working day keeps no override, so that a later weekly day off applies to it.
    await tx.db
      .deleteFrom('dayOverrides')
      .where((eb) => eb.and({ bakerId, day }))
      .execute();
  }
  tx.hint([bakerId], ['orders']);
}
