import type { ReactNode } from 'react';
import { useMarkVisibleOrderRead } from './useMarkVisibleOrderRead';
import { useNotificationToasts } from './useNotificationToasts';
import { usePushPrompt, usePushRegistration, usePushTaps } from './usePush';

export function NotificationListener(): ReactNode {
  useNotificationToasts();
  useMarkVisibleOrderRead();
  usePushRegistration();
  usePushPrompt();
  usePushTaps();
  return null;
}
