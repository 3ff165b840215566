import { randomUUID } from 'node:crypto';
import { mailedCode } from '../mail';
import type { Market } from '../market';
import { newCustomer, newEmail, PASSWORD } from '../people';
import { smallPhoto } from '../pictures';
import type { EndpointCases } from './fixture';

async function requestCodeForNewCustomer(market: Market) {
  const customer = await newCustomer(market);
  return { customer, email: customer.email, code: await mailedCode(market, customer.email) };
}

export const accountCases = {
  getSite: { build: async ({ market }) => [market.visitor] },
  register: {
    build: async ({ market }) => [
      market.visitor,
      { email: newEmail(), password: PASSWORD, role: 'customer' },
    ],
  },
  login: {
    async build({ market }) {
      const { email } = await newCustomer(market);
      return [market.visitor, { email, password: PASSWORD }];
    },
  },
  requestCode: { build: async ({ market }) => [market.visitor, { email: newEmail() }] },
  loginWithCode: {
    async build({ market }) {
      const { email, code } = await requestCodeForNewCustomer(market);
      return [market.visitor, { email, code }];
    },
  },
  resetPassword: {
    async build({ market }) {
      const { email, code } = await requestCodeForNewCustomer(market);
      return [market.visitor, { email, code, password: PASSWORD }];
    },
  },
  logout: { build: async ({ market }) => [await newCustomer(market)] },
  getMe: { build: async ({ customer }) => [customer] },
  updateMe: { build: async ({ market }) => [await newCustomer(market), { name: 'Sample' }] },
  confirmEmail: {
    async build({ market }) {
      const { customer, code } = await requestCodeForNewCustomer(market);
      return [customer, { code }];
    },
  },
  changeEmail: {
    build: async ({ market }) => [
      await newCustomer(market),
      { email: newEmail(), currentPassword: PASSWORD },
    ],
  },
  changePassword: {
    build: async ({ market }) => [
      await newCustomer(market),
      { currentPassword: PASSWORD, password: PASSWORD },
    ],
  },
  requestDeletion: { build: async ({ market }) => [await newCustomer(market)] },
  undoDeletion: { build: async ({ customer }) => [customer] },
  exportMyData: {
    async build({ customer, createOrder }) {
      await createOrder('confirmed');
      return [customer];
    },
  },
  uploadImage: { build: async ({ customer }) => [customer, { bytes: smallPhoto }] },
  listNotifications: {
    async build({ baker, createChat }) {
      await createChat();
      return [baker];
    },
  },
  getUnreadNotifications: {
    async build({ baker, createChat }) {
      await createChat();
      return [baker];
    },
  },
  markNotificationsRead: {
    async build({ baker, createChat }) {
      await createChat();
      const { latest } = await baker.getUnreadNotifications();
      return [baker, { ids: [latest[0].id] }];
    },
    readOwnerState: ({ baker }) => baker.getUnreadNotifications(),
  },
  getNotificationSettings: {
    async build({ customer }) {
      await customer.updateNotificationSettings({ reminders: false });
      return [customer];
    },
  },
  updateNotificationSettings: { build: async ({ customer }) => [customer, { reminders: false }] },
  setPushToken: {
    build: async ({ customer }) => [customer, { token: `ExpoPushToken[${randomUUID()}]` }],
  },
} satisfies EndpointCases;
