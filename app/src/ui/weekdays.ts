import { formatWeekdayName } from '@cake-market/contract';

/** 0 is Sunday. */
export const weekdayIndexes = [0, 1, 2, 3, 4, 5, 6];

export function formatWeekday(weekdayIndex: number): string {
  // 1 January 2023 was a Sunday.
  return formatWeekdayName(Date.UTC(2023, 0, 1 + weekdayIndex));
}
