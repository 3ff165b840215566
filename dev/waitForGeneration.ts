import type { Client, Design } from '@cake-market/contract';
import { waitUntil } from './waitUntil';

/** Returns the design once its preview generation has ended. */
export function waitForGeneration(customer: Client, id: string): Promise<Design> {
  return waitUntil(`the generation of design ${id} ends`, async () => {
    const design = await customer.getDesign({ id });
    return design.generation?.state === 'running' ? undefined : design;
  });
}
