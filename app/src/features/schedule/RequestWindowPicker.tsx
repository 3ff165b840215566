import { DAY, defaultScheduleSettings } from '@cake-market/contract';
import type { ReactNode } from 'react';
import type { DayNote } from '../../ui/Calendar';
import { WindowPicker, type WindowPickerProps } from '../../ui/WindowPicker';
import { getAvailabilityNote } from './availabilityNote';
import { useAvailabilities } from './queries';
import { t } from './words';

interface RequestWindowPickerProps extends Omit<
  WindowPickerProps,
  'minLeadTime' | 'getDayNote' | 'hint'
> {
  bakerIds: string[];
}

/** A customer's picker. It offers every day on which at least one of the bakers is available. */
export function RequestWindowPicker({ bakerIds, ...props }: RequestWindowPickerProps): ReactNode {
  const availabilities = useAvailabilities(bakerIds);
  const noticeDays = Math.min(
    ...availabilities.map((availability) => (availability ?? defaultScheduleSettings).noticeDays),
  );

  function getDayNote(day: string): DayNote | undefined {
    const notes = availabilities.map(
      (availability) => availability && getAvailabilityNote(availability, day),
    );
    return notes.every(Boolean) ? notes[0] : undefined;
  }

  return (
    <WindowPicker
      {...props}
      hint={noticeDays > 1 ? t('request.notice', { days: noticeDays }) : undefined}
      minLeadTime={noticeDays * DAY}
      getDayNote={getDayNote}
    />
  );
}
