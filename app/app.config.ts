import type { ExpoConfig } from 'expo/config';

const mapsKey: string | undefined = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Cake Market',
  slug: 'cake-market',
  scheme: 'cakemarket',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.cakemarket', supportsTablet: true },
  android: {
    package: 'app.cakemarket',
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  extra: { hasMapsKey: Boolean(mapsKey) },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of cakes for a chat or your portfolio.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Find bakers who deliver to where you are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    'expo-notifications',
  ],
};

export default config;
