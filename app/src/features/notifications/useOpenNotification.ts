import { getNotificationPath, type Notification, type PushData } from '@cake-market/contract';
import { useLinkTo } from '@react-navigation/native';
import { useUser } from '../../platform/currentUser';
import { markReadInBackground } from './queries';

/** Returns a function that navigates to `path` and marks the notification as read. */
export function useOpenNotificationPath(): (target: PushData) => void {
  const linkTo = useLinkTo();
  return ({ notificationId, path }) => {
    linkTo(path);
    markReadInBackground([notificationId]);
  };
}

export function useOpenNotification(): (notification: Notification) => void {
  const { role } = useUser();
  const openPath = useOpenNotificationPath();
  return (notification) =>
    openPath({ notificationId: notification.id, path: getNotificationPath(notification, role) });
}
