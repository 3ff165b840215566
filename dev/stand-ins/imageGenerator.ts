import type { Cake } from '@cake-market/contract';
import { renderCakeSvg } from '@cake-market/sketch';
import sharp from 'sharp';
import type { ImageGenerator } from '../../server/src/providers';

const IMAGE_SIZE = 800;

export function renderCakeJpeg(cake: Cake, seed: number): Promise<Buffer> {
  const svg = renderCakeSvg(cake, { seed, hasBackdrop: true });
  return sharp(Buffer.from(svg)).resize(IMAGE_SIZE).jpeg({ quality: 95 }).toBuffer();
}

/** Renders variations of the cake sketch instead of calling an image model. */
export const sketchImageGenerator: ImageGenerator = {
  generate: ({ cake }, imageCount) =>
    Promise.all(Array.from({ length: imageCount }, (_, seed) => renderCakeJpeg(cake, seed))),
};
