import type { Client } from '@cake-market/contract';
import sharp from 'sharp';

export function blankPicture(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: '#f4a6b8' } });
}

export const samplePhoto = () => blankPicture().jpeg().toBuffer();

export async function uploadSamplePhoto(owner: Client) {
  return owner.uploadImage({ bytes: await samplePhoto() });
}

/** Much quicker for the server to resize than `samplePhoto`. */
export const smallPhoto = await blankPicture(8, 8).png().toBuffer();

/** Returns the image's id. */
export async function uploadSmallPhoto(owner: Client) {
  return (await owner.uploadImage({ bytes: smallPhoto })).id;
}
