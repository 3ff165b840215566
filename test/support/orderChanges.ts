import { randomUUID } from 'node:crypto';
import type { ChangeValues } from '@cake-market/contract';
import type { Person } from './people';

/** Returns the proposal's path parameters, for `resolveOrderChange`. */
export async function proposeChange(proposer: Person, orderId: string, values: ChangeValues) {
  const change = { orderId, id: randomUUID() };
  await proposer.proposeOrderChange({ ...change, ...values });
  return change;
}
