import {
  businessDay,
  DAY,
  later,
  type Availability,
  type DayOrders,
  type OutsideOrder,
  type Schedule,
} from '@cake-market/contract';
import { useQueries, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { withRefetch } from '../../platform/mutations';
import { queryClient, useLiveQuery } from '../../platform/queries';
import { useIsOnScreen } from '../../platform/useIsOnScreen';

const CALENDAR_HISTORY = 60 * DAY;

export function getFirstCalendarDay(): string {
  return businessDay(later(new Date(), -CALENDAR_HISTORY));
}

// The baker's keys start with `orders`, so that every order change refetches them.
export function useSchedule(): UseQueryResult<Schedule> {
  return useLiveQuery({
    queryKey: ['orders', 'schedule'],
    queryFn: () => api.getSchedule({ fromDay: getFirstCalendarDay() }),
  });
}

export function useDayOrders(day: string): UseQueryResult<DayOrders> {
  return useLiveQuery({
    queryKey: ['orders', 'day', day],
    queryFn: () => api.listDayOrders({ day }),
  });
}

export function useOutsideOrder(id: string): UseQueryResult<OutsideOrder> {
  return useLiveQuery({
    queryKey: ['orders', 'outside', id],
    queryFn: () => api.getOutsideOrder({ id }),
  });
}

/** The edit form reads its default values once, so the cached order must be current. */
export function cacheOutsideOrder(order: OutsideOrder): void {
  queryClient.setQueryData(['orders', 'outside', order.id], order);
}

function getAvailabilityOptions(bakerId: string): UseQueryOptions<Availability> {
  return {
    queryKey: ['bakers', bakerId, 'availability'],
    queryFn: () => api.getAvailability({ bakerId }),
  };
}

export function useAvailability(bakerId: string): UseQueryResult<Availability> {
  return useLiveQuery(getAvailabilityOptions(bakerId));
}

/** In the order of `bakerIds`. An entry is undefined until it has loaded. */
export function useAvailabilities(bakerIds: string[]): (Availability | undefined)[] {
  const queries = bakerIds.map(getAvailabilityOptions);
  return useQueries({ queries, subscribed: useIsOnScreen() }).map(({ data }) => data);
}

export const saveScheduleSettings = withRefetch([['orders'], ['bakers']], api.saveScheduleSettings);
export const setDayClosed = withRefetch([['orders'], ['bakers']], api.setDayClosed);
export const setBakeryPaused = withRefetch([['bakers']], api.setBakeryPaused);
export const saveOutsideOrder = withRefetch([['orders']], api.saveOutsideOrder);
export const deleteOutsideOrder = withRefetch([['orders']], api.deleteOutsideOrder);
