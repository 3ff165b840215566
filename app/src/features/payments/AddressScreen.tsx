import { Address, formatPhone, type Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { FormScreen } from '../../ui/Form';
import { FormLoader } from '../../ui/FormLoader';
import { Columns } from '../../ui/layout';
import { useForm } from '../../ui/useForm';
import { useOrder } from '../orders/queries';
import { AddressFields } from './AddressFields';
import { setOrderAddress } from './queries';
import { RecipientFields, toRecipient } from './RecipientFields';
import { t } from './words';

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
    <FormScreen wide form={form} title={t('address.title')} submitLabel={t('address.save')}>
      <Columns
        gap="lg"
        start={<AddressFields form={form} />}
        end={<RecipientFields form={form} buyer={buyer} />}
      />
    </FormScreen>
  );
}

export function AddressScreen({ navigation, route }: ScreenProps<'CheckoutAddress'>): ReactNode {
  return (
    <FormLoader wide title={t('address.title')} query={useOrder(route.params.orderId)}>
      {(order) => (
        <AddressForm order={order} onSaved={() => navigation.popTo('Checkout', route.params)} />
      )}
    </FormLoader>
  );
}
