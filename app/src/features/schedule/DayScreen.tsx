import { getDayStatus, isCalendarDay, type DayOrders, type Schedule } from '@cake-market/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { PrintButton } from '../../ui/PrintButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { getFirstWindowDay } from '../../ui/WindowPicker';
import { BoardCard } from '../orders/BoardCard';
import { OrderStatusTag } from '../orders/OrderStatusTag';
import { AddOutsideOrderButton } from './AddOutsideOrderButton';
import { createBakeSheetDocument } from './bakeSheet';
import { CalendarScreen } from './CalendarScreen';
import { isMarketOrder, mergeByDueTime, type DayEntry } from './dayEntries';
import { formatDayLoad, getDayLoad } from './dayLoad';
import { formatCalendarDay, formatSizeAndWeight } from './format';
import { OutsideOrderCard } from './OutsideOrderCard';
import { setDayClosed, useDayOrders, useSchedule } from './queries';
import { t } from './words';

function EntryCard({ entry }: { entry: DayEntry }): ReactNode {
  if (!isMarketOrder(entry)) return <OutsideOrderCard order={entry} />;
  const { design, weightKg } = entry;
  const statusRow = (
    <Row wrap>
      <OrderStatusTag order={entry} />
      {design && <Text variant="label">{formatSizeAndWeight(design.cake, weightKg)}</Text>}
    </Row>
  );
  return <BoardCard order={entry} statusRow={statusRow} />;
}

function EntryList({ entries }: { entries: DayEntry[] }): ReactNode {
  if (!entries.length) {
    return (
      <EmptyState icon={CalendarDays} title={t('day.empty.title')} body={t('day.empty.body')} />
    );
  }
  return entries.map((entry) => <EntryCard key={entry.id} entry={entry} />);
}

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

function DayView({ day }: { day: string }): ReactNode {
  const { data: schedule } = useSchedule();
  const query = useDayOrders(day);
  const entries = query.data ? mergeByDueTime(query.data) : [];
  const isUpcoming = day >= getFirstWindowDay(0);
  return (
    <Screen
      title={formatCalendarDay(day)}
      subtitle={schedule && formatDayLoad(getDayLoad(schedule, day))}
      footer={
        query.data && entries.length > 0 && <BakeSheetButton day={day} dayOrders={query.data} />
      }
    >
      <Loaded query={query}>
        {() => (
          <Stack>
            <EntryList entries={entries} />
            {isUpcoming && <AddOutsideOrderButton day={day} />}
            {isUpcoming && schedule && <CloseDayButton schedule={schedule} day={day} />}
          </Stack>
        )}
      </Loaded>
    </Screen>
  );
}

export function DayScreen({ route }: ScreenProps<'ScheduleDay'>): ReactNode {
  const { day } = route.params;
  return isCalendarDay(day) ? <DayView day={day} /> : <CalendarScreen />;
}
