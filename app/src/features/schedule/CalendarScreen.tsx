import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScheduleOverview } from './ScheduleOverview';
import { t } from './words';

export function CalendarScreen(): ReactNode {
  return (
    <Screen wide title={t('calendar.title')}>
      <ScheduleOverview />
    </Screen>
  );
}

export function CalendarButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      kind="secondary"
      icon={CalendarDays}
      label={t('calendar.title')}
      onPress={() => navigation.navigate('Calendar')}
    />
  );
}
