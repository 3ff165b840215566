import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles every component.
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import { useColors, useIsDark } from './theme';

/** Dresses Paper's components in our colours. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        onPrimary: colors.onAccent,
        background: colors.surface,
        surface: colors.surface,
        surfaceVariant: colors.sunken,
        onSurface: colors.text,
        onSurfaceVariant: colors.muted,
        surfaceDisabled: colors.border,
        onSurfaceDisabled: colors.muted,
        outline: colors.outline,
        outlineVariant: colors.border,
        error: colors.danger,
      },
    }),
    [isDark, colors],
  );
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
