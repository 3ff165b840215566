import { businessDay, type Schedule } from '@cake-market/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { WindowPicker, type WindowPickerProps } from '../../ui/WindowPicker';
import { formatDayLoad, getDayLoad, toLoadNote } from './dayLoad';
import { formatCalendarDay } from './format';
import { useSchedule } from './queries';
import { t } from './words';

interface BookingProps {
  /** Selects the warning for an unavailable day: a quote is refused, an outside order is not. */
  bookingKind: 'quote' | 'outside';
  /** The day whose load already includes this booking. It gets no warning. */
  bookedDay?: string;
}

function DayLoadNotice({
  schedule,
  day,
  bookingKind,
  bookedDay,
}: BookingProps & { schedule: Schedule; day: string }): ReactNode {
  const load = getDayLoad(schedule, day);
  const summary = t('load.onDay', { day: formatCalendarDay(day), load: formatDayLoad(load) });
  if (load.status === 'available' || day === bookedDay) {
    return <Notice icon={CalendarDays} text={summary} />;
  }
  return <Notice tone="warning" title={summary} text={t(`${bookingKind}.${load.status}`)} />;
}

/** A baker's picker: it shows each day's load in the calendar, and the selected day's below. */
export function BakerWindowPicker({
  bookingKind,
  bookedDay,
  ...props
}: BookingProps & Omit<WindowPickerProps, 'getDayNote'>): ReactNode {
  const { data: schedule } = useSchedule();
  return (
    <Stack gap="sm">
      <WindowPicker
        {...props}
        getDayNote={(day) => schedule && toLoadNote(getDayLoad(schedule, day))}
      />
      {schedule && props.value ? (
        <DayLoadNotice
          schedule={schedule}
          day={businessDay(props.value)}
          bookingKind={bookingKind}
          bookedDay={bookedDay}
        />
      ) : null}
    </Stack>
  );
}
