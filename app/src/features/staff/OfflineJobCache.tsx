import { NavigationContext } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { useOrders } from '../orders/queries';
import { evictJobsExcept, useJob } from './queries';

function JobObserver({ orderId }: { orderId: string }): ReactNode {
  useJob(orderId);
  return null;
}

function OpenJobsObserver(): ReactNode {
  const {
    data: orders,
    dataUpdatedAt,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = useOrders({ open: true });

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  // `dataUpdatedAt` repeats this after every refetch, for a job that was on screen the last time.
  useEffect(() => {
    if (orders && !hasNextPage) evictJobsExcept(orders.map((order) => order.id));
  }, [orders, hasNextPage, dataUpdatedAt]);

  return orders?.map((order) => <JobObserver key={order.id} orderId={order.id} />);
}

/** Keeps the address and phone of a rider's open jobs on the device, and of no other job. */
export function OfflineJobCache(): ReactNode {
  if (useUser().role !== 'delivery') return null;
  // Without a navigation context, the queries stay subscribed while a screen covers the tabs.
  return (
    <NavigationContext value={undefined}>
      <OpenJobsObserver />
    </NavigationContext>
  );
}
