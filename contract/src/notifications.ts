import { type } from 'arktype';
import type { NoticeKind } from './catalog';
import { roles, type EndpointTable, type Role } from './core/endpoint';
import { Id } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { Instant } from './core/time';

export const noticeGroups = ['orders', 'quotes', 'messages', 'reminders'] as const;
export type NoticeGroup = (typeof noticeGroups)[number];

/** A disabled group is still listed, but causes no toast, push or e-mail. */
export const NotificationSettings = type({
  orders: 'boolean',
  quotes: 'boolean',
  messages: 'boolean',
  reminders: 'boolean',
});
export type NotificationSettings = typeof NotificationSettings.infer;

/** The text may interpolate the actor's {{name}}, the {{order}} number and an {{amount}}. */
export type NoticeTable = Record<string, readonly [group: NoticeGroup, english: string]>;

export const Notification = type({
  id: Id,
  kind: type('string').as<NoticeKind>(),
  actorName: 'string | null',
  orderNumber: 'string | null',
  amountMinor: 'number.integer | null',
  orderId: Id.or('null'),
  conversationId: Id.or('null'),
  createdAt: Instant,
  readAt: Instant.or('null'),
});
export type Notification = typeof Notification.infer;

export const UnreadNotifications = type({
  count: 'number.integer',
  /** Newest first. */
  latest: Notification.merge({ isMuted: 'boolean' }).array(),
});
export type UnreadNotifications = typeof UnreadNotifications.infer;

/** The Android notification channel that the app creates and push messages name. */
export const PUSH_CHANNEL_ID = 'updates';

/** The `data` payload of a push message. */
export const PushData = type({ notificationId: Id, path: /^\// });
export type PushData = typeof PushData.infer;

const pathsByKind: Partial<Record<NoticeKind, `/${string}`>> = {
  rider_joined: '/account/riders',
  rider_left: '/account/riders',
  rider_removed: '/account/bakers',
  job_unassigned: '/jobs',
  payout_paid: '/account/earnings',
};

/** The app route that a notification opens, from the list, a toast, a push or an e-mail. */
export function getNotificationPath(
  { kind, orderId, conversationId }: Pick<Notification, 'kind' | 'orderId' | 'conversationId'>,
  role: Role,
): `/${string}` {
  const fixedPath = pathsByKind[kind];
  if (fixedPath) return fixedPath;
  if (kind.startsWith('complaint_')) return `/orders/${orderId}/complaints`;
  if (orderId) return role === 'delivery' ? `/jobs/${orderId}` : `/orders/${orderId}`;
  return conversationId ? `/chats/${conversationId}` : '/notifications';
}

export const notificationEndpoints = {
  listNotifications: {
    summary: 'List my notifications, newest first',
    method: 'GET',
    path: '/notifications',
    access: roles,
    input: PageQuery,
    output: pageOf(Notification),
  },
  getUnreadNotifications: {
    summary: 'Get the count of my unread notifications, and the latest of them',
    method: 'GET',
    path: '/notifications/unread',
    access: roles,
    output: UnreadNotifications,
  },
  markNotificationsRead: {
    summary: 'Mark the given notifications as read, or all of them if `ids` is omitted',
    method: 'POST',
    path: '/notifications/read',
    access: roles,
    input: type({ 'ids?': Id.array().atLeastLength(1).atMostLength(100) }),
  },
  getNotificationSettings: {
    summary: 'Get which notification groups are enabled',
    method: 'GET',
    path: '/notifications/settings',
    access: roles,
    output: NotificationSettings,
  },
  updateNotificationSettings: {
    summary: 'Enable or disable notification groups',
    method: 'PATCH',
    path: '/notifications/settings',
    access: roles,
    input: NotificationSettings.partial(),
    output: NotificationSettings,
  },
  setPushToken: {
    summary: 'Set or clear the Expo push token of the current session',
    method: 'PUT',
    path: '/push-token',
    access: roles,
    input: type({
      token: type(/^Expo(?:nent)?PushToken\[[!-~]{1,200}\]$/)
        .describe('an Expo push token')
        .as<string>()
        .or('null'),
    }),
  },
} as const satisfies EndpointTable;
