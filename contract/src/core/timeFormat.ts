import { defineParameterFormat, defineWords, getActiveLanguage, type Language } from './i18n';
import { businessHour, later, toIndiaClock, WINDOW_LENGTH, type Moment } from './time';

// Hindi names five periods of the day where English has two.
const t = defineWords('time', {
  'period.beforeDawn': 'am',
  'period.morning': 'am',
  'period.afternoon': 'pm',
  'period.evening': 'pm',
  'period.night': 'pm',
  // The end of a window that started on the previous day.
  'period.pastMidnight': 'am',
  time: '{{hour}}:{{minutes}} {{period}}',
  window: '{{from}}–{{to}} {{period}}',
  windowAcrossPeriods: '{{from}} {{fromPeriod}}–{{to}} {{toPeriod}}',
});

function formatDayPeriod(hour: number): string {
  if (hour < 4) return t('period.beforeDawn');
  if (hour < 12) return t('period.morning');
  if (hour < 16) return t('period.afternoon');
  if (hour < 20) return t('period.evening');
  return t('period.night');
}

const toTwelveHour = (hour: number): number => hour % 12 || 12;

type DateFormatter = (moment: Moment, language?: Language) => string;

/** Caches one `Intl.DateTimeFormat` per language, because its constructor is slow. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
  const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};
  return (moment, language = getActiveLanguage()) => {
    formats[language] ??= new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return formats[language].format(toIndiaClock(moment));
  };
}

/** "Sat" */
export const formatWeekdayName = createDateFormatter({ weekday: 'short' });

/** "Jan" */
export const formatMonth = createDateFormatter({ month: 'short' });

/** "Jan 2027" */
export const formatMonthAndYear = createDateFormatter({ month: 'short', year: 'numeric' });

/** "Sat 9 Jan" */
export function formatDay(moment: Moment, language?: Language): string {
  const dayOfMonth = toIndiaClock(moment).getUTCDate();
  return `${formatWeekdayName(moment, language)} ${dayOfMonth} ${formatMonth(moment, language)}`;
}

defineParameterFormat('day', formatDay);

/** "9 Jan 2027" */
export function formatDate(moment: Moment): string {
  const clock = toIndiaClock(moment);
  return `${clock.getUTCDate()} ${formatMonth(moment)} ${clock.getUTCFullYear()}`;
}

/** "4:05 pm" */
export function formatTime(moment: Moment): string {
  const hour = businessHour(moment);
  const minutes = String(toIndiaClock(moment).getUTCMinutes()).padStart(2, '0');
  return t('time', { hour: toTwelveHour(hour), minutes, period: formatDayPeriod(hour) });
}

/** "Sat 9 Jan, 4:05 pm" */
export function formatMoment(moment: Moment): string {
  return `${formatDay(moment)}, ${formatTime(moment)}`;
}

/** "4–6 pm", or "11 am–1 pm" */
export function formatWindowHours(start: Moment): string {
  const fromHour = businessHour(start);
  const toHour = businessHour(later(start, WINDOW_LENGTH));
  const hours = { from: toTwelveHour(fromHour), to: toTwelveHour(toHour) };
  const fromPeriod = formatDayPeriod(fromHour);
  const toPeriod = toHour < fromHour ? t('period.pastMidnight') : formatDayPeriod(toHour);
  return fromPeriod === toPeriod
    ? t('window', { ...hours, period: fromPeriod })
    : t('windowAcrossPeriods', { ...hours, fromPeriod, toPeriod });
}

/** "Sat 9 Jan, 4–6 pm" */
export function formatWindow(start: Moment): string {
  return `${formatDay(start)}, ${formatWindowHours(start)}`;
}
