import type { Frosting } from '@cake-market/contract';
import { createArray } from './arrays';
import { GOLD, WHITE, shadeColor, tintColor } from './color';
import { formatPoints, toDotPath, toPolylinePath } from './geometry';
import { addWallGradient } from './lighting';
import { drawPiping, type BorderStyle } from './piping';
import { getWallLine, getWallPoint, toWallBandPath, type Prism } from './prism';
import type { Scene } from './scene';
import { fillPath, strokePath, translateNode, type SvgNode } from './svg';

/** As a fraction of the wall's height. */
const COMB_SPACING = 0.16;

interface TierColors {
  wall: string;
  piping: string;
}

interface FrostingStyle {
  drawTexture: (scene: Scene, tier: Prism, colors: TierColors) => SvgNode[];
  /** The seed selects one. */
  borderStyles: BorderStyle[];
  hasTopBorder: boolean;
  hasSwirls: boolean;
}

function drawCombLines(
  { detailScale, isThumbnail }: Scene,
  tier: Prism,
  { wall }: TierColors,
): SvgNode[] {
  if (isThumbnail) return [];
  const d = createArray(5, (index) =>
    toPolylinePath(getWallLine(tier, (index + 1) * COMB_SPACING).slice(2, -2)),
  ).join('');
  const ombre = [3, 4, 5].map((line) =>
    fillPath(toWallBandPath(tier, line * COMB_SPACING, 1), shadeColor(wall, 0.8), 0.07),
  );
  return [
    ...ombre,
    strokePath(d, shadeColor(wall, 0.6), 3.5 * detailScale, 0.13),
    translateNode(strokePath(d, tintColor(wall, 0.5), 2 * detailScale, 0.3), 0, 3 * detailScale),
  ];
}

function drawFlutes({ detailScale }: Scene, tier: Prism, { wall }: TierColors): SvgNode[] {
  const fluteCount = Math.round(tier.wallLength / (17 * detailScale));
  const toFlutesPath = (start: number, width: number): string =>
    createArray(fluteCount, (index) => {
      const formatAt = (offset: number, v: number): string =>
        formatPoints(getWallPoint(tier, (index + start + offset) / fluteCount, v));
      return `M${formatAt(0, 0.02)}C${formatAt(width, 0.1)} ${formatAt(width, 0.9)} ${formatAt(0, 1)}Z`;
    }).join('');
  return [
    fillPath(toFlutesPath(1, -0.6), shadeColor(wall, 0.6), 0.16),
    fillPath(toFlutesPath(1, -0.25), shadeColor(wall, 0.7), 0.22),
    fillPath(toFlutesPath(0.08, 0.4), tintColor(wall, 0.6), 0.4),
  ];
}

function drawSwags({ detailScale }: Scene, tier: Prism, { piping }: TierColors): SvgNode[] {
  const swagCount = Math.max(3, Math.round(tier.wallLength / (64 * detailScale)));
  const swags = createArray(swagCount, (index) =>
    [0.2, 0.33].map((depth) =>
      createArray(11, (step) =>
        getWallPoint(
          tier,
          (index + step / 10) / swagCount,
          0.2 + depth * Math.sin((Math.PI * step) / 10) ** 0.8,
        ),
      ),
    ),
  );
  return drawPiping(swags.flat().map(toPolylinePath).join(''), piping, 3.4 * detailScale);
}

function drawGloss({ definitions }: Scene, tier: Prism): SvgNode[] {
  const reflections = definitions.addGradient('linearGradient', {}, [
    [0.08, WHITE, 0],
    [0.15, WHITE, 0.36],
    [0.2, WHITE, 0.3],
    [0.215, WHITE, 0.06],
    [0.25, WHITE, 0.22],
    [0.32, WHITE, 0],
    [0.86, WHITE, 0],
    [0.93, WHITE, 0.16],
    [0.98, WHITE, 0],
  ]);
  return [fillPath(toWallBandPath(tier, 0.04, 1), reflections)];
}

function drawQuilting(scene: Scene, tier: Prism, { wall, piping }: TierColors): SvgNode[] {
  const { definitions, detailScale } = scene;
  const ribbonV = 0.76;
  const rowCount = 4;
  const columnCount = Math.round(tier.wallLength / (18 * detailScale));
  // Adjacent zigzags are in antiphase, so together they form diamonds.
  const zigzags = createArray(rowCount, (row) =>
    createArray(columnCount - 1, (column) =>
      getWallPoint(
        tier,
        (column + 1) / columnCount,
        ((row + ((row + column) % 2)) / rowCount) * ribbonV,
      ),
    ),
  );
  const seams = zigzags.map(toPolylinePath).join('');
  return [
    translateNode(strokePath(seams, tintColor(wall, 0.6), 1.6 * detailScale, 0.45), 0, 1.5),
    strokePath(seams, shadeColor(wall, 0.7), 1.2 * detailScale, 0.32),
    strokePath(zigzags.slice(1, -1).flat().map(toDotPath).join(''), GOLD, 4 * detailScale),
    fillPath(toWallBandPath(tier, ribbonV, 1), addWallGradient(definitions, tier, piping)),
    strokePath(toPolylinePath(getWallLine(tier, ribbonV)), GOLD, 1.6 * detailScale),
  ];
}

const frostingStyles: Record<Frosting, FrostingStyle> = {
  whipped_cream: {
    drawTexture: drawFlutes,
    borderStyles: ['rosettes', 'shells', 'rope'],
    hasTopBorder: true,
    hasSwirls: true,
  },
  buttercream: {
    drawTexture: drawSwags,
    borderStyles: ['shells', 'rope', 'rosettes'],
    hasTopBorder: true,
    hasSwirls: true,
  },
  ganache: {
    drawTexture: drawGloss,
    borderStyles: ['beads', 'rope', 'shells'],
    hasTopBorder: false,
    hasSwirls: true,
  },
  fondant: {
    drawTexture: drawQuilting,
    borderStyles: ['beads', 'rope'],
    hasTopBorder: false,
    hasSwirls: false,
  },
};

const defaultStyle: FrostingStyle = {
  drawTexture: drawCombLines,
  borderStyles: ['shells', 'beads', 'rope', 'rosettes'],
  hasTopBorder: false,
  hasSwirls: true,
};

export function getFrostingStyle(frosting: Frosting | null): FrostingStyle {
  return frosting ? frostingStyles[frosting] : defaultStyle;
}
