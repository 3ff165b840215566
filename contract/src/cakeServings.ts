import { getMaxTiers, getTierWidths, sizes, type Cake, type Shape, type Size } from './cake';

type CakeDimensions = Pick<Cake, 'size' | 'tiers' | 'shape'>;

export interface TierStack {
  size: Size;
  tiers: number;
}

/** A round tier of this width weighs about 1 kg. Weight scales with area. */
const ONE_KG_TIER_INCHES = 8;
/** Cakes are sold by the half kilogram. */
const WEIGHT_STEP_KG = 0.5;
const SERVINGS_PER_KG = 10;

/** Area relative to a circle of the same width. */
const areaFactors: Record<Shape, number> = {
  round: 1,
  square: 1.27,
  heart: 0.85,
  rectangle: 0.95,
  custom: 1,
};

/** Returns 0 when `size` is null. */
export function estimateWeightKg({ size, tiers, shape }: CakeDimensions): number {
  if (!size) return 0;
  const roundCakeKg = getTierWidths(size, tiers).reduce(
    (totalKg, width) => totalKg + (width / ONE_KG_TIER_INCHES) ** 2,
    0,
  );
  const weightKg = roundCakeKg * areaFactors[shape ?? 'round'];
  return Math.round(weightKg / WEIGHT_STEP_KG) * WEIGHT_STEP_KG;
}

/** Returns 0 when `size` is null. */
export function estimateServings(cake: CakeDimensions): number {
  return estimateWeightKg(cake) * SERVINGS_PER_KG;
}

/** Returns the bakeable stacks whose bottom tier is `size`, by ascending tier count. */
export function listStacks(size: Size): TierStack[] {
  return Array.from({ length: getMaxTiers(size) }, (_, index) => ({ size, tiers: index + 1 }));
}

/** Returns the stack with the fewest tiers, then the smallest size, that serves `guestCount`. */
export function suggestStack(guestCount: number, shape: Shape | null): TierStack | undefined {
  return sizes
    .flatMap(listStacks)
    .sort((a, b) => a.tiers - b.tiers || Number(a.size) - Number(b.size))
    .find((stack) => estimateServings({ ...stack, shape }) >= guestCount);
}
