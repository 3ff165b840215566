import { waitForGeneration } from '../../dev/waitForGeneration';
import type { Person } from './people';

export async function runGeneration(customer: Person, id: string) {
  await customer.generatePreviews({ id });
  return waitForGeneration(customer, id);
}
