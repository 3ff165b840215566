import { DAY, isRefusal } from '@cake-market/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { accountKey } from './accountStorage';
import { queryClient } from './queries';
import { storage } from './storage';

const KEEP_FOR = 14 * DAY;

/** Data whose refetch failed is still persisted, unless the user has lost access to it. */
function isPersistable({ state, meta }: Query): boolean {
  if (state.data === undefined || meta?.shouldPersist?.(state.data) === false) return false;
  return state.dataUpdatedAt > Date.now() - KEEP_FOR && !isRefusal(state.error, 'not_found');
}

/** Restores an account's screens for reading offline, and keeps saving them until stopped. */
export async function keepQueriesOnDevice(userId: string): Promise<() => void> {
  let stopped = false;
  const persister = createAsyncStoragePersister({
    key: accountKey(userId, 'queries'),
    throttleTime: 2000,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // A throttled save can come due after sign-out has wiped the account.
      setItem: (key, value) => (stopped ? undefined : storage.setItem(key, value)),
    },
  });
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEEP_FOR,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: isPersistable },
  });
  // An unreadable cache has been removed by now, and the server has it all.
  await restored.catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return () => {
    stopped = true;
    unsubscribe();
    queryClient.clear();
  };
}
