import type { Site } from '@cake-market/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';

export function useSite(): Site | undefined {
  return useQuery({ queryKey: ['site'], queryFn: () => api.getSite(), refetchInterval: false })
    .data;
}
