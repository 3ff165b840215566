import { API_PREFIX, MINUTE, type Language } from '@cake-market/contract';
import { afterAll, expect, test } from 'vitest';
import { createExpoPushSender } from '../../server/adapters/expoPush';
import { notifyUser } from '../../server/src/features/notifications/notifyUser';
import { expectFieldRefusal, marketForFile } from '../support/api';
import { createPushToken, startExpoPushMock } from '../support/expoPushMock';
import { mailedCode, mailsTo } from '../support/mail';
import { newBaker, newCustomer, newEmail, PASSWORD, type Person } from '../support/people';

const expo = await startExpoPushMock();
afterAll(() => expo.close());
const market = await marketForFile({
  providers: { push: createExpoPushSender({ baseUrl: expo.url }) },
});

const listSubjects = (email: string) => mailsTo(market, email).map((mail) => mail.subject);
const listPushBodies = (token: string) => expo.getMessagesTo(token).map((message) => message.body);

async function createUserWithDevice(language: Language) {
  const user = await newCustomer(market);
  const pushToken = createPushToken();
  await user.updateMe({ language });
  await user.setPushToken({ token: pushToken });
  return { ...user, pushToken };
}

function notifyOfPayout(...users: Person[]) {
  return market.services.transact(async (tx) => {
    for (const { id } of users)
      await notifyUser(tx, id, { kind: 'payout_paid', amountMinor: 500_00 });
  });
}

test('a code is mailed in the language given at sign-up', async () => {
  const email = newEmail();
  await market.visitor.register({ email, password: PASSWORD, role: 'customer', language: 'hi' });
  await market.visitor.requestCode({ email });
  await expect.poll(() => listSubjects(email)[0]).toMatch(/^\d{6} आपका Cake Market कोड है$/);
});

test('an unsupported language is rejected', async () => {
  const user = await newCustomer(market);
  await expectFieldRefusal(user.updateMe({ language: 'fr' }), 'language', 'invalid');
});

test('pushes in one batch each use the recipient’s language', async () => {
  const hindiUser = await createUserWithDevice('hi');
  const englishUser = await createUserWithDevice('en');
  await notifyOfPayout(hindiUser, englishUser);
  await market.sweep();
  await expect.poll(() => listPushBodies(hindiUser.pushToken)).toEqual(['हमने आपको ₹500 भेज दिए']);
  await expect.poll(() => listPushBodies(englishUser.pushToken)).toEqual(['We paid you ₹500']);
});

test('a missed notification is mailed in the recipient’s language', async () => {
  const user = await newCustomer(market);
  await user.confirmEmail({ code: await mailedCode(market, user.email) });
  await user.updateMe({ language: 'hi' });
  await notifyOfPayout(user);
  market.clock.advance(5 * MINUTE);
  await expect
    .poll(() => market.sweep().then(() => mailsTo(market, user.email).at(-1)!.text))
    .toMatch(/^हमने आपको ₹500 भेज दिए\s+इसे Cake Market में खोलें/);
});

test('the statement uses the baker’s language', async () => {
  const baker = await newBaker(market);
  await baker.updateMe({ language: 'hi' });
  expect((await baker.getEarningsStatement()).csv).toContain('"तारीख","ऑर्डर","विवरण"');
});

test('the payment return page uses the language in its URL', async () => {
  const orderId = crypto.randomUUID();
  const response = await fetch(`${market.url}${API_PREFIX}/payments/return/app/${orderId}/hi`);
  expect(await response.text()).toMatch(/<html lang="hi">.*ऐप खोलें/s);
});

test.each([
  ['hi-IN,hi;q=0.9,en;q=0.8', 'यह ज़रूरी है।'],
  ['hi-IN', 'यह ज़रूरी है।'],
  ['ta,hi;q=0.5', 'यह ज़रूरी है।'],
  ['en-IN,hi;q=0.5', 'This is needed.'],
  ['ta', 'This is needed.'],
  [';;q=,', 'This is needed.'],
])('Accept-Language "%s" gets the field error "%s"', async (header, expected) => {
  const response = await fetch(`${market.url}${API_PREFIX}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'accept-language': header },
    body: '{}',
  });
  expect((await response.json()).error.fields.email.message).toBe(expected);
});
