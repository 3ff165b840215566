import { ReportDetails, reportReasons, supportLimits } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import type { ScreenProps } from '../../platform/routes';
import { toast } from '../../platform/toast';
import { ChipField } from '../../ui/ChipField';
import { Field, FormScreen } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { useForm } from '../../ui/useForm';
import { t } from './words';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { subjectType, subjectId } = route.params;
  const form = useForm(ReportDetails, { note: '' }, async (details) => {
    const { number } = await api.createReport({ ...details, subjectType, subjectId });
    toast.success(t('report.sent', { number }));
    navigation.goBack();
  });
  return (
    <FormScreen
      form={form}
      title={t(`report.title.${subjectType}`)}
      submitLabel={t('report.submit')}
    >
      <ChipField
        form={form}
        name="reason"
        label={t('report.reason')}
        options={reportReasons}
        getLabel={(reason) => t(`reason.${reason}`)}
      />
      <Field
        form={form}
        name="note"
        label={t('report.note')}
        limit={supportLimits.textLength}
        optional
        multiline
      />
      {subjectType !== 'preview' && <Notice text={t('report.privacy')} />}
    </FormScreen>
  );
}
