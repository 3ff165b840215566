import type { BakeryDetails } from '@cake-market/contract';

export interface SampleBakery extends Pick<
  BakeryDetails,
  'businessName' | 'bio' | 'dietarySupport'
> {
  /** A gazetteer query. */
  locality: string;
  pricePerInchMinor: number;
}

/** The bakery of the demo baker account. */
export const demoBakery: SampleBakery = {
  businessName: 'Sample Sugar Studio',
  locality: 'Bandra West, Mumbai',
  bio: 'Tiered celebration cakes with hand-piped flowers.',
  dietarySupport: ['eggless', 'sugar_free'],
  pricePerInchMinor: 175_00,
};

/** Each of these delivers to the locality of `demoBakery`. */
export const nearbyBakeries: SampleBakery[] = [
  {
    businessName: 'Sample Cocoa Room',
    locality: 'Santacruz West, Mumbai',
    bio: 'Dark chocolate, ganache and drip cakes.',
    dietarySupport: ['eggless'],
    pricePerInchMinor: 150_00,
  },
  {
    businessName: 'Sample Petal Patisserie',
    locality: 'Juhu, Mumbai',
    bio: 'Wedding and engagement cakes in fondant.',
    dietarySupport: ['eggless', 'gluten_free'],
    pricePerInchMinor: 225_00,
  },
  {
    businessName: 'Sample Millet Oven',
    locality: 'Dadar, Mumbai',
    bio: 'Lighter cakes for every diet.',
    dietarySupport: ['eggless', 'sugar_free', 'low_calorie', 'gluten_free'],
    pricePerInchMinor: 125_00,
  },
];

export const otherCityBakeries: SampleBakery[] = [
  {
    businessName: 'Sample Garden Bakes',
    locality: 'Indiranagar, Bengaluru',
    bio: 'Fresh cream and seasonal fruit.',
    dietarySupport: ['eggless', 'low_calorie'],
    pricePerInchMinor: 150_00,
  },
  {
    businessName: 'Sample Saffron Cakery',
    locality: 'Hauz Khas, Delhi',
    bio: 'Mithai flavours for festivals and weddings.',
    dietarySupport: ['eggless', 'sugar_free'],
    pricePerInchMinor: 200_00,
  },
  {
    businessName: 'Sample Sprinkle House',
    locality: 'Kothrud, Pune',
    bio: 'Bright cakes for children’s parties.',
    dietarySupport: ['eggless'],
    pricePerInchMinor: 125_00,
  },
];
