import { countGraphemes } from 'unicode-segmenter/grapheme';

/** 30 is the limit of Unicode's Stream-Safe Text Format. U+FF9E and U+FF9F decompose to marks. */
const EXCESS_COMBINING_MARKS = /([\uFF9E\uFF9F\p{M}]{30})[\uFF9E\uFF9F\p{M}]+/gu;

/** Truncates each run of combining marks first, because `normalize` sorts it in quadratic time. */
export function normalizeInput(input: string, form: 'NFC' | 'NFKC'): string {
  return input.replace(EXCESS_COMBINING_MARKS, '$1').normalize(form);
}

/** Counts as a reader does: "कि" and a family emoji are one character each. */
export const countCharacters: (text: string) => number = countGraphemes;

/** In each Indic script, the code points of the digits 0 to 9 are 6 to 15 modulo 16. */
export function toLatinDigits(input: string): string {
  return normalizeInput(input, 'NFKC').replace(/(?=\p{Nd})[\u0966-\u0DEF]/gu, (digit) =>
    String((digit.charCodeAt(0) % 16) - 6),
  );
}
