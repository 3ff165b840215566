import { createContext, use } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

const light = {
  background: '#fbf4ea',
  surface: '#fffdf9',
  sunken: '#f3e8d9',
  /** Darker than `background` in both themes: behind a panel, or under a column of cards. */
  backdrop: '#f3e8d9',
  border: '#e9dbc9',
  outline: '#9c8576',
  text: '#3a2119',
  muted: '#70584c',
  accent: '#b81d52',
  onAccent: '#ffffff',
  accentSoft: '#fce6ec',
  success: '#28663f',
  successSoft: '#e1f0e2',
  warning: '#7f4b06',
  warningSoft: '#fbebc8',
  danger: '#a8261b',
  dangerSoft: '#fbe4df',
  pressed: '#3a21191a',
  scrim: '#24120c99',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#1d1310',
  surface: '#2a1d19',
  sunken: '#382822',
  backdrop: '#120b09',
  border: '#45332c',
  outline: '#8d776b',
  text: '#f7ece0',
  muted: '#c7b2a4',
  accent: '#ff8fb1',
  onAccent: '#3d0a1c',
  accentSoft: '#4a2030',
  success: '#93d6a8',
  successSoft: '#1f3a29',
  warning: '#f3c572',
  warningSoft: '#433012',
  danger: '#ffa699',
  dangerSoft: '#4b211b',
  pressed: '#f7ece01f',
  scrim: '#000000b3',
};

/** The colour names for each semantic state. */
export const tones = {
  neutral: { foreground: 'muted', background: 'sunken' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

/** FSSAI prescribes green and brown, so the symbol keeps a white background in dark mode. */
export const vegSymbolColors = { veg: '#00843d', nonVeg: '#8b4513', background: '#ffffff' };

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 36 };
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 14, lg: 22, round: 999 };
export const TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 64;
export const pageWidth = { narrow: 680, wide: 1160, wideTab: 1400 };
const WIDE_FROM = 960;

/** The font scale limit for text in a box that can't grow, such as a header or a calendar cell. */
export const MAX_FIXED_FONT_SCALE = 1.3;

export const SERIF = 'Fraunces';
export const SANS = Platform.select({ web: 'Roboto, system-ui, sans-serif' });

export const typography = {
  hero: { fontFamily: SERIF, fontSize: 52, lineHeight: 62 },
  display: { fontFamily: SERIF, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: SERIF, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: SERIF, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: SANS, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: SANS, fontSize: 16, lineHeight: 23, fontWeight: '500' },
  small: { fontFamily: SANS, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: SANS, fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontFamily: SANS, fontSize: 12, lineHeight: 17, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

/** `SERIF` has no Devanagari, and its line heights would clip the vowel signs. */
export const devanagariTypography = {
  ...typography,
  hero: { fontFamily: SANS, fontSize: 48, lineHeight: 72, fontWeight: '600' },
  display: { fontFamily: SANS, fontSize: 28, lineHeight: 42, fontWeight: '600' },
  title: { fontFamily: SANS, fontSize: 21, lineHeight: 32, fontWeight: '600' },
  heading: { fontFamily: SANS, fontSize: 18, lineHeight: 27, fontWeight: '600' },
  // A Devanagari font without a medium weight renders 500 as regular.
  strong: { ...typography.strong, fontWeight: '600' },
  label: { ...typography.label, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export const getColors = (isDark: boolean): Colors => (isDark ? dark : light);

export const IsDarkContext = createContext(false);

export const useIsDark = (): boolean => use(IsDarkContext);
export const useColors = (): Colors => getColors(useIsDark());

/** True on a laptop or a tablet held sideways. */
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** True from the font scale at which two columns on a phone are too narrow for a word. */
export const useIsLargeText = (): boolean => useWindowDimensions().fontScale >= 1.3;

/** Gives a hook for styles that depend on the colours. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(define(light)), dark: StyleSheet.create(define(dark)) };
  return function useStyles() {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
