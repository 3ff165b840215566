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
      <Row wrap justify="space-between">
        <Stack gap="none">
          <Text variant="caption" color="muted">
            {t(order.isCollection ? 'window.collection' : 'window.delivery')}
          </Text>
          <Text variant="heading">{formatWindow(order.deliveryAt)}</Text>
        </Stack>
        <OrderStatusTag order={order} />
      </Row>
      <OrderTimeline order={order} />
    </Card>
  );
}
