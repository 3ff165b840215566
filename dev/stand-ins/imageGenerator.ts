import { renderCakeSvg } from '@cake-market/sketch';
import sharp from 'sharp';
import type { ImageGenerator } from '../../server/src/providers';

const IMAGE_SIZE = 800;

/** Renders variations of the cake sketch instead of calling an image model. */
export const sketchImageGenerator: ImageGenerator = {
  generate({ cake }, imageCount) {
    const svgs = Array.from({ length: imageCount }, (_, seed) =>
      renderCakeSvg(cake, { seed, hasBackdrop: true }),
    );
    return Promise.all(
      svgs.map((svg) =>
        sharp(Buffer.from(svg)).resize(IMAGE_SIZE).jpeg({ quality: 95 }).toBuffer(),
      ),
    );
  },
};
