import { displayName, formatRupees, formatWindow, type OrderSummary } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CakePicture } from '../../ui/CakePicture';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { PictureRow } from '../../ui/PictureRow';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, useIsWide } from '../../ui/theme';
import { OpenChangeTag } from './changes/OpenChangeTag';
import { formatOrderTitle } from './formatOrderTitle';
import { OrderProgress } from './OrderProgress';
import { OrderStatusTag } from './OrderStatusTag';
import { t } from './words';

function OrderOverview({ order }: { order: OrderSummary }): ReactNode {
  return (
    <PictureRow picture={<CakePicture design={order.design} size={96} />}>
      <Stack gap="xs">
        <Row wrap gap="xs">
          <OrderStatusTag order={order} />
          <OpenChangeTag order={order} />
          {order.actions.includes('review') && (
            <Tag icon={Star} tone="accent" label={t('card.review')} />
          )}
        </Row>
        <Text variant="heading" numberOfLines={2}>
          {formatOrderTitle(order)}
        </Text>
        <Text variant="label">{formatWindow(order.deliveryAt)}</Text>
      </Stack>
    </PictureRow>
  );
}

/** A row of the customer's Orders tab. */
export function OrderCard({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWide();
  return (
    <Card
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      style={isWide && styles.wideCard}
    >
      <Stack grow={isWide}>
        <OrderOverview order={order} />
      </Stack>
      <Stack grow={isWide}>
        <Row wrap justify="space-between">
          <Text variant="small" color="muted" numberOfLines={1}>
            {t('card.reference', { number: order.number, name: displayName(order.baker.name) })}
          </Text>
          {order.totalMinor !== null && (
            <Text variant="strong">{formatRupees(order.totalMinor)}</Text>
          )}
        </Row>
        {order.isOpen && <OrderProgress order={order} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: space.xl, paddingRight: space.xl },
});
