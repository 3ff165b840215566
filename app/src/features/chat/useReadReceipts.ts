import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../platform/api';
import { useOnline } from '../../platform/connection';
import { useIsAppActive } from '../../platform/useIsAppActive';
import { useIsOnScreen } from '../../platform/useIsOnScreen';

const RETRY_COUNT = 2;

/** Marks messages up to `throughNumber` as read while the chat is visible in the foreground. */
export function useReadReceipts(conversationId: string, throughNumber: number | undefined): void {
  const isAppActive = useIsAppActive();
  const isOnScreen = useIsOnScreen();
  const isOnline = useOnline();
  const canMarkRead = isAppActive && isOnScreen && isOnline;
  const { mutate: markRead } = useMutation({
    mutationFn: api.markMessagesRead,
    retry: RETRY_COUNT,
  });

  useEffect(() => {
    if (canMarkRead && throughNumber) markRead({ conversationId, throughNumber });
  }, [canMarkRead, conversationId, throughNumber, markRead]);
}
