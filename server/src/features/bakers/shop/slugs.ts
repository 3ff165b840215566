const MAX_BASE_LENGTH = 30;
const FALLBACK_BASE = 'bakery';

/** Latin accents, apostrophes and invisible characters, none of which separate words. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|['‘’\p{Default_Ignorable_Code_Point}]/gu;
/** Includes combining marks, because Indic scripts write their vowels with them. */
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

const segmenter = new Intl.Segmenter();

/** Lower-case words joined by hyphens. Idempotent, so it also normalizes a requested slug. */
export function toSlug(text: string): string {
  const words = text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '').match(WORD);
  return (words ?? []).join('-').normalize('NFC');
}

/** Truncates to `MAX_BASE_LENGTH` at a word boundary if there is one, else between graphemes. */
function truncateSlug(slug: string): string {
  if (slug.length <= MAX_BASE_LENGTH) return slug;
  const hyphenIndex = slug.lastIndexOf('-', MAX_BASE_LENGTH);
  if (hyphenIndex > 0) return slug.slice(0, hyphenIndex);
  return slug.slice(0, segmenter.segment(slug).containing(MAX_BASE_LENGTH)?.index);
}

/** The slug before any numeric suffix. */
export function toBaseSlug(businessName: string): string {
  return truncateSlug(toSlug(businessName)) || FALLBACK_BASE;
}
