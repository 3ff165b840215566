import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';

/** A transparent, edge-to-edge modal. It also calls `onClose` when its screen loses focus. */
export function ScreenModal(props: ModalWindowProps): ReactNode {
  const { onClose } = props;
  const navigation = use(NavigationContext);
  // The modal would otherwise cover the screen that a link or a notification opens.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return <ModalWindow {...props} />;
}
