import {
  atBusinessHour,
  formatCakeServings,
  formatCakeSize,
  formatDay,
  type Cake,
} from '@cake-market/contract';
import { t } from './words';

export function formatCalendarDay(day: string): string {
  return formatDay(atBusinessHour(day, 0));
}

export function joinParts(parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Falls back to the estimated weight when `weightKg` is null. */
export function formatSizeAndWeight(cake: Cake, weightKg: number | null): string {
  const weight = weightKg ? t('weight', { weight: weightKg }) : formatCakeServings(cake);
  return joinParts([cake.size && formatCakeSize(cake), weight]);
}
