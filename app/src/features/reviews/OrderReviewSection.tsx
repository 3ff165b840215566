import type { Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Section } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { useOrderReview } from './queries';
import { ReviewCard } from './ReviewCard';
import { ReviewForm } from './ReviewForm';
import { t } from './words';

function DeliveredOrderReview({
  order,
  role,
}: {
  order: Order;
  role: 'customer' | 'baker';
}): ReactNode {
  const query = useOrderReview(order.id);
  // An erased baker has a null name, and no profile to review.
  const canReview = role === 'customer' && order.baker.name !== null;
  return (
    <Loaded query={query}>
      {({ review }) =>
        review ? (
          <Section title={t(`order.${role}`)}>
            <ReviewCard review={review} canReply={role === 'baker'} isOwn={role === 'customer'} />
          </Section>
        ) : (
          canReview && <ReviewForm key={order.id} orderId={order.id} />
        )
      }
    </Loaded>
  );
}

export function OrderReviewSection({ order }: { order: Order }): ReactNode {
  const { role } = useUser();
  if (order.status !== 'delivered' || role === 'delivery') return null;
  return <DeliveredOrderReview order={order} role={role} />;
}
