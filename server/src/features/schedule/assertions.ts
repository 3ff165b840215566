import {
  businessDay,
  getDayProblem,
  getRequestProblem,
  notFound,
  Refusal,
} from '@cake-market/contract';
import type { Reader, Tx } from '../../platform/services';
import { getAvailability } from './calendar';
import { selectDayStatus } from './dayStatus';

interface Booking {
  bakerId: string;
  deliveryAt: Date;
  /** An order that this booking moves or replaces. It is not counted. */
  excludedOrderId?: string;
}

/** Throws `day_closed` or `day_full`. Call `lockBaker` first, so that the result holds until commit. */
export async function assertDayAvailable(
  { db }: Tx,
  { bakerId, deliveryAt, excludedOrderId }: Booking,
): Promise<void> {
  const day = businessDay(deliveryAt);
  const { status } = await db
    .selectNoFrom(selectDayStatus({ bakerId, day, excludedOrderId }).as('status'))
    .executeTakeFirstOrThrow();
  const problem = getDayProblem(status, deliveryAt);
  if (problem) throw Refusal.ofField('deliveryAt', problem.code, problem.params);
}

/** Pause and notice restrict only requests: a baker who sends a quote has waived them. */
export async function assertRequestAllowed(
  reader: Reader,
  bakerId: string,
  requestedDeliveryAt?: string,
): Promise<void> {
  const { isPaused, fssaiNumber } = await reader.db
    .selectFrom('bakers')
    .select(['isPaused', 'fssaiNumber'])
    .where('userId', '=', bakerId)
    .executeTakeFirstOrThrow(notFound);
  if (reader.settings.requireFssai && !fssaiNumber) throw new Refusal('no_new_business');
  if (isPaused) throw new Refusal('baker_paused');
  if (!requestedDeliveryAt) return;

  const availability = await getAvailability(reader, bakerId);
  const problem = getRequestProblem(availability, requestedDeliveryAt, reader.clock.now());
  if (problem) throw Refusal.ofField('requestedDeliveryAt', problem.code, problem.params);
}
