import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { outboxAtom } from '../../platform/outbox';
import { signOut } from '../../platform/session';
import { ActionButton } from '../../ui/ActionButton';
import type { ButtonProps } from '../../ui/Button';
import type { Confirmation } from '../../ui/confirm';
import { composerDraftCountAtom } from '../chat/composerDrafts';
import { t } from './words';

function getConfirmation(unsentCount: number, everywhere: boolean): Confirmation | undefined {
  if (unsentCount) {
    return {
      title: t('signOut.unsent.title'),
      body: t('signOut.unsent.body', { count: unsentCount }),
      confirmLabel: t('signOut.unsent.confirm'),
      danger: true,
    };
  }
  if (!everywhere) return undefined;
  const title = t('signOut.everywhere');
  return { title, body: t('signOut.everywhere.body'), confirmLabel: title };
}

export function SignOutButton({
  kind,
  everywhere = false,
}: Pick<ButtonProps, 'kind'> & { everywhere?: boolean }): ReactNode {
  const user = useUser();
  const unsentCount = useAtomValue(outboxAtom).length + useAtomValue(composerDraftCountAtom);
  return (
    <ActionButton
      kind={kind}
      needsConnection
      label={t(everywhere ? 'signOut.everywhere' : 'signOut')}
      confirmation={getConfirmation(unsentCount, everywhere)}
      action={() => signOut(user, { everywhere })}
    />
  );
}
