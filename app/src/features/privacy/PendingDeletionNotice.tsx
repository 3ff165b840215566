import { DELETION_GRACE_PERIOD, formatDate, later } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { useUser } from '../../platform/currentUser';
import { setUser } from '../../platform/session';
import { ActionButton } from '../../ui/ActionButton';
import { Notice } from '../../ui/Notice';
import { t } from './words';

export function PendingDeletionNotice(): ReactNode {
  const { deletionRequestedAt } = useUser();
  if (!deletionRequestedAt) return null;
  const date = formatDate(later(deletionRequestedAt, DELETION_GRACE_PERIOD));
  return (
    <Notice tone="warning" title={t('pending.title')} text={t('pending.body', { date })}>
      <ActionButton
        small
        needsConnection
        label={t('pending.undo')}
        action={async () => setUser(await api.undoDeletion())}
      />
    </Notice>
  );
}
