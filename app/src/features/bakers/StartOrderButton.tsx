import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useOptionalUser } from '../../platform/currentUser';
import { saveDestination } from '../../platform/destination';
import { Button } from '../../ui/Button';
import { t } from './words';

/** Opens the share form. A visitor gets there through sign-up. */
export function StartOrderButton({ bakerId }: { bakerId: string }): ReactNode {
  const navigation = useNavigation();
  const user = useOptionalUser();

  function startSignUp(): void {
    saveDestination(`/bakers/${bakerId}/share`);
    navigation.navigate('SignUp');
  }

  if (!user) return <Button icon={Cake} label={t('baker.startOrder')} onPress={startSignUp} />;
  return (
    <Button
      icon={MessageCircle}
      label={t('baker.chat')}
      onPress={() => navigation.navigate('ShareDesign', { bakerId })}
    />
  );
}
