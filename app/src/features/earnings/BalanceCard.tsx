import { DAY, EARNINGS_HOLD_DURATION, formatRupees, type Earnings } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { t } from './words';

interface BalanceRowProps {
  label: string;
  detail?: string;
  amountMinor: number;
}

function BalanceRow({ label, detail, amountMinor }: BalanceRowProps): ReactNode {
  return (
    <Row align="flex-start">
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
      <Text variant="strong">{formatRupees(amountMinor)}</Text>
    </Row>
  );
}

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
      <BalanceRow
        label={t('pending')}
        detail={t('pending.detail', { days: EARNINGS_HOLD_DURATION / DAY })}
        amountMinor={pendingMinor}
      />
      {reservedMinor > 0 && <BalanceRow label={t('reserved')} amountMinor={reservedMinor} />}
      <BalanceRow label={t('paid')} amountMinor={paidMinor} />
    </Card>
  );
}
