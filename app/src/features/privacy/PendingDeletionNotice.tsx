import { DELETION_GRACE_PERIOD, formatDate, later } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { useUser } from '../../platform/currentUser';
import { useAction } from '../../platform/queries';
import { setUser } from '../../platform/session';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { t } from './words';

export function PendingDeletionNotice(): ReactNode {
  const { deletionRequestedAt } = useUser();
  const undoAction = useAction(async () => setUser(await api.undoDeletion()));
  if (!deletionRequestedAt) return null;
  const date = formatDate(later(deletionRequestedAt, DELETION_GRACE_PERIOD));
  return (
    <Notice tone="warning" title={t('pending.title')} text={t('pending.body', { date })}>
      <Button
        small
        needsConnection
        label={t('pending.undo')}
        busy={undoAction.isPending}
        onPress={undoAction.mutate}
      />
    </Notice>
  );
}
