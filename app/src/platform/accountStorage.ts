import { atom, type WritableAtom } from 'jotai';
import { store } from './currentUser';
import { storage } from './storage';
import { createTabChannel } from './tabChannel';
import { toast } from './toast';
import { t } from './words';

/** Everything that the signed-in account has saved on this device, by name. */
export const savedAtom = atom<Record<string, unknown>>({});

let openKeyPrefix: string | undefined;

function setSavedValue(name: string, value: unknown): void {
  const { [name]: _previous, ...others } = store.get(savedAtom);
  store.set(savedAtom, value === undefined ? others : { ...others, [name]: value });
}

// Browser tabs share the storage, so each applies the others' writes to its in-memory copy.
const writeChannel = createTabChannel<{ keyPrefix: string; name: string; value: unknown }>(
  'writes',
);
writeChannel.subscribe(({ keyPrefix, name, value }) => {
  if (keyPrefix === openKeyPrefix) setSavedValue(name, value);
});

export const accountKey = (userId: string, name: string): string => `accounts/${userId}/${name}`;

async function keysUnder(prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function openAccountStorage(userId: string): Promise<void> {
  const keyPrefix = accountKey(userId, 'saved/');
  const saved: Record<string, unknown> = {};
  for (const key of await keysUnder(keyPrefix)) {
    const json = await storage.getItem(key);
    if (json) saved[key.slice(keyPrefix.length)] = JSON.parse(json);
  }
  openKeyPrefix = keyPrefix;
  store.set(savedAtom, saved);
}

export function closeAccountStorage(): void {
  openKeyPrefix = undefined;
  store.set(savedAtom, {});
}

export async function wipeAccountStorage(userId: string): Promise<void> {
  for (const key of await keysUnder(accountKey(userId, ''))) await storage.removeItem(key);
}

/** Takes effect at once, and resolves when it is on disk. Saving `undefined` removes it. */
export async function save(name: string, value: unknown): Promise<void> {
  if (!openKeyPrefix) return;
  const key = openKeyPrefix + name;
  const written =
    value === undefined ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
  writeChannel.post({ keyPrefix: openKeyPrefix, name, value });
  // Last, because a subscriber may call `save` synchronously, and its write must follow this one.
  setSavedValue(name, value);
  await written.catch(() => toast.error(t('storageFull')));
}

/** State that outlives a restart and belongs to one account. Setting `undefined` resets it. */
export function accountAtom<Value>(
  name: string,
  initial: Value,
): WritableAtom<Value, [Value | undefined], void> {
  return atom(
    (get) => (get(savedAtom)[name] as Value | undefined) ?? initial,
    (_get, _set, value) => void save(name, value),
  );
}
