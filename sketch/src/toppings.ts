import { createArray, getCyclic } from './arrays';
import { arrangeCluster, getDecorationSets } from './clusters';
import type { ToppingSet } from './flavors';
import { getFrostingStyle } from './frostings';
import { closePolyline, getLength, resamplePolyline, translatePoint, type Point } from './geometry';
import { getWallPoint, projectPoint } from './prism';
import type { Scene } from './scene';
import { createCandle, createSwirl } from './sprites/confections';
import { drawSprites, type SpriteInstance } from './sprites/sprite';
import type { SvgNode } from './svg';

const SWIRL_SPACING = 56;
const SWIRL_INSET = 23;
const CANDLE_SPACING = 27;

/** `clusterX` is a fraction of the top tier's radius. The seed selects one. */
const arrangements = [
  { hasRing: true, isRingGarnished: false, clusterX: 0 },
  { hasRing: false, isRingGarnished: false, clusterX: -0.22 },
  { hasRing: true, isRingGarnished: true, clusterX: 0 },
  { hasRing: false, isRingGarnished: false, clusterX: 0.18 },
];

function getRingPositions({ topTier, detailScale }: Scene): Point[] {
  const ringScale = 1 - (SWIRL_INSET * detailScale) / topTier.radius;
  const ring = closePolyline(topTier.outline).map(({ x, y }) => ({
    x: x * ringScale,
    y: y * ringScale,
  }));
  const swirlCount = Math.round((getLength(ring) * topTier.radius) / (SWIRL_SPACING * detailScale));
  return resamplePolyline(ring, swirlCount)
    .slice(1)
    .map((point) => projectPoint(topTier, point));
}

function arrangeRing(scene: Scene, isGarnished: boolean): SpriteInstance[] {
  const { cake, detailScale, flavor, palette } = scene;
  const swirl = createSwirl(getCyclic(palette.pipingColors, cake.tiers - 1));
  return getRingPositions(scene).flatMap((position, index) => {
    const base = { sprite: swirl, position, scale: 0.92 * detailScale };
    const garnish = {
      sprite: flavor.toppings.main,
      position,
      scale: 0.72 * detailScale,
      rotation: getCyclic([-10, 6, 14], index),
      elevation: 12 * detailScale,
    };
    return isGarnished ? [base, garnish] : [base];
  });
}

function arrangeCandles({ topTier, detailScale, palette }: Scene): SpriteInstance[] {
  const sprites = [palette.accentColor, '#6fc0d8'].map(createCandle);
  const candleCount = topTier.radius / detailScale > 100 ? 5 : 3;
  return createArray(candleCount, (index) => {
    const offset = index - (candleCount - 1) / 2;
    const position = translatePoint(
      topTier.center,
      offset * CANDLE_SPACING * detailScale,
      (2 * offset ** 2 - 11) * detailScale,
    );
    return { sprite: getCyclic(sprites, index), position, scale: 1.25 * detailScale };
  });
}

/** One cluster at the base of each tier, on alternating sides. */
function arrangeBaseClusters(scene: Scene, sets: ToppingSet[]): SpriteInstance[] {
  const { tiers, seed, detailScale } = scene;
  return tiers.flatMap((tier, index) => {
    const origin = getWallPoint(tier, getCyclic([0.77, 0.23], index + seed), 1.03);
    return arrangeCluster('small', sets, origin, detailScale * 1.15);
  });
}

export function drawToppings(scene: Scene): SvgNode[] {
  const { cake, definitions, detailScale, flavor, seed, topTier } = scene;
  const arrangement = getCyclic(arrangements, seed);
  const decorationSets = getDecorationSets(scene);
  const isDecorated = decorationSets.length > 0;
  // Toppings must not hide the cleft of a heart.
  const isHeart = cake.shape === 'heart';
  const hasRing =
    arrangement.hasRing &&
    !isHeart &&
    getFrostingStyle(cake.frosting).hasSwirls &&
    cake.tiers === 1;
  const clusterOrigin = projectPoint(topTier, {
    x: arrangement.clusterX,
    y: isHeart ? 0.24 : 0.05,
  });
  const clusterScale = Math.min(
    detailScale * (hasRing ? 1.2 : 1.4),
    topTier.radius / (isHeart || hasRing ? 96 : 66),
  );
  const isGarnished = hasRing && arrangement.isRingGarnished && !isDecorated;
  const baseSets = isDecorated ? decorationSets : [flavor.toppings];
  return drawSprites(definitions, [
    ...(hasRing ? arrangeRing(scene, isGarnished) : []),
    ...arrangeCluster(
      isGarnished ? 'small' : 'large',
      [...decorationSets, flavor.toppings],
      clusterOrigin,
      clusterScale,
    ),
    ...(isDecorated || !hasRing ? arrangeBaseClusters(scene, baseSets) : []),
    ...(cake.decorations.includes('candles') ? arrangeCandles(scene) : []),
  ]);
}
