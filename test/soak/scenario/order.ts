import { setTimeout as sleep } from 'node:timers/promises';
import { isRefusal, type OrderStatus, type ProblemCode } from '@cake-market/contract';
import type { SoakClient } from '../client';
import type { Environment } from '../environment';
import type { Random } from '../random';
import type { OrderRecord } from '../records';

const MAX_RACE_JITTER = 10;

export interface Scenario {
  environment: Environment;
  random: Random;
  customer: SoakClient;
  baker: SoakClient;
  rider: SoakClient;
}

export interface PlacedOrder extends Scenario {
  conversationId: string;
  record: OrderRecord;
}

/** For a request that may lose a race. Returns null if it is refused with one of `codes`. */
export function allowRefusal<Result>(request: Promise<Result>, ...codes: ProblemCode[]) {
  return request.catch((error) => {
    if (codes.some((code) => isRefusal(error, code))) return null;
    throw error;
  });
}

/** Starts `tasks` within a few milliseconds of each other, so that any of them can win. */
export async function runRace({ random }: Scenario, ...tasks: (() => Promise<unknown>)[]) {
  await Promise.all(tasks.map((task) => sleep(random.drawInteger(0, MAX_RACE_JITTER)).then(task)));
}

export async function requestTransition(
  { record }: PlacedOrder,
  actor: SoakClient,
  status: OrderStatus,
) {
  await actor.api.moveOrder({ id: record.id, status, reason: 'Sample reason' });
  record.acknowledgedStatuses.push(status);
}
