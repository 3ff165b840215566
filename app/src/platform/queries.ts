import { isRefusal, SECOND, type Hint, type Page, type Topic } from '@cake-market/contract';
import {
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsOnScreen } from './useIsOnScreen';

declare module '@tanstack/react-query' {
  interface Register {
    /** Starts with a topic, so that the server's hints find it. */
    queryKey: readonly [Topic, ...unknown[]];
    queryMeta: {
      /** Returns false to keep `data` in memory only, and out of the device's storage. */
      shouldPersist?: (data: unknown) => boolean;
    };
  }
}

/** A crash can lose a hint, so what is on screen is fetched again this often. */
const REFETCH_INTERVAL = 30 * SECOND;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      staleTime: REFETCH_INTERVAL,
      refetchInterval: REFETCH_INTERVAL,
      // While offline a retry waits for the connection, so the first rule doesn't spin.
      retry: (failures, error) =>
        isRefusal(error, 'unreachable') || (isRefusal(error, 'server_fault') && failures < 2),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches what a hint names, or everything. What isn't on screen waits until it is shown. */
export async function refetch(hint?: Hint): Promise<void> {
  // An invalidation during a first fetch is ignored, and that fetch may predate the change.
  await queryClient.cancelQueries({ queryKey: hint });
  await queryClient.invalidateQueries({ queryKey: hint });
}

/** Server data, kept fresh while its screen is showing. */
export function useLiveQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsOnScreen() });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const flattenPages = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap((page) => page.items);

/** A live list. Its `data` holds the items of every page loaded so far. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (page: { cursor?: string }) => Promise<Page<Item>>,
  meta?: QueryMeta,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    meta,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    subscribed: useIsOnScreen(),
  });
}
