/**
 * Model-labelled. Excludes words with an innocent use on a cake or in a name, such as "naked"
 * (a frosting style), "nude" (a color), "bomb" and "swastika" (a Hindu festive symbol).
 */
const blockedWords = new Set(
  `
  sex sexual porn porno pornographic pornography nsfw nudes nudity topless erotic hentai fetish
  bdsm orgy orgasm blowjob dildo penis vagina genitals boob boobs tits nipple nipples rape rapist
  incest pedophile paedophile
  beheading beheaded decapitated dismembered mutilated massacre torture suicide terrorist
  terrorism nazi nazis hitler kkk
  cocaine meth
  fuck fucks fucked fucker fucking motherfucker cunt whore slut nigger faggot
  chutiya madarchod behenchod bhenchod bhosdike gaand
  सेक्स पोर्न बलात्कार चूतिया मादरचोद बहनचोद
  `
    .trim()
    .split(/\s+/),
);

/** Zero-width characters and Latin diacritics, which could disguise a word. */
const IGNORED_CHARACTERS = /\p{Cf}|[\u0300-\u036f]/gu;
const WORD = /[\p{L}\p{M}]+/gu;

/** Matches whole words only, ignoring case. */
export function containsBlockedWord(text: string): boolean {
  const words = text.normalize('NFKD').replace(IGNORED_CHARACTERS, '').toLowerCase().match(WORD);
  return words?.some((word) => blockedWords.has(word)) ?? false;
}
