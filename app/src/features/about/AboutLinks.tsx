import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { t } from './words';

export function AboutRow(): ReactNode {
  const navigation = useNavigation();
  return <ListRow icon={Info} title={t('title')} onPress={() => navigation.navigate('About')} />;
}

export function AboutButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon={Info} label={t('title')} onPress={() => navigation.navigate('About')} />;
}
