import {
  estimateWeightKg,
  feeRange,
  formatAmount,
  formatCakeSize,
  formatCakeTitle,
  isQuotableWindow,
  Place,
  priceRange,
  QuoteDescription,
  rupees,
  WeightInput,
  WindowStart,
  type Cake,
  type Conversation,
  type DesignCopy,
  type Quote,
} from '@cake-market/contract';
import { type } from 'arktype';
import { useAtom } from 'jotai';
import { useRef } from 'react';
import { accountAtom } from '../../platform/accountStorage';
import { newId } from '../../platform/ids';
import { useForm, type Form } from '../../ui/useForm';
import { sendQuote } from './queries';
import { t } from './words';

const QuoteSchema = type({
  priceMinor: rupees(priceRange),
  deliveryFeeMinor: rupees(feeRange),
  deliveryAt: WindowStart,
  locality: Place.or('null'),
  weightKg: WeightInput,
  description: QuoteDescription,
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

/** Starts from the previous quote if it priced the same design copy, and otherwise from the request. */
function getDefaultValues(context: QuoteContext, lastFeeMinor: number): QuoteValues {
  const { conversation, design, basePriceMinor, previousQuote } = context;
  const { cake } = design;
  const requestTerms = {
    priceMinor: basePriceMinor && estimatePrice(cake, basePriceMinor),
    deliveryFeeMinor: lastFeeMinor,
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
    locality: terms.locality,
    weightKg: String(terms.weightKg ?? ''),
    description: terms.description,
  };
}

export function useQuoteForm(context: QuoteContext, onSent: () => void): QuoteForm {
  const [lastFeeMinor, setLastFeeMinor] = useAtom(lastFeeAtom);
  const lastAttempt = useRef<{ id: string; termsJson: string }>(null);

  return useForm(QuoteSchema, getDefaultValues(context, lastFeeMinor), async (terms) => {
    // A retry reuses the id. Edited terms need a new one, or the server would return the old quote.
    const termsJson = JSON.stringify(terms);
    if (lastAttempt.current?.termsJson !== termsJson)
      lastAttempt.current = { id: newId(), termsJson };
    await sendQuote({
      ...terms,
      id: lastAttempt.current.id,
      conversationId: context.conversation.id,
      designCopyId: context.design.id,
    });
    setLastFeeMinor(terms.deliveryFeeMinor);
    onSent();
  });
}
