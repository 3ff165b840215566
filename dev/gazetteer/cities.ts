import { getDistanceKm, type Point } from '@cake-market/contract';
import { minBy } from 'es-toolkit';
import { isWithinRadius, LARGE_CITY_POPULATION } from '../../server/src/features/places/gazetteer';
import type { Office } from './readOffices';
import type { Town } from './readTowns';

const MIN_CITY_POPULATION = 100_000;
const MAX_CITY_RADIUS_KM = 25;
const HEAD_OFFICE_RADIUS_KM = 20;

/** Model-labelled. Adjacent metros can't be separated by distance alone. First match wins. */
const METRO_PIN_PATTERNS: [city: string, pattern: RegExp][] = [
  ['Delhi', /^110/],
  ['Faridabad', /^1210/],
  ['Gurugram', /^1220[01]|^122101/],
  ['Ghaziabad', /^2010[01]/],
  ['Greater Noida', /^2013(06|08|10|12|15|18)/],
  ['Noida', /^2013/],
  ['Ahmedabad', /^380/],
  ['Navi Mumbai', /^4007|^400614|^4102(06|08|09|10|18)/],
  ['Thane', /^4006/],
  ['Mumbai', /^400/],
  ['Pune', /^411/],
  ['Hyderabad', /^500/],
  ['Bengaluru', /^560/],
  ['Chennai', /^600/],
  ['Kochi', /^6820/],
  ['Kolkata', /^700/],
  ['Howrah', /^711[12]0/],
];

export function correctPopulations(towns: Town[], offices: Office[]): Town[] {
  const headOffices = offices.filter((office) => office.type === 'HO');
  return towns.map((town) => {
    // The figures for Gurugram and Noida predate most of their growth.
    if (isMetro(town))
      return { ...town, population: Math.max(town.population, LARGE_CITY_POPULATION) };
    // GeoNames gives some villages their district's population. A real city has a head post office.
    const isPlausible =
      town.population < MIN_CITY_POPULATION ||
      headOffices.some(
        (office) =>
          isWithinRadius(office, town, HEAD_OFFICE_RADIUS_KM) ||
          (office.state === town.state && office.name.startsWith(town.name)),
      );
    return isPlausible ? town : { ...town, population: MIN_CITY_POPULATION };
  });
}

export function selectCities(towns: Town[]): Town[] {
  return towns.filter((town) => town.population >= MIN_CITY_POPULATION);
}

export function findMetro(cities: Town[], pin: number): Town | undefined {
  const [name] = METRO_PIN_PATTERNS.find(([, pattern]) => pattern.test(String(pin))) ?? [];
  return name ? cities.find((city) => city.name === name) : undefined;
}

/** About 5 km for a population of 100,000, and 11 km for a million. */
function getRadiusKm({ population }: Town): number {
  return Math.min(11 * Math.cbrt(population / 1_000_000), MAX_CITY_RADIUS_KM);
}

export function findEnclosingCity(
  cities: Town[],
  place: Point & { state: string },
): Town | undefined {
  const candidates = cities.filter(
    (city) => isWithinRadius(place, city, getRadiusKm(city)) && city.state === place.state,
  );
  return minBy(candidates, (city) => getDistanceKm(place, city) / getRadiusKm(city));
}

export function isMetro(town: Town): boolean {
  return (
    town.population >= MIN_CITY_POPULATION &&
    METRO_PIN_PATTERNS.some(([name]) => name === town.name)
  );
}
