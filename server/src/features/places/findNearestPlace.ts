import { getDistanceKm, type Place, type Point } from '@cake-market/contract';
import { minBy } from 'es-toolkit/array';
import { findWithinRadius, isLargeCity, toPlace, type Entry, type Gazetteer } from './gazetteer';

const SEARCH_RADIUS_KM = 20;
/** Prefers a well-known locality to a minor post office that is slightly closer. */
const KM_PER_WEIGHT = 1.5;

/** An alias reuses a post office's point, so its distance from a point is only approximate. */
function isAlias({ pin, population }: Entry): boolean {
  return pin === 0 && population === 0;
}

export function findNearestPlace(gazetteer: Gazetteer, point: Point): Place | null {
  const localities = findWithinRadius(gazetteer, point, SEARCH_RADIUS_KM).filter(
    (entry) => !isLargeCity(entry) && !isAlias(entry),
  );
  const nearest = minBy(
    localities,
    (entry) => getDistanceKm(point, entry) - entry.weight * KM_PER_WEIGHT,
  );
  return nearest ? toPlace(nearest) : null;
}
