import { del, get, keys, set } from 'idb-keyval';
import type { DeviceStorage } from './storage';

/** IndexedDB, because localStorage is too small for unsent photos. */
export const storage: DeviceStorage = {
  getItem: get,
  setItem: set,
  removeItem: del,
  getAllKeys: keys,
};
