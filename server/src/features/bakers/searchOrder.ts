import { priceRange, SEARCH_RADIUS_KM, type BakerSort } from '@cake-market/contract';
import { sql, type RawBuilder } from 'kysely';

/**
 * A sort's key range is divided into numbered bands. The search reads one band at a time and stops
 * when its page is full, so in a dense city it ranks only a small part of the bakers in range.
 */
export interface SearchOrder {
  /** Ascending. Every key in a band is greater than every key in the band before it. */
  sortKey: RawBuilder<number>;
  /** The first band is 0. The expressions below read the current one from the column `band`. */
  lastBand: number;
  /** No baker in the band is farther away. */
  bandRadiusKm: RawBuilder<number>;
  /** The indexed column that holds a baker's band. */
  bandColumn?: 'ratingBand' | 'priceBand';
  /** Selects the band's bakers by `distance_km`. */
  distanceCondition?: RawBuilder<boolean>;
}

const searchRadiusKm = sql.lit(SEARCH_RADIUS_KM);

const RING_COUNT = 10;

/** Grows with the square of `ring`: 0.25 km, 1 km, 2.25 km, and so on up to the search radius. */
function getRingRadiusKm(ring: RawBuilder<number>): RawBuilder<number> {
  return sql`(${searchRadiusKm} * ((${ring})::float8 / ${sql.lit(RING_COUNT)}) ^ 2)`;
}

/**
 * The cursor holds one number, so the rating and price keys are an integer rank times 100 plus the
 * distance, which is under 100 and breaks ties. No rating or no price ranks last.
 */
export const searchOrders: Record<BakerSort | 'unbandedDistance', SearchOrder> = {
  distance: {
    sortKey: sql`distance_km`,
    lastBand: RING_COUNT - 1,
    bandRadiusKm: getRingRadiusKm(sql`band + 1`),
    distanceCondition: sql`(band = 0 or distance_km > ${getRingRadiusKm(sql`band`)})`,
  },
  unbandedDistance: { sortKey: sql`distance_km`, lastBand: 0, bandRadiusKm: searchRadiusKm },
  rating: {
    sortKey: sql`(500 - rating_sum * 100 / greatest(rating_count, 1)) * 100 + distance_km`,
    lastBand: 100,
    bandRadiusKm: searchRadiusKm,
    bandColumn: 'ratingBand',
  },
  price: {
    sortKey: sql`coalesce(from_price_minor, ${sql.lit(priceRange.max + 1)})::float8 * 100 + distance_km`,
    lastBand: 100,
    bandRadiusKm: searchRadiusKm,
    bandColumn: 'priceBand',
  },
};
