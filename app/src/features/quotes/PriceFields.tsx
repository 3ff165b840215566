import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip } from '../../ui/Choice';
import { Field } from '../../ui/Form';
import { Row, Stack } from '../../ui/layout';
import type { QuoteForm } from './quoteForm';
import { t } from './words';

export function PriceFields({ form }: { form: QuoteForm }): ReactNode {
  const isCollection = useWatch({ control: form.control, name: 'isCollection' });
  return (
    <Row gap="md" align="flex-start">
      <Stack grow>
        <Field
          selectTextOnFocus
          form={form}
          name="priceMinor"
          kind="amount"
          label={t('form.price')}
        />
      </Stack>
      {!isCollection && (
        <Stack grow>
          <Field
            selectTextOnFocus
            form={form}
            name="deliveryFeeMinor"
            kind="amount"
            label={t('form.fee')}
          />
        </Stack>
      )}
    </Row>
  );
}

/** Delivery or collection. Collection sets the fee to 0. */
export function HandoverField({ form }: { form: QuoteForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'isCollection' });

  function setIsCollection(isCollection: boolean): void {
    if (isCollection === field.value) return;
    const defaultFee = form.formState.defaultValues?.deliveryFeeMinor ?? '';
    form.setValue('deliveryFeeMinor', isCollection ? '0' : defaultFee, { shouldValidate: true });
    field.onChange(isCollection);
  }

  return (
    <Row wrap role="radiogroup" aria-label={t('form.handover')}>
      <Chip
        label={t('form.handover.delivery')}
        selected={!field.value}
        onPress={() => setIsCollection(false)}
      />
      <Chip
        label={t('form.handover.collection')}
        selected={field.value}
        onPress={() => setIsCollection(true)}
      />
    </Row>
  );
}
