import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { api } from './api';
import { backoff } from './backoff';
import { isOnline, onOnlineChange } from './connection';

/** Any request settles whether the server can be reached. This is the lightest. */
export async function probeServer(): Promise<void> {
  await api.getSite().catch(() => undefined);
}

/** Keeps looking for the server while it is out of reach, until stopped. */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function probeLater(failures: number): void {
    clearTimeout(timer);
    if (isOnline() || stopped) return;
    timer = setTimeout(
      () => void probeServer().then(() => probeLater(failures + 1)),
      backoff(failures),
    );
  }

  const stopListening = onOnlineChange(() => probeLater(0));
  const network = addNetworkStateListener(() => void probeServer());
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !isOnline()) void probeServer();
  });

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopListening();
    network.remove();
    appState.remove();
  };
}
