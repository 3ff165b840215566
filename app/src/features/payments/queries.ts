import { SECOND, type Address, type OrderPayment, type OrderStatus } from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { queryClient, useLiveQuery } from '../../platform/queries';

const PAYMENT_POLL_INTERVAL = 10 * SECOND;

export function useOrderPayment(orderId: string): UseQueryResult<OrderPayment> {
  return useLiveQuery({
    queryKey: ['orders', orderId, 'payment'],
    queryFn: () => api.getOrderPayment({ orderId }),
  });
}

export function useRecentAddresses(): UseQueryResult<{ items: Address[] }> {
  return useLiveQuery({ queryKey: ['orders', 'addresses'], queryFn: () => api.listAddresses() });
}

/** Verifies the payment on mount, on each return to the foreground, and while `isPolling`. */
export function usePaymentCheck(orderId: string, isPolling: boolean): UseQueryResult<OrderStatus> {
  return useLiveQuery({
    queryKey: ['orders', orderId, 'paymentCheck'],
    async queryFn() {
      const order = await api.checkPayment({ orderId });
      // A slow response that is still pending could overwrite a newer cached order.
      if (order.status !== 'pending_payment') queryClient.setQueryData(['orders', orderId], order);
      return order.status;
    },
    staleTime: 0,
    refetchInterval: isPolling && PAYMENT_POLL_INTERVAL,
  });
}

export const setOrderAddress = withRefetch([['orders']], api.setOrderAddress);
export const refundOrder = withRefetch([['orders'], ['earnings']], api.refundOrder);
