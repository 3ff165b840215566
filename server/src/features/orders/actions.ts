import {
  isChangeable,
  isPaidStatus,
  orderActions,
  type OrderAction,
  type Role,
} from '@cake-market/contract';
import { isInRiderGracePeriod, type VisibilityInput } from './visibility';

interface ActionInput extends VisibilityInput {
  refunded: boolean;
  isReviewable: boolean;
  customerId: string;
  bakerId: string;
  /** Null once the baker is erased. */
  bakerName: string | null;
  /** For an order with an address, null once the customer is erased. */
  localityName: string | null;
  changeResponderId: string | null;
}

/** Returns the operations, other than transitions, that `role` may perform on `order`. */
export function getAllowedActions(order: ActionInput, role: Role, now: Date): OrderAction[] {
  const { status } = order;
  const isOpen = !order.closedAt;
  const canProposeChange = isChangeable({ status, isOpen }) && !order.changeResponderId;
  const rules: Record<Role, Partial<Record<OrderAction, boolean>>> = {
    customer: {
      pay: isOpen && status === 'pending_payment',
      review: order.isReviewable && order.bakerName !== null,
      request_quote: status === 'cancelled' && order.bakerName !== null,
      propose_change: canProposeChange,
      answer_change: order.changeResponderId === order.customerId,
    },
    baker: {
      assign: isOpen && isPaidStatus(status) && !order.isCollection,
      refund: isPaidStatus(status) && !order.refunded,
      // Includes `picked_up`, because the rider may leave while the upload is in progress.
      add_photo: isOpen && (status === 'ready' || status === 'picked_up'),
      propose_change: canProposeChange,
      answer_change: order.changeResponderId === order.bakerId,
    },
    delivery: {
      // An erasure that waited for the order runs within the grace period.
      add_photo:
        isInRiderGracePeriod(order, now) && order.localityName !== null && order.bakerName !== null,
    },
  };
  return orderActions.filter((action) => rules[role][action]);
}
