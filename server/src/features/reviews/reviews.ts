import {
  Refusal,
  type ParsedInputOf,
  type Review,
  type reviewEndpoints,
} from '@cake-market/contract';
import type { Served } from '../../platform/http/route';
import type { Tx } from '../../platform/services';
import { lockBaker } from '../bakers/profiles';
import { addRating } from '../bakers/ratings';
import { requireOwnImage } from '../media/images';
import { notifyUser } from '../notifications/notifyUser';
import { requireOwnOrder } from '../orders/orderRows';
import { findOrderReview, getReview } from './queries';

export async function reviewOrder(
  tx: Tx,
  customerId: string,
  { orderId, rating, text = '', imageId }: ParsedInputOf<typeof reviewEndpoints.reviewOrder>,
): Promise<Served<Review>> {
  // `delivered` is a terminal status, so the order needs no lock.
  const { bakerId, status } = await requireOwnOrder(
    tx,
    { id: customerId, role: 'customer' },
    orderId,
  );
  if (status !== 'delivered') throw new Refusal('review_too_early');

  // The lock serialises parallel retries, so that only one inserts and counts the rating.
  await lockBaker(tx, bakerId);
  const storedReview = await findOrderReview(tx, orderId);
  if (storedReview) return storedReview;

  if (imageId) await requireOwnImage(tx, customerId, imageId);
  const { id } = await tx.db
    .insertInto('reviews')
    .values({ orderId, bakerId, customerId, rating, text, imageId, createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addRating(tx, bakerId, rating);
  await notifyUser(tx, bakerId, { kind: 'review_received', actorId: customerId, orderId });
  tx.hint([customerId, bakerId], ['orders'], ['bakers']);
  return getReview(tx, bakerId, id);
}

export async function replyToReview(
  tx: Tx,
  bakerId: string,
  { id, reply }: { id: string; reply: string },
): Promise<Served<Review>> {
  const updatedRow = await tx.db
    .updateTable('reviews')
    .set({ reply })
    .where('id', '=', id)
    .where('bakerId', '=', bakerId)
    .where('reply', 'is', null)
    .returning(['customerId', 'orderId'])
    .executeTakeFirst();
  if (updatedRow) {
    const { customerId, orderId } = updatedRow;
    await notifyUser(tx, customerId, { kind: 'review_replied', actorId: bakerId, orderId });
    tx.hint([customerId, bakerId], ['orders', orderId], ['bakers', bakerId]);
  }
  return getReview(tx, bakerId, id);
}
