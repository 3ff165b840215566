import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toasts } from './Toasts';

export interface ModalWindowProps {
  /** The accessible name in a browser. */
  label: string;
  /** Called on Android's Back and on Escape. It must unmount the modal. */
  onClose: () => void;
  children: ReactNode;
}

const SetOverlayContext = createContext<((overlay: ModalWindowProps | null) => void) | null>(null);

function NativeModal({ onClose, children }: ModalWindowProps): ReactNode {
  const [overlay, setOverlay] = useState<ModalWindowProps | null>(null);
  // The keyboard of an input on the screen below would otherwise take the modal's space.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={overlay?.onClose ?? onClose}
    >
      {/* An Android modal is a separate window, above the app's gesture root and toasts. */}
      <GestureHandlerRootView>
        <View aria-hidden={overlay !== null} collapsable={false} style={styles.content}>
          <SetOverlayContext value={setOverlay}>{children}</SetOverlayContext>
        </View>
        {overlay && <View style={StyleSheet.absoluteFill}>{overlay.children}</View>}
        {Platform.OS === 'android' && <Toasts />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Inside another modal, it renders as that modal's overlay. When two nested native modals unmount
 * together, iOS dismisses only the inner one, and the outer one then blocks every touch.
 */
export function ModalWindow(props: ModalWindowProps): ReactNode {
  const setOverlay = use(SetOverlayContext);

  useEffect(() => {
    setOverlay?.(props);
    return (): void => setOverlay?.(null);
  }, [setOverlay, props]);

  return setOverlay ? null : <NativeModal {...props} />;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
