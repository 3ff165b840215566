import { defineWords } from '@cake-market/contract';

export const t = defineWords('platform', {
  storageFull: 'Couldn’t save on this device. Free some space before you close the app.',
  sessionEnded: 'Please sign in again. Anything unsent is kept for you.',
  messageCopied: 'Copied. Paste it into a message.',
  photoUnreadable: 'That photo couldn’t be read. Try a JPEG or PNG.',
});
