import {
  MINUTE,
  type DeliveryDetails,
  type LinkCode,
  type Order,
  type RiderLink,
} from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { queryClient, useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';

/** An order as its rider sees it. */
export type Job = Order & DeliveryDetails;

const JOB_KEY_PREFIX = ['orders', 'job'] as const;
/** Longer than the default, because every open job is observed for as long as the app is open. */
const JOB_REFETCH_INTERVAL = 5 * MINUTE;

async function fetchJob(orderId: string): Promise<Job> {
  const [order, details] = await Promise.all([
    api.getOrder({ id: orderId }),
    api.getDeliveryDetails({ orderId }),
  ]);
  return { ...order, ...details };
}

export function useJob(orderId: string): UseQueryResult<Job> {
  return useLiveQuery({
    queryKey: [...JOB_KEY_PREFIX, orderId],
    queryFn: () => fetchJob(orderId),
    refetchInterval: JOB_REFETCH_INTERVAL,
    meta: { shouldPersist: (job) => (job as Job).isOpen },
  });
}

/** Records a transition at once, so that a delivered job closes even if the next refetch fails. */
export function updateCachedJob(order: Order): void {
  queryClient.setQueryData<Job>(
    [...JOB_KEY_PREFIX, order.id],
    (job) => job && { ...job, ...order },
  );
}

/** Removes every other job from the persisted cache, unless it is on screen. */
export function evictJobsExcept(orderIds: string[]): void {
  queryClient.removeQueries({
    queryKey: JOB_KEY_PREFIX,
    type: 'inactive',
    predicate: ({ queryKey }) => !orderIds.some((orderId) => queryKey.includes(orderId)),
  });
}

export function useDeliveryDetails(orderId: string): UseQueryResult<DeliveryDetails> {
  return useLiveQuery({
    queryKey: ['orders', orderId, 'delivery'],
    queryFn: () => api.getDeliveryDetails({ orderId }),
  });
}

export function useLinkCode(): UseQueryResult<{ linkCode: LinkCode | null }> {
  return useLiveQuery({ queryKey: ['staff', 'code'], queryFn: () => api.getLinkCode() });
}

export function useLinks(): PagedQuery<RiderLink> {
  return usePagedQuery(['staff', 'links'], api.listLinks);
}

export const createLinkCode = withRefetch<void, LinkCode>([['staff']], () => api.createLinkCode());
export const joinBaker = withRefetch([['staff']], api.joinBaker);
export const setRiderAway = withRefetch([['staff'], ['orders']], api.setRiderAway);
export const deleteLink = withRefetch([['staff'], ['orders']], api.deleteLink);
export const assignRider = withRefetch([['orders']], api.assignRider);
export const setHandlingNotes = withRefetch([['orders']], api.setHandlingNotes);
export const reportDeliveryFailure = withRefetch([['orders']], api.reportDeliveryFailure);
