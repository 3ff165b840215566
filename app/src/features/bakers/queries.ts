import {
  bakerLimits,
  type Baker,
  type BakerSearch,
  type Bakery,
  type NearbyBaker,
  type PortfolioItem,
} from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { changing, useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';

/** The signed-in baker's own profile. */
export function useBakery(): UseQueryResult<Bakery> {
  return useLiveQuery({ queryKey: ['bakers', 'own'], queryFn: () => api.getBakery() });
}

export function useBaker(id: string): UseQueryResult<Baker> {
  return useLiveQuery({ queryKey: ['bakers', id], queryFn: () => api.getBaker({ id }) });
}

export function useNearbyBakers(search: BakerSearch): PagedQuery<NearbyBaker> {
  return usePagedQuery(['bakers', 'search', search], (page) =>
    api.searchBakers({ ...search, ...page }),
  );
}

/** One page holds a full portfolio. */
export function usePortfolio(bakerId: string): UseQueryResult<PortfolioItem[]> {
  return useLiveQuery({
    queryKey: ['bakers', bakerId, 'portfolio'],
    queryFn: async () => (await api.listPortfolio({ bakerId, limit: bakerLimits.portfolio })).items,
  });
}

export const saveBakery = changing([['bakers'], ['me']], api.saveBakery);
export const saveBasePrices = changing([['bakers']], api.saveBasePrices);
export const savePortfolioItem = changing([['bakers']], api.savePortfolioItem);
export const deletePortfolioItem = changing([['bakers']], api.deletePortfolioItem);
