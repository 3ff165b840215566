import {
  notFound,
  Refusal,
  type Page,
  type PageQuery,
  type RiderLink,
} from '@cake-market/contract';
import { fetchPageByTime } from '../../platform/database/paging';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader, Tx } from '../../platform/services';
import { assertNewBusinessAllowed } from '../accounts/newBusiness';
import { notifyUser } from '../notifications/notifyUser';
import type { OrderRow } from '../orders/orderRows';
import { changeRider, lockOpenJobs, type LinkKey } from './assignments';

const isPickedUp = (job: OrderRow): boolean => job.status === 'picked_up';
const isAwaitingPickup = (job: OrderRow): boolean => !isPickedUp(job);

/** Includes `orders`, because the baker's allowed transitions depend on her links. */
function publishLinkChange(tx: Tx, { bakerId, riderId }: LinkKey): void {
  tx.hint([bakerId, riderId], ['staff'], ['orders']);
}

export async function listLinks(
  { db }: Reader,
  viewer: Viewer,
  page: PageQuery,
): Promise<Page<RiderLink>> {
  const isBaker = viewer.role === 'baker';
  const query = db
    .selectFrom('riderLinks as links')
    .innerJoin('users', 'users.id', isBaker ? 'links.riderId' : 'links.bakerId')
    .innerJoin('parties', 'parties.id', 'users.id')
    .select(['users.id', 'parties.name', 'users.phone', 'links.away', 'links.createdAt'])
    .where(isBaker ? 'links.bakerId' : 'links.riderId', '=', viewer.id);
  return fetchPageByTime(query, page, {
    timeColumn: 'links.createdAt',
    idColumn: 'users.id',
    direction: 'asc',
  });
}

/** Idempotent: an existing link is left unchanged. */
export async function createLink(tx: Tx, link: LinkKey): Promise<void> {
  await assertNewBusinessAllowed(tx, link.riderId, link.bakerId);
  const inserted = await tx.db
    .insertInto('riderLinks')
    .values({ ...link, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('riderId')
    .executeTakeFirst();
  if (!inserted) return;
  await notifyUser(tx, link.bakerId, { kind: 'rider_joined', actorId: link.riderId });
  publishLinkChange(tx, link);
}

/** A rider who is marked away keeps only the jobs already picked up. */
export async function setRiderAway(tx: Tx, link: LinkKey, away: boolean): Promise<void> {
  await tx.db
    .updateTable('riderLinks')
    .set({ away })
    .where((eb) => eb.and(link))
    .returning('riderId')
    .executeTakeFirstOrThrow(notFound);
  publishLinkChange(tx, link);
  if (!away) return;
  const jobs = await lockOpenJobs(tx, link);
  for (const job of jobs.filter(isAwaitingPickup)) await changeRider(tx, job, null, link.bakerId);
}

async function deleteLinkCode({ db }: Tx, bakerId: string): Promise<void> {
  await db.deleteFrom('linkCodes').where('bakerId', '=', bakerId).execute();
}

/** Unassigns the locked `jobs` of a deleted link, and notifies the party other than `actorId`. */
async function completeUnlink(
  tx: Tx,
  link: LinkKey,
  jobs: OrderRow[],
  actorId: string,
): Promise<void> {
  if (actorId === link.riderId) await notifyUser(tx, link.bakerId, { kind: 'rider_left', actorId });
  else await notifyUser(tx, link.riderId, { kind: 'rider_removed', actorId });
  for (const job of jobs) await changeRider(tx, job, null, actorId);
  publishLinkChange(tx, link);
}

export async function deleteLink(tx: Tx, viewer: Viewer, otherUserId: string): Promise<void> {
  const isBaker = viewer.role === 'baker';
  const link = await tx.db
    .deleteFrom('riderLinks')
    .where('bakerId', '=', isBaker ? viewer.id : otherUserId)
    .where('riderId', '=', isBaker ? otherUserId : viewer.id)
    .returning(['bakerId', 'riderId'])
    .executeTakeFirstOrThrow(notFound);
  const jobs = await lockOpenJobs(tx, link);
  const pickedUpJob = jobs.find(isPickedUp);
  if (pickedUpJob) throw new Refusal('delivery_in_progress', { order: pickedUpJob.number });
  // Otherwise the removed rider could join again with the same code.
  if (isBaker) await deleteLinkCode(tx, viewer.id);
  await completeUnlink(tx, link, jobs, viewer.id);
}

/**
 * Deletes the links and link code of a suspended or erased user. A picked-up job is unassigned only
 * if `userId` is its rider, so that the baker can reassign it.
 */
export async function unlinkUser(tx: Tx, userId: string): Promise<void> {
  const links = await tx.db
    .deleteFrom('riderLinks')
    .where((eb) => eb.or({ bakerId: userId, riderId: userId }))
    .returning(['bakerId', 'riderId'])
    .execute();
  for (const link of links) {
    const openJobs = await lockOpenJobs(tx, link);
    const jobs = link.riderId === userId ? openJobs : openJobs.filter(isAwaitingPickup);
    await completeUnlink(tx, link, jobs, userId);
  }
  await deleteLinkCode(tx, userId);
}
