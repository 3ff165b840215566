import { WHITE } from '../color';
import {
  createCircle,
  toDotPath,
  toEllipsePath,
  toPolylinePath,
  translatePoint,
  type Point,
} from '../geometry';
import { fillPath, strokePath, translateNode } from '../svg';
import type { Sprite } from './sprite';

export const strawberry: Sprite = (definitions) => [
  fillPath(
    'M0 2C-7 1-16-11-16-21C-16-30-8-33 0-31C8-33 16-30 16-21C16-11 7 1 0 2Z',
    definitions.addConvexGradient('#e5283c'),
  ),
  strokePath(
    'M-10-20v1.2M-3-21v1.2M4-21v1.2M11-20v1.2M-7-14v1.2M0-14v1.2M7-14v1.2M-3-7v1.2M3-7v1.2',
    '#ffe2a0',
    1.4,
  ),
  fillPath(
    'M0-27L-5-23-6-27-14-27-9-31-12-36-3-34 1-41 3-34 12-36 9-31 14-26 6-27 4-23Z',
    definitions.addConvexGradient('#56a044'),
  ),
  strokePath('M-13-22Q-13-16-10-11', WHITE, 1.6, 0.45),
];

export const cherry: Sprite = (definitions) => [
  fillPath(
    'M0-20C6-25 13-19 13-11C13-3 7 1 0 1C-7 1-13-3-13-11C-13-19-6-25 0-20Z',
    definitions.addConvexGradient('#c8102e'),
  ),
  strokePath('M0-18Q0-31 8-37', '#6b7431', 1.7),
  strokePath('M-8-12Q-8-16-5-17M8-6h.1', WHITE, 2.3, 0.75),
];

export const blueberries: Sprite = (definitions) => {
  const paint = definitions.addConvexGradient('#4c569f');
  return [
    fillPath(toEllipsePath(1, -17, 8.5), paint),
    fillPath(toEllipsePath(-8, -7, 8.5), paint),
    fillPath(toEllipsePath(8, -6, 8.5), paint),
    strokePath('M0-21l4 1M3-22l-2 3M-10-11l4 1M-7-12l-2 3M8-9l4 1M11-10l-2 3', '#222452', 1.5),
    strokePath('M-5-18q0-3 2-4M-14-7q0-3 1-4M2-6q0-3 2-4', '#cdd5ff', 1.4, 0.7),
  ];
};

export const raspberry: Sprite = () => {
  const drupelets =
    'M-3-21h.1M3-21h.1M-7-16h.1M0-16h.1M7-16h.1M-9-10h.1M-3-10h.1M3-10h.1M9-10h.1M-7-4h.1M0-3h.1M7-4h.1';
  return [
    strokePath(drupelets, '#99112f', 8.5),
    translateNode(strokePath(drupelets, '#de2f57', 5.6), -0.4, -0.6),
    translateNode(strokePath(drupelets, '#ffb3c2', 1.6), -1.2, -1.7),
  ];
};

export const pineapple: Sprite = (definitions) => [
  fillPath('M-3 1L-17-24Q3-40 22-23L8 1Z', '#e5a41c'),
  fillPath('M-6 0L-20-25Q0-40 19-25L5 0Q0-4-6 0Z', definitions.addConvexGradient('#ffd83f')),
  strokePath('M-5-7L-14-24M-2-8L-5-28M1-8L4-28M4-7L13-24', '#fff4b8', 1.3),
];

const SLICE_CENTER = { x: 0, y: -16 };

function createSliceRing(pointCount: number, radius: number): Point[] {
  return createCircle(pointCount, radius).map(({ x, y }) => translatePoint(SLICE_CENTER, x, y));
}

export const kiwiSlice: Sprite = (definitions) => [
  fillPath(toEllipsePath(1.5, -16, 17.5), '#7d6232'),
  fillPath(
    toEllipsePath(0, -16, 16.5),
    definitions.addGradient('radialGradient', {}, [
      [0.24, '#fbfbd5'],
      [0.4, '#b5d44e'],
      [1, '#79b532'],
    ]),
  ),
  strokePath(createSliceRing(13, 8).map(toDotPath).join(''), '#2f2a14', 1.7),
];

export const orangeSlice: Sprite = (definitions) => [
  fillPath(toEllipsePath(0.7, -16, 18.5), '#f2811a'),
  fillPath(toEllipsePath(0, -16, 16), '#fff0cf'),
  fillPath(toEllipsePath(0, -16, 14.3), definitions.addConvexGradient('#ffa826')),
  strokePath(
    createSliceRing(9, 14.5)
      .map((point) => toPolylinePath([SLICE_CENTER, point]))
      .join(''),
    '#fff0cf',
    1.2,
  ),
];
