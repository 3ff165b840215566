import { accountEndpoints } from '@cake-market/contract';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import type { Routes, ScreenProps } from '../../platform/routes';
import { beginSession } from '../../platform/session';
import { useSite } from '../../platform/useSite';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useForm } from '../../ui/useForm';
import { typedEmailAtom, VisitorForm } from './VisitorForm';
import { t } from './words';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const site = useSite();
  const setTypedEmail = useSetAtom(typedEmailAtom);
  const form = useForm(accountEndpoints.login.input, { email: '', password: '' }, (credentials) =>
    api.login(credentials).then(beginSession),
  );

  function askForCode(purpose: Routes['RequestCode']['purpose']): void {
    setTypedEmail(form.getValues('email'));
    navigation.navigate('RequestCode', { purpose });
  }

  return (
    <VisitorForm form={form} title={t('signIn.title')} submitLabel={t('signIn')}>
      <Field form={form} name="email" kind="email" label={t('email')} />
      <Field
        form={form}
        name="password"
        kind="password"
        label={t('password')}
        onSubmitEditing={form.submit}
      />
      {site?.features.mail === false && <Notice text={t('mailOff')} />}
      {site?.features.mail && (
        <Stack gap="none">
          <Button
            kind="quiet"
            small
            label={t('signIn.withCode')}
            onPress={() => askForCode('sign-in')}
          />
          <Button
            kind="quiet"
            small
            label={t('signIn.forgot')}
            onPress={() => askForCode('reset')}
          />
        </Stack>
      )}
    </VisitorForm>
  );
}
