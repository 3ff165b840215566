import type { ShopLink } from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { useLiveQuery } from '../../platform/queries';

/** The signed-in baker's own link. */
export function useShopLink(): UseQueryResult<ShopLink> {
  return useLiveQuery({
    queryKey: ['bakers', 'own', 'shopLink'],
    queryFn: () => api.getShopLink(),
    refetchInterval: false,
  });
}

export function useShopOwner(slug: string): UseQueryResult<{ bakerId: string }> {
  return useLiveQuery({
    queryKey: ['bakers', 'slug', slug],
    queryFn: () => api.resolveShopLink({ slug }),
    refetchInterval: false,
  });
}

export const markShopLinkShared = withRefetch<void, void>([['bakers']], () =>
  api.markShopLinkShared(),
);
