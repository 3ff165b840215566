import { PUSH_CHANNEL_ID } from '@cake-market/contract';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushClient, PushPermission } from './pushTypes';
import { t } from './words';

const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;

/** Imports lazily, because the import alone can crash Expo Go on Android. */
async function loadNotifications(): Promise<typeof ExpoNotifications> {
  const notifications = await import('expo-notifications');
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
      name: t('channelName'),
      importance: notifications.AndroidImportance.HIGH,
    });
  }
  return notifications;
}

function toPushPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

const expoPushClient: PushClient = {
  async getPermission() {
    const notifications = await loadNotifications();
    return toPushPermission(await notifications.getPermissionsAsync());
  },

  async requestPermission() {
    const notifications = await loadNotifications();
    return toPushPermission(await notifications.requestPermissionsAsync());
  },

  async getToken() {
    const notifications = await loadNotifications();
    const token = await notifications.getExpoPushTokenAsync({ projectId });
    return token.data;
  },

  async subscribeToTaps(listener) {
    const notifications = await loadNotifications();

    function handleResponse(response: ExpoNotifications.NotificationResponse): void {
      // Otherwise the next account to sign in would handle the same tap again.
      notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const launchResponse = notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

/** Null in Expo Go, and in a build without an EAS project id. */
export const pushClient: PushClient | null =
  projectId && !isRunningInExpoGo() ? expoPushClient : null;
