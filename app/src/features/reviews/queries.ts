import type { Review } from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { changing, useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';

export function useReviews(bakerId: string): PagedQuery<Review> {
  return usePagedQuery(['bakers', bakerId, 'reviews'], (page) =>
    api.listReviews({ bakerId, ...page }),
  );
}

export function useOrderReview(orderId: string): UseQueryResult<{ review: Review | null }> {
  return useLiveQuery({
    queryKey: ['orders', orderId, 'review'],
    queryFn: () => api.getOrderReview({ orderId }),
  });
}

export const reviewOrder = changing([['orders'], ['bakers']], api.reviewOrder);
export const replyToReview = changing([['orders'], ['bakers']], api.replyToReview);
