import { DESTINATION_HOLD_DURATION, HOUR, PayoutDestinationInput } from '@cake-market/contract';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { toast } from '../../platform/toast';
import { RadioChipGroup } from '../../ui/ChipGroup';
import { Field, FormScreen } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { useForm } from '../../ui/useForm';
import { ConfirmEmailInvite } from '../accounts/ConfirmEmailInvite';
import { savePayoutDestination, useEarnings } from './queries';
import { t } from './words';

const payoutMethods = ['upi', 'bank'] as const;
const blankFields = { upiId: '', accountNumber: '', ifsc: '', currentPassword: '' };

export function PayoutDestinationScreen({
  navigation,
}: ScreenProps<'PayoutDestination'>): ReactNode {
  const { name } = useUser();
  const destination = useEarnings().data?.destinationLabel;
  const form = useForm(
    PayoutDestinationInput,
    { ...blankFields, method: 'upi', holderName: name ?? '' },
    async (input) => {
      await savePayoutDestination(input);
      toast.success(t('destination.saved'));
      navigation.goBack();
    },
  );
  const selectedMethod = useWatch({ control: form.control, name: 'method' });

  return (
    <FormScreen form={form} title={t('destination.title')} submitLabel={t('destination.save')}>
      <ConfirmEmailInvite reason={t('destination.confirmEmail')} />
      {destination ? (
        <Notice icon={Landmark} text={t('destination.current', { destination })} />
      ) : null}
      <RadioChipGroup
        label={t('destination.method')}
        options={payoutMethods}
        getLabel={(method) => t(`destination.${method}`)}
        value={selectedMethod}
        onChange={(method) => form.setValue('method', method)}
      />
      <Field form={form} name="holderName" kind="name" label={t('destination.holderName')} />
      {selectedMethod === 'upi' && (
        <Field
          form={form}
          name="upiId"
          kind="email"
          autoComplete="off"
          label={t('destination.upiId')}
          hint={t('destination.upiId.hint')}
        />
      )}
      {selectedMethod === 'bank' && (
        <>
          <Field
            form={form}
            name="accountNumber"
            inputMode="numeric"
            label={t('destination.accountNumber')}
          />
          <Field
            form={form}
            name="ifsc"
            autoCapitalize="characters"
            autoCorrect={false}
            label={t('destination.ifsc')}
          />
        </>
      )}
      <Field
        form={form}
        name="currentPassword"
        kind="password"
        label={t('destination.password')}
        onSubmitEditing={form.submit}
      />
      <Notice text={t('destination.note', { hours: DESTINATION_HOLD_DURATION / HOUR })} />
    </FormScreen>
  );
}
