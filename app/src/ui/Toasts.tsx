import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from '../platform/toast';
import { HEADER_HEIGHT, radius, useColors, useIsDark } from './theme';

export function Toasts(): ReactNode {
  const { surface, border } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={top + HEADER_HEIGHT}
      theme={useIsDark() ? 'dark' : 'light'}
      toastOptions={{
        style: { backgroundColor: surface, borderColor: border, borderRadius: radius.md },
      }}
    />
  );
}
