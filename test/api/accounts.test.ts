import { DAY } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { httpClient } from '../../dev/httpClient';
import { createViewerFinder } from '../../server/src/features/accounts/sessionLookup';
import { scopeToUser } from '../../server/src/platform/userScope';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { newCustomer, newEmail, PASSWORD } from '../support/people';

const market = await marketForFile();
const { visitor } = market;

const anotherDevice = async (email) =>
  httpClient(market.url, (await visitor.login({ email, password: PASSWORD })).token);

describe('signing up', () => {
  test('leads through profile setup', async () => {
    const { token, user } = await visitor.register({
      email: newEmail(),
      password: PASSWORD,
      role: 'baker',
    });
    expect(user).toMatchObject({ role: 'baker', needs: 'details', emailConfirmed: false });
    const updated = await httpClient(market.url, token).updateMe({
      name: ' Sample  Baker ',
      phone: '098765-43210',
    });
    expect(updated).toMatchObject({
      name: 'Sample Baker',
      phone: '+919876543210',
      needs: 'bakery',
    });
  });

  test('an address is the same whatever its case and spaces', async () => {
    const { email, id } = await newCustomer(market);
    const typed = ` ${email.toUpperCase()} `;
    await expectFieldRefusal(
      visitor.register({ email: typed, password: PASSWORD, role: 'baker' }),
      'email',
      'email_taken',
    );
    expect((await visitor.login({ email: typed, password: PASSWORD })).user.id).toBe(id);
  });

  test('names every wrong field at once', async () => {
    await expect(
      visitor.register({ email: 'nobody', password: 'short', role: 'admin' }),
    ).rejects.toMatchObject({
      code: 'invalid_input',
      fields: {
        email: { code: 'email_invalid' },
        password: { message: 'Use at least 8 characters.' },
        role: { code: 'invalid' },
      },
    });
  });

  test('the role is fixed', async () => {
    const customer = await newCustomer(market);
    expect(await customer.updateMe({ role: 'baker' })).toMatchObject({ role: 'customer' });
  });
});

describe('passwords', () => {
  test('a wrong one and an unknown address get the same answer', async () => {
    const { email } = await newCustomer(market);
    await expectRefusal(visitor.login({ email, password: 'not this one' }), 'sign_in_wrong');
    await expectRefusal(visitor.login({ email: newEmail(), password: PASSWORD }), 'sign_in_wrong');
  });

  test('only ten wrong guesses are heard, even at once', async () => {
    const { email } = await newCustomer(market);
    const codes = await Promise.all(
      Array.from({ length: 14 }, () =>
        visitor.login({ email, password: 'guess' }).catch((error) => error.code),
      ),
    );
    expect(codes.filter((code) => code === 'sign_in_wrong')).toHaveLength(10);
    expect(codes.filter((code) => code === 'too_many_tries')).toHaveLength(4);
  });

  test('changing it takes the current one and ends the other sessions', async () => {
    const customer = await newCustomer(market);
    const other = await anotherDevice(customer.email);
    const password = 'a new one entirely';
    await expectFieldRefusal(
      customer.changePassword({ password }),
      'currentPassword',
      'password_wrong',
    );
    await customer.changePassword({ currentPassword: PASSWORD, password });
    await expectRefusal(other.getMe(), 'signed_out');
    expect((await customer.getMe()).id).toBe(customer.id);
    expect((await visitor.login({ email: customer.email, password })).user.id).toBe(customer.id);
  });
});

describe('sessions', () => {
  test('lookups in one batch each get the user of their own token', async () => {
    const first = await newCustomer(market);
    const second = await newCustomer(market);
    const findViewer = createViewerFinder(market.services);
    const tokens = [second.token, 'unknown', first.token, second.token];
    const viewers = await Promise.all(tokens.map((token) => findViewer(token)));
    expect(viewers.map((viewer) => viewer?.id)).toEqual([
      second.id,
      undefined,
      first.id,
      second.id,
    ]);
  });

  test('signing out ends one, or all', async () => {
    const customer = await newCustomer(market);
    const [second, third] = [
      await anotherDevice(customer.email),
      await anotherDevice(customer.email),
    ];
    await customer.logout({});
    await expectRefusal(customer.getMe(), 'signed_out');
    await second.logout({ everywhere: true });
    await expectRefusal(third.getMe(), 'signed_out');
  });

  test('end after 60 idle days, and use keeps one alive', async () => {
    const customer = await newCustomer(market);
    const idle = await anotherDevice(customer.email);
    market.clock.advance(59 * DAY);
    await customer.getMe();
    market.clock.advance(2 * DAY);
    await expectRefusal(idle.getMe(), 'signed_out');
    expect((await customer.getMe()).id).toBe(customer.id);
  });

  test('a browser gets an HttpOnly cookie, which writes only from our own pages', async () => {
    const { email, id } = await newCustomer(market);
    const send = (method, path, headers, body) =>
      fetch(`${market.url}/api/v1${path}`, {
        method,
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
      });
    const login = await send(
      'POST',
      '/auth/login',
      { origin: market.url },
      { email, password: PASSWORD },
    );
    const setCookie = login.headers.get('set-cookie');
    expect(setCookie).toMatch(/HttpOnly; SameSite=Lax/);

    const cookie = setCookie.split(';')[0];
    const rename = async (headers) =>
      (await send('PATCH', '/me', { cookie, ...headers }, { name: 'Sample' })).status;
    expect(await rename({ origin: market.url, 'x-account-id': id })).toBe(200);
    expect(await rename({ origin: 'https://elsewhere.example' })).toBe(403);
    expect(await rename({})).toBe(403);
    expect(
      await rename({ origin: market.url, 'x-account-id': 'the account of an older tab' }),
    ).toBe(401);
  });
});

test('an e-mail change does not wait for the user’s other writes, which would deadlock', async () => {
  const customer = await newCustomer(market);
  const email = newEmail();
  await scopeToUser(market.services, { userId: customer.id }).transact(async () => {
    const request = customer.changeEmail({ email, currentPassword: PASSWORD });
    await expect.poll(() => customer.getMe()).toMatchObject({ email });
    await request;
  });
});
