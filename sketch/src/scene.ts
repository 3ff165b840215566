import type { Cake } from '@cake-market/contract';
import type { Definitions } from './definitions';
import type { FlavorStyle } from './flavors';
import type { Layout } from './layout';
import type { Palette } from './palette';

/** The input of every drawing function. */
export interface Scene extends Layout {
  cake: Cake;
  flavor: FlavorStyle;
  palette: Palette;
  definitions: Definitions;
  seed: number;
  isThumbnail: boolean;
}
