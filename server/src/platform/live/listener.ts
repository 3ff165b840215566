import { SECOND } from '@cake-market/contract';
import pg from 'pg';
import { socketOptions } from '../database/connect';
import type { Services } from '../services';
import { HINT_CHANNEL, type Delivery } from './publisher';

const RECONNECT_DELAY = SECOND;

interface HintHandlers {
  onDeliveries(deliveries: Delivery[]): void;
  /** Called after each LISTEN. Hints that were published before it are lost. */
  onListening(): void;
}

/** Listens on `HINT_CHANNEL`, and reconnects whenever the connection ends. Returns the stop function. */
export async function listenForHints(
  { settings, log }: Services,
  handlers: HintHandlers,
): Promise<() => Promise<void>> {
  let currentClient: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;
  const logError = (err: unknown): void => log.warn({ err }, 'Not listening for hints');

  async function connectClient(): Promise<void> {
    const client = new pg.Client({ ...socketOptions, connectionString: settings.databaseUrl });
    currentClient = client;
    client.on('error', logError);
    client.on('notification', ({ payload = '[]' }) =>
      handlers.onDeliveries(JSON.parse(payload) as Delivery[]),
    );
    client.once('end', () => {
      if (!isStopped) reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY);
    });
    try {
      await client.connect();
      await client.query(`listen ${HINT_CHANNEL}`);
      handlers.onListening();
    } catch (error) {
      logError(error);
      await client.end();
    }
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await currentClient.end();
  };
}
