import { businessDay, type Schedule } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Columns, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { AddOutsideOrderButton } from './AddOutsideOrderButton';
import { CalendarCard } from './CalendarCard';
import { getDayLoad, toLoadNote } from './dayLoad';
import { PauseControl } from './PauseControl';
import { getFirstCalendarDay, useSchedule } from './queries';
import { t } from './words';

const getToday = (): string => businessDay(new Date());

function LoadCalendar({ schedule }: { schedule: Schedule }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <CalendarCard
        dayRole="button"
        minDay={getFirstCalendarDay()}
        today={getToday()}
        getDayNote={(day) => toLoadNote(getDayLoad(schedule, day))}
        onSelect={(day) => navigation.navigate('ScheduleDay', { day })}
      />
      <Text variant="small" color="muted" center>
        {t('calendar.help')}
      </Text>
    </>
  );
}

function ScheduleActions(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <AddOutsideOrderButton />
      <Card flush>
        <ListRow
          icon={SlidersHorizontal}
          title={t('settings.title')}
          detail={t('settings.detail')}
          onPress={() => navigation.navigate('Availability')}
        />
        <ListRow
          icon={CalendarOff}
          title={t('closedDates.title')}
          detail={t('closedDates.detail')}
          onPress={() => navigation.navigate('ClosedDates')}
        />
      </Card>
      <PauseControl />
    </>
  );
}

/** `isPane` keeps a single column on a wide screen. */
export function ScheduleOverview({ isPane }: { isPane?: boolean }): ReactNode {
  return (
    <Loaded query={useSchedule()}>
      {(schedule) =>
        isPane ? (
          <Stack>
            <LoadCalendar schedule={schedule} />
            <ScheduleActions />
          </Stack>
        ) : (
          <Columns
            gap="md"
            start={<LoadCalendar schedule={schedule} />}
            end={<ScheduleActions />}
          />
        )
      }
    </Loaded>
  );
}
