import { DailyCapacityInput, ScheduleSettings } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { toast } from '../../platform/toast';
import { ChipField } from '../../ui/ChipField';
import { Field, FormScreen } from '../../ui/Form';
import { FormLoader } from '../../ui/FormLoader';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';
import { formatWeekday, weekdayIndexes } from '../../ui/weekdays';
import { saveScheduleSettings, useSchedule } from './queries';
import { t } from './words';

const NOTICE_DAY_OPTIONS = [1, 2, 3, 4, 5, 7, 14, 30];

const SettingsFormSchema = ScheduleSettings.merge({ dailyCapacity: DailyCapacityInput });

function AvailabilityForm({ settings }: { settings: ScheduleSettings }): ReactNode {
  const navigation = useNavigation();
  const defaultValues = {
    dailyCapacity: String(settings.dailyCapacity ?? ''),
    daysOff: settings.daysOff,
    noticeDays: settings.noticeDays,
  };
  const form = useForm(SettingsFormSchema, defaultValues, async (values) => {
    await saveScheduleSettings(values);
    toast.success(t('settings.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen form={form} title={t('settings.title')} submitLabel={t('save')}>
      <Text color="muted">{t('settings.help')}</Text>
      <Field
        form={form}
        name="dailyCapacity"
        inputMode="numeric"
        label={t('settings.capacity')}
        hint={t('settings.capacity.hint')}
      />
      <ChipField
        multiple
        form={form}
        name="daysOff"
        label={t('settings.daysOff')}
        options={weekdayIndexes}
        getLabel={formatWeekday}
      />
      <ChipField
        form={form}
        name="noticeDays"
        label={t('settings.notice')}
        hint={t('settings.notice.hint')}
        options={NOTICE_DAY_OPTIONS}
        getLabel={(count) => t('settings.noticeDays', { count })}
      />
    </FormScreen>
  );
}

export function AvailabilityScreen(): ReactNode {
  return (
    <FormLoader title={t('settings.title')} query={useSchedule()}>
      {(settings) => <AvailabilityForm settings={settings} />}
    </FormLoader>
  );
}
