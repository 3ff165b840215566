import { DeclineReason, quoteLimits } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useOnline } from '../../platform/connection';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Form';
import { FormSheet, useSheetForm } from '../../ui/FormSheet';
import { t } from './words';

interface ReasonButtonProps {
  action: 'decline' | 'reject';
  onConfirm: (reason: string | undefined) => Promise<unknown>;
}

/** A button that asks for confirmation and an optional reason. */
export function ReasonButton({ action, onConfirm }: ReasonButtonProps): ReactNode {
  const isOnline = useOnline();
  const form = useSheetForm(DeclineReason, { reason: '' }, ({ reason }) => onConfirm(reason));
  return (
    <>
      <Button
        kind="secondary"
        small
        label={t(action)}
        disabled={!isOnline}
        onPress={form.openSheet}
      />
      <FormSheet
        form={form}
        title={t(`${action}.title`)}
        submitButton={{ label: t(`${action}.confirm`) }}
      >
        <Field
          optional
          multiline
          form={form}
          name="reason"
          label={t(`${action}.reason`)}
          hint={t(`${action}.hint`)}
          limit={quoteLimits.reason}
        />
      </FormSheet>
    </>
  );
}
