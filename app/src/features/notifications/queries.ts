import type {
  Notification,
  NotificationSettings,
  UnreadNotifications,
} from '@cake-market/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(['notifications', 'list'], api.listNotifications);
}

/** Stays subscribed on every screen, because toasts depend on it. */
export function useUnreadNotifications(): UseQueryResult<UnreadNotifications> {
  return useQuery({
    queryKey: ['notifications', 'unread'],
    queryFn: () => api.getUnreadNotifications(),
  });
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useLiveQuery({
    queryKey: ['notifications', 'settings'],
    queryFn: () => api.getNotificationSettings(),
  });
}

export const markNotificationsRead = withRefetch([['notifications']], api.markNotificationsRead);
export const updateNotificationSettings = withRefetch(
  [['notifications']],
  api.updateNotificationSettings,
);

/** Ignores a failure, such as being offline: the notifications just stay unread. */
export function markReadInBackground(ids: string[]): void {
  markNotificationsRead({ ids }).catch(() => undefined);
}
