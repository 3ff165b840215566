import { type } from 'arktype';
import type { CakePreset } from './cakePresets';
import { defineEnumSet, text, typedField } from './core/fields';
import { Refusal, type ProblemTable } from './core/refusal';

/** The bottom tier's width in inches. */
export const sizes = ['6', '8', '10', '12'] as const;
export type Size = (typeof sizes)[number];

export const shapes = ['round', 'square', 'heart', 'rectangle', 'custom'] as const;
export type Shape = (typeof shapes)[number];

export const dietaryFlags = ['eggless', 'sugar_free', 'low_calorie', 'gluten_free'] as const;
export type DietaryFlag = (typeof dietaryFlags)[number];

export const frostings = ['whipped_cream', 'buttercream', 'ganache', 'fondant'] as const;
export type Frosting = (typeof frostings)[number];

export const decorations = [
  'drip',
  'flowers',
  'fruit',
  'sprinkles',
  'pearls',
  'macarons',
  'gold_leaf',
  'candles',
] as const;
export type Decoration = (typeof decorations)[number];

export const allergens = [
  'peanuts',
  'tree_nuts',
  'milk',
  'egg',
  'gluten',
  'soy',
  'sesame',
] as const;
export type Allergen = (typeof allergens)[number];

/** Presets for the builder. `Cake.flavor` is free text. */
export const suggestedFlavors = [
  'Chocolate',
  'Vanilla',
  'Red velvet',
  'Black Forest',
  'Butterscotch',
  'Strawberry',
  'Pineapple',
  'Mango',
  'Blueberry',
  'Coffee',
  'Rasmalai',
] as const satisfies CakePreset[];

export const cakeLimits = {
  tiers: 4,
  colors: 4,
  flavor: 40,
  customShape: 60,
  theme: 120,
  message: 40,
  notes: 500,
  referencePhotos: 3,
} as const;

export const cakeProblems = {
  size_unknown: [400, 'Choose 6, 8, 10 or 12 inches.'],
  color_invalid: [400, 'Enter a colour as hex, such as #f4a6b8.'],
  stack_too_tall: [400, 'A cake of {{size}} inches can have at most {{max}} tiers.'],
} as const satisfies ProblemTable;

const TIER_STEP_INCHES = 2;
const MIN_TIER_INCHES = 4;

/** Returns widths in inches, bottom tier first. */
export function getTierWidths(size: Size, tiers: number): number[] {
  return Array.from({ length: tiers }, (_, index) => Number(size) - index * TIER_STEP_INCHES);
}

export function getMaxTiers(size: Size): number {
  return getTierWidths(size, cakeLimits.tiers).filter((width) => width >= MIN_TIER_INCHES).length;
}

export const Size = typedField((input) => {
  const inches = /^(\d+)[ -]?(?:in|inch|inches|["”″])?$/i.exec(input.trim())?.[1];
  return sizes.find((size) => size === inches) ?? new Refusal('size_unknown');
});

/** Normalizes to lower-case #rrggbb. */
export const HexColor = typedField((input) => {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/.exec(input.trim().toLowerCase())?.[1];
  if (!digits) return new Refusal('color_invalid');
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
});

export const Dietary = defineEnumSet(dietaryFlags);

/** The cake specification. In a draft, any field may be empty. */
export const Cake = type({
  size: Size.or('null'),
  tiers: type('number.integer >= 1').atMost(cakeLimits.tiers),
  shape: type.enumerated(...shapes).or('null'),
  customShape: text({ max: cakeLimits.customShape }),
  flavor: text({ max: cakeLimits.flavor }),
  colors: HexColor.array().atMostLength(cakeLimits.colors),
  theme: text({ max: cakeLimits.theme }),
  dietary: Dietary,
  message: text({ max: cakeLimits.message }),
  frosting: type.enumerated(...frostings).or('null'),
  decorations: defineEnumSet(decorations),
  /** Allergens that the cake must not contain. */
  allergens: defineEnumSet(allergens),
  notes: text({ max: cakeLimits.notes, multiline: true }),
});
export type Cake = typeof Cake.infer;

export const blankCake: Cake = {
  size: null,
  tiers: 1,
  shape: null,
  customShape: '',
  flavor: '',
  colors: [],
  theme: '',
  dietary: [],
  message: '',
  frosting: null,
  decorations: [],
  allergens: [],
  notes: '',
};

/** Returns the empty fields of `cake` that previewing and sharing require. */
export function getMissingFields(cake: Cake): (keyof Cake)[] {
  const requiredFields: (keyof Cake)[] = ['size', 'shape', 'flavor'];
  if (cake.shape === 'custom') requiredFields.push('customShape');
  return requiredFields.filter((field) => !cake[field]);
}
