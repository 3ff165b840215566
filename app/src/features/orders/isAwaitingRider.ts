import type { OrderSummary } from '@cake-market/contract';

/** True when the viewer must assign a rider before a ready order can progress. */
export function isAwaitingRider({ status, rider, actions, transitions }: OrderSummary): boolean {
  return (
    status === 'ready' && !rider && actions.includes('assign') && !transitions.includes('delivered')
  );
}
