import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import type { TabRoutes } from '../../platform/routes';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/theme';
import { ChatSplitView } from './ChatSplitView';
import { ConversationList } from './ConversationList';
import { useConversations } from './queries';
import { t } from './words';

function WideInbox(): ReactNode {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  // A route param, so that a reload keeps the selection.
  const selectedId = useRoute<RouteProp<TabRoutes>>().params?.conversationId;
  const selectChat = (conversationId: string): void => navigation.setParams({ conversationId });
  const isEmpty = useConversations('').data?.length === 0;
  if (isEmpty && !selectedId) return <ConversationList onSelect={selectChat} />;
  return <ChatSplitView selectedId={selectedId} onSelect={selectChat} />;
}

/** The customer's Chats tab and the baker's Inbox tab. */
export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  const { role } = useUser();
  const isWide = useIsWide();
  return (
    <Screen fixed wide title={t(role === 'baker' ? 'baker.title' : 'customer.title')}>
      {isWide ? (
        <WideInbox />
      ) : (
        <ConversationList
          onSelect={(conversationId) => navigation.navigate('Chat', { conversationId })}
        />
      )}
    </Screen>
  );
}
