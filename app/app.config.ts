import appLinks from '@cake-market/contract/appLinks.json';
import type { ExpoConfig } from 'expo/config';

const ACCENT_COLOR = '#b81d52';

const mapsKey: string | undefined = process.env.GOOGLE_MAPS_API_KEY;
const appId: string = process.env.APP_ID ?? 'app.cakemarket';
const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;

// iOS and Android verify app links only over HTTPS.
const appLinkHosts = apiUrl?.startsWith('https:') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Cake Market',
  slug: 'cake-market',
  scheme: 'cakemarket',
  version: '0.1.0',
  icon: './assets/icon.png',
  // In landscape, the keyboard, header and footer leave a phone no room for a form.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // On Android 9 and older, expo-image-picker opens the camera only with both permissions.
    permissions: ['android.permission.CAMERA', 'android.permission.WRITE_EXTERNAL_STORAGE'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: appLinks.pathPrefixes.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { hasMapsKey: Boolean(mapsKey), eas: { projectId: process.env.EAS_PROJECT_ID } },
  locales: { hi: './locales/hi.json' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of cakes for a chat or your portfolio.',
        cameraPermission: 'Take a photo of a finished or delivered cake for the customer.',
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
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#fbf4ea',
        dark: { backgroundColor: '#1d1310' },
      },
    ],
  ],
};

export default config;
