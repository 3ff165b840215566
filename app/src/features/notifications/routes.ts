import { roles } from '@cake-market/contract';
import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationRoutes: RouteTable = {
  Notifications: { path: 'notifications', audience: roles },
  NotificationSettings: { path: 'account/notifications', audience: roles },
};
