import type { Review } from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';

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

export const reviewOrder = withRefetch([['orders'], ['bakers']], api.reviewOrder);
export const replyToReview = withRefetch([['orders'], ['bakers']], api.replyToReview);
