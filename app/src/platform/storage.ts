import Storage from 'expo-sqlite/kv-store';

export interface DeviceStorage {
  getItem: (key: string) => Promise<string | null | undefined>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** expo-sqlite runs calls on a thread pool, where a removal can overtake an earlier, larger write. */
function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

/** SQLite, because AsyncStorage on Android is too small for unsent photos. */
export const storage: DeviceStorage = {
  getItem: (key) => runInOrder(() => Storage.getItem(key)),
  setItem: (key, value) => runInOrder(() => Storage.setItem(key, value)),
  removeItem: (key) => runInOrder(() => Storage.removeItem(key)),
  getAllKeys: () => runInOrder(() => Storage.getAllKeys()),
};
