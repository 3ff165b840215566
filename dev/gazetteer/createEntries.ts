import { readFileSync } from 'node:fs';
import { getDistanceKm } from '@cake-market/contract';
import { minBy } from 'es-toolkit';
import {
  isWithinRadius,
  type Entry,
  type Region,
} from '../../server/src/features/places/gazetteer';
import { toNameKey } from '../../server/src/features/places/searchKey';
import { findEnclosingCity, findMetro, isMetro } from './cities';
import { findMedoid } from './cleanPoints';
import type { Office } from './readOffices';
import type { Town } from './readTowns';

const VILLAGE_WEIGHT = 3;
/** Added to log10 of the population of the town, or of the city that contains the locality. */
const WEIGHT_OFFSETS = { town: 0.5, alias: -1.1, suburb: -1.3, mainOffice: -1.5, minorOffice: -2 };
const ALTERNATE_NAME_PENALTY = 1;
const LANDMARK_PENALTY = 0.7;
const LANDMARK_NAME =
  /\b(bha[vw]an|college|school|hospital|court|office|institute|station|bank|colony|market|R\.?S)\b/i;
const COMPASS_DIRECTION = /^((North|South|East|West|Central) ?)+$/;
const SUBURB_OFFICE_RADIUS_KM = 3;

function createRegion(city: string, district: string, state: string): Region {
  // Delhi has a district named "West", which must not match the end of "Dahisar West".
  const districtKey = COMPASS_DIRECTION.test(district) ? '' : toNameKey(district);
  return {
    city,
    cityKey: toNameKey(city),
    districtKey,
    state,
    stateKey: toNameKey(state),
  };
}

function getWeight({ population }: Town, kind: keyof typeof WEIGHT_OFFSETS): number {
  return Math.log10(population) + WEIGHT_OFFSETS[kind];
}

function getOfficeWeight(office: Office, city: Town | undefined): number {
  const isMainOffice = office.isDeliveryOffice && office.type !== 'BO';
  const weight = city
    ? getWeight(city, isMainOffice ? 'mainOffice' : 'minorOffice')
    : VILLAGE_WEIGHT + (isMainOffice ? 0.5 : 0);
  return LANDMARK_NAME.test(office.name) ? weight - LANDMARK_PENALTY : weight;
}

export function createOfficeEntry(office: Office, cities: Town[]): Entry {
  const { lat, lon, pin } = office;
  const city = findMetro(cities, pin) ?? findEnclosingCity(cities, office);
  // Distinguishes a metro's general post office from the metro itself.
  const name =
    city && isMetro(city) && office.name === city.name ? `${office.name} GPO` : office.name;
  const region = createRegion(city?.name ?? office.district, office.district, office.state);
  const weight = getOfficeWeight(office, city);
  return { key: toNameKey(name), name, region, lat, lon, pin, population: 0, weight };
}

/** Returns one entry per name. A town inside a metro's PIN range is a locality of that metro. */
export function createTownEntries(town: Town, cities: Town[], metroOffices: Office[]): Entry[] {
  const nearestOffice = minBy(
    metroOffices.filter((office) => isWithinRadius(office, town, SUBURB_OFFICE_RADIUS_KM)),
    (office) => getDistanceKm(office, town),
  );
  const metro = nearestOffice && findMetro(cities, nearestOffice.pin);
  const isSuburb = metro?.state === town.state && !isMetro(town);
  const { name, lat, lon } = town;
  const entry = {
    name,
    lat,
    lon,
    pin: 0,
    region: createRegion(isSuburb ? metro.name : '', nearestOffice?.district ?? '', town.state),
    population: town.population,
    weight: isSuburb ? getWeight(metro, 'suburb') : getWeight(town, 'town'),
  };
  const keys = new Set([name, ...town.alternateNames].map(toNameKey));
  return [...keys].map((key, index) => ({
    ...entry,
    key,
    weight: index === 0 ? entry.weight : entry.weight - ALTERNATE_NAME_PENALTY,
  }));
}

/** Reads aliases.txt, whose header describes its format. */
export function createAliasEntries(offices: Office[], cities: Town[]): Entry[] {
  const lines = readFileSync(new URL('aliases.txt', import.meta.url), 'utf8').split('\n');
  return lines
    .filter((line) => line !== '' && !line.startsWith('#'))
    .flatMap((line) => {
      const [cityName, source = '', names = ''] = line.split(' | ');
      const pin = Number(source.slice(0, 6));
      const officeName = source.slice(7);
      const city = cities.find(({ name }) => name === cityName);
      const office = findMedoid(
        offices.filter(
          (candidate) => candidate.pin === pin && candidate.name.startsWith(officeName),
        ),
      );
      if (!city || !office) throw new Error(`Unknown city or post office in aliases.txt: ${line}`);
      return names.split(', ').map((name) => ({
        key: toNameKey(name),
        name,
        region: createRegion(city.name, office.district, city.state),
        lat: office.lat,
        lon: office.lon,
        // `pin` may be an adjacent PIN, so a search for it must not return the alias.
        pin: 0,
        population: 0,
        weight: getWeight(city, 'alias'),
      }));
    });
}
