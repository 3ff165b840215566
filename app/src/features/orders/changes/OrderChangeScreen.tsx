import {
  changeFields,
  ChangeValues,
  pickChangeValues,
  splitAddress,
  type ChangeField,
  type Order,
} from '@cake-market/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { newId } from '../../../platform/ids';
import type { ScreenProps } from '../../../platform/routes';
import { toast } from '../../../platform/toast';
import { Card } from '../../../ui/Card';
import { FormScreen } from '../../../ui/Form';
import { FormLoader } from '../../../ui/FormLoader';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { useForm } from '../../../ui/useForm';
import { proposeOrderChange, useOrder } from '../queries';
import { ChangeInputs } from './ChangeInputs';
import { formatChangeValue } from './formatChangeValue';
import { useOtherPartyName } from './useOtherPartyName';
import { t } from './words';

const fieldIcons = {
  message: Pencil,
  deliveryAt: CalendarDays,
  address: MapPin,
  recipient: UserRound,
};

function ChangeForm({ order, onSubmitted }: { order: Order; onSubmitted: () => void }): ReactNode {
  const name = useOtherPartyName(order);
  const [changeId] = useState(newId);
  const [expandedFields, setExpandedFields] = useState<ChangeField[]>([]);
  const currentValues: ChangeValues = {
    message: order.design?.cake.message,
    deliveryAt: order.deliveryAt,
    ...splitAddress(order.address),
  };
  const form = useForm(ChangeValues, currentValues, async (values) => {
    // A collapsed field is not sent, because its default value may come from a stale cache.
    await proposeOrderChange({
      orderId: order.id,
      id: changeId,
      ...pickChangeValues(values, expandedFields),
    });
    toast.success(t('form.submitted', { name }));
    onSubmitted();
  });

  function renderField(field: ChangeField): ReactNode {
    if (expandedFields.includes(field)) {
      return (
        <Card key={field}>
          <ChangeInputs form={form} order={order} field={field} />
        </Card>
      );
    }
    return (
      <Card key={field} flush>
        <ListRow
          icon={fieldIcons[field]}
          title={t(`field.${field}`)}
          detail={formatChangeValue(currentValues, field)}
          onPress={() => setExpandedFields([...expandedFields, field])}
        />
      </Card>
    );
  }

  return (
    <FormScreen form={form} title={t('propose')} submitLabel={t('form.submit')}>
      <Text color="muted">{t('form.intro', { name })}</Text>
      {changeFields.filter((field) => field in currentValues).map(renderField)}
    </FormScreen>
  );
}

export function OrderChangeScreen({ navigation, route }: ScreenProps<'OrderChange'>): ReactNode {
  return (
    <FormLoader title={t('propose')} query={useOrder(route.params.orderId)}>
      {(order) => (
        <ChangeForm order={order} onSubmitted={() => navigation.popTo('Order', route.params)} />
      )}
    </FormLoader>
  );
}
