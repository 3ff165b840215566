import type { Point } from '@cake-market/contract';

/** The visible area of a map: its centre, and its extent in degrees. */
export interface Viewport extends Point {
  latSpan: number;
  lonSpan: number;
}

/** About 900 m, at which streets are legible. */
const MIN_SPAN_DEGREES = 0.008;
/** Leaves a margin for the icons of the outermost markers. */
const PADDING_FACTOR = 1.7;
const INDIA: Viewport = { lat: 22, lon: 80, latSpan: 28, lonSpan: 28 };

function getPaddedRange(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

export function fitViewport(points: Point[]): Viewport {
  if (points.length === 0) return INDIA;
  const lat = getPaddedRange(points.map((point) => point.lat));
  const lon = getPaddedRange(points.map((point) => point.lon));
  return { lat: lat.center, lon: lon.center, latSpan: lat.span, lonSpan: lon.span };
}
