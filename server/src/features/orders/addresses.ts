import { getDistanceKm, Refusal, type Address, type Point } from '@cake-market/contract';
import { sql } from 'kysely';
import type { Reader, Tx } from '../../platform/services';
import { updateOrder, type OrderRow } from './orderRows';

const QUOTED_LOCALITY_RADIUS_KM = 5;
const MAX_RECENT_ADDRESSES = 10;

async function assertInDeliveryRange({ db }: Tx, order: OrderRow, pin: Point): Promise<void> {
  const { quotedLocality } = order;
  if (quotedLocality && getDistanceKm(quotedLocality, pin) <= QUOTED_LOCALITY_RADIUS_KM) return;

  const baker = await db
    .selectFrom('bakers')
    .select(['lat', 'lon', 'radiusKm'])
    .where('userId', '=', order.bakerId)
    .executeTakeFirstOrThrow();
  const distance = getDistanceKm(baker, pin);
  if (distance <= baker.radiusKm) return;
  throw Refusal.ofField('locality', 'address_out_of_range', {
    // Rounded up, so that the reported distance always exceeds the radius.
    distance: Math.ceil(distance * 10) / 10,
    radius: baker.radiusKm,
  });
}

export async function setOrderAddress(tx: Tx, order: OrderRow, address: Address): Promise<void> {
  if (order.isCollection) throw new Refusal('order_is_collection');
  if (order.status !== 'pending_payment') throw new Refusal('order_status_conflict');
  await assertInDeliveryRange(tx, order, address.locality);
  await updateOrder(tx, order, { address });
}

/** Distinct addresses of the customer's orders. `isSurprise` applies to one order, so it is omitted. */
export async function listRecentAddresses({ db }: Reader, customerId: string): Promise<Address[]> {
  const rows = await db
    .selectFrom('orders')
    .select(sql<Address>`address - 'isSurprise'`.as('recentAddress'))
    .where('customerId', '=', customerId)
    .where('address', 'is not', null)
    .groupBy('recentAddress')
    .orderBy((eb) => eb.fn.max('createdAt'), 'desc')
    .limit(MAX_RECENT_ADDRESSES)
    .execute();
  return rows.map((row) => row.recentAddress);
}
