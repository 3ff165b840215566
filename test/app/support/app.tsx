import {
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import Storage from 'expo-sqlite/kv-store';
import { http, HttpResponse, passthrough } from 'msw';
import { setupServer } from 'msw/native';
import { App } from '../../../app/src/App';
import { setOnline } from '../../../app/src/platform/connection';
import type { Market } from '../../support/market';
import { PASSWORD } from '../../support/people';

configure({ asyncUtilTimeout: 20_000 });

/** Enough of the server for the steps in `test/support`. Its clock can't be moved from here. */
export const market = {
  url: process.env.EXPO_PUBLIC_API_URL,
  clock: { now: () => new Date() },
} as Market;

/** Sits between the app and the real server, for tests to make it fail. */
export const network = setupServer(http.all(`${market.url}/*`, passthrough));

beforeAll(() => network.listen({ onUnhandledRequest: 'error' }));
beforeEach(async () => {
  // A real server updates the app at any time, so its updates can't be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  network.resetHandlers();
  setOnline(true);
  await Storage.clear();
});
afterAll(() => network.close());

export const cutNetwork = () =>
  network.use(http.all(`${market.url}/*`, () => HttpResponse.error()));

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByLabelText(name));
}

/** Starts the whole app. Without `as`, it resumes whatever the device holds. */
export async function openApp({ as }: { as?: { email: string } } = {}) {
  render(<App />);
  if (!as) return;
  await press('I already have an account');
  await fill('E-mail', as.email);
  await fill('Password', PASSWORD);
  await press('Sign in');
  await waitFor(() => expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen());
}
