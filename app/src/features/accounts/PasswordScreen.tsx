import { accountEndpoints, passwordLength } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { useUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { setUser } from '../../platform/session';
import { toast } from '../../platform/toast';
import { Field, FormScreen } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { useForm } from '../../ui/useForm';
import { t } from './words';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactNode {
  const { hasPassword } = useUser();
  const form = useForm(
    accountEndpoints.changePassword.input,
    { currentPassword: hasPassword ? '' : undefined, password: '' },
    async (change) => {
      setUser(await api.changePassword(change));
      toast.success(t('password.saved'));
      navigation.goBack();
    },
  );
  return (
    <FormScreen
      form={form}
      title={t(hasPassword ? 'password.change' : 'password.set')}
      submitLabel={t('save')}
    >
      {hasPassword && (
        <Field form={form} name="currentPassword" kind="password" label={t('currentPassword')} />
      )}
      <Field
        form={form}
        name="password"
        kind="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint', passwordLength)}
        onSubmitEditing={form.submit}
      />
      <Notice text={t('password.note')} />
    </FormScreen>
  );
}
