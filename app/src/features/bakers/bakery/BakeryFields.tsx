import {
  bakerLimits,
  BakeryDetails,
  dietaryFlags,
  getDietaryLabel,
  RadiusKmText,
  SEARCH_RADIUS_KM,
  type Place,
} from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useSite } from '../../../platform/useSite';
import { ChipField } from '../../../ui/ChipField';
import { Field } from '../../../ui/Form';
import { Columns, Section } from '../../../ui/layout';
import type { Form } from '../../../ui/useForm';
import { PinPicker } from '../../places/PinPicker';
import { PlaceField } from '../../places/PlaceField';
import { t } from '../words';

export const BakeryFormSchema = BakeryDetails.merge({ radiusKm: RadiusKmText });

interface FieldsProps {
  form: Form<typeof BakeryFormSchema.inferIn>;
}

function LocalityField({ form }: FieldsProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'locality' });
  const [lastLocalityName, setLastLocalityName] = useState(value?.name);

  function changeLocality(place: Place | null): void {
    onChange(place);
    // Reselecting the same locality must not reset a moved pin.
    if (!place || place.name === lastLocalityName) return;
    setLastLocalityName(place.name);
    form.setValue('pickupPoint', { lat: place.lat, lon: place.lon });
  }

  return (
    <PlaceField
      ref={ref}
      label={t('details.locality')}
      hint={t('details.localityHint')}
      value={value ?? null}
      onChange={changeLocality}
      error={fieldState.error && t('details.localityRequired')}
    />
  );
}

function PickupPointField({ form }: FieldsProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'pickupPoint' });
  return field.value && <PinPicker value={field.value} onChange={field.onChange} />;
}

export function BakeryFields({ form }: FieldsProps): ReactNode {
  const requireFssai = useSite()?.requireFssai;
  const locationFields = (
    <>
      <Field
        form={form}
        name="businessName"
        label={t('details.businessName')}
        autoCapitalize="words"
      />
      <Section title={t('details.location')}>
        <LocalityField form={form} />
        <Field
          form={form}
          name="radiusKm"
          inputMode="decimal"
          label={t('details.radius')}
          hint={t('details.radiusHint', { max: SEARCH_RADIUS_KM })}
        />
        <Field
          form={form}
          name="address"
          label={t('details.address')}
          hint={t('details.addressHint')}
          autoComplete="street-address"
        />
        <PickupPointField form={form} />
      </Section>
    </>
  );
  const aboutFields = (
    <Section title={t('details.about')}>
      <Field
        form={form}
        name="bio"
        label={t('details.bio')}
        placeholder={t('details.bioPlaceholder')}
        limit={bakerLimits.bio}
        multiline
        optional
      />
      <ChipField
        multiple
        form={form}
        name="dietarySupport"
        label={t('details.dietary')}
        options={dietaryFlags}
        getLabel={getDietaryLabel}
      />
      <Field
        form={form}
        name="fssaiNumber"
        inputMode="numeric"
        label={t('details.fssai')}
        hint={t(requireFssai ? 'details.fssaiRequiredHint' : 'details.fssaiHint')}
        optional={!requireFssai}
      />
    </Section>
  );
  return <Columns start={locationFields} end={aboutFields} />;
}
