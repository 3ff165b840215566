import {
  BudgetInput,
  formatAmount,
  MIN_QUOTE_LEAD_TIME,
  isQuotableWindow,
  Place,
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
const lastRequestAtom = accountAtom('lastRequest', { deliveryAt: '', budget: '' });

export function useRequestForm(onSubmit: (details: RequestDetails) => Promise<void>): RequestForm {
  const [lastRequest, setLastRequest] = useAtom(lastRequestAtom);
  const [deliverTo, setDeliverTo] = useAtom(deliverToAtom);
  const [openedAt] = useState(() => new Date());
  const defaultValues = {
    deliveryAt: isQuotableWindow(lastRequest.deliveryAt, openedAt) ? lastRequest.deliveryAt : '',
    locality: deliverTo,
    budget: lastRequest.budget,
  };
  return useForm(RequestSchema, defaultValues, ({ deliveryAt, locality, budget }) => {
    setLastRequest({ deliveryAt, budget: budget ? formatAmount(budget) : '' });
    if (locality) setDeliverTo(locality);
    return onSubmit({
      requestedDeliveryAt: deliveryAt || undefined,
      requestedLocality: locality ?? undefined,
      budgetMinor: budget ?? undefined,
    });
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
