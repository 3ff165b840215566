import {
  findByKey,
  findByPrefix,
  isLargeCity,
  isWithinRadius,
  MIN_URBAN_WEIGHT,
  type Entry,
  type Gazetteer,
  type Region,
} from './gazetteer';
import { isIndic } from './phonemes';
import { SEPARATOR, tokenizeText, toSearchKey } from './searchKey';
import { listAreaKeys } from './spellings';

/** An address names its locality near the end, so earlier tokens are ignored. */
const MAX_QUERY_TOKEN_COUNT = 40;
/** Lower, because a token in an Indian script has many spellings to look up. */
const MAX_INDIC_QUERY_TOKEN_COUNT = 16;
const MAX_SUFFIX_TOKEN_COUNT = 8;
const MIN_CITY_POPULATION = 20_000;
const MIN_INCOMPLETE_CITY_WEIGHT = 5;
const CITY_RADIUS_KM = 15;
/** Includes satellite cities: "Vashi, Mumbai" is in Navi Mumbai. */
const LARGE_CITY_RADIUS_KM = 35;

const STATE_ABBREVIATIONS = new Map(
  Object.entries({
    ap: 'Andhra Pradesh',
    ka: 'Karnataka',
    mh: 'Maharashtra',
    mp: 'Madhya Pradesh',
    tn: 'Tamil Nadu',
    ts: 'Telangana',
    up: 'Uttar Pradesh',
    wb: 'West Bengal',
  }).map(([abbreviation, state]) => [toSearchKey([abbreviation]), state]),
);

type AreaFilter = (entry: Entry) => boolean;

/** One way to split a query into a name and the area that contains it. */
export interface Interpretation {
  tokens: string[];
  areaFilters: AreaFilter[];
  /** The key of the city or district name that was removed from `tokens`. */
  cityKey?: string;
}

type Suffix = Omit<Interpretation, 'tokens'>;
type SuffixParser = (gazetteer: Gazetteer, key: string, allowPrefix: boolean) => Suffix | null;

function isKeyMatch(fullKey: string, key: string, allowPrefix: boolean): boolean {
  return allowPrefix ? fullKey.startsWith(key) : fullKey === key;
}

const parseCountry: SuffixParser = (_gazetteer, key, allowPrefix) =>
  isKeyMatch('india', key, allowPrefix) ? { areaFilters: [] } : null;

const parseState: SuffixParser = ({ regions }, key, allowPrefix) => {
  const abbreviatedState = STATE_ABBREVIATIONS.get(key);
  const isMatch = ({ state, stateKey }: Region): boolean =>
    state === abbreviatedState || isKeyMatch(stateKey, key, allowPrefix);
  return regions.some(isMatch) ? { areaFilters: [({ region }) => isMatch(region)] } : null;
};

function isInCity(entry: Entry, city: Entry): boolean {
  const isMetropolitan = isLargeCity(city) && entry.weight >= MIN_URBAN_WEIGHT;
  const radiusKm = isMetropolitan ? LARGE_CITY_RADIUS_KM : CITY_RADIUS_KM;
  return entry.region.city === city.name || isWithinRadius(entry, city, radiusKm);
}

const parseCity: SuffixParser = (gazetteer, key, allowPrefix) => {
  // Removes a postal zone, as in "Chennai 20".
  const cityKey = key.replace(/(?<=\p{L})\d+#$/u, '');
  const isPrefix = allowPrefix && cityKey === key;
  const cities = [
    ...findByKey(gazetteer, cityKey),
    ...(isPrefix ? findByPrefix(gazetteer, cityKey, MIN_INCOMPLETE_CITY_WEIGHT) : []),
  ].filter((entry) => entry.population >= MIN_CITY_POPULATION);
  const regions = new Set(
    gazetteer.regions.filter(
      (region) => isKeyMatch(region.cityKey, cityKey, isPrefix) || region.districtKey === cityKey,
    ),
  );
  if (cities.length === 0 && regions.size === 0) return null;
  const isInArea: AreaFilter = (entry) =>
    regions.has(entry.region) || cities.some((city) => isInCity(entry, city));
  return { areaFilters: [isInArea], cityKey };
};

function trimSeparators(tokens: string[]): string[] {
  return tokens.slice(
    tokens[0] === SEPARATOR ? 1 : 0,
    tokens.at(-1) === SEPARATOR ? -1 : undefined,
  );
}

export function tokenizeQuery(query: string): string[] {
  const parts = query.split(/[,;]/).map(tokenizeText);
  const tokens = parts.filter((part) => part.length > 0).flatMap((part) => [...part, SEPARATOR]);
  const maxTokenCount = isIndic(query) ? MAX_INDIC_QUERY_TOKEN_COUNT : MAX_QUERY_TOKEN_COUNT;
  return trimSeparators(tokens.slice(-maxTokenCount));
}

/** Reads `queryTokens` as "city name", as in "Noida Sector 62". */
export function interpretCityFirst(gazetteer: Gazetteer, queryTokens: string[]): Interpretation[] {
  const tokens = trimSeparators(queryTokens.slice(1));
  return listAreaKeys(gazetteer, queryTokens.slice(0, 1)).flatMap((key) => {
    const city = findByKey(gazetteer, key).some(isLargeCity) && parseCity(gazetteer, key, false);
    return city && tokens.length > 0 ? [{ ...city, tokens }] : [];
  });
}

/**
 * Returns each reading of `queryTokens` as "name [city] [state] [country]". With `allowPrefix`,
 * the last area in the query may be incomplete.
 */
export function interpretNameFirst(
  gazetteer: Gazetteer,
  queryTokens: string[],
  { allowPrefix }: { allowPrefix: boolean },
): Interpretation[] {
  function removeSuffix(source: Interpretation, parseSuffix: SuffixParser): Interpretation[] {
    const { tokens } = source;
    const results: Interpretation[] = [];
    for (let count = 1; count < tokens.length && count <= MAX_SUFFIX_TOKEN_COUNT; count++) {
      if (tokens.at(-count) === SEPARATOR) break;
      for (const key of listAreaKeys(gazetteer, tokens.slice(-count))) {
        const suffix = parseSuffix(gazetteer, key, allowPrefix && tokens === queryTokens);
        if (!suffix) continue;
        results.push({
          tokens: trimSeparators(tokens.slice(0, -count)),
          areaFilters: [...source.areaFilters, ...suffix.areaFilters],
          cityKey: suffix.cityKey,
        });
      }
    }
    return results;
  }

  const interpretations: Interpretation[] = [{ tokens: queryTokens, areaFilters: [] }];
  for (const parseSuffix of [parseCountry, parseState, parseCity])
    interpretations.push(...interpretations.flatMap((source) => removeSuffix(source, parseSuffix)));
  return interpretations;
}
