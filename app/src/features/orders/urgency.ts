import { HOUR, WINDOW_LENGTH, type OrderSummary } from '@cake-market/contract';
import { useNow } from '../../platform/useNow';

type Urgency = 'late' | 'due_soon';

const DUE_SOON_THRESHOLD = 12 * HOUR;

export function useUrgency({ isOpen, status, deliveryAt }: OrderSummary): Urgency | null {
  const timeUntilWindow = Date.parse(deliveryAt) - useNow();
  if (!isOpen || status === 'pending_payment') return null;
  if (timeUntilWindow < -WINDOW_LENGTH) return 'late';
  return timeUntilWindow < DUE_SOON_THRESHOLD ? 'due_soon' : null;
}
