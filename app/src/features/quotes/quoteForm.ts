import {
  assertFoodSafety,
  estimateWeightKg,
  feeRange,
  FoodSafetyDraft,
  formatAmount,
  formatCakeSize,
  formatCakeTitle,
  isQuotableWindow,
  listExcludedIngredients,
  Place,
  priceRange,
  QuoteDescription,
  rupees,
  WeightInput,
  WindowStart,
  type Cake,
  type Conversation,
  type DesignCopy,
  type KitchenAnswer,
  type Quote,
} from '@cake-market/contract';
import { type } from 'arktype';
import { useAtom } from 'jotai';
import { useRef } from 'react';
import { accountAtom } from '../../platform/accountStorage';
import { newId } from '../../platform/ids';
import { useForm, type Form } from '../../ui/useForm';
import { mergeKitchenAnswers, savedKitchenAnswersAtom } from './foodSafety/kitchenAnswers';
import { sendQuote } from './queries';
import { t } from './words';

const QuoteSchema = type({
  priceMinor: rupees(priceRange),
  deliveryFeeMinor: rupees(feeRange),
  deliveryAt: WindowStart,
  locality: Place.or('null'),
  weightKg: WeightInput,
  description: QuoteDescription,
  isCollection: 'boolean',
  foodSafety: FoodSafetyDraft,
});

type QuoteValues = typeof QuoteSchema.inferIn;
export type QuoteForm = Form<QuoteValues>;

export interface QuoteContext {
  conversation: Conversation;
  design: DesignCopy;
  /** The baker's price for one tier of the design's size. */
  basePriceMinor: number | undefined;
  previousQuote: Quote | undefined;
}

const PRICE_STEP_MINOR = 50_00;

const lastFeeAtom = accountAtom('lastDeliveryFeeMinor', 0);

/** Adds the upper tiers in proportion to their weight. */
function estimatePrice(cake: Cake, basePriceMinor: number): number {
  const weightRatio = estimateWeightKg(cake) / estimateWeightKg({ ...cake, tiers: 1 });
  const surchargeMinor = basePriceMinor * (weightRatio - 1);
  return basePriceMinor + Math.round(surchargeMinor / PRICE_STEP_MINOR) * PRICE_STEP_MINOR;
}

/** Only kitchen answers carry over. The baker declares the rest for every quote. */
function createFoodSafetyDraft(cake: Cake, savedAnswers: KitchenAnswer[]): FoodSafetyDraft {
  const ingredients = listExcludedIngredients(cake);
  return {
    confirmedRestrictions: [],
    kitchenAnswers: savedAnswers.filter(({ ingredient }) => ingredients.includes(ingredient)),
    vegMark: null,
  };
}

/** Starts from the previous quote if it priced the same design copy, and otherwise from the request. */
function getDefaultTerms(
  context: QuoteContext,
  lastFeeMinor: number,
): Omit<QuoteValues, 'foodSafety'> {
  const { conversation, design, basePriceMinor, previousQuote } = context;
  const { cake } = design;
  const requestTerms = {
    priceMinor: basePriceMinor && estimatePrice(cake, basePriceMinor),
    deliveryFeeMinor: lastFeeMinor,
    isCollection: false,
    deliveryAt: conversation.requestedDeliveryAt ?? '',
    locality: conversation.requestedLocality,
    weightKg: estimateWeightKg(cake),
    description: t('form.description.default', {
      title: formatCakeTitle(cake),
      size: formatCakeSize(cake),
    }),
  };
  const terms = previousQuote?.design?.id === design.id ? previousQuote : requestTerms;
  return {
    priceMinor: terms.priceMinor ? formatAmount(terms.priceMinor) : '',
    deliveryFeeMinor: formatAmount(terms.deliveryFeeMinor),
    deliveryAt: isQuotableWindow(terms.deliveryAt, new Date()) ? terms.deliveryAt : '',
    isCollection: terms.isCollection,
    locality: terms.locality ?? conversation.requestedLocality,
    weightKg: String(terms.weightKg ?? ''),
    description: terms.description,
  };
}

export function useQuoteForm(context: QuoteContext, onSent: () => void): QuoteForm {
  const [lastFeeMinor, setLastFeeMinor] = useAtom(lastFeeAtom);
  const lastAttempt = useRef<{ id: string; termsJson: string }>(null);
  const [savedAnswers, setSavedAnswers] = useAtom(savedKitchenAnswersAtom);
  const { cake } = context.design;
  const defaultValues = {
    ...getDefaultTerms(context, lastFeeMinor),
    foodSafety: createFoodSafetyDraft(cake, savedAnswers),
  };

  return useForm(QuoteSchema, defaultValues, async (terms) => {
    const { foodSafety } = terms;
    assertFoodSafety(cake, foodSafety);
    // A retry reuses the id. Edited terms need a new one, or the server would return the old quote.
    const termsJson = JSON.stringify(terms);
    if (lastAttempt.current?.termsJson !== termsJson)
      lastAttempt.current = { id: newId(), termsJson };
    await sendQuote({
      ...terms,
      foodSafety,
      id: lastAttempt.current.id,
      conversationId: context.conversation.id,
      designCopyId: context.design.id,
    });
    if (!terms.isCollection) setLastFeeMinor(terms.deliveryFeeMinor);
    setSavedAnswers(mergeKitchenAnswers(savedAnswers, foodSafety.kitchenAnswers));
    onSent();
  });
}
