import type { Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { OrderReviewSection } from '../reviews/OrderReviewSection';
import { CakeSection } from './CakeSection';
import { CancelOrderButton } from './CancelOrderButton';
import { ContactCard } from './ContactCard';
import { DeliverySection } from './DeliverySection';
import { OrderGallery } from './OrderGallery';
import { OrderNotice } from './OrderNotice';
import { OrderPhotoButton } from './OrderPhotoButton';
import { ProgressCard } from './ProgressCard';

/** The baker's view of an order. */
export function OrderDetails({ order }: { order: Order }): ReactNode {
  return (
    <>
      <Stack gap="lg">
        <OrderNotice order={order} />
        <OrderGallery order={order} />
        <OrderPhotoButton order={order} />
      </Stack>
      <OrderReviewSection order={order} />
      <CakeSection order={order} />
      <DeliverySection order={order} />
      <Stack>
        <ContactCard
          party={order.customer}
          phone={order.customerPhone}
          conversationId={order.conversationId}
        />
        <ProgressCard order={order} />
      </Stack>
      <CancelOrderButton order={order} />
    </>
  );
}
