import {
  findByKey,
  findByPrefix,
  isWithinRadius,
  LARGE_CITY_POPULATION,
  type Entry,
  type Gazetteer,
} from './gazetteer';
import { tokenizeText, toSearchKey } from './searchKey';

/** The token between two parts of an address. */
export const SEPARATOR = ',';

const MAX_SUFFIX_TOKEN_COUNT = 8;
const MIN_CITY_POPULATION = 20_000;
const MIN_INCOMPLETE_CITY_WEIGHT = 5;
const CITY_RADIUS_KM = 15;
/** Includes satellite cities: "Vashi, Mumbai" is in Navi Mumbai. */
const LARGE_CITY_RADIUS_KM = 35;

type AreaFilter = (entry: Entry) => boolean;

/** One way to split a query into a name and the area that contains it. */
export interface Interpretation {
  tokens: string[];
  areaFilters: AreaFilter[];
  /** True if a complete city or district name was removed from `tokens`. */
  hasCity: boolean;
}

type Suffix = Omit<Interpretation, 'tokens'>;
/** `allowPrefix` is true at the end of the query, where the user may still be typing. */
type SuffixParser = (gazetteer: Gazetteer, key: string, allowPrefix: boolean) => Suffix | null;

function isKeyMatch(fullKey: string, key: string, allowPrefix: boolean): boolean {
  return allowPrefix ? fullKey.startsWith(key) : fullKey === key;
}

const parseCountry: SuffixParser = (_gazetteer, key, allowPrefix) =>
  isKeyMatch('india', key, allowPrefix) ? { areaFilters: [], hasCity: false } : null;

const parseState: SuffixParser = ({ regions }, key, allowPrefix) => {
  if (!regions.some(({ stateKey }) => isKeyMatch(stateKey, key, allowPrefix))) return null;
  const isInState: AreaFilter = ({ region }) => isKeyMatch(region.stateKey, key, allowPrefix);
  return { areaFilters: [isInState], hasCity: false };
};

function isInCity(entry: Entry, city: Entry): boolean {
  const radiusKm = city.population >= LARGE_CITY_POPULATION ? LARGE_CITY_RADIUS_KM : CITY_RADIUS_KM;
  return entry.region.city === city.name || isWithinRadius(entry, city, radiusKm);
}

const parseCity: SuffixParser = (gazetteer, key, allowPrefix) => {
  const cities = [
    ...findByKey(gazetteer, key),
    ...(allowPrefix ? findByPrefix(gazetteer, key, MIN_INCOMPLETE_CITY_WEIGHT) : []),
  ].filter((entry) => entry.population >= MIN_CITY_POPULATION);
  const regions = gazetteer.regions.filter(({ cityKey }) => isKeyMatch(cityKey, key, allowPrefix));
  if (cities.length === 0 && regions.length === 0) return null;
  const isInArea: AreaFilter = (entry) =>
    regions.includes(entry.region) || cities.some((city) => isInCity(entry, city));
  return {
    areaFilters: [isInArea],
    hasCity:
      cities.some((city) => city.key === key) || regions.some(({ cityKey }) => cityKey === key),
  };
};

function trimSeparator(tokens: string[]): string[] {
  return tokens.at(-1) === SEPARATOR ? tokens.slice(0, -1) : tokens;
}

/** Returns each reading of `query` as "name [city] [state] [country]". */
export function interpretQuery(gazetteer: Gazetteer, query: string): Interpretation[] {
  const parts = query.split(/[,;]/).map(tokenizeText);
  const queryTokens = trimSeparator(
    parts.filter((part) => part.length > 0).flatMap((part) => [...part, SEPARATOR]),
  );
  if (queryTokens.length === 0) return [];

  function removeSuffix(source: Interpretation, parseSuffix: SuffixParser): Interpretation[] {
    const { tokens } = source;
    const results: Interpretation[] = [];
    for (let count = 1; count < tokens.length && count <= MAX_SUFFIX_TOKEN_COUNT; count++) {
      if (tokens.at(-count) === SEPARATOR) break;
      const key = toSearchKey(tokens.slice(-count));
      const suffix = parseSuffix(gazetteer, key, tokens === queryTokens);
      if (!suffix) continue;
      results.push({
        tokens: trimSeparator(tokens.slice(0, -count)),
        areaFilters: [...source.areaFilters, ...suffix.areaFilters],
        hasCity: suffix.hasCity,
      });
    }
    return results;
  }

  const interpretations: Interpretation[] = [
    { tokens: queryTokens, areaFilters: [], hasCity: false },
  ];
  for (const parseSuffix of [parseCountry, parseState, parseCity])
    interpretations.push(...interpretations.flatMap((source) => removeSuffix(source, parseSuffix)));
  return interpretations;
}
