import { deepStrictEqual } from 'node:assert';
import { execSync } from 'node:child_process';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

const expectedAndroidPermissions = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const expectedIosPermissions = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface NativeConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: InfoPlist };
}

/** Evaluates the config plugins without generating the native projects. */
function introspectNativeConfig(): NativeConfig {
  const json = execSync('npx expo config --type introspect --json', {
    cwd: 'app',
    encoding: 'utf8',
  });
  const config = JSON.parse(json) as { _internal: { modResults: NativeConfig } };
  return config['_internal'].modResults;
}

const { android, ios } = introspectNativeConfig();
const androidPermissions = (android.manifest.manifest['uses-permission'] ?? [])
  .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
  .map(({ $: attributes }) => attributes['android:name']);
const iosPermissions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

deepStrictEqual(androidPermissions.toSorted(), expectedAndroidPermissions);
deepStrictEqual(iosPermissions.toSorted(), expectedIosPermissions);
console.log('The app requests only the expected permissions.');
