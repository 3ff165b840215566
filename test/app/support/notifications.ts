// A stand-in for expo-notifications, in a build that has an EAS project id.
import { randomUUID } from 'node:crypto';

const createDeviceState = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** How the user answers the system prompt. */
  promptResponse: 'granted' as 'granted' | 'denied',
  token: `ExponentPushToken[${randomUUID()}]`,
  channelIds: new Set<string>(),
  lastResponse: null,
});

const mockDevice = createDeviceState();
const mockListeners = new Set<(response: unknown) => void>();

export const pushDevice = mockDevice;

/** Before the app is rendered, this simulates a cold start from the notification. */
export function tapPushNotification(data: Record<string, string>) {
  const response = { notification: { request: { content: { data } } } };
  mockDevice.lastResponse = response;
  for (const listener of mockListeners) listener(response);
}

beforeEach(() => void Object.assign(mockDevice, createDeviceState()));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { expoConfig } = actual.default;
  const extra = { ...expoConfig?.extra, eas: { projectId: 'sample-project' } };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { ...expoConfig, extra } },
  };
});

jest.mock('expo-notifications', () => {
  const { Platform } = require('react-native');
  const getPermissionsAsync = async () => ({
    status: mockDevice.permission,
    granted: mockDevice.permission === 'granted',
    canAskAgain: mockDevice.permission !== 'denied',
  });
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationChannelAsync: async (id) => void mockDevice.channelIds.add(id),
    getPermissionsAsync,
    async requestPermissionsAsync() {
      const canPrompt = Platform.OS !== 'android' || mockDevice.channelIds.size > 0;
      if (canPrompt && mockDevice.permission === 'undetermined') {
        mockDevice.permission = mockDevice.promptResponse;
      }
      return getPermissionsAsync();
    },
    getExpoPushTokenAsync: async () => ({ type: 'expo', data: mockDevice.token }),
    getLastNotificationResponse: () => mockDevice.lastResponse,
    clearLastNotificationResponse: () => void (mockDevice.lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  };
});
