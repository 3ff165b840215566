import { createArray } from './arrays';

const MAX_LINE_COUNT = 3;
const MAX_FONT_SIZE = 23;
/** A wider word, in em, may break between graphemes. */
const MAX_WORD_WIDTH = 14;
export const LINE_HEIGHT_RATIO = 1.3;

/** Approximates `Intl.Segmenter`, which Hermes lacks: keeps flags, marks and joined emoji whole. */
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\u200d.|\u094d\p{L}|\p{M}|[\u{1f3fb}-\u{1f3ff}])*/gu;

/** Upper estimates in em, because fonts differ by device. The first match applies. */
const characterWidths: [pattern: RegExp, width: number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ .,:;!'’|ijl]/, 0.32],
  [/[frtI]/, 0.46],
  [/[mwMW@%]/, 1.02],
  [/[A-Z&]/, 0.76],
  [/[ -\u024f]/, 0.61], // Other Latin
  [/[\u0600-\u06ff]/, 0.6], // Arabic and Urdu
  [/[\u0900-\u0aff]/, 0.68], // Devanagari to Gujarati
  [/[\u0250-\u1fff]/, 1], // Tamil, Malayalam and other alphabets
];
/** Emoji, symbols and ideographs. */
const DEFAULT_CHARACTER_WIDTH = 1.28;

export interface FittedText {
  lines: string[];
  fontSize: number;
  width: number;
}

function estimateWidth(text: string): number {
  return Array.from(text)
    .map(
      (character) =>
        characterWidths.find(([pattern]) => pattern.test(character))?.[1] ??
        DEFAULT_CHARACTER_WIDTH,
    )
    .reduce((sum, width) => sum + width, 0);
}

interface Token {
  text: string;
  width: number;
}

/** Splits at each permitted line break. A token keeps its trailing space. */
function splitTokens(text: string): Token[] {
  const words: string[] = text.match(/\S+\s?/g) ?? [];
  return words
    .flatMap((word) => (estimateWidth(word) > MAX_WORD_WIDTH ? (word.match(GRAPHEME) ?? []) : word))
    .map((token) => ({ text: token, width: estimateWidth(token) }));
}

/** Balances the lines by assigning each token to the line that contains its midpoint. */
function wrapTokens(tokens: Token[], lineCount: number): string[] {
  const totalWidth = Math.max(
    1,
    tokens.reduce((sum, { width }) => sum + width, 0),
  );
  const lines = new Map<number, string>();
  let offset = 0;
  for (const { text, width } of tokens) {
    const lineIndex = Math.min(
      lineCount - 1,
      Math.floor(((offset + width / 2) / totalWidth) * lineCount),
    );
    lines.set(lineIndex, (lines.get(lineIndex) ?? '') + text);
    offset += width;
  }
  return [...lines.values()].map((line) => line.trim());
}

/** Wraps `text` into the number of lines that permits the largest font size. */
export function fitText(text: string, maxWidth: number, maxHeight: number): FittedText {
  const tokens = splitTokens(text);
  const candidates = createArray(MAX_LINE_COUNT, (index) => {
    const lines = wrapTokens(tokens, index + 1);
    const widthInEm = Math.max(1, ...lines.map(estimateWidth));
    const fontSize = Math.min(
      MAX_FONT_SIZE,
      maxWidth / widthInEm,
      maxHeight / (lines.length * LINE_HEIGHT_RATIO),
    );
    return { lines, fontSize, width: widthInEm * fontSize };
  });
  return candidates.reduce((best, candidate) =>
    candidate.fontSize > best.fontSize ? candidate : best,
  );
}
