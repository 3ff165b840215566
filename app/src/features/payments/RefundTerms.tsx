import { OVERDUE_REFUND_DAYS } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Section, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { t } from './words';

const detailKeys = ['terms.afterBaking', 'terms.undelivered', 'terms.timing'] as const;

export function RefundTerms(): ReactNode {
  return (
    <Section title={t('terms.title')}>
      <Stack gap="sm">
        <Text variant="label">{t('terms.beforeBaking')}</Text>
        {detailKeys.map((key) => (
          <Text key={key} variant="small" color="muted">
            {t(key, { days: OVERDUE_REFUND_DAYS })}
          </Text>
        ))}
      </Stack>
    </Section>
  );
}
