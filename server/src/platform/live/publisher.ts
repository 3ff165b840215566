import { setTimeout as sleep } from 'node:timers/promises';
import type { Hint } from '@cake-market/contract';
import type pg from 'pg';
import type { Logger } from 'pino';

export const HINT_CHANNEL = 'hints';

export type Delivery = readonly [userId: string, hints: Hint[]];

interface Publisher {
  publish(deliveries: Delivery[]): void;
  drained(): Promise<void>;
}

const BATCH_DELAY = 10;
/** PostgreSQL refuses a payload of 8,000 bytes. */
const MAX_PAYLOAD_BYTES = 7500;
const MAX_NOTIFY_ATTEMPTS = 3;
const NOTIFY_RETRY_DELAY = 250;

function toPayloads(deliveries: Delivery[]): string[] {
  const payloads: string[] = [];
  let batch = '';
  for (const delivery of deliveries) {
    const json = JSON.stringify(delivery);
    if (batch.length + json.length > MAX_PAYLOAD_BYTES) {
      payloads.push(`[${batch}]`);
      batch = '';
    }
    batch += batch ? `,${json}` : json;
  }
  return [...payloads, `[${batch}]`];
}

/** Sends hints to every process, in batches: a NOTIFY per transaction would serialise commits. */
export function createPublisher(pool: pg.Pool, log: Logger): Publisher {
  const queue: Delivery[][] = [];
  let activeFlush: Promise<void> | undefined;

  /** Retries, because listeners whose own connection is intact can't detect the loss. */
  async function notifyListeners(payloads: string[]): Promise<void> {
    for (let attemptCount = 1; attemptCount <= MAX_NOTIFY_ATTEMPTS; attemptCount++) {
      try {
        await pool.query('select pg_notify($1, unnest($2::text[]))', [HINT_CHANNEL, payloads]);
        return;
      } catch (err) {
        log.warn({ err, attemptCount }, 'Failed to publish hints');
        await sleep(NOTIFY_RETRY_DELAY);
      }
    }
  }

  async function flushQueue(): Promise<void> {
    while (queue.length) {
      await sleep(BATCH_DELAY);
      await notifyListeners(toPayloads(queue.splice(0).flat()));
    }
    activeFlush = undefined;
  }

  return {
    publish(deliveries) {
      if (!deliveries.length) return;
      queue.push(deliveries);
      activeFlush ??= flushQueue();
    },
    drained: async () => activeFlush,
  };
}
