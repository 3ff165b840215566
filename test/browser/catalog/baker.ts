import type { Page } from '@playwright/test';
import { field } from '../support/fixtures';
import { goBack } from '../support/steps';
import type { CatalogScreen } from './types';

async function leaveWithUnsavedCapacity(page: Page) {
  await field(page, 'Cakes per day').fill('4');
  await goBack(page);
}

export const bakerScreens: CatalogScreen[] = [
  { name: 'inbox', path: '/chats' },
  {
    name: 'chat with request',
    path: '/chats/:requestChatId',
    dialogs: {
      photo: 'Open photo',
      design: 'See the full design',
      reject: 'Turn down',
      'saved replies': 'Saved replies',
    },
  },
  {
    name: 'chat with quote',
    path: '/chats/:quotedChatId',
    dialogs: { withdraw: 'Withdraw', menu: 'Report or block' },
  },
  { name: 'send quote', path: '/chats/:requestChatId/quote', dialogs: { date: /^Delivery: / } },
  { name: 'send quote with errors', path: '/chats/:quotedChatId/quote', trigger: 'Send quote' },
  {
    name: 'saved replies',
    path: '/saved-replies',
    backPath: '/chats',
    dialogs: { delete: 'Delete reply' },
  },
  { name: 'saved reply', path: '/saved-replies/:savedReplyId' },

  { name: 'board', path: '/orders' },
  { name: 'order unpaid', path: '/orders/:unpaidOrderId' },
  {
    name: 'order confirmed',
    path: '/orders/:confirmedOrderId',
    dialogs: { 'handling notes': /^Handling notes/, cancel: 'Cancel order' },
  },
  { name: 'order with open change', path: '/orders/:bakingOrderId' },
  { name: 'order ready', path: '/orders/:readyOrderId', dialogs: { photo: /^Enlarge: / } },
  { name: 'order delivered', path: '/orders/:deliveredOrderId' },
  { name: 'order cancelled', path: '/orders/:cancelledOrderId' },
  {
    name: 'complaints',
    path: '/orders/:deliveredOrderId/complaints',
    dialogs: { answer: 'Answer', refund: 'Refund' },
  },

  { name: 'calendar', path: '/calendar', backPath: '/orders' },
  { name: 'day', path: '/calendar/:bookedDay' },
  {
    name: 'availability',
    path: '/availability',
    backPath: '/calendar',
    dialogs: { discard: leaveWithUnsavedCapacity },
  },
  { name: 'closed dates', path: '/closed-dates', backPath: '/calendar' },
  {
    name: 'new outside order',
    path: '/outside-orders/new',
    backPath: '/calendar',
    dialogs: { date: /^Due: / },
  },
  {
    name: 'outside order',
    path: '/outside-orders/:outsideOrderId',
    backPath: '/calendar',
    dialogs: { delete: 'Delete outside order' },
  },

  { name: 'profile', path: '/profile' },
  { name: 'bakery details', path: '/profile/details' },
  { name: 'base prices', path: '/profile/prices' },
  {
    name: 'portfolio',
    path: '/profile/portfolio',
    dialogs: { caption: /^Photo 1/, delete: 'Delete photo 1' },
  },
  { name: 'shop link', path: '/profile/shop-link' },
  {
    name: 'reviews',
    path: '/bakers/:bakerId/reviews',
    dialogs: { reply: 'Reply', menu: /^Options for / },
  },

  { name: 'account', path: '/account' },
  {
    name: 'riders',
    path: '/account/riders',
    trigger: 'Get a code',
    dialogs: { away: 'Mark away', unlink: /^Unlink/ },
  },
  { name: 'earnings', path: '/account/earnings' },
  { name: 'payout details', path: '/account/earnings/payout-details' },
];
