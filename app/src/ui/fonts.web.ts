import { SERIF } from './theme';

/** `public/index.html` declares and preloads the font, so it downloads alongside the script. */
export async function loadFonts(): Promise<void> {
  await document.fonts.load(`1em ${SERIF}`);
}
