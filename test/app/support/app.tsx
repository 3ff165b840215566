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
import { DeviceEventEmitter, Linking, Modal } from 'react-native';
import { App } from '../../../app/src/App';
// Loading these during a test would block its timers for as long as Babel takes on a cold cache.
import '../../../app/src/navigation/deferredScreens';
import { setOnline } from '../../../app/src/platform/connection';
import { keepSessionToken } from '../../../app/src/platform/server';
import type { Market } from '../../support/market';
import type { Person } from '../../support/people';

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
  jest.clearAllMocks();
  await Storage.clear();
  await keepSessionToken(undefined);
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
  await userEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d+ unread)?$`)));
}

/** Jest has no layout pass, and some views render their content only after `onLayout`. */
export function simulateLayout() {
  const layout = { x: 0, y: 0, width: 360, height: 600 };
  for (const view of screen.root.findAll((node) => node.type === 'View' && node.props.onLayout)) {
    view.props.onLayout({ nativeEvent: { layout } });
  }
}

export async function waitForModalCount(count: number) {
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(count));
}

export function pressAndroidBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

/** Sends a deep link to the running app. */
export function openLink(path: string) {
  DeviceEventEmitter.emit('url', { url: `cakemarket:/${path}` });
}

interface LaunchOptions {
  /** The account whose session the device holds. Without it, the stored state is unchanged. */
  as?: Pick<Person, 'token' | 'getMe'>;
  /** The path of the deep link that launches the app. */
  path?: string;
}

export async function openApp({ as, path }: LaunchOptions = {}) {
  if (as) {
    await keepSessionToken(as.token);
    await Storage.setItem('user', JSON.stringify(await as.getMe()));
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `cakemarket:/${path}` : null);
  render(<App />);
  await screen.findAllByRole('heading');
}
