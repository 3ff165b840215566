import {
  BudgetInput,
  formatAmount,
  MIN_QUOTE_LEAD_TIME,
  isQuotableWindow,
  Place,
  type Conversation,
  type NewDesignMessage,
} from '@cake-market/contract';
import { type } from 'arktype';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { accountAtom } from '../../platform/accountStorage';
import { Field } from '../../ui/Form';
import { useForm, type Form } from '../../ui/useForm';
import { WindowPicker } from '../../ui/WindowPicker';
import { deliverToAtom } from '../bakers/deliverTo';
import { PlaceField } from '../places/PlaceField';
import { t } from './words';

const RequestSchema = type({
  deliveryAt: 'string',
  locality: Place.or('null'),
  budget: BudgetInput,
});

type RequestForm = Form<typeof RequestSchema.inferIn>;
type RequestDetails = Omit<NewDesignMessage, 'type' | 'designId'>;

/** Prefills the form for the next baker. The locality is kept in `deliverToAtom`. */
const lastRequestAtom = accountAtom<Omit<RequestDetails, 'requestedLocality'>>('lastRequest', {});

/** Starts from the request in `conversation` if it has one, and otherwise from the last request. */
export function useRequestForm(
  conversation: Conversation | undefined,
  onSubmit: (details: RequestDetails) => Promise<void>,
): RequestForm {
  const [lastRequest, setLastRequest] = useAtom(lastRequestAtom);
  const [deliverTo, setDeliverTo] = useAtom(deliverToAtom);
  const [openedAt] = useState(() => new Date());
  const previous = conversation?.design
    ? conversation
    : { ...lastRequest, requestedLocality: deliverTo };
  const previousWindow = previous.requestedDeliveryAt ?? '';
  const defaultValues = {
    deliveryAt: isQuotableWindow(previousWindow, openedAt) ? previousWindow : '',
    locality: previous.requestedLocality,
    budget: previous.budgetMinor ? formatAmount(previous.budgetMinor) : '',
  };
  return useForm(RequestSchema, defaultValues, ({ deliveryAt, locality, budget }) => {
    const request = {
      requestedDeliveryAt: deliveryAt || undefined,
      budgetMinor: budget ?? undefined,
    };
    setLastRequest(request);
    if (locality) setDeliverTo(locality);
    return onSubmit({ ...request, requestedLocality: locality ?? undefined });
  });
}

export function RequestFields({ form }: { form: RequestForm }): ReactNode {
  const { field: deliveryAt } = useController({ control: form.control, name: 'deliveryAt' });
  const { field: locality } = useController({ control: form.control, name: 'locality' });
  return (
    <>
      <WindowPicker
        optional
        label={t('request.when')}
        value={deliveryAt.value}
        onChange={deliveryAt.onChange}
        minLeadTime={MIN_QUOTE_LEAD_TIME}
      />
      <PlaceField
        optional
        label={t('request.where')}
        hint={t('share.where.hint')}
        value={locality.value}
        onChange={locality.onChange}
      />
      <Field optional form={form} name="budget" kind="amount" label={t('share.budget')} />
    </>
  );
}
