import { DAY, imageLimits } from '@cake-market/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileKey } from '../../server/src/features/media/images';
import { expectRefusal, marketForFile } from '../support/api';
import { newCustomer } from '../support/people';
import { blankPicture, samplePhoto } from '../support/pictures';

const market = await marketForFile();
const customer = await newCustomer(market);

const download = (path) => fetch(market.url + path);
const inspect = async (path) => sharp(await (await download(path)).arrayBuffer()).metadata();

test.each(['jpeg', 'png', 'webp', 'avif'])('takes a %s', async (format) => {
  const image = await customer.uploadImage({
    bytes: await blankPicture(64, 48).toFormat(format).toBuffer(),
  });
  expect(await inspect(image.url)).toMatchObject({ width: 64, height: 48 });
});

test('turns a photo upright, drops its metadata and keeps two sizes', async () => {
  const bytes = await blankPicture(4000, 3000)
    .withExif({ IFD0: { Artist: 'Sample' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const image = await customer.uploadImage({ bytes });
  const full = await inspect(image.url);
  expect([full.width, full.height, full.exif]).toEqual([1200, 1600, undefined]);
  expect(await inspect(image.thumbnailUrl)).toMatchObject({ width: 360, height: 480 });
});

test.each([
  ['image_empty', () => Buffer.alloc(0)],
  ['image_format', () => Buffer.from('a shopping list')],
  [
    'image_format',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['image_format', () => blankPicture().gif().toBuffer()],
  ['image_damaged', async () => (await samplePhoto()).subarray(0, 900)],
  [
    'image_too_many_pixels',
    () => blankPicture(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
  ['request_too_large', () => Buffer.alloc(imageLimits.bytes + 1)],
])('names the cause: %s', async (code, makeBytes) => {
  await expectRefusal(customer.uploadImage({ bytes: await makeBytes() }), code);
});

test.each(['jpeg', 'png', 'webp', 'avif'])(
  'a corrupted %s is stored, or refused with a cause',
  async (format) => {
    const validBytes = await blankPicture(16, 16).toFormat(format).toBuffer();
    const byteIndexes = fc.nat(validBytes.length - 1);
    const property = fc.asyncProperty(byteIndexes, fc.nat(255), async (index, value) => {
      const bytes = Buffer.from(validBytes).fill(value, index, index + 1);
      const outcome = await customer.uploadImage({ bytes }).then(
        () => 'stored',
        ({ code }) => code,
      );
      expect(outcome).toMatch(/^stored$|^image_/);
    });
    await fc.assert(property, { numRuns: 10 });
  },
);

test('a private link opens only as it was signed, and only for a while', async () => {
  const [image, other] = [
    await customer.uploadImage({ bytes: await samplePhoto() }),
    await customer.uploadImage({ bytes: await samplePhoto() }),
  ];
  expect((await download(image.url)).status).toBe(200);
  for (const altered of [
    image.url.split('?')[0],
    image.url.replace(image.id, other.id),
    image.url.replace(/expires=\d+/, 'expires=never'),
  ]) {
    expect((await download(altered)).status).toBe(403);
  }
  market.clock.advance(2 * DAY);
  expect((await download(image.url)).status).toBe(403);
});

test('an upload that nothing uses is deleted after a day', async () => {
  const { id } = await customer.uploadImage({ bytes: await samplePhoto() });
  const stored = () => market.services.providers.files.read(fileKey(id, 'full'));
  await market.sweep();
  expect(await stored()).not.toBeNull();
  market.clock.advance(DAY);
  await market.sweep();
  expect(await stored()).toBeNull();
});

test('every foreign key to an image prevents the sweep from deleting it', async () => {
  const { rows } = await market.services.pool.query(
    `select conname from pg_constraint where confrelid = 'images'::regclass and confdeltype <> 'a'`,
  );
  expect(rows).toEqual([]);
});
