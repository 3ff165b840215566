import { getDayStatus, isCalendarDay, type DayOrders, type Schedule } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScreenProps } from '../../platform/routes';
import { ActionButton } from '../../ui/ActionButton';
import { getFirstWindowDay } from '../../ui/getFirstWindowDay';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { PrintButton } from '../../ui/PrintButton';
import { Screen } from '../../ui/Screen';
import { SidePaneLayout } from '../../ui/SidePaneLayout';
import { space, useIsWide } from '../../ui/theme';
import { AddOutsideOrderButton } from './AddOutsideOrderButton';
import { createBakeSheetDocument } from './bakeSheet';
import { CalendarCard } from './CalendarCard';
import { CalendarScreen } from './CalendarScreen';
import { mergeByDueTime } from './dayEntries';
import { DayEntryList } from './DayEntryList';
import { formatDayLoad, getDayLoad, toLoadNote } from './dayLoad';
import { formatCalendarDay } from './format';
import { getFirstCalendarDay, setDayClosed, useDayOrders, useSchedule } from './queries';
import { t } from './words';

function CloseDayButton({ schedule, day }: { schedule: Schedule; day: string }): ReactNode {
  const isClosed = getDayStatus(schedule, day) === 'closed';
  return (
    <ActionButton
      kind="quiet"
      needsConnection
      label={t(isClosed ? 'day.open' : 'day.close')}
      action={() => setDayClosed({ day, isClosed: !isClosed })}
    />
  );
}

function BakeSheetButton({ day, dayOrders }: { day: string; dayOrders: DayOrders }): ReactNode {
  return (
    <PrintButton
      label={t('day.print')}
      createDocument={() => createBakeSheetDocument(day, dayOrders, new Date())}
    />
  );
}

function DayView({
  day,
  onSelectDay,
}: {
  day: string;
  onSelectDay: (day: string) => void;
}): ReactNode {
  const isWide = useIsWide();
  const { data: schedule } = useSchedule();
  const query = useDayOrders(day);
  const entries = query.data ? mergeByDueTime(query.data) : [];
  const hasCalendarPane = isWide && schedule !== undefined;
  const isUpcoming = day >= getFirstWindowDay(0);

  const entryList = (
    <Loaded query={query}>
      {() => <DayEntryList entries={entries} columnCount={isWide ? 2 : 1} />}
    </Loaded>
  );
  const actions = isUpcoming && schedule && (
    <Stack gap="xs">
      <AddOutsideOrderButton day={day} />
      <CloseDayButton schedule={schedule} day={day} />
    </Stack>
  );
  const calendarPane = schedule && (
    <>
      <CalendarCard
        selectedDay={day}
        minDay={getFirstCalendarDay()}
        getDayNote={(otherDay) => toLoadNote(getDayLoad(schedule, otherDay))}
        onSelect={onSelectDay}
      />
      {actions}
    </>
  );

  return (
    <Screen
      wide
      fixed={hasCalendarPane}
      title={formatCalendarDay(day)}
      subtitle={schedule && formatDayLoad(getDayLoad(schedule, day))}
      footer={
        query.data && entries.length > 0 && <BakeSheetButton day={day} dayOrders={query.data} />
      }
    >
      {hasCalendarPane ? (
        <SidePaneLayout pane={calendarPane}>
          <ScrollView key={day} contentContainerStyle={styles.entries}>
            {entryList}
          </ScrollView>
        </SidePaneLayout>
      ) : (
        <>
          {entryList}
          {actions}
        </>
      )}
    </Screen>
  );
}

export function DayScreen({ route, navigation }: ScreenProps<'ScheduleDay'>): ReactNode {
  const { day } = route.params;
  if (!isCalendarDay(day)) return <CalendarScreen />;
  return (
    <DayView day={day} onSelectDay={(selectedDay) => navigation.setParams({ day: selectedDay })} />
  );
}

const styles = StyleSheet.create({
  entries: { flexGrow: 1, padding: space.lg, paddingTop: space.sm },
});
