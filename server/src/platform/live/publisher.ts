import { setTimeout as pause } from 'node:timers/promises';
import type { Hint } from '@cake-market/contract';
import type pg from 'pg';
import type { Logger } from 'pino';

export const HINT_CHANNEL = 'hints';

export type Delivery = readonly [userId: string, hints: Hint[]];

export interface Publisher {
  publish(deliveries: Delivery[]): void;
  drained(): Promise<void>;
}

const GATHER_MILLISECONDS = 10;
/** PostgreSQL refuses a payload of 8,000 bytes. */
const PAYLOAD_BYTES = 7500;

function toPayloads(deliveries: Delivery[]): string[] {
  const payloads: string[] = [];
  let batch = '';
  for (const delivery of deliveries) {
    const json = JSON.stringify(delivery);
    if (batch.length + json.length > PAYLOAD_BYTES) {
      payloads.push(`[${batch}]`);
      batch = '';
    }
    batch += batch ? `,${json}` : json;
  }
  return [...payloads, `[${batch}]`];
}

/** Sends hints to every process, in batches: a NOTIFY per transaction would serialise commits. */
export function createPublisher(pool: pg.Pool, log: Logger): Publisher {
  const waiting: Delivery[][] = [];
  let sending: Promise<void> | undefined;

  async function sendWaiting(): Promise<void> {
    while (waiting.length) {
      await pause(GATHER_MILLISECONDS);
      const payloads = toPayloads(waiting.splice(0).flat());
      await pool
        .query('select pg_notify($1, unnest($2::text[]))', [HINT_CHANNEL, payloads])
        .catch((err: unknown) => log.warn({ err }, 'Hints were lost; apps catch up by refetching'));
    }
    sending = undefined;
  }

  return {
    publish(deliveries) {
      if (!deliveries.length) return;
      waiting.push(deliveries);
      sending ??= sendWaiting();
    },
    drained: async () => sending,
  };
}
