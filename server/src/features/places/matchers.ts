import {
  findByKey,
  findByPrefix,
  isLargeCity,
  MIN_URBAN_WEIGHT,
  type Entry,
  type Gazetteer,
} from './gazetteer';
import type { Interpretation } from './interpretQuery';
import { completeLastWord, translateWord } from './loanWords';
import { isIndic } from './phonemes';
import { SEPARATOR, toSearchKey } from './searchKey';
import { listSpellings, type Spelling } from './spellings';

export interface Match {
  entry: Entry;
  /** The entry's weight, adjusted for the quality of the match. */
  score: number;
}

const EXACT_KEY_BONUS = 2;
const WHOLE_WORD_BONUS = 1.5;
/** A town's recorded name in an Indian script is more certain than any transliteration. */
const RECORDED_NAME_BONUS = 1.3;
const SAME_CITY_BONUS = 1;
const EXACT_SPELLING_BONUS = 0.7;
const PENALTY_PER_MISSING_CHARACTER = 0.03;
const PENALTY_PER_SPELLING_COST = 1;
const MIN_VILLAGE_PREFIX_LENGTH = 4;
/** A short prefix with an irregular spelling starts too many unrelated names. */
const MIN_IRREGULAR_PREFIX_LENGTH = 7;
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

/** There are so many villages that an irregular spelling would match one by chance. */
function filterBySpellingCost(entries: Entry[], cost: number): Entry[] {
  return cost === 0 ? entries : entries.filter((entry) => entry.weight >= MIN_URBAN_WEIGHT);
}

function matchSpelling(
  gazetteer: Gazetteer,
  interpretation: Interpretation,
  { tokens, key, cost }: Spelling,
): Match[] {
  const { cityKey } = interpretation;
  const minWeight = key.length < MIN_VILLAGE_PREFIX_LENGTH ? MIN_URBAN_WEIGHT : 0;
  const allowPrefix = cost === 0 || key.length >= MIN_IRREGULAR_PREFIX_LENGTH;
  const entries = [
    ...findByKey(gazetteer, key),
    ...(allowPrefix ? findByPrefix(gazetteer, key, minWeight) : []),
  ];
  const cityNames = cityKey ? findByKey(gazetteer, cityKey).map(({ name }) => name) : [];
  const text = tokens.join(' ');
  const isRecordedIndicName = isIndic(key);
  return filterByArea(filterBySpellingCost(entries, cost), interpretation).map((entry) => {
    const name = entry.name.toLowerCase();
    let score = entry.weight - (entry.key.length - key.length) * PENALTY_PER_MISSING_CHARACTER;
    if (entry.key === key) score += EXACT_KEY_BONUS;
    if (entry.key === key && isRecordedIndicName) score += RECORDED_NAME_BONUS;
    if (name.startsWith(`${text} `)) score += WHOLE_WORD_BONUS;
    if (name.startsWith(text) || isRecordedIndicName) score += EXACT_SPELLING_BONUS;
    if (cityNames.includes(entry.region.city)) score += SAME_CITY_BONUS;
    return { entry, score: score - cost * PENALTY_PER_SPELLING_COST };
  });
}

/** Matches names that equal or start with the tokens. */
export function matchName(gazetteer: Gazetteer, interpretation: Interpretation): Match[] {
  let matches: Match[] = [];
  for (const tokens of [interpretation.tokens, ...completeLastWord(interpretation.tokens)]) {
    for (const spelling of listSpellings(gazetteer, tokens))
      matches = matches.concat(matchSpelling(gazetteer, interpretation, spelling));
  }
  return matches;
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
  const words = tokens.map(translateWord);
  const matches: Match[] = [];
  for (let end = 1; end <= tokens.length; end++) {
    const nextToken = words[end] ?? SEPARATOR;
    if (ROAD_WORD.test(nextToken)) continue;
    for (let start = Math.max(0, end - MAX_NAME_TOKEN_COUNT); start < end; start++) {
      const nameTokens = tokens.slice(start, end);
      if (nameTokens.includes(SEPARATOR)) continue;
      const isDelimited =
        BOUNDARY_TOKEN.test(words[start - 1] ?? SEPARATOR) && BOUNDARY_TOKEN.test(nextToken);
      if (!isDelimited && !allowUndelimited) continue;
      if (nameTokens.length === 1 && BOUNDARY_TOKEN.test(words[start] as string)) continue;

      const bonus = (isDelimited ? EXACT_KEY_BONUS : 0) + nameTokens.length + end / tokens.length;
      for (const { key, cost } of listSpellings(gazetteer, nameTokens)) {
        const entries = filterBySpellingCost(findByKey(gazetteer, key), cost);
        for (const entry of filterByArea(entries, interpretation)) {
          const score = entry.weight + bonus - cost * PENALTY_PER_SPELLING_COST;
          if (!isLargeCity(entry)) matches.push({ entry, score });
        }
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
