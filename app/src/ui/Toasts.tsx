import type { ReactNode } from 'react';
import { Toaster } from '../platform/toast';
import { radius, useColors, useIsDark } from './theme';

export function Toasts(): ReactNode {
  const { surface, border } = useColors();
  return (
    <Toaster
      position="top-center"
      theme={useIsDark() ? 'dark' : 'light'}
      toastOptions={{
        style: { backgroundColor: surface, borderColor: border, borderRadius: radius.md },
      }}
    />
  );
}
