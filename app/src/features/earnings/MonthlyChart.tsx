import { formatMonth, formatRupees, type Earnings } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Row, Section } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, themedStyles } from '../../ui/theme';
import { t } from './words';

/** The bars are horizontal, so that full amounts fit on a narrow phone with large text. */
export function MonthlyChart({ months }: Pick<Earnings, 'months'>): ReactNode {
  const styles = useStyles();
  const maxAmountMinor = Math.max(...months.map(({ amountMinor }) => amountMinor));
  if (maxAmountMinor <= 0) return null;
  return (
    <Section title={t('chart.title')}>
      <Card>
        {months.map(({ month, amountMinor }) => (
          <Row key={month} accessible>
            <Text variant="label" color="muted" style={styles.month}>
              {formatMonth(`${month}-01`)}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { flex: Math.max(amountMinor, 0) / maxAmountMinor }]} />
            </View>
            <Text variant="label" style={styles.amount}>
              {formatRupees(amountMinor)}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  month: { minWidth: 40 },
  track: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  bar: { height: 12, borderRadius: radius.round, backgroundColor: colors.accent },
  amount: { minWidth: 84, textAlign: 'right' },
}));
