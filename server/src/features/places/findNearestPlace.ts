import { getDistanceKm, type Place, type Point } from '@cake-market/contract';
import { findWithinRadius, LARGE_CITY_POPULATION, toPlace, type Gazetteer } from './gazetteer';

const SEARCH_RADIUS_KM = 20;
/** Prefers a well-known locality to a minor post office that is slightly closer. */
const KM_PER_WEIGHT = 1.5;

export function findNearestPlace(gazetteer: Gazetteer, point: Point): Place | null {
  const [nearest] = findWithinRadius(gazetteer, point, SEARCH_RADIUS_KM)
    .filter((entry) => entry.population < LARGE_CITY_POPULATION)
    .map((entry) => ({ entry, cost: getDistanceKm(point, entry) - entry.weight * KM_PER_WEIGHT }))
    .sort((first, second) => first.cost - second.cost);
  return nearest ? toPlace(nearest.entry) : null;
}
