import type { Client } from '@cake-market/contract';
import sharp from 'sharp';

export function blankPicture(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: '#f4a6b8' } });
}

export const samplePhoto = () => blankPicture().jpeg().toBuffer();

export async function uploadSamplePhoto(owner: Client) {
  return owner.uploadImage({ bytes: await samplePhoto() });
}
