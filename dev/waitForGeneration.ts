import { setTimeout as delay } from 'node:timers/promises';
import type { Client, Design } from '@cake-market/contract';

const POLL_INTERVAL_MS = 25;

/** Returns the design once its preview generation has ended. */
export async function waitForGeneration(customer: Client, id: string): Promise<Design> {
  let design = await customer.getDesign({ id });
  while (design.generation?.state === 'running') {
    await delay(POLL_INTERVAL_MS);
    design = await customer.getDesign({ id });
  }
  return design;
}
