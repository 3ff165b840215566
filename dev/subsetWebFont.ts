// Regenerates app/public/fraunces.woff2. Run with `npx tsx dev/subsetWebFont.ts`.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const SOURCE_FONT = '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';
const OUTPUT_URL = new URL('../app/public/fraunces.woff2', import.meta.url);

/** The copyright notice, license text and license URL, which the Open Font License requires. */
const LICENSE_NAME_IDS = [0, 13, 14];

const asciiCharacters = String.fromCharCode(...Array(128).keys());

const subset = await subsetFont(
  await readFile(new URL(import.meta.resolve(SOURCE_FONT))),
  `${asciiCharacters}\u00a0₹‘’“”–—…−·×àâçèéêîñôûüÉ`,
  { targetFormat: 'woff2', preserveNameIds: LICENSE_NAME_IDS },
);
await writeFile(OUTPUT_URL, subset);
