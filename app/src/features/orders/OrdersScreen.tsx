import { displayName, formatRupees, formatWindow, type OrderSummary } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { CakePicture } from '../../ui/CakePicture';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Section, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { OpenChangeTag } from './changes/OpenChangeTag';
import { formatOrderTitle } from './formatOrderTitle';
import { OrderStatusTag } from './OrderStatusTag';
import { useOrders } from './queries';
import { t } from './words';

function OrderCard({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Row gap="md">
        <CakePicture design={order.design} size={96} />
        <Stack gap="xs" grow>
          <Row wrap justify="space-between">
            <OrderStatusTag order={order} />
            {order.totalMinor !== null && (
              <Text variant="label">{formatRupees(order.totalMinor)}</Text>
            )}
          </Row>
          <Text variant="heading" numberOfLines={2}>
            {formatOrderTitle(order)}
          </Text>
          <Stack gap="none">
            <Text variant="label">{formatWindow(order.deliveryAt)}</Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {t('card.reference', { number: order.number, name: displayName(order.baker.name) })}
            </Text>
          </Stack>
          <OpenChangeTag order={order} />
          {order.actions.includes('review') && (
            <Tag icon={Star} tone="accent" label={t('card.review')} />
          )}
        </Stack>
      </Row>
    </Card>
  );
}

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
    <Screen title={t('orders')} fixed>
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
