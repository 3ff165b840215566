import { defineWords } from './core/i18n';

/**
 * Suggested flavors and starter themes. A cake stores the English key, so that each reader sees
 * her own language and the image prompt stays English.
 */
const presetLabels = {
  Chocolate: 'Chocolate',
  Vanilla: 'Vanilla',
  'Red velvet': 'Red velvet',
  'Black Forest': 'Black Forest',
  Butterscotch: 'Butterscotch',
  Strawberry: 'Strawberry',
  Pineapple: 'Pineapple',
  Mango: 'Mango',
  Blueberry: 'Blueberry',
  Coffee: 'Coffee',
  Rasmalai: 'Rasmalai',
  'Birthday party': 'Birthday party',
  'Rainbows and balloons': 'Rainbows and balloons',
  'Romantic roses': 'Romantic roses',
  'Elegant floral wedding': 'Elegant floral wedding',
  'Diyas and marigolds': 'Diyas and marigolds',
  'Pastel clouds and stars': 'Pastel clouds and stars',
};
export type CakePreset = keyof typeof presetLabels;

const t = defineWords('cakePresets', presetLabels);

const isPreset = (text: string): text is CakePreset => Object.hasOwn(presetLabels, text);

/** Translates a preset flavor or theme. Any other `text` is returned unchanged. */
export function translatePreset(text: string): string {
  return isPreset(text) ? t(text) : text;
}
