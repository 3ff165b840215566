import type { Decoration } from '@cake-market/contract';
import { getCyclic } from './arrays';
import type { ToppingSet } from './flavors';
import { translatePoint, type Point } from './geometry';
import type { Scene } from './scene';
import { createMacaron } from './sprites/confections';
import { createRose, leaves } from './sprites/flowers';
import { blueberries, orangeSlice, strawberry } from './sprites/fruit';
import type { SpriteInstance } from './sprites/sprite';

interface Slot extends Point {
  role: keyof ToppingSet;
  scale: number;
  rotation: number;
  elevation: number;
}

/** Most prominent first, because topping sets are assigned to slots in rotation. */
const clusterSlots = {
  large: [
    { role: 'main', x: 0, y: -2, scale: 1.15, rotation: 5, elevation: 11 },
    { role: 'main', x: -20, y: 5, scale: 1.08, rotation: -14, elevation: 0 },
    { role: 'main', x: 19, y: 6, scale: 1.05, rotation: 14, elevation: 0 },
    { role: 'front', x: -1, y: 14, scale: 0.85, rotation: 0, elevation: 0 },
    { role: 'rear', x: -22, y: -6, scale: 1.1, rotation: -24, elevation: 8 },
    { role: 'front', x: 42, y: 7, scale: 0.76, rotation: 12, elevation: 0 },
    { role: 'rear', x: 20, y: -7, scale: 1.2, rotation: 20, elevation: 8 },
    { role: 'main', x: 36, y: -4, scale: 0.9, rotation: 26, elevation: 0 },
    { role: 'front', x: -43, y: 8, scale: 0.78, rotation: -12, elevation: 0 },
    { role: 'main', x: -37, y: -3, scale: 0.9, rotation: -26, elevation: 0 },
  ],
  small: [
    { role: 'main', x: 0, y: 2, scale: 1.1, rotation: 6, elevation: 0 },
    { role: 'front', x: -21, y: 7, scale: 0.78, rotation: -10, elevation: 0 },
    { role: 'front', x: 19, y: 3, scale: 0.68, rotation: 12, elevation: 0 },
    { role: 'rear', x: -7, y: -1, scale: 1, rotation: -20, elevation: 4 },
  ],
} satisfies Record<string, Slot[]>;

export function arrangeCluster(
  size: keyof typeof clusterSlots,
  sets: ToppingSet[],
  origin: Point,
  clusterScale: number,
): SpriteInstance[] {
  return clusterSlots[size].map(({ role, x, y, scale, rotation, elevation }, index) => ({
    sprite: getCyclic(sets, index)[role],
    position: translatePoint(origin, x * clusterScale, y * clusterScale),
    scale: scale * clusterScale,
    rotation,
    elevation: elevation * clusterScale,
  }));
}

export function getDecorationSets({ cake, palette }: Scene): ToppingSet[] {
  const sets: Partial<Record<Decoration, ToppingSet>> = {
    flowers: { rear: leaves, main: createRose(palette.accentColor), front: createRose('#ffe6d8') },
    fruit: { rear: orangeSlice, main: strawberry, front: blueberries },
    macarons: {
      rear: createMacaron('#f8dc8c'),
      main: createMacaron(palette.accentColor),
      front: createMacaron('#b7d9a0'),
    },
  };
  return cake.decorations.flatMap((decoration) => sets[decoration] ?? []);
}
