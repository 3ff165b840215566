import { MAX_DESIGNS_PER_CUSTOMER } from '@cake-market/contract';
import type { Page } from '@playwright/test';
import { button, field, tab } from '../support/fixtures';
import { goBack, selectPlace } from '../support/steps';
import type { CatalogScreen } from './types';

const plainBuilderSteps = ['size', 'shape', 'flavor', 'frosting', 'colors', 'theme', 'dietary'];

async function openTimeSheet(page: Page) {
  await button(page, /^When: /).click();
  await button(page, 'Next month').click();
  await page.getByRole('radio', { name: /^15 / }).click();
}

async function selectTwoBakers(page: Page) {
  await page.getByRole('checkbox', { name: 'Sample Sugar Studio' }).click();
  await page.getByRole('checkbox', { name: 'Sample Cocoa Room' }).click();
}

async function saveDeliveryAddress(page: Page) {
  await page.goto('/bakers');
  await selectPlace(page, 'Delivery address', 'Bandra West');
}

async function saveBakerSelection(page: Page) {
  await saveDeliveryAddress(page);
  await selectTwoBakers(page);
}

/** The save is intercepted, so the shared server stores no design. */
async function createRejectedDraft(page: Page) {
  const error = { code: 'design_limit_reached', params: { max: MAX_DESIGNS_PER_CUSTOMER } };
  await page.route('**/api/v1/designs/*', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 409, json: { error } })
      : route.fallback(),
  );
  await page.getByRole('radio', { name: 'Heart' }).click();
  await button(page, 'Discard changes').waitFor();
}

async function openAccountWithUnsentMessage(page: Page) {
  await field(page, 'Message').fill('Less sugar, please');
  await goBack(page);
  await tab(page, 'Account').click();
}

async function openMonthPicker(page: Page) {
  await button(page, /^When: /).click();
  await button(page.getByRole('dialog'), /^[A-Z][a-z]+ \d{4}/).click();
}

export const customerScreens: CatalogScreen[] = [
  { name: 'designs', path: '/designs', dialogs: { delete: /^Delete / } },
  ...plainBuilderSteps.map((step) => ({
    name: `builder ${step}`,
    path: `/designs/:designId?step=${step}`,
  })),
  {
    name: 'builder notes',
    path: '/designs/:draftId?step=notes',
    dialogs: { photo: 'Reference photo 1' },
  },
  {
    name: 'builder with rejected draft',
    path: '/designs/new?step=shape',
    trigger: createRejectedDraft,
    isBrowserOnly: true,
    dialogs: { 'discard draft': 'Discard changes' },
  },
  { name: 'builder without previews', path: '/designs/:draftId?step=preview' },
  {
    name: 'builder preview',
    path: '/designs/:designId?step=preview',
    dialogs: { photo: 'Enlarge the AI illustration', report: 'Report an AI preview' },
  },

  { name: 'bakers without address', path: '/bakers' },
  {
    name: 'bakers',
    path: '/bakers',
    trigger: (page) => selectPlace(page, 'Delivery address', 'Bandra West'),
    dialogs: {
      address: /^Deliver to .* Change$/,
      sort: 'Nearest first',
      date: (page) => page.getByRole('checkbox', { name: 'Free on my date' }).click(),
    },
  },
  { name: 'bakers map', path: '/bakers', setUp: saveDeliveryAddress, trigger: 'Map' },
  {
    name: 'bakers selected',
    path: '/bakers',
    setUp: saveDeliveryAddress,
    trigger: selectTwoBakers,
  },
  { name: 'ask bakers', path: '/ask-bakers', backPath: '/bakers', setUp: saveBakerSelection },
  {
    name: 'baker',
    path: '/bakers/:bakerId',
    dialogs: { photo: 'Chocolate drip', menu: 'Report or block' },
  },
  { name: 'reviews', path: '/bakers/:bakerId/reviews', dialogs: { menu: /^Options for / } },
  {
    name: 'share design',
    path: '/bakers/:bakerId/share',
    dialogs: { date: /^When: /, month: openMonthPicker, time: openTimeSheet },
  },

  { name: 'chats', path: '/chats' },
  {
    name: 'chat with quote',
    path: '/chats/:quotedChatId',
    dialogs: { decline: 'Decline', menu: 'Report or block' },
  },
  { name: 'compare quotes', path: '/compare/:designId', backPath: '/designs' },
  {
    name: 'checkout',
    path: '/checkout/:unpaidOrderId',
    backPath: '/orders',
    dialogs: { cancel: 'Cancel order' },
  },
  { name: 'checkout address', path: '/checkout/:unpaidOrderId/address' },

  { name: 'orders', path: '/orders' },
  { name: 'order unpaid', path: '/orders/:unpaidOrderId' },
  {
    name: 'order confirmed',
    path: '/orders/:confirmedOrderId',
    dialogs: { cancel: 'Cancel order' },
  },
  { name: 'order with open change', path: '/orders/:bakingOrderId' },
  { name: 'order ready', path: '/orders/:readyOrderId', dialogs: { photo: /^Enlarge: / } },
  { name: 'order picked up', path: '/orders/:pickedUpOrderId' },
  { name: 'order delivered', path: '/orders/:deliveredOrderId' },
  { name: 'order cancelled', path: '/orders/:cancelledOrderId' },
  {
    name: 'order change',
    path: '/orders/:confirmedOrderId/change',
    trigger: /^Message on the cake/,
  },
  { name: 'receipt', path: '/orders/:deliveredOrderId/receipt' },
  {
    name: 'complaints',
    path: '/orders/:deliveredOrderId/complaints',
    dialogs: { photo: 'Photo 1', details: 'Add details', close: 'Close complaint' },
  },
  { name: 'new complaint', path: '/orders/:pickedUpOrderId/complaints/new' },
  { name: 'report', path: '/report/:reportSubjectType/:bakerId', backPath: '/designs' },

  { name: 'notifications', path: '/notifications', backPath: '/designs' },
  {
    name: 'account',
    path: '/account',
    dialogs: { language: /^Language/, 'sign out': 'Sign out everywhere' },
  },
  {
    name: 'account with unsent message',
    path: '/chats/:requestChatId',
    trigger: openAccountWithUnsentMessage,
    isBrowserOnly: true,
    dialogs: { 'sign out': 'Sign out' },
  },
  { name: 'name and phone', path: '/account/details' },
  { name: 'change e-mail', path: '/account/email' },
  { name: 'confirm e-mail', path: '/account/email/confirm', backPath: '/account' },
  { name: 'password', path: '/account/password' },
  { name: 'notification settings', path: '/account/notifications' },
  { name: 'blocked users', path: '/account/blocked' },
  { name: 'privacy', path: '/account/data', dialogs: { delete: 'Delete my data' } },
];
