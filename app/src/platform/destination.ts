import { atom } from 'jotai';

/** The path that someone was headed for when she had to sign in first. */
export const destinationAtom = atom<string | null>(null);
