// `npm run screenshots` runs this file to renew the images in docs/screenshots.
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { catalog } from './catalog';
import { test } from './catalog/fixtures';

const outputDirectory = new URL('../../docs/screenshots/', import.meta.url);
const phoneViewport = { width: 390, height: 844 };
const laptopViewport = { width: 1580, height: 550 };

const screenshots = [
  { fileName: 'design', audience: 'customer', screen: 'designs' },
  { fileName: 'builder', audience: 'customer', screen: 'builder frosting' },
  { fileName: 'bakers', audience: 'customer', screen: 'bakers' },
  { fileName: 'compare', audience: 'customer', screen: 'compare quotes' },
  { fileName: 'quote', audience: 'customer', screen: 'chat with quote' },
  { fileName: 'tracking', audience: 'customer', screen: 'order ready' },
  { fileName: 'baker-order', audience: 'baker', screen: 'order confirmed' },
  { fileName: 'rider-jobs', audience: 'rider', screen: 'jobs' },
  { fileName: 'baker-board', audience: 'baker', screen: 'board', viewport: laptopViewport },
];

test.beforeAll(() => mkdir(outputDirectory, { recursive: true }));

for (const { fileName, audience, screen, viewport = phoneViewport } of screenshots) {
  test(fileName, async ({ openCatalog }) => {
    const app = await openCatalog(catalog[audience], { viewport, deviceScaleFactor: 2 });
    await app.openScreen(catalog[audience].screens.find(({ name }) => name === screen));
    // Removes the hover state.
    await app.page.mouse.move(0, 0);
    await app.waitUntilIdle();

    const png = await app.page.screenshot();
    const webp = await sharp(png).webp({ quality: 66, effort: 6, smartSubsample: true }).toBuffer();
    await writeFile(new URL(`${fileName}.webp`, outputDirectory), webp);
  });
}
