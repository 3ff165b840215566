import { LIVE_PATH, PING_INTERVAL, type ServerEvent } from '@cake-market/contract';
import { WebSocket } from 'ws';

const RECONNECT_DELAY = 300;

/** Keeps an authenticated socket open, reconnecting to `getServerUrl()` whenever it closes. */
export function openLiveSocket(
  getServerUrl: () => string,
  token: string,
  onEvent: (event: ServerEvent) => void,
) {
  let socket: WebSocket;
  let isReady = false;
  let isClosed = false;

  function connectSocket() {
    if (isClosed) return;
    socket = new WebSocket(getServerUrl() + LIVE_PATH);
    socket.on('open', () => socket.send(JSON.stringify({ type: 'hello', token })));
    socket.on('message', (data: Buffer) => {
      const event: ServerEvent = JSON.parse(data.toString());
      if (event.type === 'ready') isReady = true;
      onEvent(event);
    });
    // A `close` event follows every error.
    socket.on('error', () => {});
    socket.on('close', () => {
      isReady = false;
      setTimeout(connectSocket, RECONNECT_DELAY);
    });
  }

  connectSocket();
  const pingTimer = setInterval(() => {
    if (isReady) socket.send(JSON.stringify({ type: 'ping' }));
  }, PING_INTERVAL);

  return {
    isReady: () => isReady,
    dropConnection: () => socket.terminate(),
    close() {
      isClosed = true;
      clearInterval(pingTimer);
      socket.terminate();
    },
  };
}
