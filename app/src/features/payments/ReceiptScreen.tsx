import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { PrintButton } from '../../ui/PrintButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useOrder } from '../orders/queries';
import { useQuote } from '../quotes/queries';
import { AmountTable } from './AmountTable';
import { useOrderPayment } from './queries';
import { createReceipt, createReceiptDocument, type Receipt } from './receipt';
import { t } from './words';

function ReceiptView({ receipt }: { receipt: Receipt | null }): ReactNode {
  if (!receipt) {
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('receipt.unpaid.title')}
        body={t('receipt.unpaid.body')}
      />
    );
  }
  return (
    <Stack>
      <Card>
        {receipt.details.map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value} labelWidth="38%" />
        ))}
      </Card>
      <Card>
        <AmountTable lines={receipt.lines} />
      </Card>
      <Text variant="small" color="muted" center>
        {t('receipt.taxNote')}
      </Text>
    </Stack>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const orderQuery = useOrder(route.params.orderId);
  const paymentQuery = useOrderPayment(route.params.orderId);
  const quoteQuery = useQuote(orderQuery.data?.quoteId ?? null);
  const pendingQuery = [orderQuery, paymentQuery, quoteQuery].find(
    ({ data }) => data === undefined,
  );
  const receipt =
    orderQuery.data && paymentQuery.data && quoteQuery.data
      ? createReceipt(orderQuery.data, paymentQuery.data, quoteQuery.data)
      : null;
  return (
    <Screen
      title={t('receipt')}
      footer={
        receipt && (
          <PrintButton
            label={t('receipt.print')}
            createDocument={() => createReceiptDocument(receipt)}
          />
        )
      }
    >
      <Loaded<unknown> query={pendingQuery ?? orderQuery}>
        {() => <ReceiptView receipt={receipt} />}
      </Loaded>
    </Screen>
  );
}
