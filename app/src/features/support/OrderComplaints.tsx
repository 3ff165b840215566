import { supportLimits, type Order } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ComplaintStatusTag } from './ComplaintThread';
import { useComplaints } from './queries';
import { t } from './words';

/** Links to the order's complaints, if it has any. */
export function LatestComplaintCard({ orderId }: { orderId: string }): ReactNode {
  const navigation = useNavigation();
  const complaint = useComplaints(orderId).data?.items[0];
  if (!complaint) return null;
  return (
    <Card flush>
      <ListRow
        icon={LifeBuoy}
        title={t('complaint.number', { number: complaint.number })}
        detail={t(`category.${complaint.category}`)}
        trailing={
          <Row>
            <ComplaintStatusTag status={complaint.status} />
          </Row>
        }
        onPress={() => navigation.navigate('Complaints', { orderId })}
      />
    </Card>
  );
}

/** Renders nothing unless the viewer can open a complaint about `order`. */
export function ReportProblemButton({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation();
  const isCustomer = useUser().role === 'customer';
  const complaints = useComplaints(order.id).data?.items ?? [];
  const wasPaid = order.history.some(({ status }) => status === 'confirmed');
  const canAddComplaint =
    complaints.length < supportLimits.complaintsPerOrder &&
    complaints.every(({ status }) => status !== 'open');
  if (!isCustomer || !wasPaid || !canAddComplaint) return null;
  return (
    <Button
      kind="quiet"
      icon={LifeBuoy}
      label={t(complaints.length ? 'complaint.another' : 'complaint.new')}
      onPress={() => navigation.navigate('NewComplaint', { orderId: order.id })}
    />
  );
}
