import { SECOND } from '@cake-market/contract';
import pg from 'pg';
import type { Services } from '../services';
import { HINT_CHANNEL, type Delivery } from './publisher';

interface Audience {
  deliver(deliveries: Delivery[]): void;
  /** Called whenever listening starts, since hints sent before then were missed. */
  resync(): void;
}

/** Listens until the function it returns is called, reconnecting as needed. */
export async function listenForHints(
  { settings, log }: Services,
  audience: Audience,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;
  const onError = (err: unknown): void => log.warn({ err }, 'Not listening for hints');

  async function connect(): Promise<void> {
    const attempt = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: 10 * SECOND,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND,
    });
    client = attempt;
    attempt.on('error', onError);
    attempt.on('notification', ({ payload = '[]' }) =>
      audience.deliver(JSON.parse(payload) as Delivery[]),
    );
    attempt.once('end', () => {
      if (!stopped) retry = setTimeout(() => void connect(), SECOND);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${HINT_CHANNEL}`);
      audience.resync();
    } catch (error) {
      onError(error);
      await attempt.end();
    }
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
