import type { Tx } from '../../platform/services';

async function adjustRatingTotals(
  { db }: Tx,
  bakerId: string,
  delta: { sum: number; count: number },
): Promise<void> {
  await db
    .updateTable('bakers')
    .set((eb) => ({
      ratingSum: eb('ratingSum', '+', delta.sum),
      ratingCount: eb('ratingCount', '+', delta.count),
    }))
    .where('userId', '=', bakerId)
    .execute();
}

export function addRating(tx: Tx, bakerId: string, rating: number): Promise<void> {
  return adjustRatingTotals(tx, bakerId, { sum: rating, count: 1 });
}

export function removeRating(tx: Tx, bakerId: string, rating: number): Promise<void> {
  return adjustRatingTotals(tx, bakerId, { sum: -rating, count: -1 });
}
