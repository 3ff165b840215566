import { accountEndpoints } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { useUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { setUser } from '../../platform/session';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { Field, FormScreen } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';
import { ResendCodeButton } from './ResendCodeButton';
import { t } from './words';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { email, hasPassword } = useUser();
  const form = useForm(
    accountEndpoints.changeEmail.input,
    { email, currentPassword: '' },
    async (change) => {
      setUser(await api.changeEmail(change));
      toast.success(t('email.saved'));
      navigation.goBack();
    },
  );
  return (
    <FormScreen form={form} title={t('email.title')} submitLabel={t('save')}>
      {!hasPassword && (
        <Notice tone="warning" text={t('email.needsPassword')}>
          <Button small label={t('password.set')} onPress={() => navigation.navigate('Password')} />
        </Notice>
      )}
      <Field form={form} name="email" kind="email" label={t('email')} />
      <Field
        form={form}
        name="currentPassword"
        kind="password"
        label={t('currentPassword')}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactNode {
  const { email } = useUser();
  const form = useForm(accountEndpoints.confirmEmail.input, { code: '' }, async (guess) => {
    setUser(await api.confirmEmail(guess));
    toast.success(t('confirm.done'));
    navigation.goBack();
  });
  return (
    <FormScreen form={form} title={t('confirm.title')} submitLabel={t('confirm.submit')}>
      <Text color="muted">{t('confirm.sent', { email })}</Text>
      <Field form={form} name="code" kind="code" label={t('code')} onSubmitEditing={form.submit} />
      <ResendCodeButton email={email} />
      <Button
        kind="quiet"
        small
        label={t('confirm.wrongAddress')}
        onPress={() => navigation.replace('ChangeEmail')}
      />
    </FormScreen>
  );
}
