import { displayName, formatTime, type Order } from '@cake-market/contract';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Columns, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useStartDesign } from '../designs/useStartDesign';
import { OrderPaymentSection } from '../payments/OrderPaymentSection';
import { QuoteTerms } from '../quotes/QuoteTerms';
import { OrderReviewSection } from '../reviews/OrderReviewSection';
import { DeliveryFailureNotice } from '../staff/DeliveryFailureNotice';
import { LatestComplaintCard, ReportProblemButton } from '../support/OrderComplaints';
import { CakeSection } from './CakeSection';
import { CancelOrderButton } from './CancelOrderButton';
import { OpenChangeCard } from './changes/OpenChangeCard';
import { ProposeChangeRow } from './changes/ProposeChangeRow';
import { ContactCard } from './ContactCard';
import { DeliverySection } from './DeliverySection';
import { getDisplayStatus } from './displayStatus';
import { OrderGallery } from './OrderGallery';
import { OrderNotice } from './OrderNotice';
import { ProgressCard } from './ProgressCard';
import { t } from './words';

function Headline({ order }: { order: Order }): ReactNode {
  const status = getDisplayStatus(order);
  const isReadyToCollect = status === 'ready' && order.isCollection;
  return (
    <Stack gap="xs" aria-live="polite">
      <Text variant="title" role="heading" aria-level={2} center>
        {t(`headline.${status}`)}
      </Text>
      <Text color="muted" center>
        {t(isReadyToCollect ? 'next.readyToCollect' : `next.${status}`, {
          baker: displayName(order.baker.name),
          deadline: order.paymentDeadline ? formatTime(order.paymentDeadline) : '',
        })}
      </Text>
    </Stack>
  );
}

function OrderAgainButton({ order: { design, isOpen } }: { order: Order }): ReactNode {
  const startDesign = useStartDesign();
  if (isOpen || !design) return null;
  return (
    <Button
      kind="secondary"
      icon={RotateCcw}
      label={t('orderAgain')}
      onPress={() => startDesign({ cake: design.cake, referencePhotos: design.referencePhotos })}
    />
  );
}

/** The customer's view of an order. */
export function OrderTracking({ order }: { order: Order }): ReactNode {
  const progress = (
    <>
      <Stack gap="lg">
        <OrderGallery order={order} />
        <Headline order={order} />
        <DeliveryFailureNotice order={order} />
        <OrderNotice order={order} />
        <OpenChangeCard order={order} />
        <LatestComplaintCard orderId={order.id} />
      </Stack>
      <OrderReviewSection order={order} />
      <Stack>
        <ProgressCard order={order} />
        <ContactCard
          party={order.baker}
          phone={order.bakerPhone}
          conversationId={order.conversationId}
        />
        <ProposeChangeRow order={order} />
      </Stack>
    </>
  );
  const details = (
    <>
      <DeliverySection order={order} />
      <OrderPaymentSection order={order} />
      <CakeSection order={order} />
      <QuoteTerms order={order} />
      <CancelOrderButton order={order} />
      <OrderAgainButton order={order} />
      <ReportProblemButton order={order} />
    </>
  );
  return <Columns start={progress} end={details} />;
}
