import type { Shape } from '@cake-market/contract';
import {
  closePolyline,
  createCircle,
  getPolarPoint,
  getSegments,
  interpolatePoint,
  resamplePolyline,
  type Point,
} from './geometry';

const POINT_COUNT = 72;

/** One pass of Chaikin's algorithm: removes `fraction` of each edge at both of its ends. */
function cutCorners(polygon: Point[], fraction: number): Point[] {
  return getSegments(closePolyline(polygon)).flatMap(([start, end]) => [
    interpolatePoint(start, end, fraction),
    interpolatePoint(start, end, 1 - fraction),
  ]);
}

function resamplePolygon(polygon: Point[]): Point[] {
  return resamplePolyline(closePolyline(polygon), POINT_COUNT).slice(0, -1);
}

/** Rounds the corners of `polygon` and rotates it clockwise by `degrees`. */
function createOutline(polygon: Point[], degrees: number): Point[] {
  const { x: cosine, y: sine } = getPolarPoint(degrees / 360, 1);
  const rounded = cutCorners(cutCorners(resamplePolygon(polygon), 0.45), 0.3);
  return resamplePolygon(rounded).map(({ x, y }) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
  }));
}

function createRectangle(halfDepth: number): Point[] {
  const corners = [
    { x: 1, y: -halfDepth },
    { x: 1, y: halfDepth },
    { x: -1, y: halfDepth },
    { x: -1, y: -halfDepth },
  ];
  return cutCorners(corners, 0.04);
}

function createHeart(): Point[] {
  const rightHalf = [
    { x: 0.01, y: -0.36 },
    { x: 0.26, y: -0.96 },
    { x: 0.86, y: -0.96 },
    { x: 1.16, y: -0.3 },
    { x: 0.78, y: 0.38 },
    { x: 0.3, y: 0.78 },
    { x: 0.01, y: 1.14 },
  ];
  const leftHalf = rightHalf.map(({ x, y }) => ({ x: -x, y })).reverse();
  return cutCorners(cutCorners(cutCorners([...rightHalf, ...leftHalf], 0.25), 0.25), 0.25);
}

/** Top views with a half-width of about 1. Points run clockwise, and y grows toward the viewer. */
export const outlines: Record<Shape, Point[]> = {
  round: createCircle(POINT_COUNT, 1),
  square: createOutline(createRectangle(1), 27),
  rectangle: createOutline(createRectangle(0.62), 18),
  heart: createOutline(createHeart(), -7),
  custom: createOutline(createCircle(6, 1.06), 8),
};
