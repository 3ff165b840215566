import { DELETION_GRACE_PERIOD } from '@cake-market/contract';
import type { Market } from './market';
import type { Person } from './people';

/** Requests deletion, and runs the sweeps at the end of the grace period. */
export async function eraseAccount(market: Market, person: Person) {
  await person.requestDeletion();
  market.clock.advance(DELETION_GRACE_PERIOD);
  await market.sweep();
}
