import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { useColors, useIsDark } from './theme';

/** Dresses Paper's components in our colours. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const base = useIsDark() ? MD3DarkTheme : MD3LightTheme;
  const theme = useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        primary: colors.accent,
        onPrimary: colors.onAccent,
        background: colors.surface,
        surface: colors.surface,
        surfaceVariant: colors.sunken,
        onSurface: colors.text,
        onSurfaceVariant: colors.muted,
        outline: colors.outline,
        outlineVariant: colors.border,
        error: colors.danger,
      },
    }),
    [base, colors],
  );
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
