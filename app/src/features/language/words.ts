import { defineWords } from '@cake-market/contract';

export const t = defineWords('language', {
  title: 'Language',
  device: 'Device language',
  loadFailed: 'That language didn’t load. Check your connection and try again.',
});
