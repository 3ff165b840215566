import type { Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { CakeDetails } from '../designs/CakeDetails';
import { useQuote } from '../quotes/queries';
import { formatOrderTitle } from './formatOrderTitle';
import { t } from './words';

/** The baker's description and weight, which may differ from the design and its estimate. */
function QuoteTerms({ quoteId }: Pick<Order, 'quoteId'>): ReactNode {
  const { data: quote } = useQuote(quoteId);
  const weight = quote?.weightKg ? t('quote.weight', { weight: quote.weightKg }) : '';
  const text = [quote?.description, weight].filter(Boolean).join('\n');
  return text ? <Notice title={t('quote.title')} text={text} /> : null;
}

export function CakeSection({ order }: { order: Order }): ReactNode {
  if (!order.design) return null;
  return (
    <Section title={formatOrderTitle(order)}>
      <Card>
        <CakeDetails design={order.design} />
        <QuoteTerms quoteId={order.quoteId} />
      </Card>
    </Section>
  );
}
