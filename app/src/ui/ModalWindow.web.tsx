import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalWindowProps } from './ModalWindow';

/** A `CloseWatcher` receives Escape, and also Android's Back, which would leave the page. */
const hasCloseWatcher = 'CloseWatcher' in window;

export function ModalWindow({ label, onClose, children }: ModalWindowProps): ReactNode {
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!hasCloseWatcher) return undefined;
    const watcher = new CloseWatcher();
    watcher.addEventListener('close', () => handleClose());
    return (): void => watcher.destroy();
  }, []);

  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={label}
      onRequestClose={hasCloseWatcher ? undefined : onClose}
    >
      {children}
    </Modal>
  );
}
