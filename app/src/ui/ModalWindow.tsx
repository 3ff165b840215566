import { atom, useAtom } from 'jotai';
import { useEffect, useId, type ReactNode } from 'react';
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

/** The props of each mounted `ModalWindow` by id, oldest first. */
const openModalsAtom = atom(new Map<string, ModalWindowProps>());

function NativeModal({ layers }: { layers: Map<string, ModalWindowProps> }): ReactNode {
  const topLayer = [...layers.values()].at(-1);
  // The keyboard of an input in a lower layer would otherwise take the top layer's space.
  useEffect(() => Keyboard.dismiss(), [layers.size]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={topLayer?.onClose}
    >
      {/* An Android modal is a separate window, above the app's gesture root and toasts. */}
      <GestureHandlerRootView>
        {[...layers].map(([id, layer]) => (
          <View
            key={id}
            aria-hidden={layer !== topLayer}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </View>
        ))}
        {Platform.OS === 'android' && <Toasts />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * The oldest instance renders all of them as layers of one native modal. iOS does not present a
 * second sibling modal, and of two nested ones that unmount together it dismisses only the inner.
 */
export function ModalWindow(props: ModalWindowProps): ReactNode {
  const id = useId();
  const [openModals, setOpenModals] = useAtom(openModalsAtom);

  useEffect(() => {
    setOpenModals((modals) => new Map(modals).set(id, props));
  }, [id, props, setOpenModals]);

  useEffect(() => {
    return (): void =>
      setOpenModals((modals) => new Map([...modals].filter(([key]) => key !== id)));
  }, [id, setOpenModals]);

  const [oldestId] = openModals.keys();
  if (oldestId !== id) return null;
  // The atom is one render behind `props`, which would move the cursor of a controlled input.
  return <NativeModal layers={new Map(openModals).set(id, props)} />;
}
