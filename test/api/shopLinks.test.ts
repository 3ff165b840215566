import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { encode } from 'uqr';
import { afterAll, describe, expect, test } from 'vitest';
import { expectRefusal, marketForFile } from '../support/api';
import { eraseAccount } from '../support/erasure';
import { runOperator } from '../support/operator';
import { bandra, newBaker, newCustomer } from '../support/people';
import { samplePhoto } from '../support/pictures';

const APP_HTML = '<head><title>Cake Market</title></head><div id="root"></div>';

const webRoot = await mkdtemp(join(tmpdir(), 'cake-market-web-'));
await writeFile(join(webRoot, 'index.html'), APP_HTML);
afterAll(() => rm(webRoot, { recursive: true }));
const market = await marketForFile({ settings: { webRoot } });

async function createShop(businessName) {
  const baker = await newBaker(market, { businessName });
  return { baker, ...(await baker.getShopLink()) };
}

async function fetchOpenGraphTags(url) {
  const html = await (await fetch(url)).text();
  const matches = [...html.matchAll(/<meta property="og:(.+?)" content="([^"]*)"/g)];
  return Object.fromEntries(matches.map(([, name, content]) => [name, content]));
}

async function fetchPreviewImage(url) {
  const { image } = await fetchOpenGraphTags(url);
  return sharp(await (await fetch(image)).arrayBuffer());
}

describe('slug', () => {
  test.each([
    ['Sample Bakes', 'sample-bakes'],
    ['Sample’s Crème & Co.', 'samples-creme-co'],
    ['नमूना बेकरी', 'नमूना-बेकरी'],
    ['மாதிரி கேக்', 'மாதிரி-கேக்'],
    ['𝓢𝓪𝓶𝓹𝓵𝓮 ❤️ Treats', 'sample-treats'],
    ['🎂🎂', 'bakery'],
    ['../Sample/Path?a=1#b', 'sample-path-a-1-b'],
    ['Sample Celebration Cakes and Desserts of Bandra', 'sample-celebration-cakes-and'],
    ['x'.repeat(80), 'x'.repeat(30)],
  ])('"%s" is served at /s/%s', async (businessName, expectedSlug) => {
    const { url } = await createShop(businessName);
    expect(url).toBe(`${market.url}/s/${expectedSlug}`);
    expect((await fetch(url)).status).toBe(200);
  });

  test('bakers who register one name concurrently get distinct slugs', async () => {
    const shops = await Promise.all([1, 2, 3].map(() => createShop('Sample Twin')));
    const slugs = new Set(shops.map((shop) => shop.slug));
    expect(slugs).toEqual(new Set(['sample-twin', 'sample-twin-2', 'sample-twin-3']));
  });

  test('letter case and trailing punctuation are ignored', async () => {
    const { baker } = await createShop('Sample Case');
    const link = await market.visitor.resolveShopLink({ slug: 'SAMPLE-Case.' });
    expect(link).toEqual({ bakerId: baker.id });
  });

  test('a rename keeps the link', async () => {
    const { baker, url } = await createShop('Sample Before');
    await baker.saveBakery({ ...(await baker.getBakery()), businessName: 'Sample After' });
    expect(await baker.getShopLink()).toMatchObject({ url });
  });
});

test('the QR image encodes the percent-encoded URL', async () => {
  const { url, qrPngBase64 } = await createShop('नमूना केक');
  const expected = encode(encodeURI(url), { ecc: 'M', border: 4 });
  const pixels = await sharp(Buffer.from(qrPngBase64, 'base64'))
    .resize(expected.size, expected.size, { kernel: 'nearest' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  expect([...pixels].map((value) => value < 128)).toEqual(expected.data.flat());
});

describe('page', () => {
  test('the Open Graph tags give the name, locality and canonical URL', async () => {
    const { url } = await createShop('Sample Tags');
    expect(await fetchOpenGraphTags(`${market.url}/s/Sample-Tags/?igsh=1`)).toMatchObject({
      title: 'Sample Tags',
      description: expect.stringContaining('Bandra West'),
      url,
    });
  });

  test('markup and replacement patterns in a name stay text', async () => {
    const { url } = await createShop('"></title><script>$& $`');
    expect(await (await fetch(url)).text()).not.toContain('<script>');
    const { title } = await fetchOpenGraphTags(url);
    expect(title).toBe('&quot;&gt;&lt;/title&gt;&lt;script&gt;$&amp; $`');
  });

  test('markup in a locality name stays text', async () => {
    const baker = await newBaker(market, { locality: { ...bandra, name: '"><b>Sample' } });
    const { description } = await fetchOpenGraphTags((await baker.getShopLink()).url);
    expect(description).toContain('&quot;&gt;&lt;b&gt;Sample');
  });

  test('the preview is the newest portfolio photo as a JPEG', async () => {
    const { baker, url } = await createShop('Sample Photos');
    for (const background of ['red', 'blue']) {
      const photo = sharp({ create: { width: 80, height: 60, channels: 3, background } });
      const { id: imageId } = await baker.uploadImage({ bytes: await photo.png().toBuffer() });
      await baker.savePortfolioItem({ imageId });
    }
    const preview = await fetchPreviewImage(url);
    expect(await preview.metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 600 });
    expect((await preview.stats()).dominant).toEqual({ r: 8, g: 8, b: 248 });
  });

  test('a shop with no photo still has a preview', async () => {
    const preview = await fetchPreviewImage((await createShop('Sample Empty')).url);
    expect(await preview.metadata()).toMatchObject({ format: 'jpeg', width: 600 });
  });

  test('an unknown slug gets the app with status 404', async () => {
    const response = await fetch(`${market.url}/s/no-such-shop`);
    expect(response.status).toBe(404);
    expect(await response.text()).toBe(APP_HTML);
  });
});

test('erasure removes the link and its preview', async () => {
  const { baker, slug, url } = await createShop('Sample Erased');
  const { image } = await fetchOpenGraphTags(url);
  await eraseAccount(market, baker);
  await expectRefusal(market.visitor.resolveShopLink({ slug }), 'not_found');
  expect((await fetch(image)).status).toBe(404);
});

test('an erased baker’s slug is not given to a new baker of the same name', async () => {
  const { baker, slug } = await createShop('नमूना Retired');
  await eraseAccount(market, baker);
  expect(await createShop('नमूना Retired')).toMatchObject({ slug: `${slug}-2` });
});

test('a hidden photo cannot return to the portfolio, where it would become the preview', async () => {
  const { baker } = await createShop('Sample Hidden');
  const { id: imageId } = await baker.uploadImage({ bytes: await samplePhoto() });
  await baker.savePortfolioItem({ imageId });
  const customer = await newCustomer(market);
  const report = await customer.createReport({
    subjectType: 'profile',
    subjectId: baker.id,
    reason: 'explicit',
  });
  await runOperator(market, 'reports', 'hide', report.number);
  await expectRefusal(baker.savePortfolioItem({ imageId }), 'not_found');
});
