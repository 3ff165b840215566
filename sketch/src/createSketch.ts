import type { Cake } from '@cake-market/contract';
import { drawBackdrop } from './backdrop';
import { drawBoard } from './board';
import { Definitions } from './definitions';
import { getFlavorStyle } from './flavors';
import { createLayout, type Clearance } from './layout';
import { createPalette } from './palette';
import { drawPlaque, measurePlaque, type MessageLayout, type Plaque } from './plaque';
import { hashText } from './random';
import type { Scene } from './scene';
import { createGroup, type SvgNode } from './svg';
import { drawTier } from './tier';
import { drawToppings } from './toppings';

const TOPPING_CLEARANCE = 88;
const CANDLE_CLEARANCE = 114;

export interface SketchOptions {
  /** An integer that selects a deterministic variation: arrangement, piping and backdrop. */
  seed?: number;
  /** Adds an opaque studio backdrop. Without it the background is transparent. */
  hasBackdrop?: boolean;
  /** Omits detail that is invisible at a small size. */
  isThumbnail?: boolean;
  /** Prefix of every element id. Defaults to a hash of the cake and the options. */
  idPrefix?: string;
}

export interface Sketch {
  /** The children of the `<svg>` element. They contain no user text. */
  nodes: SvgNode[];
  message: MessageLayout | null;
}

function getClearance({ decorations }: Cake, plaque: Plaque | null): Clearance {
  if (plaque?.isTopper) return { scaled: plaque.elevation, fixed: 2 * plaque.halfHeight };
  return {
    scaled: decorations.includes('candles') ? CANDLE_CLEARANCE : TOPPING_CLEARANCE,
    fixed: 0,
  };
}

export function createSketch(cake: Cake, options: SketchOptions = {}): Sketch {
  const { seed = 0, hasBackdrop = false, isThumbnail = false } = options;
  const definitions = new Definitions(
    options.idPrefix ?? `cake${hashText(JSON.stringify([cake, options]))}`,
    isThumbnail,
  );
  const flavor = getFlavorStyle(cake.flavor);
  const plaque = measurePlaque(cake);
  const layout = createLayout(cake, getClearance(cake, plaque));
  const scene: Scene = {
    ...layout,
    cake,
    flavor,
    palette: createPalette(cake, flavor),
    definitions,
    seed,
    isThumbnail,
  };

  const drawnPlaque = plaque && drawPlaque(scene, plaque);
  const toppingNodes = drawToppings(scene);
  const layers = [
    hasBackdrop ? drawBackdrop(scene) : [],
    drawBoard(scene),
    ...scene.tiers.map((tier, index) => drawTier(scene, tier, index)),
    drawnPlaque ? [drawnPlaque.support, ...toppingNodes, drawnPlaque.face] : toppingNodes,
  ];
  const groups = layers.filter((layer) => layer.length > 0).map(createGroup);
  return { nodes: [definitions.toNode(), ...groups], message: drawnPlaque?.message ?? null };
}
