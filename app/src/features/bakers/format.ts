import {
  formatCakeServings,
  formatRupees,
  formatShortPlaceName,
  type Place,
  type Size,
} from '@cake-market/contract';
import { formatDistance } from '../places/formatDistance';
import { t } from './words';

export function formatLocality(locality: Place, distanceKm?: number): string {
  const place = formatShortPlaceName(locality.name);
  if (distanceKm === undefined) return place;
  return t('localityWithDistance', { place, distance: formatDistance(distanceKm) });
}

export function formatFromPrice(priceMinor: number): string {
  return t('fromPrice', { price: formatRupees(priceMinor) });
}

/** A base price is for a round cake of one tier. */
export function formatBaseServings(size: Size): string {
  return formatCakeServings({ size, tiers: 1, shape: 'round' });
}
