import {
  ClientEvent,
  CLOSE_SIGNED_OUT,
  LIVE_PATH,
  PING_INTERVAL,
  type ServerEvent,
} from '@cake-market/contract';
import type { WebSocket } from '@fastify/websocket';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { browserOrigin, SESSION_COOKIE, type FindViewer } from '../http/viewer';
import type { Services } from '../services';
import { CLOSE_TRY_AGAIN_LATER, limitEventRate, MAX_SOCKETS_PER_ACCOUNT } from './limits';
import { listenForHints } from './listener';
import type { Delivery } from './publisher';

interface Connection {
  socket: WebSocket;
  token: string;
}

const SILENCE_LIMIT = 8 * PING_INTERVAL;
const readEvent = type('string.json.parse').to(ClientEvent);

const send = (socket: WebSocket, event: ServerEvent): void => socket.send(JSON.stringify(event));

export async function serveLiveUpdates(
  http: FastifyInstance,
  services: Services,
  findViewer: FindViewer,
): Promise<void> {
  const connections = new Map<string, Set<Connection>>();

  /** Closes the socket unless its session is good. */
  async function userOf({ socket, token }: Connection): Promise<string | undefined> {
    try {
      const viewer = await findViewer(token);
      if (!viewer) socket.close(CLOSE_SIGNED_OUT);
      return viewer?.id;
    } catch (err) {
      services.log.warn({ err }, 'Could not check a socket’s session');
      socket.terminate();
      return undefined;
    }
  }

  async function join(connection: Connection): Promise<void> {
    const { socket } = connection;
    const userId = await userOf(connection);
    if (!userId || socket.readyState !== socket.OPEN) return;
    const own = connections.get(userId) ?? new Set();
    if (own.size >= MAX_SOCKETS_PER_ACCOUNT) return socket.close(CLOSE_TRY_AGAIN_LATER);
    connections.set(userId, own.add(connection));
    socket.once('close', () => {
      own.delete(connection);
      if (!own.size) connections.delete(userId);
    });
    send(socket, { type: 'ready' });
  }

  function deliver(deliveries: Delivery[]): void {
    for (const [userId, hints] of deliveries) {
      for (const connection of connections.get(userId) ?? []) {
        send(connection.socket, { type: 'changed', hints });
        // A change to the account may have ended this session.
        if (hints.some(([topic]) => topic === 'me')) void userOf(connection);
      }
    }
  }

  /** Each app reconnects, which checks its session again and refetches everything. */
  function resync(): void {
    for (const own of connections.values()) {
      for (const { socket } of own) socket.close();
    }
  }

  http.addHook('onClose', await listenForHints(services, { deliver, resync }));

  http.get(LIVE_PATH, { websocket: true }, (socket, request) => {
    const cookie = browserOrigin(request, services.settings) && request.cookies[SESSION_COOKIE];
    const silence = setTimeout(() => socket.terminate(), SILENCE_LIMIT);
    let greeted = false;
    limitEventRate(socket);
    socket.once('close', () => clearTimeout(silence));
    socket.on('message', (data: Buffer) => {
      const event = readEvent(data.toString());
      if (event instanceof type.errors || greeted === (event.type === 'hello'))
        return socket.terminate();
      silence.refresh();
      if (event.type === 'ping') return send(socket, { type: 'pong' });
      greeted = true;
      void join({ socket, token: event.token ?? cookie ?? '' });
    });
  });
}
