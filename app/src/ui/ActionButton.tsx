import { useRef, type ReactNode } from 'react';
import { useOnline } from '../platform/connection';
import { useAction } from '../platform/mutations';
import { Button, IconButton, type ButtonProps, type IconButtonProps } from './Button';
import { confirm, type Confirmation } from './confirm';

interface ActionProps {
  /** Its error is shown as a toast. */
  action: () => Promise<unknown>;
  /** If set, `action` runs only after the user confirms. */
  confirmation?: Confirmation;
}

interface ButtonAction {
  isPending: boolean;
  handlePress: () => Promise<void>;
}

function useButtonAction({ action, confirmation }: ActionProps): ButtonAction {
  // Takes the action as its input, because a list can recycle the button during the confirmation.
  const { mutate, isPending } = useAction((pressedAction: ActionProps['action']) =>
    pressedAction(),
  );
  // `isPending` updates on a timer, so it would let a double tap through.
  const isRunning = useRef(false);

  async function handlePress(): Promise<void> {
    if (isRunning.current) return;
    if (confirmation && !(await confirm(confirmation))) return;
    isRunning.current = true;
    mutate(action, {
      onSettled() {
        isRunning.current = false;
      },
    });
  }

  return { isPending, handlePress };
}

/** A button that is busy while its `action` runs. */
export function ActionButton({
  action,
  confirmation,
  ...buttonProps
}: ActionProps & Omit<ButtonProps, 'onPress' | 'busy'>): ReactNode {
  const { isPending, handlePress } = useButtonAction({ action, confirmation });
  return <Button {...buttonProps} busy={isPending} onPress={handlePress} />;
}

/** An icon button that is disabled offline, and while its `action` runs. */
export function ActionIconButton({
  action,
  confirmation,
  ...buttonProps
}: ActionProps & Omit<IconButtonProps, 'onPress' | 'disabled'>): ReactNode {
  const isOnline = useOnline();
  const { isPending, handlePress } = useButtonAction({ action, confirmation });
  return <IconButton {...buttonProps} disabled={!isOnline || isPending} onPress={handlePress} />;
}
