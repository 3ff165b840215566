import { formatRupees, sizes, type Baker } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { Row, Section } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, useIsLargeText, useIsWide } from '../../ui/theme';
import { formatBaseServings } from './format';
import { t } from './words';

export function PriceList({ basePrices }: Pick<Baker, 'basePrices'>): ReactNode {
  const isWide = useIsWide();
  const narrowColumnCount = useIsLargeText() ? 1 : 2;
  const hasPrices = basePrices.length > 0;
  return (
    <Section title={t('prices.title')}>
      {hasPrices && (
        <Grid columnCount={isWide ? sizes.length : narrowColumnCount}>
          {basePrices.map(({ size, priceMinor }) => (
            <Card key={size} flush style={styles.price}>
              <Row wrap justify="space-between">
                <Text variant="label">{t('prices.size', { size })}</Text>
                <Text variant="heading">{formatRupees(priceMinor)}</Text>
              </Row>
              <Text variant="caption" color="muted">
                {formatBaseServings(size)}
              </Text>
            </Card>
          ))}
        </Grid>
      )}
      <Text variant={hasPrices ? 'small' : 'body'} color="muted">
        {t(hasPrices ? 'prices.note' : 'prices.none')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, padding: space.md, borderRadius: radius.md },
});
