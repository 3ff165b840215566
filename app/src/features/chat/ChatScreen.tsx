import { displayName, formatCakeTitle } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/theme';
import { ChatMenu } from '../support/UserMenus';
import { ChatSplitView } from './ChatSplitView';
import { ConversationView } from './ConversationView';
import { HeaderAction } from './HeaderAction';
import { useConversation } from './queries';
import { t } from './words';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactNode {
  const query = useConversation(route.params.conversationId);
  const { data } = query;
  const { role } = useUser();
  const isWide = useIsWide();
  const selectChat = (conversationId: string): void => navigation.setParams({ conversationId });

  if (isWide) {
    return (
      <Screen fixed wide title={t(role === 'baker' ? 'baker.title' : 'customer.title')}>
        <ChatSplitView selectedId={route.params.conversationId} onSelect={selectChat} />
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      title={data ? displayName(data.other.name) : t('chat')}
      subtitle={data?.design ? formatCakeTitle(data.design.cake) : undefined}
      actions={
        data && (
          <>
            <HeaderAction conversation={data} />
            <ChatMenu conversation={data} />
          </>
        )
      }
    >
      <Loaded query={query}>
        {(conversation) => <ConversationView conversation={conversation} onRedirect={selectChat} />}
      </Loaded>
    </Screen>
  );
}
