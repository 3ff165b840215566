import {
  bakerLimits,
  type Baker,
  type BakerSearch,
  type Bakery,
  type NearbyBaker,
  type PortfolioItem,
} from '@cake-market/contract';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { queryClient, useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';

/** The signed-in baker's own profile. */
export function useBakery(): UseQueryResult<Bakery> {
  return useLiveQuery({ queryKey: ['bakers', 'own'], queryFn: () => api.getBakery() });
}

export function useBaker(id: string): UseQueryResult<Baker> {
  return useLiveQuery({ queryKey: ['bakers', id], queryFn: () => api.getBaker({ id }) });
}

function evictSearchesExcept({ lat, lon, availableOn }: BakerSearch): void {
  queryClient.removeQueries({
    queryKey: ['bakers', 'search'],
    predicate({ queryKey }) {
      const search = queryKey.at(-1) as BakerSearch;
      return search.lat !== lat || search.lon !== lon || search.availableOn !== availableOn;
    },
  });
}

/** The device stores only searches for the current point and day, and no search by name. */
export function useNearbyBakers(search: BakerSearch): PagedQuery<NearbyBaker> {
  const { lat, lon, availableOn, businessName } = search;
  useEffect(() => evictSearchesExcept({ lat, lon, availableOn }), [lat, lon, availableOn]);
  return usePagedQuery(
    ['bakers', 'search', search],
    (page) => api.searchBakers({ ...search, ...page }),
    { shouldPersist: () => !businessName },
  );
}

const getPortfolioKey = (bakerId: string): QueryKey => ['bakers', bakerId, 'portfolio'];

export function getCachedPortfolio(bakerId: string): PortfolioItem[] {
  return queryClient.getQueryData(getPortfolioKey(bakerId)) ?? [];
}

/** One page holds a full portfolio. */
export function usePortfolio(bakerId: string): UseQueryResult<PortfolioItem[]> {
  return useLiveQuery({
    queryKey: getPortfolioKey(bakerId),
    queryFn: async () => (await api.listPortfolio({ bakerId, limit: bakerLimits.portfolio })).items,
  });
}

export const saveBakery = withRefetch([['bakers'], ['me']], api.saveBakery);
export const saveBasePrices = withRefetch([['bakers']], api.saveBasePrices);
export const savePortfolioItem = withRefetch([['bakers']], api.savePortfolioItem);
export const deletePortfolioItem = withRefetch([['bakers']], api.deletePortfolioItem);
