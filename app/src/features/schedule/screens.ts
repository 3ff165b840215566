import type { AppFeature } from '../../platform/routes';
import { AvailabilityScreen } from './AvailabilityScreen';
import { CalendarScreen } from './CalendarScreen';
import { ClosedDatesScreen } from './ClosedDatesScreen';
import { DayScreen } from './DayScreen';
import { EditOutsideOrderScreen, NewOutsideOrderScreen } from './OutsideOrderScreens';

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

export const schedule: AppFeature = {
  screens: {
    Calendar: { path: 'calendar', audience, component: CalendarScreen },
    ScheduleDay: { path: 'calendar/:day', audience, component: DayScreen },
    Availability: { path: 'availability', audience, component: AvailabilityScreen },
    ClosedDates: { path: 'closed-dates', audience, component: ClosedDatesScreen },
    NewOutsideOrder: { path: 'outside-orders/new', audience, component: NewOutsideOrderScreen },
    EditOutsideOrder: { path: 'outside-orders/:id', audience, component: EditOutsideOrderScreen },
  },
};
