import {
  allergens,
  cakeLimits,
  dietaryFlags,
  formatCakeSize,
  getAllergenLabel,
  getDietaryLabel,
  sizes,
} from '@cake-market/contract';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { pickPhotos, uploadPhoto, useCanPickPhotos } from '../../platform/photos';
import { useAction } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Form';
import { Row } from '../../ui/layout';
import { Picture } from '../../ui/Picture';
import { radius } from '../../ui/theme';
import { OptionChips, toggleValue } from '../designs/builder/OptionChips';
import { t as tDesigns } from '../designs/words';
import type { OutsideOrderForm } from './outsideOrderForm';
import { t } from './words';

function PhotoField({ form }: { form: OutsideOrderForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'image' });
  const canPickPhotos = useCanPickPhotos();
  const uploadAction = useAction(async () => {
    const [photo] = await pickPhotos(1);
    if (photo) field.onChange(await uploadPhoto(photo));
  });
  if (field.value) {
    return (
      <Row>
        <Picture image={field.value} description={t('outside.photo')} style={styles.photo} />
        <Button
          small
          kind="quiet"
          label={t('outside.removePhoto')}
          onPress={() => field.onChange(null)}
        />
      </Row>
    );
  }
  if (!canPickPhotos) return null;
  return (
    <Button
      kind="secondary"
      icon={Camera}
      needsConnection
      label={t('outside.addPhoto')}
      busy={uploadAction.isPending}
      onPress={uploadAction.mutate}
    />
  );
}

/** The optional fields of an outside order. */
export function OutsideCakeFields({ form }: { form: OutsideOrderForm }): ReactNode {
  const { field: sizeField } = useController({ control: form.control, name: 'size' });
  const { field: dietaryField } = useController({ control: form.control, name: 'dietary' });
  const { field: allergenField } = useController({ control: form.control, name: 'allergens' });
  return (
    <>
      <Field optional form={form} name="flavor" label={tDesigns('field.flavor')} />
      <Field optional form={form} name="weightKg" kind="amount" label={t('outside.weight')} />
      <Field
        optional
        form={form}
        name="message"
        autoCorrect={false}
        label={tDesigns('field.message')}
        limit={cakeLimits.message}
      />
      <OptionChips
        role="radio"
        label={tDesigns('field.size')}
        options={sizes}
        selectedOptions={sizes.filter((size) => size === sizeField.value)}
        getLabel={(size) => formatCakeSize({ size, tiers: 1 })}
        onPress={(size) => sizeField.onChange(size === sizeField.value ? null : size)}
      />
      <OptionChips
        role="checkbox"
        label={tDesigns('field.dietary')}
        options={dietaryFlags}
        selectedOptions={dietaryField.value}
        getLabel={getDietaryLabel}
        onPress={(flag) => dietaryField.onChange(toggleValue(dietaryField.value, flag))}
      />
      <OptionChips
        role="checkbox"
        label={tDesigns('field.allergens')}
        options={allergens}
        selectedOptions={allergenField.value}
        getLabel={getAllergenLabel}
        onPress={(allergen) => allergenField.onChange(toggleValue(allergenField.value, allergen))}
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

const styles = StyleSheet.create({ photo: { width: 96, height: 96, borderRadius: radius.md } });
