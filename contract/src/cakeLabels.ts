import type { Allergen, Cake, Decoration, DietaryFlag, Frosting, Shape } from './cake';
import { getColorLabel } from './cakeColors';
import { translatePreset } from './cakePresets';
import { estimateServings, estimateWeightKg } from './cakeServings';
import { defineWords } from './core/i18n';

const t = defineWords('cake', {
  'shape.round': 'Round',
  'shape.square': 'Square',
  'shape.heart': 'Heart',
  'shape.rectangle': 'Rectangle',
  'shape.custom': 'Custom',
  'frosting.whipped_cream': 'Whipped cream',
  'frosting.buttercream': 'Buttercream',
  'frosting.ganache': 'Ganache',
  'frosting.fondant': 'Fondant',
  'decoration.drip': 'Drip',
  'decoration.flowers': 'Flowers',
  'decoration.fruit': 'Fresh fruit',
  'decoration.sprinkles': 'Sprinkles',
  'decoration.pearls': 'Sugar pearls',
  'decoration.macarons': 'Macarons',
  'decoration.gold_leaf': 'Gold leaf',
  'decoration.candles': 'Candles',
  'dietary.eggless': 'Eggless',
  'dietary.sugar_free': 'Sugar-free',
  'dietary.low_calorie': 'Low-calorie',
  'dietary.gluten_free': 'Gluten-free',
  'allergen.peanuts': 'Peanuts',
  'allergen.tree_nuts': 'Tree nuts',
  'allergen.milk': 'Milk',
  'allergen.egg': 'Egg',
  'allergen.gluten': 'Gluten',
  'allergen.soy': 'Soy',
  'allergen.sesame': 'Sesame',
  'title.untitled': 'New cake',
  'title.round': '{{flavor}} cake',
  'title.square': '{{flavor}} square cake',
  'title.heart': '{{flavor}} heart cake',
  'title.rectangle': '{{flavor}} rectangle cake',
  'title.custom': '{{flavor}} custom cake',
  size_one: '{{size}} in',
  size_other: '{{size}} in, {{count}} tiers',
  'size.unset': 'No size yet',
  weight: '{{weight}} kg',
  servings: 'About {{weight}} kg, serves {{servings}}',
  'description.title': '{{title}}, {{size}}.',
  'description.frosting': 'Frosting: {{frosting}}.',
  'description.colors': 'Colours: {{colors}}.',
  'description.decorations': 'Decorations: {{decorations}}.',
  'description.message': 'It says “{{message}}”.',
});

export const getShapeLabel = (shape: Shape): string => t(`shape.${shape}`);
export const getFrostingLabel = (frosting: Frosting): string => t(`frosting.${frosting}`);
export const getDecorationLabel = (decoration: Decoration): string => t(`decoration.${decoration}`);
export const getDietaryLabel = (flag: DietaryFlag): string => t(`dietary.${flag}`);
export const getAllergenLabel = (allergen: Allergen): string => t(`allergen.${allergen}`);

/** Example: "Chocolate heart cake". */
export function formatCakeTitle({ flavor, shape }: Pick<Cake, 'flavor' | 'shape'>): string {
  if (!flavor.trim()) return t('title.untitled');
  return t(`title.${shape ?? 'round'}`, { flavor: translatePreset(flavor) });
}

export function formatCakeShape({ shape, customShape }: Cake): string | null {
  return shape === 'custom' ? customShape : shape && getShapeLabel(shape);
}

/** Example: "8 in, 2 tiers". */
export function formatCakeSize({ size, tiers }: Pick<Cake, 'size' | 'tiers'>): string {
  return size ? t('size', { size, count: tiers }) : t('size.unset');
}

/** Example: "1.5 kg". */
export function formatWeight(weightKg: number): string {
  return t('weight', { weight: weightKg });
}

/** Example: "About 1.5 kg, serves 15". Empty when `size` is null. */
export function formatCakeServings(cake: Pick<Cake, 'size' | 'tiers' | 'shape'>): string {
  if (!cake.size) return '';
  return t('servings', { weight: estimateWeightKg(cake), servings: estimateServings(cake) });
}

/** Returns the text alternative of a cake's picture, for screen readers. */
export function describeCake(cake: Cake): string {
  const { frosting, colors, decorations, message } = cake;
  const sentences = [
    t('description.title', { title: formatCakeTitle(cake), size: formatCakeSize(cake) }),
    frosting && t('description.frosting', { frosting: getFrostingLabel(frosting) }),
    colors.length > 0 && t('description.colors', { colors: colors.map(getColorLabel).join(', ') }),
    decorations.length > 0 &&
      t('description.decorations', { decorations: decorations.map(getDecorationLabel).join(', ') }),
    message && t('description.message', { message }),
  ];
  return sentences.filter(Boolean).join(' ');
}
