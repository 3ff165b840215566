import {
  businessDay,
  cakeLimits,
  type ChangeField,
  type ChangeValues,
  type Order,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { DayNote } from '../../../ui/Calendar';
import { Field } from '../../../ui/Form';
import type { Form } from '../../../ui/useForm';
import { WindowPicker } from '../../../ui/WindowPicker';
import { AddressFields } from '../../payments/AddressFields';
import { getAvailabilityNote } from '../../schedule/availabilityNote';
import { useAvailability } from '../../schedule/queries';
import { t } from './words';

interface InputProps {
  form: Form<ChangeValues>;
  order: Order;
}

function WindowInput({ form, order }: InputProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'deliveryAt' });
  const { data: availability } = useAvailability(order.baker.id);

  function getDayNote(day: string): DayNote | undefined {
    // The order's own day stays selectable even if it is full or closed.
    if (!availability || day === businessDay(order.deliveryAt)) return undefined;
    return getAvailabilityNote(availability, day);
  }

  return (
    <WindowPicker
      label={t('form.deliveryAt')}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
      minLeadTime={0}
      getDayNote={getDayNote}
    />
  );
}

export function ChangeInputs({
  form,
  order,
  field,
}: InputProps & { field: ChangeField }): ReactNode {
  switch (field) {
    case 'message':
      return (
        <Field
          form={form}
          name="message"
          label={t('form.message')}
          hint={t('form.messageHint')}
          limit={cakeLimits.message}
          autoCorrect={false}
        />
      );
    case 'deliveryAt':
      return <WindowInput form={form} order={order} />;
    case 'address':
      return <AddressFields form={form} prefix="address." />;
    case 'recipient':
      return (
        <>
          <Field
            form={form}
            name="recipient.recipientName"
            kind="name"
            label={t('form.recipientName')}
          />
          <Field
            form={form}
            name="recipient.recipientPhone"
            kind="phone"
            label={t('form.recipientPhone')}
          />
        </>
      );
  }
}
