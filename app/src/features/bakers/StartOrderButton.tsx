import type { Baker } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { useOptionalUser } from '../../platform/currentUser';
import { saveDestination } from '../../platform/destination';
import { ActionButton } from '../../ui/ActionButton';
import { Button } from '../../ui/Button';
import { t } from './words';

/** Opens the share form, or a chat if the baker is paused. A visitor signs up first. */
export function StartOrderButton({
  baker: { id: bakerId, isPaused },
}: {
  baker: Baker;
}): ReactNode {
  const navigation = useNavigation();
  const user = useOptionalUser();

  function startSignUp(): void {
    saveDestination(`/bakers/${bakerId}/share`);
    navigation.navigate('SignUp');
  }

  async function openChat(): Promise<void> {
    const { id: conversationId } = await api.openConversation({ bakerId });
    navigation.navigate('Chat', { conversationId });
  }

  const questionProps = { icon: MessageCircle, label: t('baker.askQuestion') };
  if (isPaused && user)
    return <ActionButton needsConnection {...questionProps} action={openChat} />;
  if (isPaused) return <Button {...questionProps} onPress={startSignUp} />;
  if (!user) return <Button icon={Cake} label={t('baker.startOrder')} onPress={startSignUp} />;
  return (
    <Button
      icon={MessageCircle}
      label={t('baker.chat')}
      onPress={() => navigation.navigate('ShareDesign', { bakerId })}
    />
  );
}
