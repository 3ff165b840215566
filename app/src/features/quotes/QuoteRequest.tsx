import { formatRupees } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Section, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/theme';
import { DesignDetailsButton } from '../chat/DesignDetailsButton';
import { RequestSummary } from '../chat/RequestSummary';
import { CakeDetails } from '../designs/CakeDetails';
import { CustomerMessages } from './CustomerMessages';
import type { QuoteContext } from './quoteForm';
import { t } from './words';

/** The read-only part of the quote form: what the customer asked for. */
export function QuoteRequest({ conversation, design, basePriceMinor }: QuoteContext): ReactNode {
  const isWide = useIsWide();
  return (
    <>
      <Card>
        <Stack gap="sm">
          <RequestSummary design={design} request={conversation} />
          {basePriceMinor !== undefined && (
            <DetailRow label={t('form.basePrice')} value={formatRupees(basePriceMinor)} />
          )}
        </Stack>
        <CustomerMessages conversation={conversation} />
        {!isWide && <DesignDetailsButton design={design} />}
      </Card>
      {isWide && (
        <Section title={t('form.design')}>
          <Card>
            <CakeDetails design={{ ...design, preview: null }} />
          </Card>
        </Section>
      )}
    </>
  );
}
