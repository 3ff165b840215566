import {
  findByKey,
  findByPrefix,
  LARGE_CITY_POPULATION,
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

/** Villages weigh less than this. */
const URBAN_WEIGHT = 3.6;
const EXACT_KEY_BONUS = 2;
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
  const { tokens } = interpretation;
  const key = toSearchKey(tokens.filter((token) => token !== SEPARATOR));
  const minWeight = key.length < MIN_VILLAGE_PREFIX_LENGTH ? URBAN_WEIGHT : 0;
  const entries = [...findByKey(gazetteer, key), ...findByPrefix(gazetteer, key, minWeight)];
  return filterByArea(entries, interpretation).map((entry) => {
    let score = entry.weight - (entry.key.length - key.length) * PENALTY_PER_MISSING_CHARACTER;
    if (entry.key === key) score += EXACT_KEY_BONUS;
    if (entry.name.toLowerCase().startsWith(tokens[0] ?? '')) score += EXACT_SPELLING_BONUS;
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
  if (!interpretation.hasCity || consonants.length < MIN_CONSONANT_COUNT) return [];
  const entries = findByPrefix(gazetteer, key.charAt(0), URBAN_WEIGHT).filter(
    (entry) =>
      Math.abs(entry.key.length - key.length) <= 1 && removeVowels(entry.key) === consonants,
  );
  return filterByArea(entries, interpretation).map((entry) => ({ entry, score: entry.weight }));
}

/** Matches localities named inside a longer address. Longer and later names score higher. */
export function matchAddressPart(gazetteer: Gazetteer, interpretation: Interpretation): Match[] {
  const { tokens, hasCity } = interpretation;
  const allowUndelimited = hasCity && tokens.length >= MIN_UNPUNCTUATED_ADDRESS_TOKEN_COUNT;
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
      for (const entry of filterByArea(
        findByKey(gazetteer, toSearchKey(nameTokens)),
        interpretation,
      ))
        if (entry.population < LARGE_CITY_POPULATION)
          matches.push({ entry, score: entry.weight + bonus });
    }
  }
  return matches;
}
