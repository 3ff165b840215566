import { notificationEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { dispatchJob, dispatchNotifications } from './dispatch';
import { emailJob, enqueueFallbackEmails } from './email';
import { getUnreadNotifications, listNotifications, markNotificationsRead } from './inbox';
import { pushJob } from './push';
import { setPushToken } from './pushTokens';
import { processPushReceipts } from './receipts';
import { getNotificationSettings, updateNotificationSettings } from './settings';

export const notifications: Feature = {
  routes: implement(notificationEndpoints, {
    listNotifications: ({ services, viewer, input }) =>
      listNotifications(services, viewer.id, input),
    getUnreadNotifications: ({ services, viewer }) => getUnreadNotifications(services, viewer.id),
    markNotificationsRead: ({ services, viewer, input }) =>
      services.transact((tx) => markNotificationsRead(tx, viewer.id, input.ids)),
    getNotificationSettings: ({ services, viewer }) => getNotificationSettings(services, viewer.id),
    updateNotificationSettings: ({ services, viewer, input }) =>
      services.transact((tx) => updateNotificationSettings(tx, viewer.id, input)),
    setPushToken: ({ services, viewer, input }) =>
      services.transact((tx) => setPushToken(tx, viewer.sessionId, input.token)),
  }),
  jobs: [dispatchJob, pushJob, emailJob],
  // E-mail precedes dispatch, so that after downtime a push still has a minute to succeed first.
  sweeps: [enqueueFallbackEmails, dispatchNotifications, processPushReceipts],
};
