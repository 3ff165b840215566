import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** False while the app is in the background. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
