import { HOUR, MINUTE, WINDOW_LENGTH, type OrderSummary } from '@cake-market/contract';
import { atom, useAtomValue } from 'jotai';

export type Urgency = 'late' | 'due_soon';

const DUE_SOON_THRESHOLD = 12 * HOUR;

/** The current time in milliseconds, updated by one timer for all subscribers. */
const nowAtom = atom(Date.now());
nowAtom.onMount = (setNow): (() => void) => {
  setNow(Date.now());
  const timer = setInterval(() => setNow(Date.now()), MINUTE);
  return () => clearInterval(timer);
};

export function useUrgency({ isOpen, status, deliveryAt }: OrderSummary): Urgency | null {
  const timeUntilWindow = Date.parse(deliveryAt) - useAtomValue(nowAtom);
  if (!isOpen || status === 'pending_payment') return null;
  if (timeUntilWindow < -WINDOW_LENGTH) return 'late';
  return timeUntilWindow < DUE_SOON_THRESHOLD ? 'due_soon' : null;
}
