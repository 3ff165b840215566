import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import { AccessibilityInfo } from 'react-native';
import { httpClient } from '../../dev/httpClient';
import { newCustomer, newEmail, PASSWORD } from '../support/people';
import { cutNetwork, expectText, fill, market, openApp, openTab, press } from './support/app';

test('signing up keeps the session in the keychain, and signing out leaves nothing', async () => {
  const email = newEmail();
  await openApp();
  await press('Get started');
  await fill('E-mail', email);
  await fill('Password', PASSWORD);
  await press('Create account');
  await fill('Your name', 'Sample Customer');
  await fill('Phone', '98765 43210');
  await press('Continue');
  await openTab('Account');
  const storedSession = httpClient(market.url, SecureStore.getItem('session'));
  expect(await storedSession.getMe()).toMatchObject({ email });

  screen.unmount();
  await openApp();
  await openTab('Account');
  await press('Sign out');
  await screen.findByText('Get started');
  await waitFor(async () => expect(await Storage.getAllKeys()).toEqual([]));
  expect(SecureStore.getItem('session')).toBeNull();
});

test('an unreachable server is named as the reason that signing in failed', async () => {
  const { email } = await newCustomer(market);
  await openApp();
  await press('I already have an account');
  await fill('E-mail', email);
  await fill('Password', PASSWORD);
  cutNetwork();
  await press('Sign in');
  expect(await screen.findByText('Can’t sign in right now')).toBeOnTheScreen();
});

test('a restored backup, which has no session token, leads to sign-in', async () => {
  const customer = await newCustomer(market);
  await Storage.setItem('user', JSON.stringify(await customer.getMe()));

  await openApp();

  await expectText('I already have an account');
});

test('a screen reader announces a field’s error', async () => {
  await openApp({ path: '/sign-in' });

  await press('Sign in');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^E-mail: /),
    ),
  );
});
