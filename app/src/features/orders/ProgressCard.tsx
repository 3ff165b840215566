import { formatWindow, type Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { OrderStatusTag } from './OrderStatusTag';
import { OrderTimeline } from './OrderTimeline';
import { t } from './words';

export function ProgressCard({ order }: { order: Order }): ReactNode {
  return (
    <Card>
      <Stack gap="none">
        <Row wrap justify="space-between">
          <Text variant="caption" color="muted">
            {t(order.isCollection ? 'window.collection' : 'window.delivery')}
          </Text>
          <OrderStatusTag order={order} />
        </Row>
        <Text variant="heading">{formatWindow(order.deliveryAt)}</Text>
      </Stack>
      <OrderTimeline order={order} />
    </Card>
  );
}
