import { displayName, formatWindow, MIN_QUOTE_LEAD_TIME, quoteLimits } from '@cake-market/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Field, FormScreen } from '../../ui/Form';
import { Columns } from '../../ui/layout';
import { useIsWide } from '../../ui/theme';
import { PlaceField } from '../places/PlaceField';
import { BakerWindowPicker } from '../schedule/BakerWindowPicker';
import { FoodSafetyFields } from './foodSafety/FoodSafetyFields';
import { HandoverField, PriceFields } from './PriceFields';
import { useQuoteForm, type QuoteContext } from './quoteForm';
import { QuoteRequest } from './QuoteRequest';
import { QuoteTotals } from './QuoteTotals';
import { t } from './words';

/** On a wide screen the chat is always below the form. On a phone the inbox may be instead. */
function useReturnToChat(conversationId: string): () => void {
  const navigation = useNavigation();
  const isWide = useIsWide();
  return () =>
    navigation.dispatch(
      isWide ? StackActions.pop() : StackActions.popTo('Chat', { conversationId }),
    );
}

export function SendQuoteForm(props: QuoteContext): ReactNode {
  // Captured on mount, so that a design shared during editing doesn't get the price of this one.
  const [context] = useState(props);
  const { conversation, design } = context;
  const form = useQuoteForm(context, useReturnToChat(conversation.id));
  const deliveryAt = useController({ control: form.control, name: 'deliveryAt' });
  const locality = useController({ control: form.control, name: 'locality' });
  const foodSafety = useController({ control: form.control, name: 'foodSafety' });
  const isCollection = useWatch({ control: form.control, name: 'isCollection' });

  const { requestedDeliveryAt } = conversation;
  const windowHint =
    requestedDeliveryAt && requestedDeliveryAt !== deliveryAt.field.value
      ? t('form.window.hint', { window: formatWindow(requestedDeliveryAt) })
      : undefined;

  const fields = (
    <>
      <PriceFields form={form} />
      <FoodSafetyFields
        ref={foodSafety.field.ref}
        cake={design.cake}
        value={foodSafety.field.value}
        onChange={foodSafety.field.onChange}
        showsErrors={foodSafety.formState.isSubmitted}
      />
      <HandoverField form={form} />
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
    </>
  );
  return (
    <FormScreen
      wide
      form={form}
      title={t('send')}
      subtitle={t('form.subtitle', { name: displayName(conversation.other.name) })}
      submitLabel={t('send')}
      summary={<QuoteTotals form={form} />}
    >
      <Columns gap="lg" start={<QuoteRequest {...context} />} end={fields} />
    </FormScreen>
  );
}
