import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export function DeviceProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

interface AboveKeyboardProps {
  /** The safe area padding at the bottom of `children`, which the keyboard may cover. */
  bottomInset?: number;
}

/** Fills the screen, less whatever the keyboard covers. */
export function AboveKeyboard({
  bottomInset = 0,
  children,
}: PropsWithChildren<AboveKeyboardProps>): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
