import {
  calculateCommission,
  calculateQuoteDeadline,
  formatMoment,
  formatRupees,
  parseRupees,
  Refusal,
} from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSite } from '../../platform/useSite';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_FIXED_FONT_SCALE } from '../../ui/theme';
import type { QuoteForm } from './quoteForm';
import { t } from './words';

function formatPayout(priceMinor: number, totalMinor: number, percent: number): string {
  if (!percent) return t('form.payoutInFull');
  const amount = formatRupees(totalMinor - calculateCommission(priceMinor, percent));
  return t('form.payout', { amount, percent });
}

/** A preview only: the server computes the stored total and deadline. */
export function QuoteTotals({ form }: { form: QuoteForm }): ReactNode {
  const site = useSite();
  const [openedAt] = useState(() => new Date());
  const [price, fee, deliveryAt] = useWatch({
    control: form.control,
    name: ['priceMinor', 'deliveryFeeMinor', 'deliveryAt'],
  });
  const priceMinor = parseRupees(price);
  const feeMinor = parseRupees(fee);
  if (priceMinor instanceof Refusal || feeMinor instanceof Refusal) return null;
  const totalMinor = priceMinor + feeMinor;
  return (
    <Stack gap="none" style={styles.totals}>
      <Row wrap justify="space-between">
        <Text variant="strong">{t('total')}</Text>
        <Text variant="title">{formatRupees(totalMinor)}</Text>
      </Row>
      {site && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {formatPayout(priceMinor, totalMinor, site.commissionPercent)}
        </Text>
      )}
      {deliveryAt ? (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('deadline', { time: formatMoment(calculateQuoteDeadline(openedAt, deliveryAt)) })}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ totals: { flexShrink: 1 } });
