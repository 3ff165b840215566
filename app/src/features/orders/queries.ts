import type { Order, OrderCount, OrderFilter, OrderSummary } from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';
import { updateCachedJob } from '../staff/queries';

export function useOrder(id: string): UseQueryResult<Order> {
  return useLiveQuery({ queryKey: ['orders', id], queryFn: () => api.getOrder({ id }) });
}

export function useOrders(filter: OrderFilter = {}): PagedQuery<OrderSummary> {
  return usePagedQuery(['orders', 'list', filter], (page) =>
    api.listOrders({ ...filter, ...page }),
  );
}

export function useOrderCounts(): UseQueryResult<{ items: OrderCount[] }> {
  return useLiveQuery({ queryKey: ['orders', 'counts'], queryFn: () => api.countOrders() });
}

export const transitionOrder = withRefetch(
  [['orders'], ['designs']],
  async (request: Parameters<typeof api.moveOrder>[0]) =>
    updateCachedJob(await api.moveOrder(request)),
);
export const proposeOrderChange = withRefetch([['orders']], api.proposeOrderChange);
export const resolveOrderChange = withRefetch([['orders']], api.resolveOrderChange);
export const setOrderPhoto = withRefetch([['orders']], api.setOrderPhoto);
