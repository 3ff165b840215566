import { formatMonth, formatRupees, type Earnings } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Row, Section } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, themedStyles, useIsLargeText } from '../../ui/theme';
import { t } from './words';

function Bar({ fraction, isFullWidth }: { fraction: number; isFullWidth?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isFullWidth ? styles.fullWidth : styles.remainingWidth]}>
      <View style={[styles.bar, { flex: Math.max(fraction, 0) }]} />
    </View>
  );
}

/** The bars are horizontal, so that full amounts fit on a phone. Large text moves them below. */
export function MonthlyChart({ months }: Pick<Earnings, 'months'>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const maxAmountMinor = Math.max(...months.map(({ amountMinor }) => amountMinor));
  if (maxAmountMinor <= 0) return null;
  return (
    <Section title={t('chart.title')}>
      <Card>
        {months.map(({ month, amountMinor }) => (
          <Row key={month} accessible wrap={isLargeText} justify="space-between">
            <Text variant="label" color="muted" style={styles.month}>
              {formatMonth(`${month}-01`)}
            </Text>
            {!isLargeText && <Bar fraction={amountMinor / maxAmountMinor} />}
            <Text variant="label" style={styles.amount}>
              {formatRupees(amountMinor)}
            </Text>
            {isLargeText && <Bar isFullWidth fraction={amountMinor / maxAmountMinor} />}
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  month: { minWidth: 40 },
  fullWidth: { width: '100%' },
  // With `flexGrow` alone, Yoga would measure the longest bar as wide as the whole row.
  remainingWidth: { flex: 1 },
  track: {
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  bar: { height: 12, borderRadius: radius.round, backgroundColor: colors.accent },
  amount: { minWidth: 92, textAlign: 'right' },
}));
