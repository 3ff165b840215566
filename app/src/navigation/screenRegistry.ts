import { atom, useAtomValue } from 'jotai';
import type { ComponentType } from 'react';
import { store } from '../platform/currentUser';
import type { Routes, ScreenProps } from '../platform/routes';
import * as entryScreens from './entryScreens';

/** The route `Chat` renders `ChatScreen`, and so on. */
type Screens = { [Name in keyof Routes as `${Name}Screen`]: ComponentType<ScreenProps<Name>> };

type AnyScreen = ComponentType<ScreenProps<keyof Routes>>;

const screensAtom = atom<Partial<Screens>>({ ...entryScreens });

/** Rejects if a browser cannot download the chunk. The phone bundles include it. */
export async function loadDeferredScreens(): Promise<void> {
  const deferredScreens = await import('./deferredScreens');
  if (store.get(screensAtom).HomeScreen) return;
  store.set(screensAtom, { ...entryScreens, ...deferredScreens } satisfies Screens);
}

/** Returns undefined for a deferred screen until `loadDeferredScreens` resolves. */
export function useScreenComponent(routeName: keyof Routes): AnyScreen | undefined {
  return useAtomValue(screensAtom)[`${routeName}Screen`] as AnyScreen | undefined;
}
