import { businessDay, isCalendarDay, WINDOW_LENGTH } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useAction } from '../../platform/mutations';
import type { ScreenProps } from '../../platform/routes';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Field, FormScreen } from '../../ui/Form';
import { FormLoader } from '../../ui/FormLoader';
import { Columns } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useFinishedScreenGuard } from '../../ui/useFinishedScreenGuard';
import { BakerWindowPicker } from './BakerWindowPicker';
import { OutsideCakeOptionFields, OutsideCakeTextFields } from './OutsideCakeFields';
import { useOutsideOrderForm, type OutsideOrderSource } from './outsideOrderForm';
import { deleteOutsideOrder, useOutsideOrder } from './queries';
import { t } from './words';

/** Negative, so that a window in progress can be selected. */
const MIN_LEAD_TIME = -WINDOW_LENGTH;

function OutsideOrderEditor({
  children,
  ...source
}: OutsideOrderSource & { children?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const form = useOutsideOrderForm(source, () => navigation.goBack());
  const deliveryAt = useController({ control: form.control, name: 'deliveryAt' });
  const mainFields = (
    <>
      <Field
        form={form}
        name="customerName"
        autoCapitalize="words"
        label={t('outside.customerName')}
      />
      <BakerWindowPicker
        bookingKind="outside"
        bookedDay={source.order && businessDay(source.order.deliveryAt)}
        label={t('outside.due')}
        value={deliveryAt.field.value}
        onChange={deliveryAt.field.onChange}
        error={deliveryAt.fieldState.error?.message}
        minLeadTime={MIN_LEAD_TIME}
      />
      <OutsideCakeTextFields form={form} />
    </>
  );
  const otherFields = (
    <>
      <OutsideCakeOptionFields form={form} />
      {children}
    </>
  );
  return (
    <FormScreen wide form={form} title={t('outside.title')} submitLabel={t('save')}>
      <Text color="muted">{t('outside.help')}</Text>
      <Columns gap="lg" start={mainFields} end={otherFields} />
    </FormScreen>
  );
}

export function NewOutsideOrderScreen({ route }: ScreenProps<'NewOutsideOrder'>): ReactNode {
  const day = route.params?.day ?? '';
  return <OutsideOrderEditor day={isCalendarDay(day) ? day : undefined} />;
}

export function EditOutsideOrderScreen({
  route,
  navigation,
}: ScreenProps<'EditOutsideOrder'>): ReactNode {
  const { id } = route.params;
  const query = useOutsideOrder(id);
  const deleteAction = useAction(deleteOutsideOrder);
  const isDeleted = deleteAction.isSuccess;
  useFinishedScreenGuard(isDeleted);

  // The form unmounts first, so that its unsaved-changes prompt doesn't block the navigation.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('outside.delete.title'),
      body: t('outside.delete.body'),
      confirmLabel: t('outside.delete.confirm'),
      danger: true,
    });
    if (isConfirmed) deleteAction.mutate({ id });
  }

  if (isDeleted) return null;
  return (
    <FormLoader wide title={t('outside.title')} query={query}>
      {(order) => (
        <OutsideOrderEditor order={order}>
          <Button
            kind="danger"
            needsConnection
            label={t('outside.delete')}
            busy={deleteAction.isPending}
            onPress={confirmDeletion}
          />
        </OutsideOrderEditor>
      )}
    </FormLoader>
  );
}
