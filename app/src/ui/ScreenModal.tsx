import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureRoot } from '../platform/DeviceProviders';
import { Toasts } from './Toasts';

interface ScreenModalProps {
  /** The accessible name. */
  label: string;
  /** Called on Android's Back, on Escape, and when the screen below loses focus. */
  onClose: () => void;
}

/** A transparent, edge-to-edge modal over the current screen. */
export function ScreenModal({
  label,
  onClose,
  children,
}: PropsWithChildren<ScreenModalProps>): ReactNode {
  const navigation = use(NavigationContext);
  // A native modal would otherwise cover the screen that a link or a notification opens.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, above the app's gesture root and toasts. */}
      <GestureRoot>
        {children}
        {Platform.OS === 'android' && <Toasts />}
      </GestureRoot>
    </Modal>
  );
}
