import { CLOSE_SIGNED_OUT, type ServerEvent } from '@cake-market/contract';
import type { WebSocket } from '@fastify/websocket';
import type { Logger } from 'pino';
import type { FindViewer } from '../http/viewer';
import { CLOSE_TRY_AGAIN_LATER, MAX_SOCKETS_PER_ACCOUNT } from './limits';
import type { Delivery } from './publisher';

interface Connection {
  socket: WebSocket;
  token: string;
}

/** The authenticated sockets of this process. */
interface ConnectionRegistry {
  /** Sends `ready`, or closes the socket if its session is invalid or its user has too many. */
  addConnection: (connection: Connection) => Promise<void>;
  sendHints: (deliveries: Delivery[]) => void;
  closeConnections: () => void;
}

export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  socket.send(JSON.stringify(event));
}

export function createConnectionRegistry(findViewer: FindViewer, log: Logger): ConnectionRegistry {
  const connectionsByUserId = new Map<string, Set<Connection>>();

  /** Returns the user's id, or closes the socket if its session cannot be verified. */
  async function verifySession({ socket, token }: Connection): Promise<string | undefined> {
    try {
      const viewer = await findViewer(token);
      if (!viewer) socket.close(CLOSE_SIGNED_OUT);
      return viewer?.id;
    } catch (err) {
      log.warn({ err }, 'Could not check a socket’s session');
      socket.terminate();
      return undefined;
    }
  }

  async function addConnection(connection: Connection): Promise<void> {
    const { socket } = connection;
    const userId = await verifySession(connection);
    if (!userId || socket.readyState !== socket.OPEN) return;
    const userConnections = connectionsByUserId.get(userId) ?? new Set();
    if (userConnections.size >= MAX_SOCKETS_PER_ACCOUNT) return socket.close(CLOSE_TRY_AGAIN_LATER);
    connectionsByUserId.set(userId, userConnections.add(connection));
    socket.once('close', () => {
      userConnections.delete(connection);
      if (!userConnections.size) connectionsByUserId.delete(userId);
    });
    sendEvent(socket, { type: 'ready' });
  }

  function sendHints(deliveries: Delivery[]): void {
    for (const [userId, hints] of deliveries) {
      for (const connection of connectionsByUserId.get(userId) ?? []) {
        sendEvent(connection.socket, { type: 'changed', hints });
        // A change to the account may have ended this session.
        if (hints.some(([topic]) => topic === 'me')) void verifySession(connection);
      }
    }
  }

  function closeConnections(): void {
    for (const userConnections of connectionsByUserId.values()) {
      for (const { socket } of userConnections) socket.close();
    }
  }

  return { addConnection, sendHints, closeConnections };
}
