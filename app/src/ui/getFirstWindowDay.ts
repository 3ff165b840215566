import { businessDay, HOUR, later } from '@cake-market/contract';

/** The first day with a window that starts at least `minLeadTime` milliseconds from now. */
export function getFirstWindowDay(minLeadTime: number): string {
  // Windows start on the hour, so a day has none left after 11 pm.
  return businessDay(later(new Date(), minLeadTime + HOUR - 1));
}
