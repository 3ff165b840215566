// Every screen, tab and dialog of the app, with the way to reach it on the demo data.
import { demoEmails } from '../../../dev/demo/accounts';
import { bakerScreens } from './baker';
import { customerScreens } from './customer';
import { extraEmails } from './data';
import type { CatalogAudience, CatalogScreen } from './types';

const visitorScreens: CatalogScreen[] = [
  { name: 'welcome', path: '/welcome', dialogs: { language: 'Language' } },
  { name: 'sign up', path: '/sign-up', backPath: '/welcome' },
  {
    name: 'sign up with errors',
    path: '/sign-up',
    backPath: '/welcome',
    trigger: 'Create account',
  },
  { name: 'sign in', path: '/sign-in', backPath: '/welcome' },
  { name: 'request code', path: '/code/:codePurpose', backPath: '/sign-in' },
  { name: 'enter code', path: '/code/:codePurpose/enter' },
  { name: 'about', path: '/about', backPath: '/welcome' },
  { name: 'shop', path: '/s/:shopSlug', backPath: '/welcome' },
  { name: 'unknown shop', path: '/s/unknown', backPath: '/welcome' },
];

const riderScreens: CatalogScreen[] = [
  { name: 'jobs', path: '/jobs' },
  { name: 'job not ready', path: '/jobs/:bakingOrderId' },
  { name: 'job ready', path: '/jobs/:readyOrderId' },
  { name: 'job picked up', path: '/jobs/:pickedUpOrderId', dialogs: { failure: 'Can’t deliver' } },
  { name: 'job delivered', path: '/jobs/:deliveredOrderId' },
  { name: 'history', path: '/history' },
  {
    name: 'bakers',
    path: '/account/bakers',
    dialogs: { join: 'Join another baker', unlink: /^Unlink/ },
  },
];

const emptyCustomerScreens: CatalogScreen[] = [
  { name: 'designs', path: '/designs' },
  { name: 'incomplete design', path: '/designs/new?step=preview' },
  { name: 'chats', path: '/chats' },
  { name: 'orders', path: '/orders' },
];

const returningCustomerScreens: CatalogScreen[] = [
  {
    name: 'paused baker',
    path: '/bakers/:pausedBakerId',
    dialogs: { 'review photo': /^Open the photo from / },
  },
  { name: 'competing quote', path: '/chats/:competingChatId', dialogs: { 'drop order': 'Accept' } },
];

export const catalog: Record<string, CatalogAudience> = {
  visitor: { screens: visitorScreens },
  customer: { email: demoEmails.customer, screens: customerScreens },
  baker: { email: demoEmails.baker, screens: bakerScreens },
  rider: { email: demoEmails.delivery, screens: riderScreens },
  'new user': { email: extraEmails.withoutDetails, screens: [{ name: 'setup', path: '/setup' }] },
  'new customer': { email: extraEmails.newCustomer, screens: emptyCustomerScreens },
  'returning customer': { email: extraEmails.returningCustomer, screens: returningCustomerScreens },
  'new baker': {
    email: extraEmails.withoutBakery,
    screens: [{ name: 'setup', path: '/setup/bakery' }],
  },
  'new rider': { email: extraEmails.newRider, screens: [{ name: 'join', path: '/jobs' }] },
};
