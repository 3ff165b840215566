import { uniq } from 'es-toolkit/array';
import { findByKey, isKeyPrefix, isLargeCity, type Gazetteer } from './gazetteer';
import { translateInitialism, translateWord } from './loanWords';
import { getPhonemeSpellings, isIndic, toPhonemes } from './phonemes';
import { SEPARATOR, toNameKey, toSearchKey } from './searchKey';

const MAX_COST = 3;
/** Limits the cost of a short name, which a single irregular letter can turn into another. */
const CHARACTERS_PER_COST = 3;
const BEAM_WIDTH = 16;
const MAX_NAME_LENGTH = 40;

/** One way to write a query's tokens in the gazetteer's letters. */
export interface Spelling {
  tokens: string[];
  key: string;
  /** The number of phonemes that are spelled irregularly. */
  cost: number;
}

function toSpelling(tokens: string[], cost: number): Spelling {
  return { tokens, key: toSearchKey(tokens.filter((token) => token !== SEPARATOR)), cost };
}

function appendToken({ tokens, cost }: Spelling, token: string): Spelling {
  return toSpelling([...tokens, token], cost);
}

function appendLetters({ tokens, key }: Spelling, letters: string, cost: number): Spelling {
  return {
    tokens: tokens.with(-1, tokens.at(-1) + letters),
    // Only the last character of `key` can merge with `letters`.
    key: key.slice(0, -1) + toSearchKey([key.slice(-1) + letters]),
    cost,
  };
}

function appendPhoneme(spelling: Spelling, phoneme: string, maxCost: number): Spelling[] {
  const { regular, irregular } = getPhonemeSpellings(phoneme);
  const { cost } = spelling;
  return [
    ...regular.map((letters) => appendLetters(spelling, letters, cost)),
    ...(cost < maxCost
      ? irregular.map((letters) => appendLetters(spelling, letters, cost + 1))
      : []),
  ];
}

/** Keeps the cheapest spellings that some name starts with, in order of cost. */
function pruneSpellings(gazetteer: Gazetteer, spellings: Spelling[]): Spelling[] {
  const spellingsByKey = new Map<string, Spelling>();
  for (const spelling of spellings.toSorted((first, second) => first.cost - second.cost)) {
    const { key } = spelling;
    if (!spellingsByKey.has(key) && isKeyPrefix(gazetteer, key)) spellingsByKey.set(key, spelling);
    if (spellingsByKey.size === BEAM_WIDTH) break;
  }
  return [...spellingsByKey.values()];
}

/** A beam search, one phoneme at a time. The sorted keys serve as a trie, so it needs no index. */
function transliterateTokens(gazetteer: Gazetteer, tokens: string[]): Spelling[] {
  const characterCount = tokens.join('').length;
  if (characterCount > MAX_NAME_LENGTH) return [];
  const maxCost = Math.min(MAX_COST, Math.floor(characterCount / CHARACTERS_PER_COST));
  let spellings = [toSpelling([], 0)];
  for (const token of tokens) {
    const words = [translateWord(token), translateInitialism(token)];
    const wholeWords = spellings.flatMap((spelling) =>
      words.map((word) => appendToken(spelling, word)),
    );
    let phonetic = isIndic(token) ? spellings.map((spelling) => appendToken(spelling, '')) : [];
    for (const phoneme of toPhonemes(token)) {
      const extended = phonetic.flatMap((spelling) => appendPhoneme(spelling, phoneme, maxCost));
      phonetic = pruneSpellings(gazetteer, extended);
    }
    spellings = pruneSpellings(gazetteer, [...wholeWords, ...phonetic]);
    if (spellings.length === 0) break;
  }
  return spellings.filter(({ key }) => key !== '');
}

/** Returns the spellings of `tokens` to look up, cheapest first. Latin tokens have only their own. */
export function listSpellings(gazetteer: Gazetteer, tokens: string[]): Spelling[] {
  const original = toSpelling(tokens, 0);
  if (!isIndic(original.key)) return [original];
  return pruneSpellings(gazetteer, [original, ...transliterateTokens(gazetteer, tokens)]);
}

/**
 * Returns the keys of the city or state that `tokens` may name. A town's recorded name in an Indian
 * script takes precedence. Only a large city may be spelled irregularly, or "विहार" would be Bihar.
 */
export function listAreaKeys(gazetteer: Gazetteer, tokens: string[]): string[] {
  const translatedKey = toSearchKey(tokens.map(translateWord));
  if (!isIndic(translatedKey)) return [translatedKey];
  const towns = findByKey(gazetteer, toSearchKey(tokens));
  if (towns.length > 0) return uniq(towns.map(({ name }) => toNameKey(name)));
  return listSpellings(gazetteer, tokens)
    .filter(({ key, cost }) => cost === 0 || findByKey(gazetteer, key).some(isLargeCity))
    .map(({ key }) => key);
}
