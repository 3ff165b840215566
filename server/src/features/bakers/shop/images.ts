import { blankCake, swatches, type Cake } from '@cake-market/contract';
import { renderCakeSvg } from '@cake-market/sketch';
import sharp from 'sharp';
import { encode } from 'uqr';

export const PREVIEW_IMAGE_SIZE = 600;

/** The QR specification requires a quiet zone of four modules. */
const QR_OPTIONS = { ecc: 'M', border: 4 } as const;
const QR_MODULE_PIXELS = 24;
/** Encodes three times as fast as 8-bit greyscale. A palette would be slower than either. */
const ONE_BIT_PNG = { colours: 2, palette: false };

const defaultCake: Cake = {
  ...blankCake,
  size: '8',
  tiers: 2,
  shape: 'round',
  frosting: 'buttercream',
  colors: [swatches.blush, swatches.raspberry],
  decorations: ['flowers', 'pearls'],
};

export function renderQrPng(text: string): Promise<Buffer> {
  const { data, size } = encode(text, QR_OPTIONS);
  const pixels = Uint8Array.from(data.flat(), (isDark) => (isDark ? 0 : 255));
  return sharp(pixels, { raw: { width: size, height: size, channels: 1 } })
    .resize({ width: size * QR_MODULE_PIXELS, kernel: 'nearest' })
    .toColourspace('b-w')
    .png(ONE_BIT_PNG)
    .toBuffer();
}

/** A small JPEG, which link previews support more widely than WebP. Draws a cake if `photo` is absent. */
export function renderPreviewJpeg(photo?: Uint8Array | null): Promise<Buffer> {
  return sharp(photo ?? Buffer.from(renderCakeSvg(defaultCake, { hasBackdrop: true })))
    .resize(PREVIEW_IMAGE_SIZE, PREVIEW_IMAGE_SIZE)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}
