import { sumBy } from 'es-toolkit';
import type { Environment } from '../environment';
import { compareValues } from './compare';

export async function checkRatings({ db, records }: Environment) {
  const reviews = await db.selectFrom('reviews').select(['orderId', 'rating']).execute();
  const ratingsByOrderId = new Map(reviews.map((review) => [review.orderId, review.rating]));
  const reviewViolations = records.orders.flatMap(({ id, rating }) =>
    compareValues(`Rating of order ${id}`, ratingsByOrderId.get(id) ?? null, rating),
  );

  const bakers = await db
    .selectFrom('bakers')
    .select(['userId', 'ratingCount', 'ratingSum'])
    .execute();
  const totalViolations = bakers.flatMap(({ userId, ...totals }) => {
    const ratedOrders = records.orders.filter((order) => order.bakerId === userId && order.rating);
    return compareValues(`Rating totals of baker ${userId}`, totals, {
      ratingCount: ratedOrders.length,
      ratingSum: sumBy(ratedOrders, (order) => order.rating),
    });
  });

  return [...reviewViolations, ...totalViolations];
}
