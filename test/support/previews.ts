import { setTimeout as delay } from 'node:timers/promises';
import type { Person } from './people';

const POLL_INTERVAL_MS = 25;

/** Returns the design once its generation has ended. The test's timeout bounds the wait. */
export async function waitForGeneration(customer: Person, id: string) {
  let design = await customer.getDesign({ id });
  while (design.generation?.state === 'running') {
    await delay(POLL_INTERVAL_MS);
    design = await customer.getDesign({ id });
  }
  return design;
}

export async function runGeneration(customer: Person, id: string) {
  await customer.generatePreviews({ id });
  return waitForGeneration(customer, id);
}
