import { getDistanceKm, type Point } from '@cake-market/contract';
import { groupBy, minBy, sumBy, uniq } from 'es-toolkit';
import { findMetro } from './cities';
import { ADJACENT_PINS } from './pinCorrections';
import type { Office } from './readOffices';
import type { Town } from './readTowns';

const MAX_PINS_PER_POINT = 2;
const METRO_CORE_KM = 15;
const METRO_EDGE_KM = 22;
const MAX_METRO_DISTANCE_KM = 40;
const MIN_DIVISION_RADIUS_KM = 15;
/** A multiple of the median distance from a division's offices to its centre. */
const DIVISION_RADIUS_FACTOR = 4;
const MAX_PIN_DISTANCE_KM = { urban: 5, rural: 20 };

function isInIndia({ lat, lon }: Point): boolean {
  return lat > 6 && lat < 37 && lon > 68 && lon < 98;
}

/** Reads 22.354 as 22° 35.4′. Returns NaN if the minutes are out of range. */
function parseDegreesAndMinutes(value: number): number {
  const minutes = (value % 1) * 100;
  return minutes < 60 ? Math.floor(value) + minutes / 60 : NaN;
}

/** Corrects swapped coordinates, and degrees and minutes that were entered as decimals. */
function repairPoint(office: Office, metro: Town | undefined): Office {
  const swapped = { lat: office.lon, lon: office.lat };
  if (isInIndia(swapped)) return { ...office, ...swapped };
  const converted = {
    lat: parseDegreesAndMinutes(office.lat),
    lon: parseDegreesAndMinutes(office.lon),
  };
  if (!metro || office.type === 'BO' || !isInIndia(converted)) return office;
  const isMisread =
    getDistanceKm(office, metro) > METRO_EDGE_KM && getDistanceKm(converted, metro) < METRO_CORE_KM;
  return isMisread ? { ...office, ...converted } : office;
}

/** A point shared by many PINs was copied from their head office. */
function rejectSharedPoints(offices: Office[]): Office[] {
  const groups = groupBy(offices, ({ lat, lon }) => `${lat.toFixed(4)},${lon.toFixed(4)}`);
  return Object.values(groups).flatMap((group) =>
    new Set(group.map(({ pin }) => pin)).size > MAX_PINS_PER_POINT
      ? group.filter((office) => office.type === 'HO')
      : group,
  );
}

/** Never averages, because the mean of a correct and a misplaced point is misplaced too. */
function getUpperMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

function getMedianPoint(points: Point[]): Point {
  return {
    lat: getUpperMedian(points.map(({ lat }) => lat)),
    lon: getUpperMedian(points.map(({ lon }) => lon)),
  };
}

/** Returns each division's offices ordered by distance from its centre, without the outliers. */
function rejectDivisionOutliers(offices: Office[]): Office[] {
  return Object.values(groupBy(offices, (office) => office.division)).flatMap((group) => {
    const center = getMedianPoint(group);
    const measured = group.map((office) => ({ office, km: getDistanceKm(office, center) }));
    const medianKm = getUpperMedian(measured.map(({ km }) => km));
    return measured
      .filter(({ km }) => km <= Math.max(medianKm * DIVISION_RADIUS_FACTOR, MIN_DIVISION_RADIUS_KM))
      .sort((first, second) => first.km - second.km)
      .map(({ office }) => office);
  });
}

/** Returns the point with the least total distance to the others, or the first on a tie. */
export function findMedoid<Item extends Point>(points: Item[]): Item | undefined {
  return minBy(points, (point) => sumBy(points, (other) => getDistanceKm(point, other)));
}

/** Replaces each missing or implausible point with its PIN's medoid, or drops the office. */
export function cleanPoints(sourceOffices: Office[], cities: Town[]): Office[] {
  const offices = sourceOffices.map((office) => repairPoint(office, findMetro(cities, office.pin)));
  const inRange = offices.filter(isInIndia).filter((office) => {
    const metro = findMetro(cities, office.pin);
    return !metro || getDistanceKm(office, metro) <= MAX_METRO_DISTANCE_KM;
  });
  const validByPin = groupBy(rejectDivisionOutliers(rejectSharedPoints(inRange)), ({ pin }) => pin);
  const officesByPin = groupBy(offices, ({ pin }) => pin);

  return uniq(offices.map(({ pin }) => pin)).flatMap((pin) => {
    const validOffices = validByPin[ADJACENT_PINS[pin] ?? pin] ?? [];
    const medoid = findMedoid(validOffices);
    if (!medoid) return [];
    return (officesByPin[pin] ?? []).map((office) => {
      const isUrban = office.type !== 'BO' && findMetro(cities, pin);
      const maxKm = MAX_PIN_DISTANCE_KM[isUrban ? 'urban' : 'rural'];
      const isValid = validOffices.includes(office) && getDistanceKm(office, medoid) <= maxKm;
      return isValid ? office : { ...office, lat: medoid.lat, lon: medoid.lon };
    });
  });
}
