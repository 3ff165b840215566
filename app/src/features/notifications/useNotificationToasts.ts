import {
  describeNotice,
  SECOND,
  type Notification,
  type UnreadNotifications,
} from '@cake-market/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { toast } from '../../platform/toast';
import { markReadInBackground, useUnreadNotifications } from './queries';
import { useIsAppActive } from './useIsAppActive';
import { useOpenNotification } from './useOpenNotification';
import { useVisibleSubject, type Subject } from './useVisibleSubject';
import { t } from './words';

const TOAST_DURATION = 5 * SECOND;

/** Includes `createdAt`, because a conversation reuses one id for each run of unread messages. */
const getVersionKey = ({ id, createdAt }: Notification): string => `${id} ${createdAt}`;

function isAbout({ orderId, conversationId }: Notification, subject?: Subject): boolean {
  return orderId ? orderId === subject?.orderId : conversationId === subject?.conversationId;
}

/** Shows a toast for the newest notification of each fetch after the first. */
export function useNotificationToasts(): void {
  const { data, isSuccess, isFetchedAfterMount } = useUnreadNotifications();
  const subject = useVisibleSubject();
  const openNotification = useOpenNotification();
  const seenKeys = useRef<Set<string>>(undefined);

  const showNewest = useEffectEvent(({ latest }: UnreadNotifications) => {
    const [newest] = latest;
    const previousKeys = seenKeys.current;
    seenKeys.current = new Set(latest.map(getVersionKey));
    if (!newest || !previousKeys || previousKeys.has(getVersionKey(newest))) return;
    if (newest.isMuted || isAbout(newest, subject)) return;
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
