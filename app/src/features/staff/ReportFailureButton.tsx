import { deliveryFailureReasons, staffEndpoints } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { FormSheet, useSheetForm } from '../../ui/FormSheet';
import { RadioRowGroup } from '../../ui/RadioRowGroup';
import { Text } from '../../ui/Text';
import { reportDeliveryFailure } from './queries';
import { t } from './words';

export function ReportFailureButton({ orderId }: { orderId: string }): ReactNode {
  const form = useSheetForm(staffEndpoints.reportDeliveryFailure.input, {}, async ({ reason }) => {
    await reportDeliveryFailure({ orderId, reason });
    toast.success(t('failure.sent'));
  });
  const { field: reasonField } = useController({ control: form.control, name: 'reason' });

  function openBlankSheet(): void {
    form.reset();
    form.openSheet();
  }

  return (
    <>
      <Button kind="danger" label={t('failure.open')} onPress={openBlankSheet} />
      <FormSheet
        form={form}
        title={t('failure.title')}
        submitButton={{ label: t('failure.submit'), disabled: !reasonField.value }}
      >
        <RadioRowGroup
          label={t('failure.title')}
          options={deliveryFailureReasons}
          getRowProps={(reason) => ({ label: t(`failure.${reason}`) })}
          value={reasonField.value}
          onChange={reasonField.onChange}
        />
        <Text color="muted">{t('failure.body')}</Text>
      </FormSheet>
    </>
  );
}
