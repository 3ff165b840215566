import { DAY, EARNINGS_HOLD_DURATION, formatRupees, type Earnings } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { AmountRow } from './AmountRow';
import { t } from './words';

export function BalanceCard({ earnings }: { earnings: Earnings }): ReactNode {
  const { payableMinor, pendingMinor, reservedMinor, paidMinor } = earnings;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="label" color="muted">
          {t('payable')}
        </Text>
        <Text variant="display">{formatRupees(payableMinor)}</Text>
      </Stack>
      {payableMinor < 0 && <Notice tone="warning" text={t('payable.negative')} />}
      <AmountRow
        label={t('pending')}
        detail={t('pending.detail', { days: EARNINGS_HOLD_DURATION / DAY })}
        amountMinor={pendingMinor}
      />
      {reservedMinor > 0 && <AmountRow label={t('reserved')} amountMinor={reservedMinor} />}
      <AmountRow label={t('paid')} amountMinor={paidMinor} />
    </Card>
  );
}
