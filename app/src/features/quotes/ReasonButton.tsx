import { DeclineReason, quoteLimits } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { useOnline } from '../../platform/connection';
import { Button } from '../../ui/Button';
import { Field, SubmitButton } from '../../ui/Form';
import { Sheet } from '../../ui/Sheet';
import { useForm } from '../../ui/useForm';
import { t } from './words';

interface ReasonButtonProps {
  action: 'decline' | 'reject';
  onConfirm: (reason: string | undefined) => Promise<unknown>;
}

/** A button that asks for confirmation and an optional reason. */
export function ReasonButton({ action, onConfirm }: ReasonButtonProps): ReactNode {
  const isOnline = useOnline();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm(DeclineReason, { reason: '' }, async ({ reason }) => {
    await onConfirm(reason);
    setIsOpen(false);
  });
  return (
    <>
      <Button
        kind="secondary"
        small
        label={t(action)}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t(`${action}.title`)}
          onClose={() => setIsOpen(false)}
          footer={<SubmitButton form={form} label={t(`${action}.confirm`)} />}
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
        </Sheet>
      )}
    </>
  );
}
