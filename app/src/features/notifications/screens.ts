import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notifications: AppFeature = { screens: {} };
