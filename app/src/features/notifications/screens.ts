import { roles } from '@cake-market/contract';
import type { AppFeature } from '../../platform/routes';
import { NotificationBell } from './NotificationBell';
import { NotificationListener } from './NotificationListener';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

declare module '../../platform/routes' {
  interface Routes {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notifications: AppFeature = {
  screens: {
    Notifications: { path: 'notifications', audience: roles, component: NotificationsScreen },
    NotificationSettings: {
      path: 'account/notifications',
      audience: roles,
      component: NotificationSettingsScreen,
    },
  },
  HeaderButton: NotificationBell,
  Background: NotificationListener,
};
