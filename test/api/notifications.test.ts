import { randomUUID } from 'node:crypto';
import { describeNotice, MINUTE } from '@cake-market/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { httpClient } from '../../dev/httpClient';
import { createExpoPushSender } from '../../server/adapters/expoPush';
import { markNotificationsRead } from '../../server/src/features/notifications/inbox';
import {
  markConversationNotificationsRead,
  notifyUser,
} from '../../server/src/features/notifications/notifyUser';
import { expectFieldRefusal, marketForFile } from '../support/api';
import { createErrorBody, createPushToken, startExpoPushMock } from '../support/expoPushMock';
import { countJobs } from '../support/jobs';
import { sharedDesign } from '../support/journey';
import { mailedCode, mailsTo } from '../support/mail';
import { runDeliveryStages } from '../support/notificationDelivery';
import { newCustomer, PASSWORD, type Person } from '../support/people';

const expo = await startExpoPushMock();
afterAll(() => expo.close());
const market = await marketForFile({
  providers: { push: createExpoPushSender({ baseUrl: expo.url }) },
});

/** Returns a conversation's customer, and a function that sends her a message from the baker. */
async function createChat() {
  const { customer, baker, conversationId } = await sharedDesign(market);
  const sendMessage = () =>
    baker.sendMessage({ conversationId, id: randomUUID(), type: 'text', body: 'Hello' });
  return { customer, conversationId, sendMessage };
}

function createNotification(user: Person, amountMinor = 100_00) {
  return market.services.transact((tx) =>
    notifyUser(tx, user.id, { kind: 'quote_received', amountMinor }),
  );
}

const getUnreadCount = async (user: Person) => (await user.getUnreadNotifications()).count;

async function registerDevice(user: Person, token = createPushToken()) {
  await user.setPushToken({ token });
  return token;
}

async function createUserWithDevice() {
  const user = await newCustomer(market);
  return { user, token: await registerDevice(user) };
}

async function confirmEmail(user: Person) {
  await user.confirmEmail({ code: await mailedCode(market, user.email) });
}

const getAlertEmails = (user: Person) =>
  mailsTo(market, user.email).filter((mail) => mail.text.includes('Open it in Cake Market'));

const deliverNotifications = () => runDeliveryStages(market);

describe('the list', () => {
  test('is paged, newest first', async () => {
    const user = await newCustomer(market);
    for (const amountMinor of [1, 2, 3]) {
      market.clock.advance(MINUTE);
      await createNotification(user, amountMinor);
    }
    const firstPage = await user.listNotifications({ limit: 2 });
    const secondPage = await user.listNotifications({ cursor: firstPage.nextCursor! });
    expect([...firstPage.items, ...secondPage.items].map((item) => item.amountMinor)).toEqual([
      3, 2, 1,
    ]);
  });

  test('marking one notification read leaves the others unread', async () => {
    const user = await newCustomer(market);
    await Promise.all(Array.from({ length: 12 }, () => createNotification(user)));
    const { latest } = await user.getUnreadNotifications();
    await user.markNotificationsRead({ ids: [latest[0].id] });
    expect(await getUnreadCount(user)).toBe(11);
  });

  test('marking without ids marks all as read', async () => {
    const user = await newCustomer(market);
    await Promise.all([createNotification(user), createNotification(user)]);
    await user.markNotificationsRead({});
    expect(await getUnreadCount(user)).toBe(0);
  });

  test('is inaccessible to another user', async () => {
    const [user, stranger] = [await newCustomer(market), await newCustomer(market)];
    await createNotification(user);
    const { latest } = await user.getUnreadNotifications();
    await stranger.markNotificationsRead({ ids: [latest[0].id] });
    expect(await getUnreadCount(user)).toBe(1);
    expect((await stranger.listNotifications({})).items).toEqual([]);
  });

  test('includes a muted notification, flagged as muted', async () => {
    const user = await newCustomer(market);
    await user.updateNotificationSettings({ quotes: false });
    await createNotification(user);
    expect(await user.getUnreadNotifications()).toMatchObject({
      count: 1,
      latest: [{ isMuted: true }],
    });
  });
});

test('updating one setting keeps the others', async () => {
  const user = await newCustomer(market);
  await user.updateNotificationSettings({ quotes: false });
  await user.updateNotificationSettings({ reminders: false });
  await user.updateNotificationSettings({});
  expect(await user.getNotificationSettings()).toEqual({
    orders: true,
    quotes: false,
    messages: true,
    reminders: false,
  });
});

describe('chat messages', () => {
  test('share one notification while unread', async () => {
    const { customer, sendMessage } = await createChat();
    await Promise.all([sendMessage(), sendMessage(), sendMessage()]);
    const { items } = await customer.listNotifications({});
    expect(items.map((item) => describeNotice(item))).toEqual(['New message from Sample Bakes']);
  });

  test('cause a second push only after the chat was read', async () => {
    const { customer, conversationId, sendMessage } = await createChat();
    const token = await registerDevice(customer);
    await sendMessage().then(deliverNotifications);
    await sendMessage().then(deliverNotifications);
    expect(expo.getMessagesTo(token)).toHaveLength(1);
    await market.services.transact((tx) =>
      markConversationNotificationsRead(tx, customer.id, conversationId),
    );
    await sendMessage().then(deliverNotifications);
    expect(expo.getMessagesTo(token)).toHaveLength(2);
  });
});

describe('push', () => {
  test('arrives without a sweep, with the path to open', async () => {
    const { customer, conversationId, sendMessage } = await createChat();
    const token = await registerDevice(customer);
    await sendMessage();
    await expect
      .poll(() => expo.getMessagesTo(token))
      .toMatchObject([
        { body: 'New message from Sample Bakes', data: { path: `/chats/${conversationId}` } },
      ]);
  });

  test('a burst of notifications enqueues one dispatch job', async () => {
    const user = await newCustomer(market);
    await expect
      .poll(() => countJobs(market, 'dispatch-notifications'), { timeout: 20_000 })
      .toBe(0);
    await market.services.transact(async (tx) => {
      for (let index = 0; index < 20; index++)
        await notifyUser(tx, user.id, { kind: 'quote_received' });
    });
    expect(await countJobs(market, 'dispatch-notifications')).toBe(1);
  });

  test('is retried after a server error', async () => {
    const { user, token } = await createUserWithDevice();
    expo.requestFailures.push({ status: 503, body: createErrorBody('INTERNAL_SERVER_ERROR') });
    await createNotification(user).then(deliverNotifications);
    expect(expo.getMessagesTo(token)).toHaveLength(1);
  });

  const updateUser = (user: Person, changes: object) =>
    market.services.db.updateTable('users').set(changes).where('id', '=', user.id).execute();

  test.each([
    ['muted its group', (user) => user.updateNotificationSettings({ quotes: false })],
    ['signed out', (user) => user.logout({ everywhere: false })],
    ['cleared the token', (user) => user.setPushToken({ token: null })],
    ['was suspended', (user) => updateUser(user, { suspendedAt: new Date() })],
    ['was erased', (user) => updateUser(user, { erasedAt: new Date(), email: null })],
  ])('is not sent if the user %s', async (_name, changeState) => {
    const { user, token } = await createUserWithDevice();
    await changeState(user);
    await createNotification(user).then(deliverNotifications);
    expect(expo.getMessagesTo(token)).toEqual([]);
  });

  test('is not sent for a notification that was read', async () => {
    const { user, token } = await createUserWithDevice();
    // One transaction, so that no dispatch can run between the two steps.
    await market.services.transact(async (tx) => {
      await notifyUser(tx, user.id, { kind: 'quote_received' });
      await markNotificationsRead(tx, user.id);
    });
    await deliverNotifications();
    expect(expo.getMessagesTo(token)).toEqual([]);
  });

  test('goes only to the account that registered the token last', async () => {
    const { user: firstUser, token } = await createUserWithDevice();
    const secondUser = await newCustomer(market);
    await registerDevice(secondUser, token);
    await createNotification(firstUser, 111_00);
    await createNotification(secondUser, 222_00);
    await deliverNotifications();
    expect(expo.getMessagesTo(token)).toMatchObject([{ body: expect.stringContaining('222') }]);
  });

  test.each(['ticketErrors', 'receiptErrors'] as const)(
    'deletes a token that is unregistered in %s',
    async (source) => {
      const { user, token } = await createUserWithDevice();
      expo[source].set(token, 'DeviceNotRegistered');
      await createNotification(user).then(deliverNotifications);
      market.clock.advance(15 * MINUTE);
      await market.sweep();
      const storedTokens = market.services.db
        .selectFrom('pushTokens')
        .selectAll()
        .where('token', '=', token);
      expect(await storedTokens.execute()).toEqual([]);
    },
  );

  test('refuses a malformed token', async () => {
    const user = await newCustomer(market);
    await expectFieldRefusal(user.setPushToken({ token: 'abc' }), 'token', 'invalid');
  });
});

describe('e-mail', () => {
  test('goes once to a confirmed address without push, with a link', async () => {
    const { customer, conversationId, sendMessage } = await createChat();
    await confirmEmail(customer);
    await sendMessage().then(deliverNotifications);
    await sendMessage().then(deliverNotifications);
    expect(getAlertEmails(customer)).toMatchObject([
      {
        subject: 'New message from Sample Bakes',
        text: expect.stringContaining(`${market.url}/chats/${conversationId}`),
      },
    ]);
  });

  test('is not sent to an unconfirmed address', async () => {
    const user = await newCustomer(market);
    await createNotification(user).then(deliverNotifications);
    expect(getAlertEmails(user)).toEqual([]);
  });

  test('is not sent for a notification that was read', async () => {
    const user = await newCustomer(market);
    await confirmEmail(user);
    await createNotification(user);
    await user.markNotificationsRead({});
    await deliverNotifications();
    expect(getAlertEmails(user)).toEqual([]);
  });

  test('is not sent after a successful push', async () => {
    const { user } = await createUserWithDevice();
    await confirmEmail(user);
    await createNotification(user).then(deliverNotifications);
    expect(getAlertEmails(user)).toEqual([]);
  });

  test.each([
    { hasOtherDevice: false, expectedMailCount: 1 },
    { hasOtherDevice: true, expectedMailCount: 0 },
  ])(
    'follows a dead token’s receipt only without another device: $hasOtherDevice',
    async ({ hasOtherDevice, expectedMailCount }) => {
      const { user, token } = await createUserWithDevice();
      await confirmEmail(user);
      if (hasOtherDevice) {
        const session = await market.visitor.login({ email: user.email, password: PASSWORD });
        await httpClient(market.url, session.token).setPushToken({ token: createPushToken() });
      }
      expo.receiptErrors.set(token, 'DeviceNotRegistered');
      await createNotification(user).then(deliverNotifications);
      market.clock.advance(15 * MINUTE);
      await deliverNotifications();
      expect(getAlertEmails(user)).toHaveLength(expectedMailCount);
    },
  );

  test('is sent when the only push token is unregistered', async () => {
    const { user, token } = await createUserWithDevice();
    await confirmEmail(user);
    expo.ticketErrors.set(token, 'DeviceNotRegistered');
    await createNotification(user).then(deliverNotifications);
    expect(getAlertEmails(user)).toHaveLength(1);
  });
});
