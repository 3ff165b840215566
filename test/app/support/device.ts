// Stand-ins for the native modules that Expo's Jest preset leaves empty.
import 'react-native-gesture-handler/jestSetup';
import { DeviceEventEmitter, Linking } from 'react-native';

let mockLocales: { languageCode: string }[];

/** Applies until the end of the current test. */
export function setDeviceLanguage(languageCode: string) {
  mockLocales = [{ languageCode }];
}

beforeEach(() => setDeviceLanguage('en'));

// Unlike a phone's WebSocket, `ws` throws when an error event has no listener.
globalThis.WebSocket = class extends require('ws') {
  constructor(url: string) {
    super(url);
    this.on('error', () => undefined);
  }
};

jest
  .spyOn(Linking, 'addEventListener')
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList draws only the rows that it has measured, and nothing has a size here.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// A sketch has hundreds of elements, which slow down every query. sketch.test.tsx renders them.
jest.mock('react-native-svg', () => ({
  ...jest.requireActual('react-native-svg'),
  __esModule: true,
  Svg: () => null,
}));

jest.mock('expo-localization', () => ({
  getLocales: () => mockLocales,
  useLocales: () => mockLocales,
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `cakemarket://${path.replace(/^\//, '')}`,
}));

jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    clear: async () => items.clear(),
  };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
