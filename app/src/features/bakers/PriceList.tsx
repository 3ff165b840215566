import { formatRupees, type Baker } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { formatBaseServings } from './format';
import { t } from './words';

export function PriceList({ basePrices }: Pick<Baker, 'basePrices'>): ReactNode {
  const hasPrices = basePrices.length > 0;
  return (
    <Section title={t('prices.title')}>
      {hasPrices && (
        <Card flush>
          {basePrices.map(({ size, priceMinor }) => (
            <ListRow
              key={size}
              title={t('prices.size', { size })}
              detail={formatBaseServings(size)}
              trailing={<Text variant="heading">{formatRupees(priceMinor)}</Text>}
            />
          ))}
        </Card>
      )}
      <Text variant={hasPrices ? 'small' : 'body'} color="muted">
        {t(hasPrices ? 'prices.note' : 'prices.none')}
      </Text>
    </Section>
  );
}
