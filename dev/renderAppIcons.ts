// Regenerates app/assets. Run with `npx tsx dev/renderAppIcons.ts`.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { blankCake, type Cake } from '@cake-market/contract';
import { renderCakeSvg } from '@cake-market/sketch';
import sharp, { type Sharp } from 'sharp';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../app/assets');
const ACCENT = '#b81d52';
const TRANSPARENT = '#00000000';

const iconCake: Cake = {
  ...blankCake,
  size: '6',
  flavor: 'Strawberry',
  colors: ['#fff0d6', '#fff6e4', '#f78fa9'],
  decorations: ['drip'],
};

/** Android uses only the alpha channel of a notification icon, so this is a white silhouette. */
const NOTIFICATION_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" fill="#fff">
  <path d="M48 8c9 9 6 16 0 16s-9-7 0-16Z"/>
  <rect x="45" y="27" width="6" height="16" rx="2"/>
  <path d="M26 40h44a8 8 0 0 1 8 8v4q-10 10-20 0q-10 10-20 0q-10 10-20 0v-4a8 8 0 0 1 8-8Z"/>
  <path d="M18 59q10 7 20 0q10 7 20 0q10 7 20 0v18H18Z"/>
  <rect x="8" y="81" width="80" height="7" rx="3.5"/>
</svg>`;

/** `coverage` is the sketch's side length as a fraction of `size`. */
async function renderIcon(size: number, coverage: number, background: string): Promise<Sharp> {
  const svg = Buffer.from(renderCakeSvg(iconCake, { isThumbnail: true }));
  const sketch = await sharp(svg)
    .resize(Math.round(size * coverage))
    .toBuffer();
  return sharp({ create: { width: size, height: size, channels: 4, background } }).composite([
    { input: sketch },
  ]);
}

const icons: Record<string, Sharp> = {
  // The App Store rejects an icon with an alpha channel.
  icon: (await renderIcon(1024, 0.86, ACCENT)).removeAlpha(),
  // Android guarantees only a centered circle of 66/108 of the side length.
  'adaptive-icon': await renderIcon(1024, 0.6, TRANSPARENT),
  // Android 12 and later mask the splash icon to a circle.
  'splash-icon': await renderIcon(1024, 0.9, TRANSPARENT),
  favicon: await renderIcon(48, 0.96, ACCENT),
  'notification-icon': sharp(Buffer.from(NOTIFICATION_SVG)),
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, icon] of Object.entries(icons)) {
  await icon.png({ palette: true }).toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}
