import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Calendar: undefined;
    ScheduleDay: { day: string };
    Availability: undefined;
    ClosedDates: undefined;
    NewOutsideOrder: { day: string } | undefined;
    EditOutsideOrder: { id: string };
  }
}

const audience = ['baker'] as const;

export const scheduleRoutes: RouteTable = {
  Calendar: { path: 'calendar', audience },
  ScheduleDay: { path: 'calendar/:day', audience },
  Availability: { path: 'availability', audience },
  ClosedDates: { path: 'closed-dates', audience },
  NewOutsideOrder: { path: 'outside-orders/new', audience },
  EditOutsideOrder: { path: 'outside-orders/:id', audience },
};
