import { Refusal } from '@cake-market/contract';
import type { Viewer } from '../../platform/http/viewer';
import type { Tx } from '../../platform/services';
import { notifyUser } from '../notifications/notifyUser';
import { setOrderRider } from '../orders/lifecycle';
import { lockOwnOrder, type OrderRow } from '../orders/orderRows';

export interface LinkKey {
  bakerId: string;
  riderId: string;
}

/** The caller holds the link's lock, so no job can be assigned concurrently. */
export function lockOpenJobs({ db }: Tx, link: LinkKey): Promise<OrderRow[]> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and(link))
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Changes the rider of a locked order, and notifies those affected other than `actorId`. */
export async function changeRider(
  tx: Tx,
  order: OrderRow,
  riderId: string | null,
  actorId: string,
): Promise<void> {
  const previousRiderId = order.riderId;
  if (riderId === previousRiderId) return;
  await setOrderRider(tx, order, riderId);
  await tx.db.deleteFrom('deliveryFailures').where('orderId', '=', order.id).execute();

  const notice = { actorId, orderId: order.id };
  if (riderId) await notifyUser(tx, riderId, { ...notice, kind: 'job_assigned' });
  if (previousRiderId === actorId) {
    await notifyUser(tx, order.bakerId, { ...notice, kind: 'rider_needed' });
  } else if (previousRiderId) {
    await notifyUser(tx, previousRiderId, { ...notice, kind: 'job_unassigned' });
  }
}

/** Returns false if there is no link, or the rider is away or takes no new business. */
async function lockAvailableLink({ db }: Tx, link: LinkKey): Promise<boolean> {
  const row = await db
    .selectFrom('riderLinks')
    .select((eb) => [
      'away',
      eb
        .selectFrom('users')
        .select('takesNewBusiness')
        .whereRef('users.id', '=', 'riderLinks.riderId')
        .as('takesNewBusiness'),
    ])
    .where((eb) => eb.and(link))
    .forShare()
    .executeTakeFirst();
  return row?.takesNewBusiness === true && !row.away;
}

export async function assignRider(
  tx: Tx,
  baker: Viewer,
  orderId: string,
  riderId: string | null,
): Promise<void> {
  const isAvailable = !riderId || (await lockAvailableLink(tx, { bakerId: baker.id, riderId }));
  const order = await lockOwnOrder(tx, baker, orderId);
  if (!isAvailable) throw new Refusal('rider_unavailable');
  // No participant could mark a picked-up order as delivered if it had no rider.
  if (!riderId && order.status === 'picked_up') {
    throw new Refusal('delivery_in_progress', { order: order.number });
  }
  await changeRider(tx, order, riderId, baker.id);
}
