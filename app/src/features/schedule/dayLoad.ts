import { getDayStatus, type DayStatus, type Schedule } from '@cake-market/contract';
import type { DayNote } from '../../ui/Calendar';
import { t } from './words';

interface DayLoad {
  status: DayStatus;
  count: number;
  capacity: number | null;
}

export function getDayLoad(schedule: Schedule, day: string): DayLoad {
  return {
    status: getDayStatus(schedule, day),
    count: schedule.days.find((entry) => entry.day === day)?.orderCount ?? 0,
    capacity: schedule.dailyCapacity,
  };
}

export function formatDayLoad({ status, count, capacity }: DayLoad): string {
  if (status === 'closed') return count ? t('load.closed', { count }) : t('status.closed');
  if (!capacity) return count ? t('load.unlimited', { count }) : t('load.none');
  if (count > capacity) return t('load.overbooked', { count, capacity });
  return t(status === 'full' ? 'load.full' : 'load.limited', { count, capacity });
}

/** A closed day with orders shows its count, because those cakes are still due. */
export function toLoadNote({ status, count, capacity }: DayLoad): DayNote | undefined {
  if (!count) {
    return status === 'closed' ? { label: t('status.closed'), tone: 'neutral' } : undefined;
  }
  if (status === 'closed') return { label: String(count), tone: 'neutral' };
  if (!capacity) return { label: String(count), tone: 'success' };
  const label = t('load.fraction', { count, capacity });
  if (count > capacity) return { label, tone: 'danger' };
  return { label, tone: status === 'full' ? 'warning' : 'success' };
}
