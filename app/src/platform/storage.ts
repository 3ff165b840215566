import Storage from 'expo-sqlite/kv-store';

export interface DeviceStorage {
  getItem: (key: string) => Promise<string | null | undefined>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

/** SQLite, because AsyncStorage on Android is too small for unsent photos. */
export const storage: DeviceStorage = Storage;
