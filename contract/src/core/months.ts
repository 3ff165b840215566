// Days are "YYYY-MM-DD" strings, and months are "YYYY-MM" strings.

export function toMonth(day: string): string {
  return day.slice(0, 'YYYY-MM'.length);
}

export function getFirstDayOfMonth(month: string): string {
  return `${month}-01`;
}

/** `count` may be negative. */
export function addMonths(month: string, count: number): string {
  const date = new Date(getFirstDayOfMonth(month));
  date.setUTCMonth(date.getUTCMonth() + count);
  return toMonth(date.toISOString());
}
