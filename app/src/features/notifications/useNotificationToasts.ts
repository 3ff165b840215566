import {
  describeNotice,
  SECOND,
  type Notification,
  type UnreadNotifications,
} from '@cake-market/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { toast } from '../../platform/toast';
import { useUnreadNotifications } from './queries';
import { useOpenNotification } from './useOpenNotification';
import { useVisibleSubject, type Subject } from './useVisibleSubject';
import { t } from './words';

const TOAST_DURATION = 5 * SECOND;

function isAbout({ orderId, conversationId }: Notification, subject?: Subject): boolean {
  return orderId ? orderId === subject?.orderId : conversationId === subject?.conversationId;
}

/** Shows a toast for the newest notification of each fetch after the first. */
export function useNotificationToasts(): void {
  const { data, isSuccess, isFetchedAfterMount } = useUnreadNotifications();
  const subject = useVisibleSubject();
  const openNotification = useOpenNotification();
  const seenUntil = useRef<string>(undefined);

  const showNewest = useEffectEvent(({ latest }: UnreadNotifications) => {
    const isFirstFetch = seenUntil.current === undefined;
    const threshold = seenUntil.current ?? '';
    const unseen = latest.filter((item) => item.createdAt > threshold);
    seenUntil.current = unseen[0]?.createdAt ?? threshold;
    const newest = unseen.find((item) => !item.isMuted && !isAbout(item, subject));
    if (isFirstFetch || !newest) return;
    const toastId = toast(describeNotice(newest), {
      duration: TOAST_DURATION,
      action: {
        label: t('open'),
        onClick() {
          toast.dismiss(toastId);
          openNotification(newest);
        },
      },
    });
  });

  useEffect(() => {
    // Data restored from the device is no baseline: all that arrived since would count as new.
    if (isSuccess && isFetchedAfterMount) showNewest(data);
  }, [data, isSuccess, isFetchedAfterMount]);
}
