import { formatDay, formatWindowHours } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** A delivery window that wraps between its day and its hours, never inside the hours. */
export function WindowHeading({ deliveryAt }: { deliveryAt: string }): ReactNode {
  return (
    <Row wrap gap="none">
      <Text variant="heading">{`${formatDay(deliveryAt)}, `}</Text>
      <Text variant="heading">{formatWindowHours(deliveryAt)}</Text>
    </Row>
  );
}
