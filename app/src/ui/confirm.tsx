import { atom, useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { store } from '../platform/currentUser';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { t } from './words';

export interface Confirmation {
  title: string;
  body: string;
  /** Names the action: "Delete design", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const pendingConfirmationAtom = atom<PendingConfirmation | null>(null);

/** Closes the open confirmation, if any, and resolves it to false. */
export function cancelConfirmation(): void {
  store.get(pendingConfirmationAtom)?.resolve(false);
  store.set(pendingConfirmationAtom, null);
}

/** Resolves to true if the user confirms. */
export function confirm(confirmation: Confirmation): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => store.set(pendingConfirmationAtom, { ...confirmation, resolve }));
}

export function ConfirmHost(): ReactNode {
  const [confirmation, setConfirmation] = useAtom(pendingConfirmationAtom);
  if (!confirmation) return null;

  const closeSheet = (isConfirmed: boolean): void => {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  };

  return (
    <Sheet
      title={confirmation.title}
      onClose={() => closeSheet(false)}
      footer={
        <>
          <Button
            kind={confirmation.danger ? 'danger' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => closeSheet(true)}
          />
          <Button
            kind="quiet"
            label={confirmation.cancelLabel ?? t('notNow')}
            onPress={() => closeSheet(false)}
          />
        </>
      }
    >
      <Text color="muted">{confirmation.body}</Text>
    </Sheet>
  );
}
