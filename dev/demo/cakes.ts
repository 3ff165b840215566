import { blankCake, swatches, type Cake } from '@cake-market/contract';

const baseCake: Cake = { ...blankCake, size: '8', shape: 'round', frosting: 'buttercream' };

const variations: Partial<Cake>[] = [
  {
    theme: 'Rose garden',
    message: 'Happy Birthday',
    flavor: 'Strawberry',
    tiers: 2,
    colors: [swatches.pink, swatches.cream],
    decorations: ['flowers', 'pearls'],
    dietary: ['eggless'],
  },
  {
    theme: 'Chocolate drip',
    message: 'Happy 30th',
    flavor: 'Chocolate',
    frosting: 'ganache',
    colors: [swatches.brown, swatches.cream],
    decorations: ['drip', 'macarons', 'candles'],
  },
  {
    theme: 'Mango season',
    message: 'जन्मदिन मुबारक',
    flavor: 'Mango',
    frosting: 'whipped_cream',
    colors: [swatches.yellow, swatches.white],
    decorations: ['fruit', 'drip'],
    dietary: ['eggless'],
  },
  {
    theme: 'Silver anniversary',
    message: '25 years',
    flavor: 'Red velvet',
    shape: 'heart',
    colors: [swatches.raspberry, swatches.blush],
    decorations: ['flowers', 'pearls'],
  },
  {
    theme: 'Ivory wedding',
    flavor: 'Vanilla',
    size: '10',
    tiers: 3,
    frosting: 'fondant',
    colors: [swatches.white, swatches.blush, swatches.gold],
    decorations: ['flowers', 'gold_leaf'],
  },
  {
    theme: 'Carnival',
    message: 'Five today',
    flavor: 'Butterscotch',
    tiers: 2,
    colors: [swatches.sky_blue, swatches.yellow, swatches.pink],
    decorations: ['drip', 'sprinkles', 'candles'],
  },
  {
    theme: 'Diwali marigolds',
    message: 'Happy Diwali',
    flavor: 'Rasmalai',
    shape: 'square',
    colors: [swatches.yellow, swatches.orange],
    decorations: ['flowers', 'gold_leaf'],
    dietary: ['eggless'],
  },
  {
    theme: 'Lavender and berries',
    flavor: 'Blueberry',
    size: '6',
    colors: [swatches.lavender, swatches.purple],
    decorations: ['drip', 'fruit', 'macarons'],
  },
  {
    theme: 'Baby shower',
    message: 'Welcome, baby',
    flavor: 'Pineapple',
    colors: [swatches.mint, swatches.white],
    decorations: ['pearls', 'macarons'],
  },
  {
    theme: 'Office farewell',
    message: 'All the best',
    flavor: 'Coffee',
    size: '12',
    shape: 'rectangle',
    colors: [swatches.caramel, swatches.cream],
    decorations: ['gold_leaf'],
  },
  {
    theme: 'Cherries and cream',
    flavor: 'Black Forest',
    frosting: 'whipped_cream',
    colors: [swatches.white, swatches.brown],
    decorations: ['drip', 'fruit'],
  },
];

/** `index` wraps around. */
export function getSampleCake(index: number): Cake {
  return { ...baseCake, ...variations[index % variations.length] };
}
