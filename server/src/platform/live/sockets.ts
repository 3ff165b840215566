import { ClientEvent, LIVE_PATH, PING_INTERVAL } from '@cake-market/contract';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { getBrowserOrigin, SESSION_COOKIE } from '../http/sessionCookie';
import type { FindViewer } from '../http/viewer';
import type { Services } from '../services';
import { createConnectionRegistry, sendEvent } from './connections';
import { limitEventRate } from './limits';
import { listenForHints } from './listener';

const IDLE_TIMEOUT = 8 * PING_INTERVAL;

const parseEvent = type('string.json.parse').to(ClientEvent);

/** A client sends one `hello`, and then only pings. Any other sequence terminates its socket. */
export async function serveLiveUpdates(
  http: FastifyInstance,
  services: Services,
  findViewer: FindViewer,
): Promise<void> {
  const registry = createConnectionRegistry(findViewer, services.log);
  const stopListening = await listenForHints(services, {
    onDeliveries: registry.sendHints,
    // Each app reconnects, which verifies its session again and refetches everything.
    onListening: registry.closeConnections,
  });
  http.addHook('onClose', stopListening);

  http.get(LIVE_PATH, { websocket: true }, (socket, request) => {
    const cookieToken =
      getBrowserOrigin(request, services.settings) && request.cookies[SESSION_COOKIE];
    const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT);
    let expectedType: ClientEvent['type'] = 'hello';
    limitEventRate(socket);
    socket.once('close', () => clearTimeout(idleTimer));
    socket.on('message', (data: Buffer) => {
      const event = parseEvent(data.toString());
      if (event instanceof type.errors || event.type !== expectedType) return socket.terminate();
      idleTimer.refresh();
      if (event.type === 'ping') return sendEvent(socket, { type: 'pong' });
      expectedType = 'ping';
      void registry.addConnection({ socket, token: event.token ?? cookieToken ?? '' });
    });
  });
}
