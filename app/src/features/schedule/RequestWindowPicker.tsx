import { DAY, defaultScheduleSettings } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { WindowPicker, type WindowPickerProps } from '../../ui/WindowPicker';
import { getAvailabilityNote } from './availabilityNote';
import { useAvailability } from './queries';
import { t } from './words';

interface RequestWindowPickerProps extends Omit<
  WindowPickerProps,
  'minLeadTime' | 'getDayNote' | 'hint'
> {
  bakerId: string;
}

/** A customer's picker: it applies the baker's notice, and disables full and closed days. */
export function RequestWindowPicker({ bakerId, ...props }: RequestWindowPickerProps): ReactNode {
  const { data: availability } = useAvailability(bakerId);
  const { noticeDays } = availability ?? defaultScheduleSettings;
  return (
    <WindowPicker
      {...props}
      hint={noticeDays > 1 ? t('request.notice', { days: noticeDays }) : undefined}
      minLeadTime={noticeDays * DAY}
      getDayNote={(day) => availability && getAvailabilityNote(availability, day)}
    />
  );
}
