import { type } from 'arktype';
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

/** What the builder offers. A customer may also type a flavor of her own. */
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
] as const;

export const cakeLimits = {
  tiers: 4,
  colors: 4,
  flavor: 40,
  customShape: 60,
  theme: 120,
  message: 40,
  notes: 500,
} as const;

export const cakeProblems = {
  size_unknown: [400, 'Choose 6, 8, 10 or 12 inches.'],
  color_invalid: [400, 'Enter a colour as hex, such as #f4a6b8.'],
  stack_too_tall: [400, 'A cake of {{size}} inches can have at most {{max}} tiers.'],
} as const satisfies ProblemTable;

const TIER_STEP_INCHES = 2;
const NARROWEST_TIER_INCHES = 4;

/** In inches, bottom first. */
export function tierWidths(size: Size, tiers: number): number[] {
  return Array.from({ length: tiers }, (_, tier) => Number(size) - tier * TIER_STEP_INCHES);
}

export function maxTiers(size: Size): number {
  return tierWidths(size, cakeLimits.tiers).filter((width) => width >= NARROWEST_TIER_INCHES)
    .length;
}

export const Size = typedField((typed) => {
  const inches = /^(\d+)[ -]?(?:in|inch|inches|["”″])?$/i.exec(typed.trim())?.[1];
  return sizes.find((size) => size === inches) ?? new Refusal('size_unknown');
});

/** Gives lower-case #rrggbb. */
export const HexColor = typedField((typed) => {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/.exec(typed.trim().toLowerCase())?.[1];
  if (!digits) return new Refusal('color_invalid');
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
});

export const Dietary = defineEnumSet(dietaryFlags);

/** What the builder asks. A draft may leave any of it open. */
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

/** What must still be chosen before a cake can be previewed or shared. */
export function missingChoices(cake: Cake): (keyof Cake)[] {
  const needed: (keyof Cake)[] = ['size', 'shape', 'flavor'];
  if (cake.shape === 'custom') needed.push('customShape');
  return needed.filter((field) => !cake[field]);
}
