import type { Environment } from '../environment';
import { DAILY_CAPACITY } from '../users';

/**
 * Counts a day's orders at the time of each booking, so a later cancellation hides nothing.
 * Days and booking times come from quotes and history, because the soak ages the `orders` rows.
 */
export async function checkCapacity({ pool }: Environment) {
  const { rows } = await pool.query(
    `with bookings as (
       select orders.id, orders.baker_id, order_history.created_at as booked_at,
         (quotes.delivery_at at time zone 'Asia/Kolkata')::date as day,
         case when orders.status <> 'delivered' then orders.closed_at end as released_at
       from orders
       join quotes on quotes.id = orders.quote_id
       join order_history on order_id = orders.id and order_history.status = 'pending_payment'
     )
     select booking.baker_id, booking.day, count(*) as order_count
     from bookings as booking join bookings as other using (baker_id, day)
     where other.booked_at <= booking.booked_at
       and (other.released_at is null or other.released_at > booking.booked_at)
     group by booking.id, booking.baker_id, booking.day
     having count(*) > $1`,
    [DAILY_CAPACITY],
  );
  return rows.map(
    (row) =>
      `Baker ${row.baker_id} had ${row.order_count} orders on ${row.day}, with a capacity of ${DAILY_CAPACITY}`,
  );
}
