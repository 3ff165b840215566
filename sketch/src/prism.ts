import { getCyclic } from './arrays';
import {
  getBounds,
  getLength,
  interpolatePoint,
  toPolygonPath,
  translatePoint,
  type Point,
} from './geometry';

interface PrismDimensions {
  /** One of `outlines`. */
  outline: Point[];
  /** Center of the top face. */
  center: Point;
  radius: number;
  height: number;
  /** Ratio of projected depth to real depth. */
  foreshortening: number;
}

/** A tier or the board, in orthographic three-quarter view. */
export interface Prism extends PrismDimensions {
  /** Upper edge of the visible wall, left to right. */
  frontEdge: Point[];
  wallLength: number;
}

/** Projects `point`, in the coordinates of `outline`, onto the top face. */
export function projectPoint(
  { center, radius, foreshortening }: PrismDimensions,
  point: Point,
): Point {
  return translatePoint(center, point.x * radius, point.y * radius * foreshortening);
}

/** The perimeter of the top face, scaled about its center. */
export function projectOutline(prism: PrismDimensions, scale = 1): Point[] {
  return prism.outline.map(({ x, y }) => projectPoint(prism, { x: x * scale, y: y * scale }));
}

export function createPrism(dimensions: PrismDimensions): Prism {
  const perimeter = projectOutline(dimensions);
  const { left, right } = getBounds(perimeter);
  const rightIndex = perimeter.findIndex(({ x }) => x === right);
  const fromRight = [...perimeter.slice(rightIndex), ...perimeter.slice(0, rightIndex)];
  const leftIndex = fromRight.findIndex(({ x }) => x === left);
  const frontEdge = fromRight.slice(0, leftIndex + 1).reverse();
  return { ...dimensions, frontEdge, wallLength: getLength(frontEdge) };
}

/** Maps texture coordinates to the wall: `u` is 0 to 1 left to right, `v` 0 to 1 top to bottom. */
export function getWallPoint({ frontEdge, height }: Prism, u: number, v: number): Point {
  const position = Math.min(Math.max(u, 0), 1) * (frontEdge.length - 1);
  const index = Math.floor(position);
  const edgePoint = interpolatePoint(
    getCyclic(frontEdge, index),
    getCyclic(frontEdge, index + 1),
    position - index,
  );
  return translatePoint(edgePoint, 0, v * height);
}

/** The horizontal line across the wall at texture coordinate `v`. */
export function getWallLine({ frontEdge, height }: Prism, v: number): Point[] {
  return frontEdge.map((point) => translatePoint(point, 0, v * height));
}

export function toWallBandPath(prism: Prism, fromV: number, toV: number): string {
  return toPolygonPath([...getWallLine(prism, fromV), ...getWallLine(prism, toV).reverse()]);
}
