import type { Cake } from '@cake-market/contract';
import { CREAM, isNearWhite, toFrostingColor } from './color';
import type { FlavorStyle } from './flavors';

const ROSE_PINK = '#f0829f';

export interface Palette {
  /** Repeats from the bottom tier up. */
  tierColors: string[];
  /** Repeats from the bottom tier up. */
  pipingColors: string[];
  dripColor: string;
  /** For flowers, macarons, candles and ribbons. */
  accentColor: string;
  /** The chosen colors that no tier, border or drip shows. */
  confettiColors: string[];
}

export function createPalette(cake: Cake, flavor: FlavorStyle): Palette {
  const colors = cake.colors.map(toFrostingColor);
  const [primaryColor, ...otherColors] = colors;
  if (!primaryColor) {
    const isGlazed = cake.frosting === 'ganache';
    return {
      tierColors: [isGlazed ? flavor.glazeColor : flavor.frostingColor],
      pipingColors: [flavor.pipingColor],
      dripColor: isGlazed ? flavor.pipingColor : flavor.glazeColor,
      accentColor: ROSE_PINK,
      confettiColors: [],
    };
  }
  const usedColorCount = Math.max(cake.tiers + 1, cake.decorations.includes('drip') ? 3 : 0);
  const rotatedColors = [...otherColors, primaryColor];
  return {
    tierColors: colors,
    pipingColors: otherColors.length > 0 ? rotatedColors : [CREAM],
    dripColor: colors[2] ?? flavor.glazeColor,
    accentColor: colors[3] ?? rotatedColors.find((color) => !isNearWhite(color)) ?? ROSE_PINK,
    confettiColors: colors.slice(usedColorCount),
  };
}
