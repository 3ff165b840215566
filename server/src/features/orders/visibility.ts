import {
  isPaidStatus,
  later,
  RIDER_GRACE_PERIOD,
  type OrderStatus,
  type Role,
} from '@cake-market/contract';
import type { Viewer } from '../../platform/http/viewer';

export type OrderViewer = Pick<Viewer, 'id' | 'role'>;

/** A user can read an order only when the column for their role holds their id. */
export const participantColumns = {
  customer: 'customerId',
  baker: 'bakerId',
  delivery: 'riderId',
} as const satisfies Record<Role, string>;

/** Returns the baker's id if `partyId` is the customer's, and otherwise the customer's. */
export function getOtherPartyId(
  order: { customerId: string; bakerId: string },
  partyId: string,
): string {
  return partyId === order.customerId ? order.bakerId : order.customerId;
}

export interface VisibilityInput {
  status: OrderStatus;
  isCollection: boolean;
  closedAt: Date | null;
  /** Null unless the rider made the transition to `delivered`. */
  riderDeliveredAt: Date | null;
}

/** The groups of an order's fields that a participant may read. */
export interface Visibility {
  /** Amounts, the quote, the chat, the cancellation reason, and the design's notes and photos. */
  terms: boolean;
  commission: boolean;
  /** Includes the pin, the recipient and the delivery photo. */
  deliveryAddress: boolean;
  customerPhone: boolean;
  bakerPhone: boolean;
  /** The baker's street address and pickup pin. */
  pickupAddress: boolean;
}

export function isInRiderGracePeriod({ riderDeliveredAt }: VisibilityInput, now: Date): boolean {
  return riderDeliveredAt !== null && now < later(riderDeliveredAt, RIDER_GRACE_PERIOD);
}

export function getVisibility(order: VisibilityInput, role: Role, now: Date): Visibility {
  const isPaid = isPaidStatus(order.status);
  const hasBakingStarted = isPaid && order.status !== 'confirmed';
  const isJobActive = !order.closedAt || isInRiderGracePeriod(order, now);
  switch (role) {
    case 'customer':
      return {
        terms: true,
        commission: false,
        deliveryAddress: true,
        customerPhone: true,
        bakerPhone: isPaid,
        pickupAddress: order.isCollection && hasBakingStarted,
      };
    case 'baker':
      return {
        terms: true,
        commission: true,
        deliveryAddress: isPaid,
        customerPhone: isPaid,
        bakerPhone: true,
        pickupAddress: true,
      };
    case 'delivery':
      return {
        terms: false,
        commission: false,
        deliveryAddress: isJobActive,
        customerPhone: false,
        bakerPhone: isJobActive,
        pickupAddress: isJobActive,
      };
  }
}
