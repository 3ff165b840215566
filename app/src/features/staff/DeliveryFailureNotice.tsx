import { displayName, formatMoment, type Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { useDeliveryDetails, type Job } from './queries';
import { t } from './words';

export function FailureNotice({ rider, failure }: Pick<Job, 'rider' | 'failure'>): ReactNode {
  if (!rider || !failure) return null;
  return (
    <Notice
      tone="danger"
      title={t('failure.reported', { name: displayName(rider.name) })}
      text={t('failure.summary', {
        reason: t(`failure.${failure.reason}`),
        time: formatMoment(failure.reportedAt),
      })}
    />
  );
}

function FetchedFailureNotice({ order }: { order: Order }): ReactNode {
  const { data } = useDeliveryDetails(order.id);
  return data && <FailureNotice rider={order.rider} failure={data.failure} />;
}

/** Shows the baker or the customer the rider's "Can't deliver" report, if there is one. */
export function DeliveryFailureNotice({ order }: { order: Order }): ReactNode {
  return order.isOpen && order.rider && <FetchedFailureNotice order={order} />;
}
