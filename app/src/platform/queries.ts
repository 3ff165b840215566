import {
  describeProblem,
  isRefusal,
  SECOND,
  type Hint,
  type Page,
  type Site,
  type Topic,
} from '@cake-market/contract';
import { NavigationContext } from '@react-navigation/native';
import {
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useCallback, useSyncExternalStore } from 'react';
import { api, toProblem } from './api';
import { toast } from './toast';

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
const REFRESH_EVERY = 30 * SECOND;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      staleTime: REFRESH_EVERY,
      refetchInterval: REFRESH_EVERY,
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

/** Screens stay mounted under the one on top. Outside any screen this is always true. */
export function useIsOnScreen(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return (): void => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Server data, kept fresh while its screen is showing. */
export function useLiveQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsOnScreen() });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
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
    select: itemsOf<Item>,
    subscribed: useIsOnScreen(),
  });
}

/** Wraps a write, so that what it changes is fresh by the time it resolves or is refused. */
export function changing<Input, Result>(
  hints: Hint[],
  write: (input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  return async (input) => {
    try {
      return await write(input);
    } finally {
      const fresh = Promise.all(hints.map(refetch));
      // A refetch that loses the connection waits for it, and must not hold up the answer.
      await Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, 2 * SECOND))]);
    }
  };
}

export type Action<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>;

/** A write behind a button. A refusal shows as a toast. */
export function useAction<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
): Action<Input, Result> {
  return useMutation({
    mutationFn: (input) => write(input),
    onError: (error) => void toast.error(describeProblem(toProblem(error))),
  });
}

export function useSite(): Site | undefined {
  return useQuery({ queryKey: ['site'], queryFn: () => api.getSite(), refetchInterval: false })
    .data;
}
