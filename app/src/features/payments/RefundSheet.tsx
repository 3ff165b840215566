import { formatAmount, formatRupees, parseRupees, RefundForm } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '../../platform/ids';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Field, SubmitButton } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useForm } from '../../ui/useForm';
import { refundOrder } from './queries';
import { t } from './words';

interface RefundSheetProps {
  orderId: string;
  refundableMinor: number;
  onClose: () => void;
}

export function RefundSheet({ orderId, refundableMinor, onClose }: RefundSheetProps): ReactNode {
  // One id per sheet, so resubmitting after a lost response refunds once.
  const [refundId] = useState(newId);
  const form = useForm(RefundForm, { amountMinor: '' }, async ({ amountMinor }) => {
    await refundOrder({ orderId, id: refundId, amountMinor });
    onClose();
    toast.success(t('refund.sent', { amount: formatRupees(amountMinor) }));
  });
  const amountText = useWatch({ control: form.control, name: 'amountMinor' });
  const isFullRefund = parseRupees(amountText) === refundableMinor;
  const maxAmount = formatRupees(refundableMinor);

  return (
    <Sheet
      title={t('refund.title')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('refund.submit')} />}
    >
      <Field
        form={form}
        name="amountMinor"
        kind="amount"
        label={t('refund.amount')}
        hint={t('refund.limit', { amount: maxAmount })}
      />
      <Button
        small
        kind="secondary"
        label={t('refund.fillAll', { amount: maxAmount })}
        onPress={() =>
          form.setValue('amountMinor', formatAmount(refundableMinor), { shouldValidate: true })
        }
      />
      <Notice
        tone={isFullRefund ? 'warning' : 'neutral'}
        text={t(isFullRefund ? 'refund.fullWarning' : 'refund.partialWarning')}
      />
    </Sheet>
  );
}
