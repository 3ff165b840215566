import { formatDate, formatRupees, type EarningsEntry } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { t } from './words';

export function EntryCard({ entry }: { entry: EarningsEntry }): ReactNode {
  const { kind, amountMinor, orderId, orderNumber, bankReference, createdAt } = entry;
  const navigation = useNavigation();
  return (
    <Card onPress={orderId ? () => navigation.navigate('Order', { orderId }) : undefined}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong">
            {t(`entry.${kind}`, { order: orderNumber ?? '', reference: bankReference ?? '' })}
          </Text>
          <Text variant="small" color="muted">
            {formatDate(createdAt)}
          </Text>
        </Stack>
        <Text variant="strong" color={amountMinor > 0 ? 'success' : 'text'}>
          {formatRupees(amountMinor)}
        </Text>
      </Row>
    </Card>
  );
}
