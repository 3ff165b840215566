import { colord } from 'colord';

export const WHITE = '#ffffff';
export const CREAM = '#fff6e4';
export const GOLD = '#e0b04f';
export const CHOCOLATE = '#4d2719';
export const SHADOW = '#35160c';

/** Darkens by `amount` (0 to 1). The gamma curve adds saturation, so that cream never turns gray. */
export function shadeColor(color: string, amount: number): string {
  const { r, g, b } = colord(color).toRgb();
  const shadeChannel = (value: number, absorption: number): number =>
    255 * (value / 255) ** (1 + 0.9 * amount) * (1 - absorption * amount);
  return colord({
    r: shadeChannel(r, 0.25),
    g: shadeChannel(g, 0.36),
    b: shadeChannel(b, 0.4),
  }).toHex();
}

/** Mixes with white by `amount` (0 to 1). Dark colors are also brightened, which keeps their hue. */
export function tintColor(color: string, amount: number): string {
  const { r, g, b } = colord(color).toRgb();
  const tintChannel = (value: number): number => {
    const reflectance = 0.25 + (0.75 * value) / 255;
    return value + (255 - value) * amount * Math.max(reflectance, amount);
  };
  return colord({ r: tintChannel(r), g: tintChannel(g), b: tintChannel(b) }).toHex();
}

/** Compresses pure white and black to ivory and charcoal, which leaves range for shading. */
export function toFrostingColor(color: string): string {
  const { r, g, b } = colord(color).toRgb();
  const compressChannel = (value: number, min: number, max: number): number =>
    min + (value / 255) * (max - min);
  return colord({
    r: compressChannel(r, 28, 254),
    g: compressChannel(g, 23, 250),
    b: compressChannel(b, 24, 245),
  }).toHex();
}

/** True for colors against which `CREAM` is hard to see. */
export function isNearWhite(color: string): boolean {
  return colord(color).brightness() > 0.92;
}
