import {
  atBusinessHour,
  formatCakeServings,
  formatCakeSize,
  formatDay,
  formatWeight,
  type Cake,
} from '@cake-market/contract';

export function formatCalendarDay(day: string): string {
  return formatDay(atBusinessHour(day, 0));
}

export function joinParts(parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Falls back to the estimated weight when `weightKg` is null. */
export function formatSizeAndWeight(cake: Cake, weightKg: number | null): string {
  const weight = weightKg ? formatWeight(weightKg) : formatCakeServings(cake);
  return joinParts([cake.size && formatCakeSize(cake), weight]);
}
