import type { Bakery } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { toast } from '../../../platform/toast';
import { FormScreen } from '../../../ui/Form';
import { FormLoader } from '../../../ui/FormLoader';
import { useForm } from '../../../ui/useForm';
import { SignOutButton } from '../../accounts/SignOutButton';
import { saveBakery, useBakery } from '../queries';
import { t } from '../words';
import { BakeryFields, BakeryFormSchema } from './BakeryFields';

const DEFAULT_RADIUS_KM = '10';

export function SetUpBakeryScreen(): ReactNode {
  const form = useForm(
    BakeryFormSchema,
    {
      businessName: '',
      bio: '',
      address: '',
      radiusKm: DEFAULT_RADIUS_KM,
      dietarySupport: [],
      fssaiNumber: '',
    },
    saveBakery,
  );
  return (
    <FormScreen wide form={form} title={t('setup.title')} submitLabel={t('setup.submit')}>
      <BakeryFields form={form} />
      <SignOutButton kind="quiet" />
    </FormScreen>
  );
}

function EditBakeryForm({ bakery }: { bakery: Bakery }): ReactNode {
  const navigation = useNavigation();
  const form = useForm(
    BakeryFormSchema,
    { ...bakery, radiusKm: String(bakery.radiusKm), fssaiNumber: bakery.fssaiNumber ?? '' },
    async (details) => {
      await saveBakery(details);
      toast.success(t('details.saved'));
      navigation.goBack();
    },
  );
  return (
    <FormScreen wide form={form} title={t('details.title')} submitLabel={t('save')}>
      <BakeryFields form={form} />
    </FormScreen>
  );
}

export function EditBakeryScreen(): ReactNode {
  return (
    <FormLoader wide query={useBakery()} title={t('details.title')}>
      {(bakery) => <EditBakeryForm bakery={bakery} />}
    </FormLoader>
  );
}
