import type { Order } from '@cake-market/contract';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useOrder } from '../orders/queries';
import { ComplaintActions } from './ComplaintActions';
import { ComplaintThread } from './ComplaintThread';
import { ReportProblemButton } from './OrderComplaints';
import { useComplaints } from './queries';
import { t } from './words';

function ComplaintThreads({ order }: { order: Order }): ReactNode {
  return (
    <Loaded query={useComplaints(order.id)}>
      {({ items }) => (
        <>
          {items.length === 0 && (
            <EmptyState
              icon={LifeBuoy}
              title={t('complaint.empty.title')}
              body={t('complaint.empty.body')}
            />
          )}
          {items.map((complaint) => (
            <ComplaintThread key={complaint.id} complaint={complaint} order={order} />
          ))}
          <ReportProblemButton order={order} />
        </>
      )}
    </Loaded>
  );
}

export function ComplaintsScreen({ route }: ScreenProps<'Complaints'>): ReactNode {
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const openComplaint = useComplaints(orderId).data?.items.find(({ status }) => status === 'open');
  return (
    <Screen
      title={t('complaint.title')}
      subtitle={orderQuery.data && t('complaint.order', { number: orderQuery.data.number })}
      footer={
        openComplaint && <ComplaintActions complaintId={openComplaint.id} orderId={orderId} />
      }
    >
      <Loaded query={orderQuery}>{(order) => <ComplaintThreads order={order} />}</Loaded>
    </Screen>
  );
}
