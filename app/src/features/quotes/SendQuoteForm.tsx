import {
  displayName,
  formatRupees,
  formatWindow,
  MIN_QUOTE_LEAD_TIME,
  quoteLimits,
} from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Field, FormScreen, SubmitButton } from '../../ui/Form';
import { Stack } from '../../ui/layout';
import { DesignDetailsButton } from '../chat/DesignDetailsButton';
import { RequestSummary } from '../chat/RequestSummary';
import { PlaceField } from '../places/PlaceField';
import { BakerWindowPicker } from '../schedule/BakerWindowPicker';
import { FoodSafetyFields } from './foodSafety/FoodSafetyFields';
import { PriceFields } from './PriceFields';
import { useQuoteForm, type QuoteContext } from './quoteForm';
import { QuoteTotals } from './QuoteTotals';
import { t } from './words';

export function SendQuoteForm(props: QuoteContext): ReactNode {
  const navigation = useNavigation();
  // Captured on mount, so that a design shared during editing doesn't get the price of this one.
  const [context] = useState(props);
  const { conversation, design, basePriceMinor } = context;
  const form = useQuoteForm(context, () => navigation.goBack());
  const deliveryAt = useController({ control: form.control, name: 'deliveryAt' });
  const locality = useController({ control: form.control, name: 'locality' });
  const foodSafety = useController({ control: form.control, name: 'foodSafety' });
  const isCollection = useWatch({ control: form.control, name: 'isCollection' });

  const { requestedDeliveryAt } = conversation;
  const windowHint =
    requestedDeliveryAt && requestedDeliveryAt !== deliveryAt.field.value
      ? t('form.window.hint', { window: formatWindow(requestedDeliveryAt) })
      : undefined;

  return (
    <FormScreen
      form={form}
      title={t('send')}
      subtitle={t('form.subtitle', { name: displayName(conversation.other.name) })}
      submitLabel={t('send')}
      footer={
        <>
          <QuoteTotals form={form} />
          <SubmitButton form={form} label={t('send')} />
        </>
      }
    >
      <Card>
        <Stack gap="sm">
          <RequestSummary design={design} request={conversation} />
          {basePriceMinor !== undefined && (
            <DetailRow label={t('form.basePrice')} value={formatRupees(basePriceMinor)} />
          )}
        </Stack>
        <DesignDetailsButton design={design} />
      </Card>
      <PriceFields form={form} />
      <FoodSafetyFields
        cake={design.cake}
        value={foodSafety.field.value}
        onChange={foodSafety.field.onChange}
        showsErrors={foodSafety.formState.isSubmitted}
      />
      <BakerWindowPicker
        bookingKind="quote"
        label={t(isCollection ? 'collection' : 'delivery')}
        value={deliveryAt.field.value}
        onChange={deliveryAt.field.onChange}
        minLeadTime={MIN_QUOTE_LEAD_TIME}
        hint={windowHint}
        error={deliveryAt.fieldState.error?.message}
      />
      {!isCollection && (
        <PlaceField
          optional
          label={t('form.locality')}
          value={locality.field.value}
          onChange={locality.field.onChange}
        />
      )}
      <Field optional form={form} name="weightKg" kind="amount" label={t('form.weight')} />
      <Field
        optional
        multiline
        form={form}
        name="description"
        label={t('form.description')}
        limit={quoteLimits.description}
      />
    </FormScreen>
  );
}
