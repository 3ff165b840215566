import {
  businessDay,
  DAY,
  formatDate,
  formatDay,
  formatTime,
  later,
  type Moment,
} from '@cake-market/contract';
import { t } from './words';

export function isSameDay(first: Moment, second: Moment): boolean {
  return businessDay(first) === businessDay(second);
}

export function formatRelativeDay(moment: Moment): string {
  const now = new Date();
  if (isSameDay(moment, now)) return t('today');
  if (isSameDay(moment, later(now, -DAY))) return t('yesterday');
  return later(moment, 7 * DAY) > now ? formatDay(moment) : formatDate(moment);
}

/** The time for today, and the day otherwise. */
export function formatRelativeTime(moment: Moment): string {
  return isSameDay(moment, new Date()) ? formatTime(moment) : formatRelativeDay(moment);
}
