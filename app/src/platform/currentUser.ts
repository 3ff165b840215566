import type { User } from '@cake-market/contract';
import { atom, getDefaultStore, useAtomValue } from 'jotai';

export const store = getDefaultStore();

export const userAtom = atom<User | null>(null);

/** For screens that only a signed-in user reaches. */
export function useUser(): User {
  const user = useAtomValue(userAtom);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}
