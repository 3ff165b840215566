import { DAY, HOUR } from '@cake-market/contract';

const UNSAFE_CHARACTER = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/**
 * Escapes control, line-break and bidirectional characters, so that `text` cannot send escape
 * sequences, forge a line or reorder the output.
 */
export function escapeUserText(text: string): string {
  return text.replace(
    UNSAFE_CHARACTER,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function quoteUserText(text: string): string {
  return escapeUserText(JSON.stringify(text));
}

export function formatAge(createdAt: Date, now: Date): string {
  const age = Math.max(0, now.getTime() - createdAt.getTime());
  return `${Math.floor(age / DAY)} d ${Math.floor((age % DAY) / HOUR)} h`;
}
