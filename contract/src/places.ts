import { distance } from '@turf/distance';
import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';
import { text } from './core/fields';

export const MAX_PLACE_MATCHES = 5;
export const MAX_PLACE_QUERY_LENGTH = 300;

/** About 0.1 mm. Far smaller values raise an underflow error in PostgreSQL's distance formula. */
const MIN_COORDINATE_MAGNITUDE = 1e-9;

function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MIN_COORDINATE_MAGNITUDE ? 0 : degrees;
}

export const Point = type({
  lat: type('-90 <= number <= 90').pipe(flushToZero),
  lon: type('-180 <= number <= 180').pipe(flushToZero),
});
export type Point = typeof Point.infer;

/** A locality, named in full: "Bandra West, Mumbai, Maharashtra, India". */
export const Place = Point.merge({ name: text({ min: 1, max: 160 }) });
export type Place = typeof Place.infer;

/** "Bandra West, Mumbai" */
export function formatShortPlaceName(name: string): string {
  return name.split(', ').slice(0, 2).join(', ');
}

export function getDistanceKm(from: Point, to: Point): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** Rounds to about 1 km, because a baker must not see a customer's exact position before payment. */
export function roundCoordinates({ name, lat, lon }: Place): Place {
  return { name, lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export const placeEndpoints = {
  searchPlaces: {
    summary: 'Look up a locality, a town, a PIN code or a pasted address',
    method: 'GET',
    path: '/places',
    access: 'public',
    input: type({ q: text({ max: MAX_PLACE_QUERY_LENGTH }) }),
    output: type({ items: Place.array() }),
  },
  findNearestPlace: {
    summary: 'Name the locality around a point',
    method: 'GET',
    path: '/places/nearest',
    access: 'public',
    input: Point,
    output: type({ place: Place.or('null') }),
  },
} as const satisfies EndpointTable;
