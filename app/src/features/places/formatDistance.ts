import { t } from './words';

/** "Under 1 km", "2.4 km" or "12 km". */
export function formatDistance(km: number): string {
  if (km < 1) return t('distance.near');
  return t('distance.km', { distance: km < 10 ? Number(km.toFixed(1)) : Math.round(km) });
}
