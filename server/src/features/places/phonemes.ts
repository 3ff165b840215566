import anyAscii from 'any-ascii';

/** The Unicode blocks from Devanagari to Malayalam. */
const INDIC_CHARACTER = /[\u0900-\u0d7f]/;
const INHERENT_VOWEL = 'ə';
const FINAL_INHERENT_VOWEL = 'ə$';
const NASAL_SIGN = 'ṁ';
const VOCALIC_R = 'ṛ';
const NASAL_LETTER = /^[mn]$/;
/** `anyAscii` writes a nukta, the dot in "ज़", as an apostrophe. */
const NUKTA = "'";

export interface PhonemeSpellings {
  regular: string[];
  /** As in English words and colonial spellings: the "u" of "Dum Dum", or the "c" of "Colaba". */
  irregular: string[];
}

/** Omits the variants that `toSearchKey` merges, such as "v" and "w", or "i" and "ee". */
const SPELLINGS_BY_PHONEME: Record<string, PhonemeSpellings> = {
  [INHERENT_VOWEL]: { regular: ['a', ''], irregular: ['e', 'o', 'u'] },
  // Includes the silent "e" of "Lake".
  [FINAL_INHERENT_VOWEL]: { regular: ['', 'a', 'e'], irregular: [] },
  [NASAL_SIGN]: { regular: ['n', 'm'], irregular: [] },
  [VOCALIC_R]: { regular: ['ri', 'ru'], irregular: [] },
  a: { regular: ['a'], irregular: ['o', 'e', 'u'] },
  i: { regular: ['i'], irregular: ['e', 'ea', 'ie', 'ey'] },
  u: { regular: ['u'], irregular: ['o', 'w', 'ew'] },
  e: { regular: ['e'], irregular: ['a', 'i', 'ai'] },
  o: { regular: ['o'], irregular: ['a', 'u', 'oa', 'ow'] },
  ai: { regular: ['ai'], irregular: ['a', 'e', 'y'] },
  au: { regular: ['au', 'ou', 'ow'], irregular: ['o'] },
  b: { regular: ['b'], irregular: ['v'] },
  c: { regular: ['ch'], irregular: [] },
  d: { regular: ['d'], irregular: ['r'] },
  "d'": { regular: ['d', 'r'], irregular: [] },
  dh: { regular: ['dh'], irregular: ['rh'] },
  "dh'": { regular: ['dh', 'rh'], irregular: ['r'] },
  j: { regular: ['j', 'z'], irregular: ['g'] },
  "j'": { regular: ['z', 'j'], irregular: ['s'] },
  k: { regular: ['k', 'q'], irregular: ['c', 'ck'] },
  ph: { regular: ['ph', 'f'], irregular: [] },
  s: { regular: ['s'], irregular: ['c', 'ce'] },
  v: { regular: ['v'], irregular: ['b', 'o', 'u'] },
  y: { regular: ['y'], irregular: ['e'] },
  // The matches of PHONEME_SEQUENCE.
  aṁvə: { regular: ['aon', 'anv', 'anva', 'av'], irregular: ['am', 'aum'] },
  gəṁjə: { regular: ['ganj', 'ganja', 'gunj', 'gunge'], irregular: [] },
  ks: { regular: ['ksh', 'x'], irregular: ['cs'] },
  oe: { regular: ['oe', 'oi'], irregular: [] },
  purə: { regular: ['pur', 'pura', 'pore'], irregular: [] },
};

/** Sequences that are spelled as a unit, such as the endings "-gaon" and "-pore". */
const PHONEME_SEQUENCE = /(?<=^| )(a i|a ṁ v ə|g ə ṁ j ə|k s|o e|p u r ə)(?= |$)/g;

export function isIndic(text: string): boolean {
  return INDIC_CHARACTER.test(text);
}

/** Splits a letter and its combining signs into phonemes. */
function splitSyllable(syllable: string, index: number): string[] {
  if (syllable === 'ऋ') return [VOCALIC_R];
  const [letter = '', ...signs] = Array.from(syllable, (character) => anyAscii(character));
  const base = signs.includes(NUKTA) ? letter + NUKTA : letter;
  const nasals = signs.some((sign) => NASAL_LETTER.test(sign)) ? [NASAL_SIGN] : [];
  // A virama counts as a vowel sign: it transliterates to '', and removes the inherent vowel.
  const vowels = signs
    .filter((sign) => sign !== NUKTA && !NASAL_LETTER.test(sign))
    .map((sign) => (sign === 'r' ? VOCALIC_R : sign));
  // The inherent vowel of a word's first syllable is never silent.
  if (vowels.length === 0 && !/[aeiou]/.test(letter))
    vowels.push(index === 0 ? 'a' : INHERENT_VOWEL);
  return [base, ...vowels, ...nasals].filter(Boolean);
}

/** "कोरमं" gives k, o, r, ə, m, ə, ṁ. */
export function toPhonemes(word: string): string[] {
  const phonemes = (word.normalize('NFC').match(/\p{L}\p{M}*/gu) ?? [])
    .flatMap(splitSyllable)
    .join(' ')
    .replace(PHONEME_SEQUENCE, (sequence) => sequence.replaceAll(' ', ''))
    .split(' ');
  return phonemes.at(-1) === INHERENT_VOWEL ? phonemes.with(-1, FINAL_INHERENT_VOWEL) : phonemes;
}

export function getPhonemeSpellings(phoneme: string): PhonemeSpellings {
  const letters = phoneme.replaceAll(NUKTA, '');
  return (
    SPELLINGS_BY_PHONEME[phoneme] ??
    SPELLINGS_BY_PHONEME[letters] ?? { regular: [letters], irregular: [] }
  );
}
