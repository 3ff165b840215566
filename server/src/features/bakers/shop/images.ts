import { blankCake, swatches, type Cake } from '@cake-market/contract';
import { renderCakeSvg } from '@cake-market/sketch';
import sharp from 'sharp';
import { renderSVG } from 'uqr';

export const PREVIEW_IMAGE_SIZE = 600;

/** The QR specification requires a quiet zone of four modules. */
const QR_OPTIONS = { ecc: 'M', border: 4, pixelSize: 24 } as const;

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
  return sharp(Buffer.from(renderSVG(text, QR_OPTIONS)))
    .png({ colours: 2, effort: 1 })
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
