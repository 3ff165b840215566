import type { Place } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { Field } from '../../ui/Form';
import type { Form } from '../../ui/useForm';
import { PinPicker } from '../places/PinPicker';
import { PlaceField } from '../places/PlaceField';
import { t } from './words';

interface AddressFieldsProps<Values extends FieldValues> {
  form: Form<Values>;
  /** The path of the address in the form's values, if it is nested. */
  prefix?: `${Path<Values>}.`;
}

export function AddressFields<Values extends FieldValues>({
  form,
  prefix,
}: AddressFieldsProps<Values>): ReactNode {
  const toPath = (name: string): Path<Values> => `${prefix ?? ''}${name}` as Path<Values>;
  const { field, fieldState } = useController({ control: form.control, name: toPath('locality') });
  const locality: Place | null = field.value ?? null;
  return (
    <>
      <PlaceField
        ref={field.ref}
        label={t('address.locality')}
        value={locality}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {locality && (
        <PinPicker
          value={locality}
          onChange={(pin) => field.onChange({ ...field.value, ...pin })}
        />
      )}
      <Field
        form={form}
        name={toPath('building')}
        label={t('address.building')}
        autoComplete="address-line1"
      />
      <Field
        form={form}
        name={toPath('street')}
        label={t('address.street')}
        autoComplete="address-line2"
      />
      <Field form={form} name={toPath('landmark')} label={t('address.landmark')} optional />
    </>
  );
}
