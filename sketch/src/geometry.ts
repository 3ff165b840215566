import { createArray, getCyclic } from './arrays';
import { roundLength } from './svg';

export interface Point {
  x: number;
  y: number;
}

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function getBounds(points: Point[]): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    top: Math.min(...yValues),
    bottom: Math.max(...yValues),
  };
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** `turns` is the angle as a fraction of a full turn, clockwise from the positive x axis. */
export function getPolarPoint(turns: number, radius: number): Point {
  const angle = turns * 2 * Math.PI;
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
}

export function translatePoint({ x, y }: Point, offsetX: number, offsetY: number): Point {
  return { x: x + offsetX, y: y + offsetY };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return translatePoint(from, (to.x - from.x) * fraction, (to.y - from.y) * fraction);
}

export function getSegments(polyline: Point[]): [Point, Point][] {
  return polyline.slice(1).map((end, index) => [getCyclic(polyline, index), end]);
}

export function getLength(polyline: Point[]): number {
  return getSegments(polyline).reduce((sum, [start, end]) => sum + getDistance(start, end), 0);
}

export function closePolyline(polygon: Point[]): Point[] {
  return [...polygon, getCyclic(polygon, 0)];
}

/** Returns `segmentCount + 1` equally spaced points, including both ends of `polyline`. */
export function resamplePolyline(polyline: Point[], segmentCount: number): Point[] {
  const spacing = getLength(polyline) / segmentCount;
  const points: Point[] = [];
  let offset = 0;
  for (const [start, end] of getSegments(polyline)) {
    const length = getDistance(start, end);
    for (; offset < length; offset += spacing)
      points.push(interpolatePoint(start, end, offset / length));
    offset -= length;
  }
  return [...points.slice(0, segmentCount), getCyclic(polyline, -1)];
}

export function formatPoints(...points: Point[]): string {
  return points.map(({ x, y }) => `${roundLength(x)} ${roundLength(y)}`).join(' ');
}

export function toPolylinePath(points: Point[]): string {
  return `M${formatPoints(...points)}`;
}

export function toPolygonPath(points: Point[]): string {
  return `${toPolylinePath(points)}Z`;
}

/** A subpath that a round line cap turns into a circle, with the stroke width as its diameter. */
export function toDotPath(point: Point): string {
  return `M${formatPoints(point)}h.1`;
}

export function toEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${formatPoints({ x: radiusX, y: radiusY })} 0 1 0`;
  const diameter = 2 * roundLength(radiusX);
  return `M${formatPoints({ x: x - radiusX, y })}${arc} ${diameter} 0${arc} ${-diameter} 0Z`;
}

export function createCircle(pointCount: number, radius: number): Point[] {
  return createArray(pointCount, (index) => getPolarPoint(index / pointCount, radius));
}
