import type { HandlingNotes } from '@cake-market/contract';
import { t } from './words';

/** Returns an empty string when there are no notes. */
export function formatHandlingNotes({ instructions, note }: HandlingNotes): string {
  const labels = instructions.map((instruction) => t(`handling.${instruction}`));
  return [...labels, note].filter(Boolean).join(' · ');
}
