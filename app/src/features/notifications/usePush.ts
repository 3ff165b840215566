import { PushData } from '@cake-market/contract';
import { atom, useAtom, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { accountAtom } from '../../platform/accountStorage';
import { api } from '../../platform/api';
import { useOnline } from '../../platform/connection';
import { store, useUser } from '../../platform/currentUser';
import { useIsAppActive } from '../../platform/useIsAppActive';
import { pushClient } from './pushClient';
import type { PushPermission } from './pushTypes';
import { useOpenNotificationPath } from './useOpenNotification';
import { useVisibleSubject } from './useVisibleSubject';

export const pushPermissionAtom = atom<PushPermission>('unsupported');
const hasPromptedAtom = accountAtom('hasPromptedForPush', false);

/** Push is optional, so a failure is logged and never shown. */
function logPushError(error: unknown): void {
  console.warn('Push setup failed:', error);
}

/** Without permission it clears the session's token, so that the server falls back to e-mail. */
async function applyPermission(permission: PushPermission): Promise<void> {
  store.set(pushPermissionAtom, permission);
  const token = pushClient && permission === 'granted' ? await pushClient.getToken() : null;
  await api.setPushToken({ token });
}

export function requestPushPermission(): void {
  pushClient?.requestPermission().then(applyPermission).catch(logPushError);
}

/** Repeats on each return to the foreground, because system settings can change the permission. */
export function usePushRegistration(): void {
  const isAppActive = useIsAppActive();
  const isOnline = useOnline();
  useEffect(() => {
    if (isAppActive && isOnline)
      pushClient?.getPermission().then(applyPermission).catch(logPushError);
  }, [isAppActive, isOnline]);
}

/** Prompts once. A customer expects no alert until she has a chat or an order, so it waits for one. */
export function usePushPrompt(): void {
  const permission = useAtomValue(pushPermissionAtom);
  const [hasPrompted, setHasPrompted] = useAtom(hasPromptedAtom);
  const subject = useVisibleSubject();
  const expectsAlerts = useUser().role !== 'customer' || subject !== undefined;
  useEffect(() => {
    if (permission !== 'requestable' || hasPrompted || !expectsAlerts) return;
    setHasPrompted(true);
    requestPushPermission();
  }, [permission, hasPrompted, expectsAlerts, setHasPrompted]);
}

export function usePushTaps(): void {
  const openPath = useOpenNotificationPath();
  const handleTap = useEffectEvent((data: unknown) => {
    if (PushData.allows(data)) openPath(data);
  });
  useEffect(() => {
    const subscription = pushClient?.subscribeToTaps((data) => handleTap(data));
    return (): void => void subscription?.then((unsubscribe) => unsubscribe());
  }, []);
}
