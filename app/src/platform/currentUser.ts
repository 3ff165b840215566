import type { User } from '@cake-market/contract';
import { atom, getDefaultStore, useAtomValue } from 'jotai';

export const store = getDefaultStore();

export const userAtom = atom<User | null>(null);

/** Null for a visitor. */
export function useOptionalUser(): User | null {
  return useAtomValue(userAtom);
}

/** For screens that only a signed-in user reaches. */
export function useUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}
