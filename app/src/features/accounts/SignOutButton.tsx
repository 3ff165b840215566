import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { outboxAtom } from '../../platform/outbox';
import { useAction } from '../../platform/queries';
import { signOut } from '../../platform/session';
import { Button, type ButtonProps } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { composerDraftCountAtom } from '../chat/composerDrafts';
import { t } from './words';

async function confirmSignOut(unsentCount: number, everywhere: boolean): Promise<boolean> {
  if (unsentCount) {
    return confirm({
      title: t('signOut.unsent.title'),
      body: t('signOut.unsent.body', { count: unsentCount }),
      confirmLabel: t('signOut.unsent.confirm'),
      danger: true,
    });
  }
  const title = t('signOut.everywhere');
  return !everywhere || confirm({ title, body: t('signOut.everywhere.body'), confirmLabel: title });
}

export function SignOutButton({
  kind,
  everywhere = false,
}: Pick<ButtonProps, 'kind'> & { everywhere?: boolean }): ReactNode {
  const user = useUser();
  const unsentCount = useAtomValue(outboxAtom).length + useAtomValue(composerDraftCountAtom);
  const signOutAction = useAction(() => signOut(user, { everywhere }));

  async function handlePress(): Promise<void> {
    if (await confirmSignOut(unsentCount, everywhere)) signOutAction.mutate();
  }

  return (
    <Button
      kind={kind}
      needsConnection
      label={t(everywhere ? 'signOut.everywhere' : 'signOut')}
      busy={signOutAction.isPending}
      onPress={handlePress}
    />
  );
}
