import { formatWeight, type Quote } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { DetailRow } from '../../ui/DetailRow';
import { Text } from '../../ui/Text';
import { FoodSafetySummary } from './foodSafety/FoodSafetySummary';
import { t } from './words';

export function QuotedCake({ quote }: { quote: Quote }): ReactNode {
  const { description, foodSafety, weightKg } = quote;
  return (
    <>
      {description ? (
        <Text variant="small" selectable>
          {description}
        </Text>
      ) : null}
      {foodSafety && <FoodSafetySummary foodSafety={foodSafety} />}
      {weightKg !== null && <DetailRow label={t('weight')} value={formatWeight(weightKg)} />}
    </>
  );
}
