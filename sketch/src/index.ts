import type { Cake } from '@cake-market/contract';
import { createSketch, type SketchOptions } from './createSketch';
import { serializeSketch } from './serialize';

export { createSketch };
export type { MessageLayout } from './plaque';
export { CANVAS_SIZE, isSameNode, type SvgNode, type SvgTag } from './svg';

/** Returns a standalone SVG document. The same arguments always give the same output. */
export function renderCakeSvg(cake: Cake, options?: SketchOptions): string {
  return serializeSketch(createSketch(cake, options));
}
