import type { Order } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { t } from './words';

export function ProposeChangeRow({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation();
  if (!order.actions.includes('propose_change')) return null;
  return (
    <Card flush>
      <ListRow
        icon={Pencil}
        title={t('propose')}
        detail={t(order.isCollection ? 'propose.collection' : 'propose.delivery')}
        onPress={() => navigation.navigate('OrderChange', { orderId: order.id })}
      />
    </Card>
  );
}
