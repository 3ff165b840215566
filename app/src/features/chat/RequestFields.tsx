import {
  OptionalPriceInput,
  formatAmount,
  businessDay,
  isQuotableWindow,
  Place,
  Refusal,
  type Conversation,
} from '@cake-market/contract';
import { type } from 'arktype';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { accountAtom } from '../../platform/accountStorage';
import { Field } from '../../ui/Form';
import { useForm, type Form } from '../../ui/useForm';
import { deliverToAtom } from '../bakers/deliverTo';
import { PlaceField } from '../places/PlaceField';
import { getWindowOnDay, useRequestedDay } from '../schedule/requestedDay';
import { RequestWindowPicker } from '../schedule/RequestWindowPicker';
import { useRequestProblems } from '../schedule/useRequestProblems';
import type { RequestDetails } from './designRequests';
import { t } from './words';

const RequestSchema = type({
  deliveryAt: 'string',
  locality: Place.or('null'),
  budget: OptionalPriceInput,
});

type RequestForm = Form<typeof RequestSchema.inferIn>;

/** Prefills the form for the next baker. The locality is kept in `deliverToAtom`. */
const lastRequestAtom = accountAtom<Omit<RequestDetails, 'requestedLocality'>>('lastRequest', {});

/** Starts from the request in `conversation`, or else from the last request and the searched day. */
export function useRequestForm(
  bakerIds: string[],
  conversation: Conversation | undefined,
  onSubmit: (details: RequestDetails) => Promise<void>,
): RequestForm {
  const [lastRequest, setLastRequest] = useAtom(lastRequestAtom);
  const [deliverTo, setDeliverTo] = useAtom(deliverToAtom);
  const [requestedDay, setRequestedDay] = useRequestedDay();
  const listProblems = useRequestProblems(bakerIds);
  const [openedAt] = useState(() => new Date());
  const requestedDeliveryAt = requestedDay
    ? getWindowOnDay(requestedDay, lastRequest.requestedDeliveryAt)
    : lastRequest.requestedDeliveryAt;
  const previous = conversation?.design
    ? conversation
    : { ...lastRequest, requestedDeliveryAt, requestedLocality: deliverTo };
  const previousWindow = previous.requestedDeliveryAt ?? '';
  const defaultValues = {
    deliveryAt: isQuotableWindow(previousWindow, openedAt) ? previousWindow : '',
    locality: previous.requestedLocality,
    budget: previous.budgetMinor ? formatAmount(previous.budgetMinor) : '',
  };
  return useForm(RequestSchema, defaultValues, ({ deliveryAt, locality, budget }) => {
    // The request goes through the outbox, so the server's refusal would arrive after the form closes.
    const problems = listProblems(deliveryAt);
    const [problem] = problems;
    if (problem && problems.every(Boolean)) {
      throw Refusal.ofField('deliveryAt', problem.code, problem.params);
    }
    const request = {
      requestedDeliveryAt: deliveryAt || undefined,
      budgetMinor: budget ?? undefined,
    };
    setLastRequest(request);
    if (requestedDay && deliveryAt) setRequestedDay(businessDay(deliveryAt));
    if (locality) setDeliverTo(locality);
    return onSubmit({ ...request, requestedLocality: locality ?? undefined });
  });
}

export function RequestFields({
  form,
  bakerIds,
}: {
  form: RequestForm;
  bakerIds: string[];
}): ReactNode {
  const deliveryAt = useController({ control: form.control, name: 'deliveryAt' });
  const { field: locality } = useController({ control: form.control, name: 'locality' });
  return (
    <>
      <RequestWindowPicker
        bakerIds={bakerIds}
        optional
        label={t('request.when')}
        value={deliveryAt.field.value}
        onChange={deliveryAt.field.onChange}
        error={deliveryAt.fieldState.error?.message}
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
