import { formatDate, type EarningsEntry } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { AmountRow } from './AmountRow';
import { t } from './words';

export function EntryCard({ entry }: { entry: EarningsEntry }): ReactNode {
  const { kind, amountMinor, orderId, orderNumber, bankReference, createdAt } = entry;
  const navigation = useNavigation();
  return (
    <Card onPress={orderId ? () => navigation.navigate('Order', { orderId }) : undefined}>
      <AmountRow
        label={t(`entry.${kind}`, { order: orderNumber ?? '', reference: bankReference ?? '' })}
        detail={formatDate(createdAt)}
        amountMinor={amountMinor}
        amountColor={amountMinor > 0 ? 'success' : 'text'}
      />
    </Card>
  );
}
