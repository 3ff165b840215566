import {
  businessDay,
  DAY,
  defaultScheduleSettings,
  formatDay,
  later,
  notFound,
  Refusal,
} from '@cake-market/contract';
import type { Reader, Tx } from '../../platform/services';
import { selectDayStatus } from './dayStatus';
import { getScheduleSettings } from './settings';

interface Booking {
  bakerId: string;
  deliveryAt: Date;
  /** An order that this booking moves or replaces. It is not counted. */
  excludedOrderId?: string;
}

async function assertDayStatus(
  { db }: Reader,
  { deliveryAt, ...booking }: Booking,
  fieldName: string,
): Promise<void> {
  const { status } = await db
    .selectNoFrom(selectDayStatus({ ...booking, day: businessDay(deliveryAt) }).as('status'))
    .executeTakeFirstOrThrow();
  if (status === 'available') return;
  throw Refusal.ofField(fieldName, `day_${status}`, { day: formatDay(deliveryAt) });
}

/**
 * Throws `day_closed` or `day_full`. Locks the baker's row, so the result holds until the commit.
 * A caller that locks an order first must call `lockBaker` before that, to keep the lock order.
 */
export async function assertDayAvailable(tx: Tx, booking: Booking): Promise<void> {
  await tx.db
    .selectFrom('bakers')
    .select('userId')
    .where('userId', '=', booking.bakerId)
    .forNoKeyUpdate()
    .execute();
  await assertDayStatus(tx, booking, 'deliveryAt');
}

/** Pause and notice restrict only requests: a baker who sends a quote has waived them. */
export async function assertRequestAllowed(
  reader: Reader,
  bakerId: string,
  requestedDeliveryAt?: string,
): Promise<void> {
  const { isPaused } = await reader.db
    .selectFrom('bakers')
    .select('isPaused')
    .where('userId', '=', bakerId)
    .executeTakeFirstOrThrow(notFound);
  if (isPaused) throw new Refusal('baker_paused');
  if (!requestedDeliveryAt) return;

  const deliveryAt = new Date(requestedDeliveryAt);
  const { noticeDays } = await getScheduleSettings(reader, bakerId);
  if (deliveryAt < later(reader.clock.now(), noticeDays * DAY)) {
    const isDefaultNotice = noticeDays === defaultScheduleSettings.noticeDays;
    const code = isDefaultNotice ? 'delivery_too_soon' : 'notice_too_short';
    throw Refusal.ofField('requestedDeliveryAt', code, { days: noticeDays });
  }
  await assertDayStatus(reader, { bakerId, deliveryAt }, 'requestedDeliveryAt');
}
