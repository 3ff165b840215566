import type { Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Columns, Stack } from '../../ui/layout';
import { OrderPaymentSection } from '../payments/OrderPaymentSection';
import { QuoteTerms } from '../quotes/QuoteTerms';
import { OrderReviewSection } from '../reviews/OrderReviewSection';
import { AssignRiderSection } from '../staff/AssignRiderSection';
import { DeliveryFailureNotice } from '../staff/DeliveryFailureNotice';
import { LatestComplaintCard } from '../support/OrderComplaints';
import { CakeSection } from './CakeSection';
import { CancelOrderButton } from './CancelOrderButton';
import { OpenChangeCard } from './changes/OpenChangeCard';
import { ProposeChangeRow } from './changes/ProposeChangeRow';
import { ContactCard } from './ContactCard';
import { DeliverySection } from './DeliverySection';
import { OrderGallery } from './OrderGallery';
import { OrderNotice } from './OrderNotice';
import { OrderPhotoButton } from './OrderPhotoButton';
import { ProgressCard } from './ProgressCard';

/** The baker's view of an order. */
export function OrderDetails({ order }: { order: Order }): ReactNode {
  // Once the cake is baked, its delivery takes precedence over its specification.
  const isBaked = order.history.some((entry) => entry.status === 'ready');
  const specification = (
    <>
      <CakeSection order={order} />
      <QuoteTerms order={order} />
    </>
  );
  const delivery = (
    <>
      <AssignRiderSection order={order} />
      <DeliverySection order={order} />
    </>
  );
  const currentWork = (
    <>
      <Stack gap="lg">
        <DeliveryFailureNotice order={order} />
        <OrderNotice order={order} />
        <LatestComplaintCard orderId={order.id} />
        <OpenChangeCard order={order} />
        <OrderGallery order={order} />
        <OrderPhotoButton order={order} />
      </Stack>
      <OrderReviewSection order={order} />
      {isBaked ? delivery : specification}
    </>
  );
  const details = (
    <>
      <ContactCard
        party={order.customer}
        phone={order.customerPhone}
        conversationId={order.conversationId}
      />
      {isBaked ? specification : delivery}
      <Stack>
        <ProgressCard order={order} />
        <ProposeChangeRow order={order} />
      </Stack>
      <OrderPaymentSection order={order} />
      <CancelOrderButton order={order} />
    </>
  );
  return <Columns start={currentWork} end={details} />;
}
