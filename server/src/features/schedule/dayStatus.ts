import type { DayStatus } from '@cake-market/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { selectBusinessDay } from '../../platform/database/businessDay';

/** Column references in these expressions must be qualified with their table. */
interface BakerDay {
  bakerId: string | Expression<string>;
  day: string | Expression<string | undefined>;
  excludedOrderId?: string;
}

/** Matches the `orders` rows that count toward capacity. It is also a partial index's predicate. */
export const holdsCapacity = sql<boolean>`list_status <> 'cancelled'`;

/** Every row that counts toward capacity. `order_id` is null for an outside order. */
export const bookings = sql<{ bakerId: string; deliveryAt: Date }>`(
  select baker_id, delivery_at, id as order_id from orders where ${holdsCapacity}
  union all
  select baker_id, delivery_at, null::uuid from outside_orders
)`;

export const deliveryDay = selectBusinessDay('deliveryAt');

/** Equivalent to `deliveryDay = day`, as a range that an index on `delivery_at` can serve. */
export function isDueOn(day: BakerDay['day']): RawBuilder<boolean> {
  return sql`delivery_at >= ${day}::date::timestamp at time zone 'Asia/Kolkata'
    and delivery_at < (${day}::date + 1)::timestamp at time zone 'Asia/Kolkata'`;
}

export function selectOrderCount({ bakerId, day, excludedOrderId }: BakerDay): RawBuilder<number> {
  return sql`(
    select count(*) from ${bookings} counted
    where baker_id = ${bakerId} and ${isDueOn(day)}
      and (order_id = ${excludedOrderId ?? null}) is not true
  )`;
}

export function selectDayStatus(bakerDay: BakerDay): RawBuilder<DayStatus> {
  const { bakerId, day } = bakerDay;
  return sql`(case
    when coalesce(
      (select is_closed from day_overrides where baker_id = ${bakerId} and day = ${day}::date),
      (select extract(dow from ${day}::date) = any(days_off)
        from schedule_settings where baker_id = ${bakerId})
    ) then 'closed'
    when (
      select ${selectOrderCount(bakerDay)} >= daily_capacity
      from schedule_settings where baker_id = ${bakerId} and daily_capacity is not null
    ) then 'full'
    else 'available'
  end)`;
}

/** True if `day` is available, and its last window starts after the baker's notice from `now`. */
export function isRequestable(bakerDay: BakerDay, now: Expression<Date>): RawBuilder<boolean> {
  const { bakerId, day } = bakerDay;
  return sql`${selectDayStatus(bakerDay)} = 'available'
    and (${day}::date + time '23:00') at time zone 'Asia/Kolkata' >= ${now}::timestamptz
      + interval '24 hours'
      * coalesce((select notice_days from schedule_settings where baker_id = ${bakerId}), 1)`;
}
