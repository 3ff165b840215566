import { type } from 'arktype';
import type { NoticeKind } from './catalog';
import { roles, type EndpointTable } from './core/endpoint';
import { Id } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { Instant } from './core/time';

export const NotificationSettings = type({
  orders: 'boolean',
  quotes: 'boolean',
  messages: 'boolean',
  reminders: 'boolean',
});
export type NotificationSettings = typeof NotificationSettings.infer;
export type NoticeGroup = keyof NotificationSettings;

/** The text may use {{name}} of whoever acted, the {{order}} number and an {{amount}}. */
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

export const notificationEndpoints = {
  listNotifications: {
    summary: 'My notifications, newest first',
    method: 'GET',
    path: '/notifications',
    access: roles,
    input: PageQuery,
    output: pageOf(Notification),
  },
} as const satisfies EndpointTable;
