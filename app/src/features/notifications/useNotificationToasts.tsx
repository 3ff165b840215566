import {
  describeNotice,
  SECOND,
  type Notification,
  type UnreadNotifications,
} from '@cake-market/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { isInComparison } from '../quotes/queries';
import { useUnreadNotifications } from './queries';
import { useOpenNotification } from './useOpenNotification';
import { useVisibleSubject, type Subject } from './useVisibleSubject';
import { t } from './words';

const TOAST_DURATION = 5 * SECOND;

function isAbout({ orderId, conversationId }: Notification, subject?: Subject): boolean {
  if (orderId) return orderId === subject?.orderId;
  if (subject?.designId) return isInComparison(subject.designId, conversationId);
  return conversationId === subject?.conversationId;
}

function showToast(notification: Notification, onOpen: () => void): void {
  const toastId = toast(describeNotice(notification), {
    duration: TOAST_DURATION,
    // The library's own action button is smaller than the minimum touch target.
    action: <Button small kind="secondary" label={t('open')} onPress={handlePress} />,
  });

  function handlePress(): void {
    toast.dismiss(toastId);
    onOpen();
  }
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
    if (newest && !isFirstFetch) showToast(newest, () => openNotification(newest));
  });

  useEffect(() => {
    // Data restored from the device is no baseline: all that arrived since would count as new.
    if (isSuccess && isFetchedAfterMount) showNewest(data);
  }, [data, isSuccess, isFetchedAfterMount]);
}
