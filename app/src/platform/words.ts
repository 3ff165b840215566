import { defineWords } from '@cake-market/contract';

export const t = defineWords('platform', {
  storageFull: 'Couldn’t save on this device. Free some space before you close the app.',
  sessionEnded: 'Please sign in again. Anything unsent is kept for you.',
  messageCopied: 'Copied. Paste it into a message.',
  cameraDenied: 'To take a photo, allow Cake Market to use the camera.',
  cameraFailed: 'The camera didn’t open. Check the app’s permissions, or choose a saved photo.',
  openSettings: 'Settings',
  photoUnreadable: 'That photo couldn’t be read. Try a JPEG or PNG.',
});
