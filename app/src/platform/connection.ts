import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// The device's idea of being online is often wrong, so only the fate of real requests counts.
onlineManager.setEventListener(() => undefined);

export const isOnline = (): boolean => onlineManager.isOnline();
export const setOnline = (online: boolean): void => onlineManager.setOnline(online);

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
