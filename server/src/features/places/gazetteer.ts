import { getDistanceKm, type Place, type Point } from '@cake-market/contract';
import { memoize } from 'es-toolkit/function';

/** At this population, a city's centre is too imprecise to stand for an address in it. */
export const LARGE_CITY_POPULATION = 1_000_000;

/** Villages weigh less than this, and localities of cities weigh more. */
export const MIN_URBAN_WEIGHT = 3.6;

/** A lower bound across India, for both latitude and longitude. */
const MIN_KM_PER_DEGREE = 88;

export interface Region {
  /** The district for a rural entry, and empty for a town that is not part of a city. */
  city: string;
  cityKey: string;
  /** Empty when unknown. */
  districtKey: string;
  state: string;
  stateKey: string;
}

/** One searchable name. A town has one entry for each of its alternate names. */
export interface Entry extends Point {
  key: string;
  name: string;
  region: Region;
  /** 0 when unknown. */
  pin: number;
  /** 0 unless the entry is a town. */
  population: number;
  /** Prominence, on the scale of log10(population). */
  weight: number;
}

/** Stored by column, which takes less memory than an object per entry. Sorted by `key`. */
export interface Gazetteer {
  regions: Region[];
  columns: { [Field in keyof Omit<Entry, 'region'>]: Entry[Field][] } & { regionIndex: number[] };
}

function getEntry({ columns, regions }: Gazetteer, index: number): Entry {
  return {
    key: columns.key[index],
    name: columns.name[index],
    region: regions[columns.regionIndex[index] as number],
    lat: columns.lat[index],
    lon: columns.lon[index],
    pin: columns.pin[index],
    population: columns.population[index],
    weight: columns.weight[index],
  } as Entry;
}

function scanEntries(
  gazetteer: Gazetteer,
  isMatch: (index: number) => boolean,
  startIndex = 0,
  endIndex = gazetteer.columns.key.length,
): Entry[] {
  const entries: Entry[] = [];
  for (let index = startIndex; index < endIndex; index++)
    if (isMatch(index)) entries.push(getEntry(gazetteer, index));
  return entries;
}

/** Returns the index of the first key that is not less than `target`. */
function findLowerBound(sortedKeys: string[], target: string): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedKeys[middle] as string) < target) low = middle + 1;
    else high = middle;
  }
  return low;
}

const listRegionKeys = memoize((regions: Region[]): string[] => {
  const keys = regions.flatMap(({ cityKey, districtKey, stateKey }) => [
    cityKey,
    districtKey,
    stateKey,
  ]);
  return [...new Set(keys)].sort();
});

/** Whether the key of any entry, city, district or state starts with `prefix`. */
export function isKeyPrefix({ columns, regions }: Gazetteer, prefix: string): boolean {
  return [columns.key, listRegionKeys(regions)].some((keys) =>
    keys[findLowerBound(keys, prefix)]?.startsWith(prefix),
  );
}

export function findByKey(gazetteer: Gazetteer, key: string): Entry[] {
  const keys = gazetteer.columns.key;
  const entries: Entry[] = [];
  for (let index = findLowerBound(keys, key); keys[index] === key; index++)
    entries.push(getEntry(gazetteer, index));
  return entries;
}

export function findByPrefix(gazetteer: Gazetteer, prefix: string, minWeight: number): Entry[] {
  const { key: keys, weight: weights } = gazetteer.columns;
  return scanEntries(
    gazetteer,
    (index) => (weights[index] as number) >= minWeight,
    findLowerBound(keys, prefix),
    findLowerBound(keys, `${prefix}\uffff`),
  );
}

export function findByPin(gazetteer: Gazetteer, pin: number): Entry[] {
  const pins = gazetteer.columns.pin;
  return scanEntries(gazetteer, (index) => pins[index] === pin);
}

/** Compares degrees first, which rejects most points without trigonometry. */
export function isWithinRadius(point: Point, center: Point, radiusKm: number): boolean {
  const maxDegrees = radiusKm / MIN_KM_PER_DEGREE;
  return (
    Math.abs(point.lat - center.lat) <= maxDegrees &&
    Math.abs(point.lon - center.lon) <= maxDegrees &&
    getDistanceKm(point, center) <= radiusKm
  );
}

export function findWithinRadius(gazetteer: Gazetteer, center: Point, radiusKm: number): Entry[] {
  const { lat, lon } = gazetteer.columns;
  const maxDegrees = radiusKm / MIN_KM_PER_DEGREE;
  return scanEntries(
    gazetteer,
    (index) =>
      Math.abs((lat[index] as number) - center.lat) <= maxDegrees &&
      Math.abs((lon[index] as number) - center.lon) <= maxDegrees,
  ).filter((entry) => isWithinRadius(entry, center, radiusKm));
}

export function isLargeCity(entry: Entry): boolean {
  return entry.population >= LARGE_CITY_POPULATION;
}

export function toPlace({ name, region, lat, lon }: Entry): Place {
  const nameParts = new Set([name, region.city, region.state, 'India'].filter(Boolean));
  return { name: [...nameParts].join(', '), lat, lon };
}
