import { formatDay, formatWindowHours, type OrderSummary } from '@cake-market/contract';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { CakePicture } from '../../ui/CakePicture';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { OrderStatusTag } from '../orders/OrderStatusTag';
import { UrgencyTag } from '../orders/UrgencyTag';
import { FailureNotice } from './DeliveryFailureNotice';
import { formatHandlingNotes } from './formatHandlingNotes';
import type { Job } from './queries';
import { t } from './words';

export function JobSummary({
  order,
  trailing,
}: {
  order: OrderSummary;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <Row gap="md">
      <CakePicture design={order.design} size={84} />
      <Stack gap="xs" grow>
        <Text variant="title">{formatWindowHours(order.deliveryAt)}</Text>
        <Row wrap>
          <Text variant="strong">{formatDay(order.deliveryAt)}</Text>
          <Text variant="small" color="muted">
            {t('job.number', { number: order.number })}
          </Text>
        </Row>
        <Row wrap gap="xs">
          <OrderStatusTag order={order} />
          <UrgencyTag order={order} />
        </Row>
      </Stack>
      {trailing}
    </Row>
  );
}

export function JobNotices({ job }: { job: Job }): ReactNode {
  const handlingText = job.handling && formatHandlingNotes(job.handling);
  return (
    <>
      <FailureNotice rider={job.rider} failure={job.failure} />
      {handlingText ? (
        <Notice tone="warning" icon={Package} title={t('handling.title')} text={handlingText} />
      ) : null}
    </>
  );
}
