import {
  LIVE_PATH,
  PING_INTERVAL,
  SECOND,
  type ClientEvent,
  type ServerEvent,
} from '@cake-market/contract';
import { focusManager } from '@tanstack/react-query';
import { atom } from 'jotai';
import { backoff } from './backoff';
import { isOnline, onOnlineChange, setOnline } from './connection';
import { store } from './currentUser';
import { queryClient, refetch } from './queries';
import { serverUrl, sessionToken } from './server';

const CONNECT_TIMEOUT = 12 * SECOND;
const RESPONSE_TIMEOUT = 6 * SECOND;
const POLL_INTERVAL = 4 * SECOND;

/** True while the socket is down and the app polls instead. */
export const pollingAtom = atom(false);

let socket: WebSocket | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let failureCount = 0;

/** Replaces the pending timer. The connection awaits a response, a ping or a retry, never two. */
function restartTimer(callback: () => void, delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(callback, delayMs);
}

function closeSocket(): void {
  clearTimeout(timer);
  if (!socket) return;
  socket.onopen = socket.onmessage = socket.onclose = null;
  socket.close();
  socket = undefined;
}

function pollQueries(): void {
  if (!store.get(pollingAtom) || !isOnline() || !focusManager.isFocused()) return;
  // On a slow network, cancelling the fetches in flight would let none of them complete.
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

function fallBackToPolling(): void {
  closeSocket();
  store.set(pollingAtom, true);
  pollQueries();
  restartTimer(connectLive, backoff(failureCount));
  failureCount += 1;
}

function sendEvent(event: ClientEvent): void {
  socket?.send(JSON.stringify(event));
  restartTimer(fallBackToPolling, RESPONSE_TIMEOUT);
}

function schedulePing(): void {
  restartTimer(() => sendEvent({ type: 'ping' }), PING_INTERVAL);
}

function handleMessage({ data }: MessageEvent<string>): void {
  const event = JSON.parse(data) as ServerEvent;
  switch (event.type) {
    case 'ready':
      schedulePing();
      failureCount = 0;
      store.set(pollingAtom, false);
      setOnline(true);
      void refetch();
      break;
    case 'pong':
      schedulePing();
      break;
    case 'changed':
      for (const queryKey of event.hints) void refetch(queryKey);
      break;
  }
}

/** Replaces any current socket with a new one. */
export function connectLive(): void {
  closeSocket();
  socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
  socket.onopen = (): void => sendEvent({ type: 'hello', token: sessionToken() });
  socket.onmessage = handleMessage;
  socket.onclose = fallBackToPolling;
  restartTimer(fallBackToPolling, CONNECT_TIMEOUT);
}

/** Returns a function that stops the updates. */
export function startLiveUpdates(): () => void {
  connectLive();
  const pollTimer = setInterval(pollQueries, POLL_INTERVAL);
  const unsubscribeOnline = onOnlineChange((online) => {
    if (online && store.get(pollingAtom)) connectLive();
  });
  // A socket can be dropped in the background without a close event.
  const unsubscribeFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) connectLive();
  });
  return () => {
    closeSocket();
    clearInterval(pollTimer);
    unsubscribeOnline();
    unsubscribeFocus();
    store.set(pollingAtom, false);
  };
}
