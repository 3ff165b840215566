import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** In a row, takes the width that is left. */
  grow?: boolean;
}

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
      {...props}
      style={[
        styles.wraps,
        styles[variant],
        { color: colors[color] },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  wraps: { flexShrink: 1 },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
