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

const ANSWER_TIMEOUT = 6 * SECOND;
const POLL_INTERVAL = 4 * SECOND;

/** True while the socket is down and the app polls instead. */
export const pollingAtom = atom(false);

let hangUp: (() => void) | undefined;
let failures = 0;

/** Replaces the socket with a new one, now. */
export function connectLive(): void {
  hangUp?.();
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
  // One timer serves in turn for the answer that is due, the next ping and the next attempt.
  let timer = setTimeout(giveUp, 2 * ANSWER_TIMEOUT);

  function after(milliseconds: number, next: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(next, milliseconds);
  }

  function ask(event: ClientEvent): void {
    socket.send(JSON.stringify(event));
    after(ANSWER_TIMEOUT, giveUp);
  }

  function giveUp(): void {
    hangUp?.();
    store.set(pollingAtom, true);
    poll();
    after(backoff(failures++), connectLive);
  }

  hangUp = (): void => {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };

  socket.onopen = (): void => ask({ type: 'hello', token: sessionToken() });
  socket.onclose = giveUp;
  socket.onmessage = ({ data }: MessageEvent<string>): void => {
    const event = JSON.parse(data) as ServerEvent;
    if (event.type === 'changed') return event.hints.forEach((hint) => void refetch(hint));
    after(PING_INTERVAL, () => ask({ type: 'ping' }));
    if (event.type !== 'ready') return;
    failures = 0;
    store.set(pollingAtom, false);
    setOnline(true);
    void refetch();
  };
}

/** Lets a fetch under way finish, or on a slow network none ever would. */
function poll(): void {
  if (store.get(pollingAtom) && isOnline() && focusManager.isFocused()) {
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }
}

export function startLiveUpdates(): () => void {
  connectLive();
  const polling = setInterval(poll, POLL_INTERVAL);
  const stopOnline = onOnlineChange((online) => online && store.get(pollingAtom) && connectLive());
  // A socket that was in the background may be dead without knowing it.
  const stopFocus = focusManager.subscribe((focused) => focused && connectLive());
  return () => {
    hangUp?.();
    clearInterval(polling);
    stopOnline();
    stopFocus();
    store.set(pollingAtom, false);
  };
}
