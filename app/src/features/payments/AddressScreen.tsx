import { Address, formatPhone, type Order, type Place } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { Field, FormScreen } from '../../ui/Form';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useForm, type Form } from '../../ui/useForm';
import { useOrder } from '../orders/queries';
import { PinPicker } from '../places/PinPicker';
import { PlaceField } from '../places/PlaceField';
import { setOrderAddress } from './queries';
import { RecipientFields, toRecipient } from './RecipientFields';
import { t } from './words';

function LocalityFields({ form }: { form: Form<Address> }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'locality' });
  const locality: Place | null = field.value ?? null;
  return (
    <>
      <PlaceField
        ref={field.ref}
        label={t('address.locality')}
        value={locality}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {locality && (
        <PinPicker value={locality} onChange={(pin) => field.onChange({ ...locality, ...pin })} />
      )}
    </>
  );
}

function AddressForm({ order, onSaved }: { order: Order; onSaved: () => void }): ReactNode {
  const buyer = toRecipient(useUser());
  const { address, quotedLocality } = order;
  const defaultValues = address
    ? { ...address, recipientPhone: formatPhone(address.recipientPhone) }
    : { building: '', street: '', landmark: '', locality: quotedLocality ?? undefined, ...buyer };
  const form = useForm(Address, { isSurprise: false, ...defaultValues }, async (newAddress) => {
    await setOrderAddress({ id: order.id, ...newAddress });
    onSaved();
  });
  return (
    <FormScreen form={form} title={t('address.title')} submitLabel={t('address.save')}>
      <LocalityFields form={form} />
      <Field
        form={form}
        name="building"
        label={t('address.building')}
        autoComplete="address-line1"
      />
      <Field form={form} name="street" label={t('address.street')} autoComplete="address-line2" />
      <Field form={form} name="landmark" label={t('address.landmark')} optional />
      <RecipientFields form={form} buyer={buyer} />
    </FormScreen>
  );
}

export function AddressScreen({ navigation, route }: ScreenProps<'CheckoutAddress'>): ReactNode {
  const orderQuery = useOrder(route.params.orderId);
  if (orderQuery.data) {
    return (
      <AddressForm
        order={orderQuery.data}
        onSaved={() => navigation.popTo('Checkout', route.params)}
      />
    );
  }
  return (
    <Screen title={t('address.title')}>
      <Loaded query={orderQuery}>{() => null}</Loaded>
    </Screen>
  );
}
