import { getDayStatus, type Schedule } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useOnline } from '../../platform/connection';
import { useAction } from '../../platform/mutations';
import type { DayNote } from '../../ui/Calendar';
import { getFirstWindowDay } from '../../ui/getFirstWindowDay';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { t as uiWords } from '../../ui/words';
import { CalendarCard } from './CalendarCard';
import { getDayLoad, toLoadNote } from './dayLoad';
import { setDayClosed, useSchedule } from './queries';
import { t } from './words';

function ClosedDatesCalendar({ schedule }: { schedule: Schedule }): ReactNode {
  const isOnline = useOnline();
  const closeAction = useAction(setDayClosed);
  const pendingChange = closeAction.isPending ? closeAction.variables : undefined;

  function isClosed(day: string): boolean {
    if (pendingChange?.day === day) return pendingChange.isClosed;
    return getDayStatus(schedule, day) === 'closed';
  }

  function getDayNote(day: string): DayNote | undefined {
    if (isClosed(day)) return { label: t('status.closed'), tone: 'neutral' };
    const load = getDayLoad(schedule, day);
    return load.count ? toLoadNote(load) : undefined;
  }

  return (
    <>
      {!isOnline && <Notice tone="warning" text={uiWords('needsConnection')} />}
      <CalendarCard
        dayRole="button"
        minDay={getFirstWindowDay(0)}
        getDayNote={getDayNote}
        onSelect={(day) => isOnline && closeAction.mutate({ day, isClosed: !isClosed(day) })}
      />
    </>
  );
}

export function ClosedDatesScreen(): ReactNode {
  return (
    <Screen title={t('closedDates.title')}>
      <Text color="muted">{t('closedDates.help')}</Text>
      <Loaded query={useSchedule()}>
        {(schedule) => <ClosedDatesCalendar schedule={schedule} />}
      </Loaded>
    </Screen>
  );
}
