import { displayName, type Party } from '@cake-market/contract';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { ActionButton } from '../../ui/ActionButton';
import { Notice } from '../../ui/Notice';
import { setBlocked } from './queries';
import { t } from './words';

export function UnblockButton({ user }: { user: Party }): ReactNode {
  return (
    <ActionButton
      small
      needsConnection
      kind="secondary"
      label={t('unblock')}
      action={() => setBlocked({ user, isBlocked: false })}
    />
  );
}

/** Replaces the composer in a chat with a person whom the viewer blocked. */
export function BlockedNotice({ user }: { user: Party }): ReactNode {
  return (
    <Notice icon={Ban} text={t('block.notice', { name: displayName(user.name) })}>
      <UnblockButton user={user} />
    </Notice>
  );
}
