import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { api } from '../../platform/api';
import { useOnline } from '../../platform/connection';
import { useIsOnScreen } from '../../platform/queries';

const RETRY_COUNT = 2;

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Marks messages up to `throughNumber` as read while the chat is visible in the foreground. */
export function useReadReceipts(conversationId: string, throughNumber: number | undefined): void {
  const isForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const isOnScreen = useIsOnScreen();
  const isOnline = useOnline();
  const isActive = isForeground && isOnScreen && isOnline;
  const { mutate: markRead } = useMutation({
    mutationFn: api.markMessagesRead,
    retry: RETRY_COUNT,
  });

  useEffect(() => {
    if (isActive && throughNumber) markRead({ conversationId, throughNumber });
  }, [isActive, conversationId, throughNumber, markRead]);
}
