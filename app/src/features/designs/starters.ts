import { blankCake, swatches, type Cake, type CakePreset } from '@cake-market/contract';
import { t } from './words';

const starterPresets = {
  birthday: {
    theme: 'Birthday party',
    size: '8',
    shape: 'round',
    flavor: 'Chocolate',
    frosting: 'ganache',
    colors: [swatches.brown, swatches.cream],
    decorations: ['drip', 'sprinkles', 'candles'],
  },
  kids: {
    theme: 'Rainbows and balloons',
    size: '8',
    tiers: 2,
    shape: 'round',
    flavor: 'Vanilla',
    frosting: 'buttercream',
    colors: [swatches.sky_blue, swatches.yellow, swatches.pink],
    decorations: ['drip', 'sprinkles', 'macarons'],
  },
  anniversary: {
    theme: 'Romantic roses',
    size: '8',
    shape: 'heart',
    flavor: 'Red velvet',
    frosting: 'whipped_cream',
    colors: [swatches.raspberry, swatches.blush],
    decorations: ['flowers', 'pearls'],
  },
  wedding: {
    theme: 'Elegant floral wedding',
    size: '10',
    tiers: 3,
    shape: 'round',
    flavor: 'Vanilla',
    frosting: 'fondant',
    colors: [swatches.white, swatches.blush, swatches.gold],
    decorations: ['flowers', 'pearls', 'gold_leaf'],
  },
  diwali: {
    theme: 'Diyas and marigolds',
    size: '8',
    shape: 'square',
    flavor: 'Rasmalai',
    frosting: 'whipped_cream',
    colors: [swatches.yellow, swatches.orange],
    decorations: ['flowers', 'gold_leaf'],
    dietary: ['eggless'],
  },
  babyShower: {
    theme: 'Pastel clouds and stars',
    size: '8',
    shape: 'round',
    flavor: 'Strawberry',
    frosting: 'buttercream',
    colors: [swatches.mint, swatches.white, swatches.lavender],
    decorations: ['pearls', 'macarons'],
  },
} satisfies Record<string, Partial<Cake> & { flavor: CakePreset; theme: CakePreset }>;

type Occasion = keyof typeof starterPresets;

/** Returns one complete cake per occasion. */
export function listStarters(): { label: string; cake: Cake }[] {
  return (Object.keys(starterPresets) as Occasion[]).map((occasion) => ({
    label: t(`starter.${occasion}`),
    cake: {
      ...blankCake,
      ...starterPresets[occasion],
      message: t(`starter.${occasion}.message`),
    },
  }));
}
