import { getActiveLanguage } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { devanagariTypography, typography, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** In a row, takes the width that is left. */
  grow?: boolean;
}

/** Headings scale less than body text, as in the type scales of iOS and Android. */
const maxFontScales: Partial<Record<keyof typeof typography, number>> = {
  hero: 1,
  display: 1.3,
  title: 1.5,
  heading: 1.7,
};

export function Text({
  variant = 'body',
  color = 'text',
  center,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      // React Native maps `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      {...props}
      style={[
        styles.wraps,
        variantStyles[getActiveLanguage()][variant],
        { color: colors[color] },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const variantStyles = {
  en: StyleSheet.create(typography),
  hi: StyleSheet.create(devanagariTypography),
};

const styles = StyleSheet.create({
  wraps: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
