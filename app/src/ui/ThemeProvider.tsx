import { useMemo, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance } from 'react-native';
// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles every component.
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { getColors, IsDarkContext } from './theme';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const isDarkAppearance = (): boolean => Appearance.getColorScheme() === 'dark';

/** Provides the device's color scheme to the app's components and to Paper's. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  // Not `useColorScheme`, which in a browser misses a change that happens just before a render.
  const isDark = useSyncExternalStore(subscribeToAppearance, isDarkAppearance);
  const colors = getColors(isDark);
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
  return (
    <IsDarkContext value={isDark}>
      {/* The background prevents a white flash between the splash screen and the first screen. */}
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <PaperProvider theme={theme}>{children}</PaperProvider>
      </SafeAreaProvider>
    </IsDarkContext>
  );
}
