import { CHOCOLATE, CREAM, WHITE, shadeColor, tintColor } from '../color';
import { toEllipsePath } from '../geometry';
import { fillPath, strokePath } from '../svg';
import type { Sprite } from './sprite';

export function createSwirl(color: string): Sprite {
  return (definitions) => [
    fillPath(
      'M-19-4C-22-13-13-19-7-22C-3-24 0-27 1-31C6-27 8-23 13-20C20-15 22-8 18-2Q15 3 9 3Q4 7-3 4Q-10 6-13 1Q-18 0-19-4Z',
      definitions.addConvexGradient(color),
    ),
    fillPath(
      'M1-29C-1-19-18-15-13 1C-12-12 1-17 1-29ZM2-28C4-17-8-11-3 4C-2-8 7-16 2-28ZM3-28C10-17 5-8 9 3C11-7 13-17 3-28ZM6-25C15-16 15-10 16 0C20-10 16-18 6-25Z',
      shadeColor(color, 0.55),
      0.6,
    ),
    strokePath('M-8-19Q-17-13-17-6M-2-16Q-9-8-9-1M5-14Q2-7 2 0', tintColor(color, 0.55), 1.8, 0.8),
  ];
}

export function createTruffle(color: string, drizzleColor: string): Sprite {
  return (definitions) => [
    fillPath(toEllipsePath(0, -12, 13.5), definitions.addConvexGradient(color)),
    strokePath('M-12-12Q-8-21 1-24M-9-5Q-3-18 8-22M-3-1Q3-12 12-16', drizzleColor, 1.4),
  ];
}

export function createShard(color: string): Sprite {
  return (definitions) => [
    fillPath('M-7 1L-14-30 5-50 14-22 8 1Z', definitions.addConvexGradient(color)),
    fillPath('M5-50L14-22 8 1 4 1 10-22Z', shadeColor(color, 0.6)),
    strokePath('M-13-30L4-48M-4-28h.1M2-35h.1M3-20h.1M-3-13h.1', tintColor(color, 0.5), 1.3),
  ];
}

export function createCube(color: string): Sprite {
  return (definitions) => [
    fillPath(
      'M-13-19L0-24Q2-25 4-24L13-20Q14-19 14-17V-6Q14-4 12-3L1 2H-2L-12-3Q-14-4-14-6V-17Z',
      definitions.addConvexGradient(color),
    ),
    fillPath('M-13-19L2-24.5 13-20-1-14Z', tintColor(color, 0.4)),
    fillPath('M-1-14L14-19V-5L0 2Z', shadeColor(color, 0.5), 0.45),
    strokePath('M-10-17.5L-1-14V-7', WHITE, 1.3, 0.65),
  ];
}

export function createMacaron(color: string): Sprite {
  return (definitions) => [
    fillPath('M-18-9H18C19 4-19 4-18-9Z', definitions.addConvexGradient(color)),
    strokePath('M-14-12Q0-8 14-12', CREAM, 6),
    strokePath('M-17-8Q0-3 17-8M-17-16Q0-11 17-16', shadeColor(color, 0.35), 3.2),
    fillPath('M-18-17C-19-33 19-33 18-17Q0-12-18-17Z', definitions.addConvexGradient(color)),
    strokePath('M-12-22Q-8-26-2-26', WHITE, 1.6, 0.5),
  ];
}

export function createCandle(color: string): Sprite {
  return (definitions) => [
    fillPath(
      toEllipsePath(0, -72, 16),
      definitions.addGradient('radialGradient', {}, [
        [0, '#ffd166', 0.6],
        [1, '#ffd166', 0],
      ]),
    ),
    fillPath('M-3.5 0V-58Q0-60 3.5-58V0Q0 2-3.5 0Z', definitions.addConvexGradient(color)),
    strokePath('M-2.5-6l5-4M-2.5-17l5-4M-2.5-28l5-4M-2.5-39l5-4M-2.5-50l5-4', CREAM, 2.2),
    fillPath('M0-62C-8-64-4-74 1-82C2-75 9-65 0-62Z', '#ffa62b'),
    fillPath('M0-63C-4-65-2-69 0-74C2-69 4-65 0-63Z', '#fff4c2'),
    strokePath('M0-59v-5', CHOCOLATE, 1),
  ];
}

export const chocolateBar: Sprite = (definitions) => [
  fillPath('M-13 1V-42L14-38V1Z', shadeColor(CHOCOLATE, 0.2)),
  fillPath(
    'M-11-38h10v11h-10ZM2-37h10v10h-10ZM-11-25h10v11h-10ZM2-25h10v11h-10ZM-11-12h10v11h-10ZM2-12h10v11h-10Z',
    definitions.addConvexGradient('#6d3b25'),
  ),
  strokePath(
    'M-11-28v-10h9M2-28v-9h9M-11-15v-10h9M2-15v-10h9M-11-2v-10h9M2-2v-10h9',
    '#a9714f',
    0.9,
  ),
];

export const waferRoll: Sprite = (definitions) => [
  fillPath('M-5 0V-48H5V0Q0 3-5 0Z', definitions.addConvexGradient('#ecc283')),
  strokePath('M-4-4l8-5M-4-15l8-5M-4-26l8-5M-4-37l8-5', '#7a4326', 2.4),
  fillPath(toEllipsePath(0, -48, 5, 2.4), '#7a4326'),
];

export const coffeeBean: Sprite = (definitions) => [
  fillPath('M-11-2C-17-10-3-26 9-20C19-12 1 7-11-2Z', definitions.addConvexGradient('#62351f')),
  strokePath('M-10-3C-5-13 2-8 8-19', '#24100a', 1.8),
  strokePath('M-9-12Q-6-17-1-19', WHITE, 1.4, 0.4),
];

export const sugarHeart: Sprite = (definitions) => [
  fillPath('M0 1C-24-14-13-35 0-23C13-35 24-14 0 1Z', definitions.addConvexGradient('#f6758f')),
  strokePath('M-11-17Q-11-23-6-23', WHITE, 2, 0.55),
];

export const rasmalai: Sprite = (definitions) => [
  fillPath('M-17-13C-21 6 21 6 17-13Z', definitions.addConvexGradient('#f7cf62')),
  fillPath(toEllipsePath(0, -13, 17, 9), definitions.addConvexGradient('#ffefb5')),
  strokePath('M-8-14l4-2M3-10l4-1M5-17l3 1', '#7fa63c', 2.4),
  strokePath('M-3-11q1-4 5-5M-2-18l3 4', '#e2571b', 1.1),
];
