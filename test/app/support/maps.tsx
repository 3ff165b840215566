// Jest stand-ins for react-native-maps and expo-location.

const DEFAULT_LOCATION = {
  /** 'unanswered' leaves the permission prompt open. */
  permission: 'denied' as 'granted' | 'denied' | 'unanswered',
  /** Null simulates disabled location services. */
  point: { lat: 19.0596, lon: 72.8295 } as { lat: number; lon: number } | null,
};
const mockLocation = { ...DEFAULT_LOCATION };
let mockPromptCount = 0;

export const getLocationPromptCount = () => mockPromptCount;

/** Applies until the end of the current test. */
export function setDeviceLocation(overrides: Partial<typeof DEFAULT_LOCATION>) {
  Object.assign(mockLocation, overrides);
}

/** Simulates a build with or without a Google Maps key, until the end of the current test. */
export function setHasMapsKey(hasMapsKey: boolean) {
  require('expo-constants').default.expoConfig.extra.hasMapsKey = hasMapsKey;
}

beforeEach(() => {
  setDeviceLocation(DEFAULT_LOCATION);
  setHasMapsKey(true);
  mockPromptCount = 0;
});

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: async () => {
    mockPromptCount++;
    if (mockLocation.permission === 'unanswered') return new Promise(() => {});
    return { status: mockLocation.permission, granted: mockLocation.permission === 'granted' };
  },
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => {
    if (!mockLocation.point) throw new Error('Location services are disabled');
    return { coords: { latitude: mockLocation.point.lat, longitude: mockLocation.point.lon } };
  },
}));

// The map is a view with testID "map". Each marker is a button named by its label.
jest.mock('react-native-maps', () => {
  const { Pressable, View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View {...props} testID="map" />,
    Marker: (props) => <Pressable {...props} role="button" />,
  };
});
