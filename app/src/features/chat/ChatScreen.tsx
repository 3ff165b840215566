import { displayName, formatCakeTitle } from '@cake-market/contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { ChatMenu } from '../support/UserMenus';
import { ConversationView } from './ConversationView';
import { HeaderAction } from './HeaderAction';
import { useConversation } from './queries';
import { t } from './words';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactNode {
  const query = useConversation(route.params.conversationId);
  const { data } = query;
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
        {(conversation) => (
          <ConversationView
            conversation={conversation}
            onRedirect={(conversationId) => navigation.setParams({ conversationId })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
