import type { Message, OrderStatus } from '@cake-market/contract';

/** What the participants of one order requested, and what the server acknowledged. */
export interface OrderRecord {
  id: string;
  bakerId: string;
  priceMinor: number;
  totalMinor: number;
  acknowledgedStatuses: OrderStatus[];
  /** The sum of the baker's acknowledged refunds. */
  refundedMinor: number;
  /** The provider's ids of the payments that the customer made. */
  paymentIds: string[];
  rating: number | null;
}

export function createRecords() {
  const faultCounts = new Map<string, number>();
  return {
    orders: [] as OrderRecord[],
    /** In order of acknowledgement. */
    messages: [] as Pick<Message, 'id' | 'conversationId' | 'senderId' | 'number' | 'body'>[],
    completedOrderCount: 0,
    requestCount: 0,
    faultCounts,
    countFault(name: string) {
      faultCounts.set(name, (faultCounts.get(name) ?? 0) + 1);
    },
  };
}
