import { defineWords } from '@cake-market/contract';

export const t = defineWords('notifications', {
  title: 'Notifications',
  bell: 'Notifications, none unread',
  bellWithUnread: 'Notifications, {{count}} unread',
  unreadItem: 'Unread: {{text}}',
  open: 'Open',
  markAllRead: 'Mark all as read',
  'empty.title': 'Nothing new yet',
  'empty.body': 'We’ll tell you here when something needs you.',

  'settings.title': 'Notification settings',
  'settings.groups': 'Alert me about',
  'settings.note': 'What you switch off stays in your list, with no alert or e-mail.',
  'group.orders': 'Orders',
  'group.orders.detail': 'Each step, from payment to delivery',
  'group.quotes': 'Quotes',
  'group.quotes.detail': 'When one is sent or answered',
  'group.messages': 'Messages',
  'group.messages.detail': 'One alert for each chat, until you read it',
  'group.reminders': 'Reminders',
  'group.reminders.detail': 'What is due or about to expire',

  channelName: 'Orders and messages',
  'permission.granted': 'Alerts are on for this phone',
  'permission.requestable': 'Alerts are off for this phone',
  'permission.blocked': 'Alerts are blocked in this phone’s settings',
  'permission.unsupported': 'Alerts show here while Cake Market is open',
  'permission.request': 'Turn on alerts',
  'permission.openSettings': 'Open settings',
  'delivery.push': 'They reach you even when the app is closed.',
  'delivery.email': 'You’ll see what’s new when you open the app, and we e-mail you what you miss.',
  'delivery.appOnly': 'You’ll see what’s new when you open the app.',
  'delivery.none':
    'You’ll see what’s new when you open the app. Confirm your e-mail address under Account to get what you miss by e-mail.',
});
