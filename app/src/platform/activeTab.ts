import { focusManager } from '@tanstack/react-query';
import { atom } from 'jotai';
import { store } from './currentUser';
import { createTabChannel } from './tabChannel';

type TabEvent = { type: 'activated'; activatedAt: number } | { type: 'hidden' };

/** True in the most recently used browser tab, and always on a phone. */
export const isActiveTabAtom = atom(true);

const channel = createTabChannel<TabEvent>('activeTab');
let activatedAt = 0;

export function activateTab(): void {
  activatedAt = Date.now();
  channel.post({ type: 'activated', activatedAt });
  store.set(isActiveTabAtom, true);
}

function handleTabEvent(event: TabEvent): void {
  if (event.type === 'hidden') {
    if (focusManager.isFocused()) activateTab();
  } else if (event.activatedAt > activatedAt) {
    // The comparison keeps two simultaneous activations from deactivating both tabs.
    store.set(isActiveTabAtom, false);
  }
}

/** Keeps `isActiveTabAtom` current until stopped. A closing tab becomes hidden first. */
export function trackActiveTab(): () => void {
  const unsubscribeChannel = channel.subscribe(handleTabEvent);
  const unsubscribeFocus = focusManager.subscribe((isFocused) =>
    isFocused ? activateTab() : channel.post({ type: 'hidden' }),
  );
  activateTab();
  return () => {
    unsubscribeChannel();
    unsubscribeFocus();
  };
}
