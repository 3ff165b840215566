import { SECOND } from '@cake-market/contract';
import type { WebSocket } from '@fastify/websocket';

/** Per process. An app whose socket is refused polls instead. */
export const MAX_SOCKETS_PER_ACCOUNT = 20;
export const CLOSE_TRY_AGAIN_LATER = 1013;

const EVENT_BURST_SIZE = 60;

/**
 * Terminates `socket` once it has sent more than `EVENT_BURST_SIZE` events plus one per second.
 * Otherwise a client that pings and never reads would fill the process's memory with pongs.
 */
export function limitEventRate(socket: WebSocket): void {
  const openedAt = performance.now();
  let eventCount = 0;

  function countEvent(): void {
    const elapsedSeconds = (performance.now() - openedAt) / SECOND;
    eventCount += 1;
    if (eventCount > EVENT_BURST_SIZE + elapsedSeconds) socket.terminate();
  }

  socket.on('message', countEvent);
  socket.on('ping', countEvent);
}
