import { SHADOW } from '../color';
import type { Definitions } from '../definitions';
import { formatPoints, toEllipsePath, type Point } from '../geometry';
import { createGroup, createNode, fillPath, type SvgNode } from '../svg';

/** Draws a topping about 36 units wide that stands on the origin. */
export type Sprite = (definitions: Definitions) => SvgNode[];

export interface SpriteInstance {
  sprite: Sprite;
  position: Point;
  scale: number;
  /** Clockwise, in degrees. */
  rotation?: number;
  /** Height above `position`. It does not affect the drawing order. */
  elevation?: number;
}

/** Draws back to front. Each distinct sprite is defined once and referenced with `<use>`. */
export function drawSprites(definitions: Definitions, instances: SpriteInstance[]): SvgNode[] {
  return [...instances]
    .sort((first, second) => first.position.y - second.position.y)
    .map(({ sprite, position, scale, rotation = 0, elevation = 0 }) => {
      const href = definitions.addNode(sprite, () =>
        createGroup([fillPath(toEllipsePath(2, 0, 14, 4.5), SHADOW, 0.15), ...sprite(definitions)]),
      );
      const origin = formatPoints({ x: position.x, y: position.y - elevation });
      const transform = `translate(${origin}) rotate(${Math.round(rotation)}) scale(${scale.toFixed(2)})`;
      return createNode('use', { href, transform });
    });
}
