import type { OrderSummary } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { OrderCard } from './OrderCard';
import { useOrders } from './queries';
import { t } from './words';

export function OrdersScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useOrders();
  const firstOpenOrder = query.data?.find((order) => order.isOpen);
  const firstClosedOrder = query.data?.find((order) => !order.isOpen);

  function renderOrder(order: OrderSummary): ReactElement {
    const card = <OrderCard order={order} />;
    if (order === firstOpenOrder) return <Section title={t('list.open')}>{card}</Section>;
    if (order === firstClosedOrder) return <Section title={t('list.past')}>{card}</Section>;
    return card;
  }

  return (
    <Screen fixed wide title={t('orders')}>
      <PagedList
        query={query}
        renderItem={renderOrder}
        empty={
          <EmptyState icon={ShoppingBag} title={t('list.empty.title')} body={t('list.empty.body')}>
            <Button
              label={t('list.empty.action')}
              onPress={() => navigation.navigate('Home', { screen: 'Design' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
