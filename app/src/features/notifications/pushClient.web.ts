import type { PushClient } from './pushTypes';

/** Expo's push service does not support browsers. */
export const pushClient: PushClient | null = null;
