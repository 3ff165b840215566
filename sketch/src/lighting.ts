import { SHADOW, shadeColor, tintColor } from './color';
import type { Definitions, GradientStop } from './definitions';
import { getBounds, getSegments, toPolygonPath } from './geometry';
import { projectOutline, type Prism } from './prism';
import type { Scene } from './scene';
import { roundLength, strokePath, translateNode, type SvgNode } from './svg';

/** Direction of the key light in radians. 0 faces the viewer, and positive is to the left. */
const LIGHT_ANGLE = 0.5;
/** The change of wall direction, in radians, that starts a new gradient stop. */
const STOP_ANGLE = 0.28;

function getLitColor(color: string, wallAngle: number): string {
  const darkness = 0.85 - Math.cos(wallAngle - LIGHT_ANGLE);
  return darkness < 0 ? tintColor(color, -darkness * 0.6) : shadeColor(color, darkness * 0.42);
}

/** Returns a paint that shades `color` by the direction of the wall of `prism`. */
export function addWallGradient(definitions: Definitions, prism: Prism, color: string): string {
  const { left, right } = getBounds(prism.frontEdge);
  const facets = getSegments(prism.frontEdge).map(([start, end]) => {
    const angle = Math.atan2((end.y - start.y) / prism.foreshortening, end.x - start.x);
    const offset = ((start.x + end.x) / 2 - left) / (right - left);
    return { angle, offset, step: Math.round(angle / STOP_ANGLE) };
  });
  // A flat face needs a stop at both ends. A curve needs one for each step.
  const stops = facets
    .filter(({ angle, step }, index) => {
      const previous = facets[index - 1];
      const next = facets[index + 1];
      if (!previous || !next) return true;
      return step !== previous.step || Math.abs(next.angle - angle) > STOP_ANGLE / 2;
    })
    .map(({ angle, offset }): GradientStop => [
      Number(offset.toFixed(3)),
      getLitColor(color, angle),
    ]);
  const axis = {
    gradientUnits: 'userSpaceOnUse',
    x1: roundLength(left),
    x2: roundLength(right),
    y1: 0,
    y2: 0,
  };
  return definitions.addGradient('linearGradient', axis, stops);
}

export function addTopGradient(definitions: Definitions, color: string): string {
  return definitions.addGradient('linearGradient', { x1: '20%', y1: '0%', x2: '75%', y2: '100%' }, [
    [0, tintColor(color, 0.34)],
    [1, tintColor(color, 0.14)],
  ]);
}

/** Stacked translucent strokes approximate a blur, which would need a filter. */
export function drawContactShadow({ detailScale, isThumbnail }: Scene, tier: Prism): SvgNode[] {
  const footprint = toPolygonPath(projectOutline(tier));
  const widths = isThumbnail ? [15] : [21, 15, 10];
  return widths.map((width) =>
    translateNode(
      strokePath(footprint, SHADOW, width * detailScale, 0.18 / widths.length),
      4 * detailScale,
      tier.height,
    ),
  );
}
