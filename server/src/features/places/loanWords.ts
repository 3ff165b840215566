import anyAscii from 'any-ascii';
import { isIndic } from './phonemes';

/** Ignores the script, nuktas and vowel length, so that "रोड" also stands for "রোড". */
function toWordKey(word: string): string {
  return anyAscii(word.normalize('NFC')).replaceAll("'", '');
}

/** Words that structure an address, or whose English spelling does not follow from their sound. */
const LOAN_WORDS = Object.entries({
  airport: ['एयरपोर्ट'],
  avenue: ['एवेन्यू'],
  bengal: ['बंगाल'],
  block: ['ब्लॉक', 'ब्लाक'],
  cantonment: ['कैंट', 'कैंटोनमेंट', 'छावनी'],
  centre: ['सेंटर'],
  circle: ['सर्कल', 'सर्किल'],
  city: ['सिटी'],
  college: ['कॉलेज', 'कालेज'],
  colony: ['कॉलोनी', 'कालोनी'],
  connaught: ['कनॉट', 'कनाट'],
  east: ['ईस्ट', 'पूर्व', 'पूर्वी'],
  enclave: ['एन्क्लेव', 'एंक्लेव', 'इन्क्लेव'],
  extension: ['एक्सटेंशन', 'एक्सटेन्शन'],
  greater: ['ग्रेटर'],
  highway: ['हाईवे'],
  hills: ['हिल्स'],
  india: ['इंडिया', 'भारत'],
  industrial: ['इंडस्ट्रियल'],
  junction: ['जंक्शन'],
  layout: ['लेआउट'],
  lines: ['लाइंस', 'लाइन्स'],
  marg: ['मार्ग'],
  near: ['नियर', 'निकट'],
  new: ['न्यू', 'नई', 'नयी'],
  north: ['नॉर्थ', 'उत्तरी'],
  phase: ['फेज', 'फेस'],
  place: ['प्लेस'],
  road: ['रोड'],
  sector: ['सेक्टर', 'सैक्टर'],
  south: ['साउथ', 'दक्षिण', 'दक्षिणी'],
  stage: ['स्टेज'],
  station: ['स्टेशन'],
  street: ['स्ट्रीट'],
  town: ['टाउन'],
  university: ['यूनिवर्सिटी', 'विश्वविद्यालय'],
  village: ['विलेज', 'गांव'],
  west: ['वेस्ट', 'पश्चिम', 'पश्चिमी'],
}).flatMap(([english, words]) => words.map((word) => ({ word, english })));

const ENGLISH_BY_WORD_KEY = new Map(
  LOAN_WORDS.map(({ word, english }) => [toWordKey(word), english]),
);

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const LETTER_NAMES =
  'ए बी सी डी ई एफ जी एच आई जे के एल एम एन ओ पी क्यू आर एस टी यू वी डब्ल्यू एक्स वाई जेड'.split(' ');
/** Longest first, so that "एम" is not read as "ए". */
const LETTER_NAME_PATTERN = new RegExp(
  LETTER_NAMES.toSorted((first, second) => second.length - first.length).join('|'),
  'g',
);
const DEVANAGARI_NUKTA = '\u093c';

/** Returns the English for a word in an Indian script, or `token` itself if there is none. */
export function translateWord(token: string): string {
  return (isIndic(token) && ENGLISH_BY_WORD_KEY.get(toWordKey(token))) || token;
}

/** Returns `tokens` once for each loan word that may be incomplete after a name: "मॉडल टा". */
export function completeLastWord(tokens: string[]): string[][] {
  const lastToken = tokens.at(-1) ?? '';
  if (tokens.length < 2 || !isIndic(lastToken)) return [];
  return LOAN_WORDS.filter(({ word }) => word !== lastToken && word.startsWith(lastToken)).map(
    ({ english }) => tokens.with(-1, english),
  );
}

/** "डीएलएफ" gives "dlf". Returns `token` itself unless all of it is names of Latin letters. */
export function translateInitialism(token: string): string {
  const letters = token
    .replaceAll(DEVANAGARI_NUKTA, '')
    .replace(LETTER_NAME_PATTERN, (name) => ALPHABET.charAt(LETTER_NAMES.indexOf(name)));
  return isIndic(letters) ? token : letters;
}
