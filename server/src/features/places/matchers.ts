import {
  findByKey,
  findByPrefix,
  isLargeCity,
  MIN_URBAN_WEIGHT,
  type Entry,
  type Gazetteer,
} from './gazetteer';
import { SEPARATOR, type Interpretation } from './interpretQuery';
import { toSearchKey } from './searchKey';

export interface Match {
  entry: Entry;
  /** The entry's weight, adjusted for the quality of the match. */
  score: number;
}

const EXACT_KEY_BONUS = 2;
const WHOLE_WORD_BONUS = 1.5;
const SAME_CITY_BONUS = 1;
const EXACT_SPELLING_BONUS = 0.7;
const PENALTY_PER_MISSING_CHARACTER = 0.03;
const MIN_VILLAGE_PREFIX_LENGTH = 4;
const MIN_CONSONANT_COUNT = 4;
const MAX_NAME_TOKEN_COUNT = 4;
const MIN_UNPUNCTUATED_ADDRESS_TOKEN_COUNT = 4;

/** A road is often named after a distant place: Mysore Road is in Bengaluru. */
const ROAD_WORD = /^(road|marg|street|highway|expressway|salai)$/;
/** Tokens that can be adjacent to a locality's name without being part of it. */
const BOUNDARY_TOKEN =
  /^(,|\d+|east|west|north|south|phase|stage|block|sector|extension|village|near|opp|behind)$/;

function filterByArea(entries: Entry[], { areaFilters }: Interpretation): Entry[] {
  return entries.filter((entry) => areaFilters.every((isInArea) => isInArea(entry)));
}

/** Matches names that equal or start with the tokens. */
export function matchName(gazetteer: Gazetteer, interpretation: Interpretation): Match[] {
  const { tokens, cityKey } = interpretation;
  const key = toSearchKey(tokens.filter((token) => token !== SEPARATOR));
  const minWeight = key.length < MIN_VILLAGE_PREFIX_LENGTH ? MIN_URBAN_WEIGHT : 0;
  const entries = [...findByKey(gazetteer, key), ...findByPrefix(gazetteer, key, minWeight)];
  const cityNames = cityKey ? findByKey(gazetteer, cityKey).map(({ name }) => name) : [];
  const text = tokens.join(' ');
  return filterByArea(entries, interpretation).map((entry) => {
    const name = entry.name.toLowerCase();
    let score = entry.weight - (entry.key.length - key.length) * PENALTY_PER_MISSING_CHARACTER;
    if (entry.key === key) score += EXACT_KEY_BONUS;
    if (name.startsWith(`${text} `)) score += WHOLE_WORD_BONUS;
    if (name.startsWith(text)) score += EXACT_SPELLING_BONUS;
    if (cityNames.includes(entry.region.city)) score += SAME_CITY_BONUS;
    return { entry, score };
  });
}

function removeVowels(key: string): string {
  return key.replace(/[aeiou]/g, '');
}

/** Within a city, matches names that differ only in vowels: "Hinjewadi" and "Hinjawadi". */
export function matchSpellingVariant(
  gazetteer: Gazetteer,
  interpretation: Interpretation,
): Match[] {
  const key = toSearchKey(interpretation.tokens);
  const consonants = removeVowels(key);
  if (!interpretation.cityKey || consonants.length < MIN_CONSONANT_COUNT) return [];
  const entries = findByPrefix(gazetteer, key.charAt(0), MIN_URBAN_WEIGHT).filter(
    (entry) =>
      Math.abs(entry.key.length - key.length) <= 1 && removeVowels(entry.key) === consonants,
  );
  return filterByArea(entries, interpretation).map((entry) => ({ entry, score: entry.weight }));
}

/** Matches localities named inside a longer address. Longer and later names score higher. */
export function matchAddressPart(gazetteer: Gazetteer, interpretation: Interpretation): Match[] {
  const { tokens, cityKey } = interpretation;
  const allowUndelimited = cityKey && tokens.length >= MIN_UNPUNCTUATED_ADDRESS_TOKEN_COUNT;
  const matches: Match[] = [];
  for (let end = 1; end <= tokens.length; end++) {
    const nextToken = tokens[end] ?? SEPARATOR;
    if (ROAD_WORD.test(nextToken)) continue;
    for (let start = Math.max(0, end - MAX_NAME_TOKEN_COUNT); start < end; start++) {
      const nameTokens = tokens.slice(start, end);
      const isDelimited =
        BOUNDARY_TOKEN.test(tokens[start - 1] ?? SEPARATOR) && BOUNDARY_TOKEN.test(nextToken);
      if (!isDelimited && !allowUndelimited) continue;
      if (nameTokens.length === 1 && BOUNDARY_TOKEN.test(nameTokens.join(''))) continue;

      const bonus = (isDelimited ? EXACT_KEY_BONUS : 0) + nameTokens.length + end / tokens.length;
      const entries = filterByArea(findByKey(gazetteer, toSearchKey(nameTokens)), interpretation);
      for (const entry of entries) {
        if (!isLargeCity(entry)) matches.push({ entry, score: entry.weight + bonus });
      }
    }
  }
  return matches;
}

/** Matches the town of an address whose locality is unknown, if the town is small. */
export function matchTown(gazetteer: Gazetteer, interpretation: Interpretation): Match[] {
  const { cityKey, areaFilters } = interpretation;
  const entries = cityKey ? findByKey(gazetteer, cityKey) : [];
  if (entries.some(isLargeCity)) return [];
  // Omits the city's own filter: in "Sector 12, Dwarka", the locality in Delhi outranks the town.
  return filterByArea(entries, { ...interpretation, areaFilters: areaFilters.slice(0, -1) })
    .filter((entry) => entry.weight >= MIN_URBAN_WEIGHT)
    .map((entry) => ({ entry, score: entry.weight }));
}
