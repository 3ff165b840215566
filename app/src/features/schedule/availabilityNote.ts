import { getDayStatus, type Availability } from '@cake-market/contract';
import type { DayNote } from '../../ui/Calendar';
import { t } from './words';

/** Labels and disables a full or closed day in a customer's calendar. */
export function getAvailabilityNote(availability: Availability, day: string): DayNote | undefined {
  const status = getDayStatus(availability, day);
  if (status === 'available') return undefined;
  return { label: t(`status.${status}`), tone: 'neutral', isDisabled: true };
}
