import { reviewEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { requireOwnOrder } from '../orders/orderRows';
import { findOrderReview, listReviews } from './queries';
import { replyToReview, reviewOrder } from './reviews';

export const reviews: Feature = {
  routes: implement(reviewEndpoints, {
    reviewOrder: ({ services, viewer, input }) =>
      services.transact((tx) => reviewOrder(tx, viewer.id, input)),
    async getOrderReview({ services, viewer, input }) {
      const order = await requireOwnOrder(services, viewer, input.orderId);
      return { review: await findOrderReview(services, order.id) };
    },
    replyToReview: ({ services, viewer, input }) =>
      services.transact((tx) => replyToReview(tx, viewer.id, input)),
    listReviews: ({ services, input }) => listReviews(services, input),
  }),
};
