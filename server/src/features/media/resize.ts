import { imageLimits, imageSizes, Refusal } from '@cake-market/contract';
import sharp from 'sharp';

export type ImageSize = keyof typeof imageSizes;

async function requireReadable(bytes: Uint8Array): Promise<void> {
  if (!bytes.length) throw new Refusal('image_empty');
  const { format, compression, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(new Refusal('image_format')));
  // AVIF and HEIC share a container, and only the first can be decoded.
  if (format === 'heif' && compression !== 'av1') throw new Refusal('image_heic');
  if (!['jpeg', 'png', 'webp', 'heif'].includes(format)) throw new Refusal('image_format');
  if (width * height > imageLimits.pixels) throw new Refusal('image_too_many_pixels');
}

function shrink(bytes: Uint8Array, size: ImageSize): Promise<Buffer> {
  // Many phones write JPEGs with harmless flaws, which sharp rejects by default.
  return sharp(bytes, { limitInputPixels: imageLimits.pixels, failOn: 'error' })
    .rotate()
    .resize(imageSizes[size], imageSizes[size], { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}

/** Gives each stored size as an upright WebP with no metadata. */
export async function resize(bytes: Uint8Array): Promise<Record<ImageSize, Buffer>> {
  await requireReadable(bytes);
  const full = await shrink(bytes, 'full').catch(() =>
    Promise.reject(new Refusal('image_damaged')),
  );
  return { full, thumbnail: await shrink(full, 'thumbnail') };
}
