import { PassThrough } from 'node:stream';
import { API_PREFIX, endpoints, HOUR, MINUTE } from '@cake-market/contract';
import { expect, test } from 'vitest';
import { httpClient } from '../../dev/httpClient';
import { expectRefusal, marketForFile } from '../support/api';
import { createConfirmedBaker, sampleUpiDestination } from '../support/earnings';
import { mailedCode, mailsTo } from '../support/mail';
import { newCustomer, newEmail, PASSWORD } from '../support/people';

const market = await marketForFile();
const { visitor } = market;

test('a code confirms the address, once, typed with a space too', async () => {
  const customer = await newCustomer(market);
  const code = await mailedCode(market, customer.email);
  expect(
    await customer.confirmEmail({ code: `${code.slice(0, 3)} ${code.slice(3)}` }),
  ).toMatchObject({ emailConfirmed: true });
  await expectRefusal(visitor.loginWithCode({ email: customer.email, code }), 'code_wrong');
});

test('a code lasts ten minutes', async () => {
  const { email } = await newCustomer(market);
  const code = await mailedCode(market, email);
  market.clock.advance(10 * MINUTE);
  await expectRefusal(visitor.loginWithCode({ email, code }), 'code_wrong');
});

test('asking answers alike for an unknown address, limit included, and mails nothing', async () => {
  const [known, unknown] = [(await newCustomer(market)).email, newEmail()];
  for (const email of [unknown, known]) {
    for (let ask = 0; ask < 5; ask++)
      await expect(visitor.requestCode({ email })).resolves.toBeUndefined();
    await expectRefusal(visitor.requestCode({ email }), 'too_many_tries');
  }
  await expect.poll(() => mailsTo(market, known).length).toBe(5);
  expect(mailsTo(market, unknown)).toEqual([]);
});

test('ten wrong guesses stop codes for the day, and never the password', async () => {
  const { email, id } = await newCustomer(market);
  const code = await mailedCode(market, email);
  const wrong = code === '000000' ? '000001' : '000000';
  for (let guess = 0; guess < 10; guess++)
    await expectRefusal(visitor.loginWithCode({ email, code: wrong }), 'code_wrong');
  await expectRefusal(visitor.loginWithCode({ email, code }), 'code_guesses_used');
  expect((await visitor.login({ email, password: PASSWORD })).user.id).toBe(id);
});

test('the owner of an unconfirmed address takes the account from whoever registered it', async () => {
  const squatter = await newCustomer(market);
  const { email } = squatter;
  const { token, user } = await visitor.loginWithCode({
    email,
    code: await mailedCode(market, email),
  });
  expect(user).toMatchObject({ emailConfirmed: true, hasPassword: false });
  await expectRefusal(squatter.getMe(), 'signed_out');
  await expectRefusal(visitor.login({ email, password: PASSWORD }), 'sign_in_wrong');
  expect(
    await httpClient(market.url, token).changePassword({ password: 'her own password' }),
  ).toMatchObject({ hasPassword: true });
});

test('a password change whose body arrives after a takeover is refused', async () => {
  const { id, email, token } = await newCustomer(market);
  const session = market.services.db.selectFrom('sessions').selectAll().where('userId', '=', id);
  const sessionBeforeRequest = await session.execute();
  // After an hour, a session lookup updates the row, which shows that the lookup has run.
  market.clock.advance(HOUR);
  const { method, path } = endpoints.changePassword;
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const body = new PassThrough();
  body.write('{"password":');
  const response = fetch(market.url + API_PREFIX + path, { method, headers, body, duplex: 'half' });
  await expect.poll(() => session.execute()).not.toEqual(sessionBeforeRequest);

  await visitor.loginWithCode({ email, code: await mailedCode(market, email) });
  body.end('"the previous holder’s password"}');

  expect((await response).status).toBe(401);
});

test.each(['loginWithCode', 'resetPassword'])(
  '%s on an unconfirmed address removes the previous holder’s payout details',
  async (endpointName) => {
    const previousHolder = await createConfirmedBaker(market);
    await previousHolder.savePayoutDestination(sampleUpiDestination);
    const email = newEmail();
    await previousHolder.changeEmail({ email, currentPassword: PASSWORD });
    const code = await mailedCode(market, email);
    const { token } = await visitor[endpointName]({ email, code, password: 'her own password' });
    const owner = httpClient(market.url, token);
    await expect.poll(() => owner.getEarnings()).toMatchObject({ destinationLabel: null });
  },
);

test('a code sign-in to a confirmed address leaves password and sessions alone', async () => {
  const customer = await newCustomer(market);
  const { email } = customer;
  await customer.confirmEmail({ code: await mailedCode(market, email) });
  await visitor.loginWithCode({ email, code: await mailedCode(market, email) });
  expect(await customer.getMe()).toMatchObject({ hasPassword: true });
});

test('a reset sets the password and ends all other sessions', async () => {
  const customer = await newCustomer(market);
  const { email } = customer;
  await visitor.resetPassword({
    email,
    code: await mailedCode(market, email),
    password: 'remembered this time',
  });
  await expectRefusal(customer.getMe(), 'signed_out');
  expect((await visitor.login({ email, password: 'remembered this time' })).user.id).toBe(
    customer.id,
  );
});

test('a corrected address is unconfirmed, and a code sent to the old one cannot confirm it', async () => {
  const customer = await newCustomer(market);
  await customer.confirmEmail({ code: await mailedCode(market, customer.email) });
  const code = await mailedCode(market, customer.email);
  const email = newEmail();
  expect(await customer.changeEmail({ email, currentPassword: PASSWORD })).toMatchObject({
    email,
    emailConfirmed: false,
  });
  await expectRefusal(customer.confirmEmail({ code }), 'code_wrong');
});

test('changing a confirmed address sends a notice to the previous one', async () => {
  const customer = await newCustomer(market);
  await customer.confirmEmail({ code: await mailedCode(market, customer.email) });
  await customer.changeEmail({ email: newEmail(), currentPassword: PASSWORD });
  expect(mailsTo(market, customer.email).at(-1).subject).toBe(
    'Your Cake Market e-mail address changed',
  );
});
