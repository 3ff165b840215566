import {
  DAY,
  DELETION_GRACE_PERIOD,
  formatDate,
  later,
  MAX_SETTLEMENT_DELAY,
} from '@cake-market/contract';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { useUser } from '../../platform/currentUser';
import { exportFile } from '../../platform/exportFile';
import { setUser } from '../../platform/session';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import type { Confirmation } from '../../ui/confirm';
import { Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TitleWithDetail } from '../../ui/TitleWithDetail';
import { PendingDeletionNotice } from './PendingDeletionNotice';
import { t } from './words';

const deletionTopics = ['erased', 'kept', 'timing'] as const;
const durations = {
  graceDays: DELETION_GRACE_PERIOD / DAY,
  settlementDays: MAX_SETTLEMENT_DELAY / DAY,
};

async function exportMyData(): Promise<void> {
  const { json } = await api.exportMyData();
  await exportFile({
    fileName: 'cake-market-data.json',
    mimeType: 'application/json',
    content: json,
  });
}

function getDeletionConfirmation(): Confirmation {
  const date = formatDate(later(Date.now(), DELETION_GRACE_PERIOD));
  return {
    title: t('confirm.title'),
    body: t('confirm.body', { date }),
    confirmLabel: t('confirm.button', { date }),
    danger: true,
  };
}

export function PrivacyScreen(): ReactNode {
  const { deletionRequestedAt } = useUser();
  return (
    <Screen title={t('title')}>
      <Section title={t('export.title')}>
        <Text color="muted">{t('export.body')}</Text>
        <ActionButton
          needsConnection
          kind="secondary"
          icon={Download}
          label={t('export.button')}
          action={exportMyData}
        />
      </Section>
      <Section title={t('delete.title')}>
        <PendingDeletionNotice />
        <Card>
          {deletionTopics.map((topic) => (
            <TitleWithDetail
              key={topic}
              title={t(`${topic}.title`)}
              titleVariant="strong"
              detail={t(`${topic}.body`, durations)}
            />
          ))}
        </Card>
        {!deletionRequestedAt && (
          <ActionButton
            needsConnection
            kind="danger"
            label={t('delete.button')}
            confirmation={getDeletionConfirmation()}
            action={async () => setUser(await api.requestDeletion())}
          />
        )}
      </Section>
    </Screen>
  );
}
