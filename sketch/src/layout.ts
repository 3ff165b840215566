import {
  getMaxTiers,
  getTierWidths,
  type Cake,
  type Shape,
  type Size,
} from '@cake-market/contract';
import { getCyclic } from './arrays';
import { getBounds, type Point } from './geometry';
import { outlines } from './outlines';
import { createPrism, type Prism } from './prism';
import { CANVAS_SIZE } from './svg';

const MARGIN = 18;
const BOARD_THICKNESS = 6;
const BOARD_RIM_INCHES: Record<Shape, number> = {
  round: 0.95,
  square: 0.65,
  rectangle: 0.9,
  heart: 1.25,
  custom: 1.05,
};
const PEDESTAL_HEIGHT = 44;
/** Room for the toppings on the rear edge of the top tier. */
const REAR_EDGE_CLEARANCE = 26;
const MAX_BOARD_WIDTHS: Record<Size, number> = { 6: 318, 8: 350, 10: 362, 12: 372 };

/** `detailScale` is `base + slope * scale`: details shrink less than the cake, to stay legible. */
const DETAIL_SCALE = { base: 0.25, slope: 1 / 44 };

/** The height to reserve above the center of the top tier: `scaled * detailScale + fixed`. */
export interface Clearance {
  scaled: number;
  fixed: number;
}

export interface Layout {
  board: Prism;
  /** Bottom first. */
  tiers: Prism[];
  topTier: Prism;
  /** Visible height below the board's front edge. 0 when the board lies on the table. */
  pedestalHeight: number;
  /** Scale factor for piping and toppings. About 1 for a single tier. */
  detailScale: number;
}

/** A draft may have no size, or more tiers than its size supports. */
function getDrawableSize({ size, tiers }: Cake): Size {
  const preferredSize = size ?? '8';
  return tiers <= getMaxTiers(preferredSize) ? preferredSize : '10';
}

/** Fits the cake to the canvas and centers it. */
export function createLayout(cake: Cake, clearance: Clearance): Layout {
  const size = getDrawableSize(cake);
  const shape = cake.shape ?? 'round';
  const isSingleTier = cake.tiers === 1;
  const isRectangular = shape === 'square' || shape === 'rectangle';
  const outline = outlines[shape];
  const boardOutline = isRectangular ? outline : outlines.round;
  // A heart is recognizable only from a higher viewpoint.
  const foreshortening = (isSingleTier ? 0.42 : 0.32) + (shape === 'heart' ? 0.2 : 0);
  const pedestalHeight =
    isSingleTier && (shape === 'round' || shape === 'custom') ? PEDESTAL_HEIGHT : 0;

  // These lengths are in inches, and `scale` converts them to canvas units.
  const radii = getTierWidths(size, cake.tiers).map((width) => width / 2);
  const tierHeight = (isSingleTier ? 4 : 3.3) * Math.sqrt(1 - foreshortening ** 2);
  const stackHeight = tierHeight * cake.tiers;
  const boardRadius = getCyclic(radii, 0) + BOARD_RIM_INCHES[shape];
  const boardBounds = getBounds(boardOutline);
  const frontDepth = boardBounds.bottom * boardRadius * foreshortening;
  const rearDepth = -getBounds(outline).top * getCyclic(radii, -1) * foreshortening;

  const availableHeight = CANVAS_SIZE - 2 * MARGIN - BOARD_THICKNESS - pedestalHeight;
  const scale = Math.min(
    MAX_BOARD_WIDTHS[size] / (2 * boardBounds.right * boardRadius),
    (availableHeight - clearance.fixed - clearance.scaled * DETAIL_SCALE.base) /
      (frontDepth + stackHeight + clearance.scaled * DETAIL_SCALE.slope),
    (availableHeight - REAR_EDGE_CLEARANCE) / (frontDepth + stackHeight + rearDepth),
  );
  const detailScale = DETAIL_SCALE.base + DETAIL_SCALE.slope * scale;
  const heightAboveBoard =
    stackHeight * scale +
    Math.max(
      clearance.scaled * detailScale + clearance.fixed,
      rearDepth * scale + REAR_EDGE_CLEARANCE,
    );
  const heightBelowBoard = frontDepth * scale + BOARD_THICKNESS + pedestalHeight;
  const boardY = (CANVAS_SIZE + heightAboveBoard - heightBelowBoard) / 2 - 3;

  const tiers = radii.map((radius, index) =>
    createPrism({
      outline,
      center: getAxisPoint(boardY - (index + 1) * tierHeight * scale),
      radius: radius * scale,
      height: tierHeight * scale,
      foreshortening,
    }),
  );
  const board = createPrism({
    outline: boardOutline,
    center: getAxisPoint(boardY),
    radius: boardRadius * scale,
    height: BOARD_THICKNESS,
    foreshortening,
  });
  return { board, tiers, topTier: getCyclic(tiers, -1), pedestalHeight, detailScale };
}

function getAxisPoint(y: number): Point {
  return { x: CANVAS_SIZE / 2, y };
}
