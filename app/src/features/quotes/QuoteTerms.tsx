import type { Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { QuotedCake } from './QuotedCake';
import { useQuote } from './queries';
import { t } from './words';

/** What the baker committed to in an order's quote. */
export function QuoteTerms({ order: { quoteId, design } }: { order: Order }): ReactNode {
  const query = useQuote(quoteId);
  // Erasing the customer clears both the design and the terms.
  if (!quoteId || !design) return null;
  return (
    <Section title={t('terms')}>
      <Card>
        <Loaded query={query}>{(quote) => <QuotedCake quote={quote} />}</Loaded>
      </Card>
    </Section>
  );
}
