import { useEffect } from 'react';
import { useIsAppActive } from '../../platform/useIsAppActive';
import { markReadInBackground, useUnreadNotifications } from './queries';
import { useVisibleSubject } from './useVisibleSubject';

/** Marks the notifications of the order on screen as read. The chat screen marks its own. */
export function useMarkVisibleOrderRead(): void {
  const latest = useUnreadNotifications().data?.latest;
  const orderId = useVisibleSubject()?.orderId;
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!latest || !isAppActive) return;
    const ids = latest.filter((item) => item.orderId === orderId).map((item) => item.id);
    if (ids.length) markReadInBackground(ids);
  }, [latest, orderId, isAppActive]);
}
