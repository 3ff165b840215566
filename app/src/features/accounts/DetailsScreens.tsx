import { accountEndpoints, formatPhone } from '@cake-market/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { api } from '../../platform/api';
import { useUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { setUser } from '../../platform/session';
import { toast } from '../../platform/toast';
import { Field, FormScreen } from '../../ui/Form';
import { useForm } from '../../ui/useForm';
import { SignOutButton } from './SignOutButton';
import { t } from './words';

interface DetailsFormProps {
  title: string;
  submitLabel: string;
  onSaved?: () => void;
}

function DetailsForm({
  onSaved,
  children,
  ...frame
}: PropsWithChildren<DetailsFormProps>): ReactNode {
  const { name, phone, role } = useUser();
  const form = useForm(
    accountEndpoints.updateMe.input,
    { name: name ?? '', phone: phone ? formatPhone(phone) : '' },
    async (details) => {
      setUser(await api.updateMe(details));
      onSaved?.();
    },
  );
  return (
    <FormScreen form={form} {...frame}>
      <Field form={form} name="name" kind="name" label={t('name')} />
      <Field
        form={form}
        name="phone"
        kind="phone"
        label={t('phone')}
        hint={t(`phoneHint.${role}`)}
        onSubmitEditing={form.submit}
      />
      {children}
    </FormScreen>
  );
}

export function SetUpDetailsScreen(): ReactNode {
  return (
    <DetailsForm title={t('setup.title')} submitLabel={t('continue')}>
      <SignOutButton kind="quiet" />
    </DetailsForm>
  );
}

export function EditDetailsScreen({ navigation }: ScreenProps<'EditDetails'>): ReactNode {
  function onSaved(): void {
    toast.success(t('details.saved'));
    navigation.goBack();
  }
  return <DetailsForm title={t('details.title')} submitLabel={t('save')} onSaved={onSaved} />;
}
