import type { Moment } from '@cake-market/contract';
import type { Clock } from '../server/src/platform/services';

export interface AdjustableClock extends Clock {
  advance(milliseconds: number): void;
  set(moment: Moment): void;
}

/** Runs at real speed, at an adjustable offset from the system clock. */
export function createAdjustableClock(): AdjustableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (milliseconds) => void (offset += milliseconds),
    set: (moment) => void (offset = new Date(moment).getTime() - Date.now()),
  };
}
