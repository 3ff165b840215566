import {
  allergens,
  cakeLimits,
  dietaryFlags,
  formatCakeSize,
  getAllergenLabel,
  getDietaryLabel,
  sizes,
  vegMarks,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipField } from '../../ui/ChipField';
import { RadioChipGroup } from '../../ui/ChipGroup';
import { Field } from '../../ui/Form';
import { PhotoInput } from '../../ui/PhotoInput';
import { t as designWords } from '../designs/words';
import { getVegMarkLabel } from '../quotes/foodSafety/labels';
import type { OutsideOrderForm } from './outsideOrderForm';
import { t } from './words';

function PhotoField({ form }: { form: OutsideOrderForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'image' });
  return (
    <PhotoInput
      value={field.value}
      labels={{
        photo: t('outside.photo'),
        add: t('outside.addPhoto'),
        remove: t('outside.removePhoto'),
      }}
      onPick={field.onChange}
      onRemove={() => field.onChange(null)}
    />
  );
}

/** The optional typed fields of an outside order's cake. */
export function OutsideCakeTextFields({ form }: { form: OutsideOrderForm }): ReactNode {
  return (
    <>
      <Field optional form={form} name="flavor" label={designWords('field.flavor')} />
      <Field optional form={form} name="weightKg" kind="amount" label={t('outside.weight')} />
      <Field
        optional
        form={form}
        name="message"
        autoCorrect={false}
        label={designWords('field.message')}
        limit={cakeLimits.message}
      />
    </>
  );
}

/** The remaining optional fields: choices, the photo and the notes. */
export function OutsideCakeOptionFields({ form }: { form: OutsideOrderForm }): ReactNode {
  const { field: sizeField } = useController({ control: form.control, name: 'size' });
  const { field: vegMarkField } = useController({ control: form.control, name: 'vegMark' });

  return (
    <>
      <RadioChipGroup
        label={designWords('field.size')}
        options={sizes}
        getLabel={(size) => formatCakeSize({ size, tiers: 1 })}
        value={sizes.find((size) => size === sizeField.value) ?? null}
        onChange={(size) => sizeField.onChange(size === sizeField.value ? null : size)}
      />
      <RadioChipGroup
        label={t('outside.vegMark')}
        options={vegMarks}
        getLabel={getVegMarkLabel}
        value={vegMarkField.value ?? null}
        onChange={(mark) => vegMarkField.onChange(mark === vegMarkField.value ? null : mark)}
      />
      <ChipField
        multiple
        form={form}
        name="dietary"
        label={designWords('field.dietary')}
        options={dietaryFlags}
        getLabel={getDietaryLabel}
      />
      <ChipField
        multiple
        form={form}
        name="allergens"
        label={designWords('field.allergens')}
        options={allergens}
        getLabel={getAllergenLabel}
      />
      <PhotoField form={form} />
      <Field
        optional
        multiline
        form={form}
        name="notes"
        label={t('outside.notes')}
        hint={t('outside.notes.hint')}
        limit={cakeLimits.notes}
      />
    </>
  );
}
