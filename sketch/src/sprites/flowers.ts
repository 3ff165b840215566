import { createArray } from '../arrays';
import { GOLD, shadeColor, tintColor } from '../color';
import type { Definitions } from '../definitions';
import { formatPoints, getPolarPoint, type Point } from '../geometry';
import { fillPath, strokePath } from '../svg';
import type { Sprite } from './sprite';

/** A ring of petals around (0, `centerY`). `phase` rotates it by a fraction of one petal. */
function toPetalsPath(petalCount: number, radius: number, centerY: number, phase: number): string {
  const getPoint = (petalIndex: number, distance: number): Point => {
    const { x, y } = getPolarPoint((petalIndex + phase) / petalCount, distance * radius);
    return { x, y: centerY + y * 0.86 };
  };
  const petals = createArray(
    petalCount,
    (index) =>
      `C${formatPoints(getPoint(index + 0.08, 1.2), getPoint(index + 0.92, 1.2), getPoint(index + 1, 0.7))}`,
  );
  return `M${formatPoints(getPoint(0, 0.7))}${petals.join('')}Z`;
}

function addPetalGradient(definitions: Definitions, color: string): string {
  return definitions.addGradient('radialGradient', {}, [
    [0.5, shadeColor(color, 0.5)],
    [0.8, color],
    [1, tintColor(color, 0.5)],
  ]);
}

export function createRose(color: string): Sprite {
  return (definitions) => {
    const paint = addPetalGradient(definitions, color);
    return [
      fillPath(toPetalsPath(6, 24, -15, 0.2), paint),
      fillPath(toPetalsPath(5, 19, -17, 0.7), paint),
      fillPath(toPetalsPath(4, 14.5, -18.5, 0.3), paint),
      fillPath(toPetalsPath(3, 11, -19.5, 0.9), paint),
      strokePath('M0-20q2-1 2 1q-2 3-5 0q-1-4 4-4', shadeColor(color, 0.85), 1.1),
    ];
  };
}

export const blossom: Sprite = (definitions) => [
  fillPath(toPetalsPath(5, 14.5, -10, 0.25), '#e3c9b4'),
  fillPath(
    toPetalsPath(5, 14, -11, 0.25),
    definitions.addGradient('radialGradient', {}, [
      [0.1, '#f9d9a6'],
      [0.7, '#fffdf8'],
    ]),
  ),
  strokePath('M0-11h.1M-3-12h.1M3-12h.1M0-14h.1M-2-9h.1M2-9h.1', GOLD, 2.4),
];

export const leaves: Sprite = (definitions) => [
  fillPath(
    'M0 0C-14 0-23-12-23-26C-9-25 1-15 0 0ZM0 0C-3-16 7-29 21-32C24-17 15-3 0 0Z',
    definitions.addConvexGradient('#68a459'),
  ),
  strokePath('M-1-2Q-9-13-18-21M1-2Q8-16 17-26', '#cde8b5', 1, 0.8),
];
