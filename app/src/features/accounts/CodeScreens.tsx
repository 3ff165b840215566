import { accountEndpoints, CODE_LIFETIME, MINUTE } from '@cake-market/contract';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import type { ScreenProps } from '../../platform/routes';
import { beginSession } from '../../platform/session';
import { Field } from '../../ui/Form';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';
import { ResendCodeButton } from './ResendCodeButton';
import { typedEmailAtom, VisitorForm } from './VisitorForm';
import { t } from './words';

const titleFor = (purpose: string): string =>
  t(purpose === 'reset' ? 'code.reset.title' : 'code.signIn.title');

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>): ReactNode {
  const [typedEmail, setTypedEmail] = useAtom(typedEmailAtom);
  const form = useForm(
    accountEndpoints.requestCode.input,
    { email: typedEmail },
    async ({ email }) => {
      await api.requestCode({ email });
      setTypedEmail(email);
      navigation.navigate('EnterCode', route.params);
    },
  );
  return (
    <VisitorForm form={form} title={titleFor(route.params.purpose)} submitLabel={t('code.send')}>
      <Field
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        hint={t('code.intro')}
        onSubmitEditing={form.submit}
      />
    </VisitorForm>
  );
}

interface Answer {
  email: string;
  code: string;
  password?: string;
}

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>): ReactNode {
  const isReset = route.params.purpose === 'reset';
  // Empty if the browser reloaded the page while she was reading her mail.
  const email = useAtomValue(typedEmailAtom);
  const form = useForm<Answer, Answer>(
    accountEndpoints[isReset ? 'resetPassword' : 'loginWithCode'].input,
    { email, code: '' },
    ({ password, ...guess }) =>
      (password ? api.resetPassword({ ...guess, password }) : api.loginWithCode(guess)).then(
        beginSession,
      ),
  );
  return (
    <VisitorForm
      form={form}
      title={titleFor(route.params.purpose)}
      submitLabel={t(isReset ? 'code.reset.submit' : 'signIn')}
    >
      {email ? (
        <Text color="muted">{t('code.sent', { email, minutes: CODE_LIFETIME / MINUTE })}</Text>
      ) : (
        <Field form={form} name="email" kind="email" label={t('email')} />
      )}
      <Field form={form} name="code" kind="code" label={t('code')} onSubmitEditing={form.submit} />
      {isReset && (
        <Field
          form={form}
          name="password"
          kind="newPassword"
          label={t('newPassword')}
          hint={t('password.note')}
        />
      )}
      {email ? <ResendCodeButton email={email} /> : null}
    </VisitorForm>
  );
}
