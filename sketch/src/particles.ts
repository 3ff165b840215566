import { createArray } from './arrays';
import { GOLD, shadeColor, tintColor } from './color';
import {
  createCircle,
  getPolarPoint,
  toDotPath,
  toPolygonPath,
  toPolylinePath,
  translatePoint,
  type Point,
} from './geometry';
import { drawPiping } from './piping';
import { getWallPoint, projectPoint, type Prism } from './prism';
import { createRandom, type Random } from './random';
import type { Scene } from './scene';
import { fillPath, strokePath, type SvgNode } from './svg';

const SPRINKLE_COLORS = ['#f0508a', '#ffc93c', '#45b8dd', '#7fca6b', '#ffffff'];
const PEARL_COLOR = '#fbf0e2';

function toFlakePath(center: Point, radius: number, random: Random): string {
  return toPolygonPath(
    createCircle(5, radius).map(({ x, y }) =>
      translatePoint(center, x * random(0.4, 1.4), y * random(0.4, 1.4)),
    ),
  );
}

/** Points on the wall, densest at its base, and a third as many on the top face. */
function scatterPoints(tier: Prism, count: number, wallCoverage: number, random: Random): Point[] {
  return [
    ...createArray(count, () =>
      getWallPoint(tier, random(0.05, 0.95), 0.93 - wallCoverage * random(0, 1) ** 2.2),
    ),
    ...createArray(count / 3, () =>
      projectPoint(tier, getPolarPoint(random(0, 1), 0.55 * Math.sqrt(random(0, 1)))),
    ),
  ];
}

function drawCrumbs({ flavor, detailScale }: Scene, tier: Prism, random: Random): SvgNode[] {
  return flavor.crumbColors.map((color) => {
    const flakes = scatterPoints(tier, tier.wallLength / 7, 0.26, random).map((point) =>
      toFlakePath(point, random(1, 3) * detailScale, random),
    );
    return fillPath(flakes.join(''), color);
  });
}

function drawSprinkles({ detailScale }: Scene, tier: Prism, random: Random): SvgNode[] {
  return SPRINKLE_COLORS.map((color) => {
    const strands = scatterPoints(tier, tier.wallLength / 13, 0.7, random).map((point) => {
      const { x, y } = getPolarPoint(random(0, 1), 2.4 * detailScale);
      return toPolylinePath([translatePoint(point, -x, -y), translatePoint(point, x, y)]);
    });
    return strokePath(strands.join(''), color, 2.6 * detailScale);
  });
}

/** One bead in each of `count` columns of the wall, so that beads do not overlap. */
function toBeadsPath(tier: Prism, count: number, random: Random): string {
  return createArray(count, (index) =>
    toDotPath(
      getWallPoint(tier, 0.07 + (0.86 * (index + random(0.2, 0.8))) / count, random(0.2, 0.85)),
    ),
  ).join('');
}

function drawPearls({ detailScale }: Scene, tier: Prism, random: Random): SvgNode[] {
  const columnCount = Math.round(tier.wallLength / (42 * detailScale));
  const staggeredGrid = [0.28, 0.5, 0.72].flatMap((v, row) =>
    createArray(columnCount, (column) =>
      getWallPoint(tier, (column + (row % 2 === 0 ? 0.3 : 0.8)) / columnCount, v),
    ),
  );
  return [
    ...drawPiping(toBeadsPath(tier, 2 * columnCount, random), GOLD, 4 * detailScale),
    ...drawPiping(staggeredGrid.map(toDotPath).join(''), PEARL_COLOR, 8.5 * detailScale),
  ];
}

function drawConfetti({ palette, detailScale }: Scene, tier: Prism, random: Random): SvgNode[] {
  return palette.confettiColors.flatMap((color) =>
    drawPiping(toBeadsPath(tier, tier.wallLength / 28, random), color, 7.5 * detailScale),
  );
}

function drawGoldLeaf({ detailScale }: Scene, tier: Prism, random: Random): SvgNode[] {
  return [shadeColor(GOLD, 0.3), GOLD, tintColor(GOLD, 0.6)].map((color, layerIndex) => {
    const flakes = createArray(34, () => {
      const progress = random(0, 1);
      const deviation = random(-1, 1);
      const center = getWallPoint(
        tier,
        0.26 + 0.26 * progress + 0.09 * deviation,
        0.76 - 0.52 * progress + 0.1 * deviation,
      );
      const radius = (10 - 2.5 * layerIndex) * (1.15 - Math.abs(deviation));
      return toFlakePath(center, radius * detailScale, random);
    });
    return fillPath(flakes.join(''), color);
  });
}

/** Draws the small repeated decorations of a tier, merged into one path for each color. */
export function drawParticles(scene: Scene, tier: Prism, tierIndex: number): SvgNode[] {
  const { decorations, frosting } = scene.cake;
  const hasSprinkles = decorations.includes('sprinkles');
  const layers = [
    {
      drawLayer: drawCrumbs,
      isVisible: !scene.isThumbnail && !hasSprinkles && frosting !== 'fondant',
    },
    { drawLayer: drawGoldLeaf, isVisible: decorations.includes('gold_leaf') },
    { drawLayer: drawSprinkles, isVisible: hasSprinkles },
    { drawLayer: drawConfetti, isVisible: true },
    { drawLayer: drawPearls, isVisible: decorations.includes('pearls') },
  ];
  // Each layer has its own generator, so that toggling one does not move the others.
  return layers.flatMap(({ drawLayer, isVisible }, layerIndex) =>
    isVisible
      ? drawLayer(scene, tier, createRandom(`${layerIndex} ${tierIndex} ${scene.seed}`))
      : [],
  );
}
