import { accountEndpoints, getActiveLanguage, passwordLength, roles } from '@cake-market/contract';
import Bike from 'lucide-react-native/icons/bike';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import type { ScreenProps } from '../../platform/routes';
import { beginSession } from '../../platform/session';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Form';
import { Labelled } from '../../ui/Labelled';
import { RadioRowGroup } from '../../ui/RadioRowGroup';
import { useForm } from '../../ui/useForm';
import { LegalConsent } from '../about/LegalConsent';
import { VisitorForm } from './VisitorForm';
import { t } from './words';

const roleIcons = { customer: CakeSlice, baker: ChefHat, delivery: Bike };

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const form = useForm(
    accountEndpoints.register.input,
    { role: 'customer', email: '', password: '' },
    (account) => api.register({ ...account, language: getActiveLanguage() }).then(beginSession),
  );
  return (
    <VisitorForm form={form} title={t('signUp.title')} submitLabel={t('signUp.submit')}>
      <Labelled label={t('signUp.role')} hint={t('signUp.roleHint')}>
        <RadioRowGroup
          label={t('signUp.role')}
          options={roles}
          getRowProps={(role) => ({
            icon: roleIcons[role],
            label: t(`role.${role}`),
            detail: t(`role.${role}.detail`),
          })}
          value={form.watch('role')}
          onChange={(role) => form.setValue('role', role)}
        />
      </Labelled>
      <Field form={form} name="email" kind="email" label={t('email')} />
      <Field
        form={form}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint', passwordLength)}
        onSubmitEditing={form.submit}
      />
      <LegalConsent />
      <Button
        kind="quiet"
        small
        label={t('welcome.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </VisitorForm>
  );
}
