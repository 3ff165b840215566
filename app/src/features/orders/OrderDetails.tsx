import type { Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Columns, Stack } from '../../ui/layout';
import { radius, space, themedStyles, useIsWide } from '../../ui/theme';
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
  const styles = useStyles();
  const isBaked = order.history.some((entry) => entry.status === 'ready');
  // In a single column, a baked cake's delivery comes before its specification.
  const isDeliveryFirst = !useIsWide() && isBaked;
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
        <View style={styles.gallery}>
          <OrderGallery order={order} />
        </View>
        <OrderPhotoButton order={order} />
      </Stack>
      <OrderReviewSection order={order} />
      {isDeliveryFirst ? delivery : specification}
    </>
  );
  const details = (
    <>
      <ContactCard
        party={order.customer}
        phone={order.customerPhone}
        conversationId={order.conversationId}
      />
      {isDeliveryFirst ? specification : delivery}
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

const useStyles = themedStyles((colors) => ({
  gallery: { padding: space.sm, borderRadius: radius.lg, backgroundColor: colors.sunken },
}));
