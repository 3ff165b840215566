// Jest stand-ins for expo-image-picker and expo-image-manipulator.

const mockPhotoLibrary = { permission: 'undetermined' };

/** Applies until the end of the current test. */
export function denyPhotoAccess() {
  mockPhotoLibrary.permission = 'denied';
}

beforeEach(() => {
  mockPhotoLibrary.permission = 'undetermined';
});

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: async () => ({ status: mockPhotoLibrary.permission }),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: async () => ({
    canceled: false,
    assets: [{ uri: 'file:///cake.heic', width: 4032, height: 3024 }],
  }),
}));

// The server detects the format from the bytes, so any image file can be the encoded result.
jest.mock('expo-image-manipulator', () => {
  const base64 = require('node:fs').readFileSync('app/assets/favicon.png', 'base64');
  const context = {
    resize: () => context,
    release() {},
    renderAsync: async () => ({ saveAsync: async () => ({ base64 }), release() {} }),
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});
