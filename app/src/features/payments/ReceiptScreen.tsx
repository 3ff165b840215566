import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { printHtml } from '../../platform/print';
import { useAction } from '../../platform/queries';
import type { ScreenProps } from '../../platform/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useOrder } from '../orders/queries';
import { AmountTable } from './AmountTable';
import { useOrderPayment } from './queries';
import { createReceipt, renderReceiptHtml, type Receipt } from './receipt';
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
          <Row key={label} align="flex-start">
            <Text variant="small" color="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" grow selectable>
              {value}
            </Text>
          </Row>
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

function PrintButton({ receipt }: { receipt: Receipt }): ReactNode {
  const printAction = useAction(() => printHtml(renderReceiptHtml(receipt)));
  return (
    <Button
      icon={Printer}
      label={t('receipt.print')}
      busy={printAction.isPending}
      onPress={printAction.mutate}
    />
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const orderQuery = useOrder(route.params.orderId);
  const paymentQuery = useOrderPayment(route.params.orderId);
  const receipt =
    orderQuery.data && paymentQuery.data ? createReceipt(orderQuery.data, paymentQuery.data) : null;
  return (
    <Screen title={t('receipt')} footer={receipt && <PrintButton receipt={receipt} />}>
      <Loaded query={orderQuery}>
        {() => <Loaded query={paymentQuery}>{() => <ReceiptView receipt={receipt} />}</Loaded>}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ label: { width: '38%' } });
