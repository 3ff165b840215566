import type { Conversation } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { IconButton } from '../../ui/Button';
import { SendQuoteHeaderButton } from '../quotes/RequestActions';
import { t } from './words';

export function HeaderAction({ conversation }: { conversation: Conversation }): ReactNode {
  const navigation = useNavigation();
  const { role } = useUser();
  const { id, other, design, isClosed, requestStatus } = conversation;
  if (isClosed) return null;
  if (role === 'customer') {
    return (
      <IconButton
        icon={Store}
        label={t('viewBaker')}
        onPress={() => navigation.navigate('Baker', { bakerId: other.id })}
      />
    );
  }
  // A pending request has this button above the composer.
  if (!design || requestStatus === 'pending' || requestStatus === 'closed') return null;
  return <SendQuoteHeaderButton conversationId={id} />;
}
