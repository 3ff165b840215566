// The gazetteer file stores search keys, so rebuild it after changing this module.
import { toLatinDigits } from '@cake-market/contract';

/** The token between two parts of an address. */
export const SEPARATOR = ',';

const ABBREVIATIONS = new Map(
  Object.entries({
    cantt: 'cantonment',
    ext: 'extension',
    extn: 'extension',
    ngr: 'nagar',
    ph: 'phase',
    rd: 'road',
    sec: 'sector',
  }),
);

/** Expanded only after a full word: "Bandra W" is Bandra West, but "C M E" is an initialism. */
const SUFFIX_ABBREVIATIONS = new Map(
  Object.entries({ e: 'east', w: 'west', i: '1', ii: '2', iii: '3', iv: '4' }),
);

/** Splits `text` into lowercase words and numbers, with abbreviations expanded. */
export function tokenizeText(text: string): string[] {
  const tokens: string[] =
    toLatinDigits(text)
      .normalize('NFD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|['’\p{Cf}]/gu, '')
      .replace(/(?<=\d)(st|nd|rd|th)\b/g, '')
      .match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
  return tokens.map((token, index) => {
    const followsWord = (tokens[index - 1] ?? '').length > 1;
    return (followsWord && SUFFIX_ABBREVIATIONS.get(token)) || ABBREVIATIONS.get(token) || token;
  });
}

/**
 * Maps spacing and transliteration variants to one key: "Kukat Pally" and "Kukatpalli".
 * Each number ends with "#", so that "Sector 5" is not a prefix of "Sector 56".
 */
export function toSearchKey(tokens: string[]): string {
  return tokens
    .map((token) => token.replace(/\d+/, '$&#').replaceAll('ee', 'i').replaceAll('oo', 'u'))
    .join('')
    .replaceAll('w', 'v')
    .replaceAll('y', 'i')
    .replace(/(?<=[bcdgjkpst])h/g, '')
    .replace(/([a-z])\1+/g, '$1');
}

export function toNameKey(name: string): string {
  return toSearchKey(tokenizeText(name));
}
