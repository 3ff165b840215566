import { SHADOW, shadeColor, tintColor } from './color';
import {
  createCircle,
  formatPoints,
  getLength,
  getSegments,
  resamplePolyline,
  toDotPath,
  toPolylinePath,
  translatePoint,
  type Point,
} from './geometry';
import { strokePath, translateNode, type SvgNode } from './svg';

export type BorderStyle = 'shells' | 'beads' | 'rope' | 'rosettes';

/** Maps a motif's coordinates to the canvas. The motif's segment runs from (0, 0) to (1, 0). */
type MotifTransform = (x: number, y: number) => Point;

interface Motif {
  spacing: number;
  strokeWidth: number;
  toPath: (toCanvas: MotifTransform) => string;
}

const motifs: Record<BorderStyle, Motif> = {
  shells: {
    spacing: 19,
    strokeWidth: 6,
    toPath: (toCanvas) =>
      [-1, 0, 1]
        .map((side) => {
          const head = toCanvas(0.12 + 0.1 * Math.abs(side), 0.23 * side);
          return `M${formatPoints(head)}Q${formatPoints(toCanvas(0.5, 0.3 * side), toCanvas(0.88, 0))}`;
        })
        .join(''),
  },
  beads: { spacing: 10.5, strokeWidth: 11, toPath: (toCanvas) => toDotPath(toCanvas(0.5, 0)) },
  rope: {
    spacing: 11,
    strokeWidth: 7.5,
    toPath: (toCanvas) =>
      `M${formatPoints(toCanvas(-0.1, 0.3))}C${formatPoints(toCanvas(0.5, 0.4), toCanvas(0.5, -0.4), toCanvas(1.1, -0.3))}`,
  },
  rosettes: {
    spacing: 15,
    strokeWidth: 5.5,
    toPath: (toCanvas) =>
      createCircle(6, 0.35)
        .map(({ x, y }) =>
          toPolylinePath([toCanvas(0.5 + x, y), translatePoint(toCanvas(0.5, 0), 0, -1.5)]),
        )
        .join(''),
  },
};

/** Shades every subpath of `d` as a round tube, with four nodes in total. */
export function drawPiping(d: string, color: string, width: number): SvgNode[] {
  return [
    translateNode(strokePath(d, SHADOW, width * 1.05, 0.14), width * 0.1, width * 0.22),
    strokePath(d, shadeColor(color, 0.3), width),
    translateNode(strokePath(d, color, width * 0.72), -width * 0.05, -width * 0.1),
    translateNode(
      strokePath(d, tintColor(color, 0.55), width * 0.26, 0.85),
      -width * 0.13,
      -width * 0.2,
    ),
  ];
}

export function drawBorder(
  polyline: Point[],
  style: BorderStyle,
  color: string,
  scale: number,
): SvgNode[] {
  const { spacing, strokeWidth, toPath } = motifs[style];
  const motifCount = Math.ceil(getLength(polyline) / (spacing * scale));
  const subpaths = getSegments(resamplePolyline(polyline, motifCount)).map(([start, end]) => {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    return toPath((x, y) =>
      translatePoint(start, x * deltaX - y * deltaY, x * deltaY + y * deltaX),
    );
  });
  return drawPiping(subpaths.join(''), color, strokeWidth * scale);
}
