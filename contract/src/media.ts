import { type } from 'arktype';
import { roles, type EndpointTable } from './core/endpoint';
import { Id } from './core/fields';
import type { ProblemTable } from './core/refusal';

export const imageLimits = {
  bytes: 15 * 1024 * 1024,
  pixels: 64_000_000,
  uploadsPerDay: 200,
  gigabytesPerAccount: 10,
};

/** The longest side of each stored size, in pixels. */
export const imageSizes = { full: 1600, thumbnail: 480 };

export const mediaProblems = {
  image_empty: [400, 'The file is empty.'],
  image_damaged: [400, 'This picture is damaged or incomplete. Try another.'],
  image_too_many_pixels: [400, 'This picture is over 64 megapixels. Choose a smaller one.'],
  image_link_invalid: [403, 'This picture’s link is wrong or has expired.'],
  image_storage_full: [
    409,
    'Your photos have filled this account’s {{gigabytes}} GB, so no more can be added.',
  ],
  image_format: [415, 'This file isn’t a JPEG, PNG, WebP or AVIF picture.'],
  image_heic: [415, 'HEIC pictures can’t be read. Save it as a JPEG first.'],
} as const satisfies ProblemTable;

/** URLs are relative to the server. A private image's expire, so cache by `id`. */
export const Image = type({ id: Id, url: 'string', thumbnailUrl: 'string' });
export type Image = typeof Image.infer;

export const mediaEndpoints = {
  uploadImage: {
    summary: 'Upload a picture, to name by its id in another request',
    method: 'POST',
    path: '/images',
    access: roles,
    upload: { maxBytes: imageLimits.bytes },
    output: Image,
  },
} as const satisfies EndpointTable;
