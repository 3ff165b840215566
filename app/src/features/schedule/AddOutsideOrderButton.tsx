import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { t } from './words';

export function AddOutsideOrderButton({ day }: { day?: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      kind="secondary"
      icon={Plus}
      label={t('outside.add')}
      onPress={() => navigation.navigate('NewOutsideOrder', day ? { day } : undefined)}
    />
  );
}
