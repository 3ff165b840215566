import type { Tx } from '../../platform/services';
import { removeRating } from '../bakers/ratings';

/** The row remains, so the order cannot be reviewed again. Its stars leave the baker's rating. */
export async function hideReview(tx: Tx, id: string): Promise<void> {
  const review = await tx.db
    .updateTable('reviews')
    .set({ isHidden: true, text: '', imageId: null })
    .where((eb) => eb.and({ id, isHidden: false }))
    .returning(['bakerId', 'rating'])
    .executeTakeFirst();
  if (!review) return;
  await removeRating(tx, review.bakerId, review.rating);
  await hideReviewReply(tx, id);
}

/** Stores an empty reply instead of null, so the baker cannot reply again. */
export async function hideReviewReply(tx: Tx, id: string): Promise<void> {
  const { customerId, bakerId } = await tx.db
    .updateTable('reviews')
    .set({ reply: '' })
    .where('id', '=', id)
    .returning(['customerId', 'bakerId'])
    .executeTakeFirstOrThrow();
  tx.hint([customerId, bakerId], ['orders'], ['bakers']);
}
