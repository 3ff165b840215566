import { defineWords } from './core/i18n';

/** The builder's palette. */
export const swatches = {
  white: '#ffffff',
  cream: '#fff4e0',
  blush: '#fbd9df',
  pink: '#f4a6b8',
  raspberry: '#c2255c',
  red: '#d62f2f',
  peach: '#ffcba4',
  orange: '#f58a2b',
  yellow: '#fbdc55',
  gold: '#d4a537',
  mint: '#b8e6cf',
  green: '#4c9f5b',
  sky_blue: '#a8d4f2',
  blue: '#3b72d0',
  lavender: '#cdb8ea',
  purple: '#7a4bb0',
  caramel: '#b5743a',
  brown: '#5c3524',
  silver: '#c4c6ca',
  black: '#231f20',
};

/** The extra entries only serve to name colors that are entered as hex. */
const namedColors = {
  ...swatches,
  grey: '#808080',
  beige: '#dcc5a1',
  maroon: '#7a1626',
  coral: '#f9796b',
  hot_pink: '#ff5fae',
  magenta: '#e020d8',
  pale_yellow: '#fdf3a7',
  lime_green: '#6fe030',
  pistachio_green: '#b3cf8c',
  olive_green: '#77802a',
  dark_green: '#17602f',
  teal: '#128486',
  turquoise: '#35d8d8',
  royal_blue: '#1c2fe0',
  navy: '#17235e',
  plum: '#701a6b',
};

type ColorName = keyof typeof namedColors;

const t = defineWords<ColorName>('cakeColors', {
  white: 'White',
  cream: 'Cream',
  blush: 'Blush',
  pink: 'Pink',
  raspberry: 'Raspberry',
  red: 'Red',
  peach: 'Peach',
  orange: 'Orange',
  yellow: 'Yellow',
  gold: 'Gold',
  mint: 'Mint',
  green: 'Green',
  sky_blue: 'Sky blue',
  blue: 'Blue',
  lavender: 'Lavender',
  purple: 'Purple',
  brown: 'Brown',
  black: 'Black',
  silver: 'Silver',
  grey: 'Grey',
  beige: 'Beige',
  caramel: 'Caramel',
  maroon: 'Maroon',
  coral: 'Coral',
  hot_pink: 'Hot pink',
  magenta: 'Magenta',
  pale_yellow: 'Pale yellow',
  lime_green: 'Lime green',
  pistachio_green: 'Pistachio green',
  olive_green: 'Olive green',
  dark_green: 'Dark green',
  teal: 'Teal',
  turquoise: 'Turquoise',
  royal_blue: 'Royal blue',
  navy: 'Navy',
  plum: 'Plum',
});

/** Squared RGB distance, with the channels weighted to approximate perception. */
function getColorDistance(firstHex: string, secondHex: string): number {
  const getChannelDelta = (offset: number): number =>
    parseInt(firstHex.slice(offset, offset + 2), 16) -
    parseInt(secondHex.slice(offset, offset + 2), 16);
  return 3 * getChannelDelta(1) ** 2 + 4 * getChannelDelta(3) ** 2 + 2 * getChannelDelta(5) ** 2;
}

/** Returns the English identifier of the named color nearest to `hex` (#rrggbb). */
export function getColorName(hex: string): ColorName {
  const getDistance = (name: ColorName): number => getColorDistance(hex, namedColors[name]);
  return (Object.keys(namedColors) as ColorName[]).reduce((nearest, name) =>
    getDistance(name) < getDistance(nearest) ? name : nearest,
  );
}

export function getColorLabel(hex: string): string {
  return t(getColorName(hex));
}
