import { MAX_PLACE_QUERY_LENGTH, type Place } from '@cake-market/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { useDebouncedValue } from '../../platform/useDebouncedValue';

const DEBOUNCE_MS = 200;

interface PlaceSearch {
  /** While `isLoading`, these are the matches of the previous query. */
  matches: Place[];
  isLoading: boolean;
  error: Error | null;
  retrySearch: () => unknown;
}

/** Keeps the end of a long pasted address, which contains the locality and the PIN. */
function truncateQuery(query: string): string {
  return Array.from(query).slice(-MAX_PLACE_QUERY_LENGTH).join('');
}

export function usePlaceSearch(query: string): PlaceSearch {
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);

  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: ['places', debouncedQuery],
    queryFn: () => api.searchPlaces({ q: truncateQuery(debouncedQuery) }),
    placeholderData: keepPreviousData,
    refetchInterval: false,
    // Otherwise every typed prefix would stay in the query cache.
    gcTime: 0,
    meta: { shouldPersist: () => false },
  });
  return {
    matches: data?.items ?? [],
    isLoading: query !== debouncedQuery || isPending || isPlaceholderData,
    error,
    retrySearch: refetch,
  };
}
