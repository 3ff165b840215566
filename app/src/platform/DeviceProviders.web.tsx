// A browser handles gestures and makes room for its keyboard by itself.
import type { PropsWithChildren, ReactNode } from 'react';

export { Fragment as DeviceProviders } from 'react';

export function AboveKeyboard({ children }: PropsWithChildren): ReactNode {
  return children;
}
