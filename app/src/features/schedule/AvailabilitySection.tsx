import { DAY, getDayStatus, type Baker } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { getFirstWindowDay } from '../../ui/getFirstWindowDay';
import { Section } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { getAvailabilityNote } from './availabilityNote';
import { CalendarCard } from './CalendarCard';
import { useAvailability } from './queries';
import { useRequestedDay } from './requestedDay';
import { t } from './words';

/** The public calendar on a profile. Selecting a day sets the date of the next request. */
export function AvailabilitySection({ baker }: { baker: Baker }): ReactNode {
  const query = useAvailability(baker.id);
  const [requestedDay, setRequestedDay] = useRequestedDay();
  return (
    <Section title={t('profile.title')}>
      <Loaded query={query}>
        {(availability) => {
          const minDay = getFirstWindowDay(availability.noticeDays * DAY);
          const isSelectable = (day: string): boolean =>
            day >= minDay && getDayStatus(availability, day) === 'available';
          return (
            <>
              <Text variant="small" color="muted">
                {t('profile.notice', { count: availability.noticeDays })}
              </Text>
              <CalendarCard
                minDay={minDay}
                selectedDay={requestedDay && isSelectable(requestedDay) ? requestedDay : undefined}
                getDayNote={(day) => getAvailabilityNote(availability, day)}
                onSelect={setRequestedDay}
              />
            </>
          );
        }}
      </Loaded>
    </Section>
  );
}
