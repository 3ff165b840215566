import { displayName, formatCakeTitle } from '@cake-market/contract';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '../../platform/currentUser';
import type { TabRoutes } from '../../platform/routes';
import { CountBadge } from '../../ui/CountBadge';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles, useIsWide } from '../../ui/theme';
import { ChatMenu } from '../support/UserMenus';
import { ConversationList } from './ConversationList';
import { ConversationView } from './ConversationView';
import { HeaderAction } from './HeaderAction';
import { useConversation, useUnreadCount } from './queries';
import { t } from './words';

interface DetailPaneProps {
  conversationId: string;
  onRedirect: (conversationId: string) => void;
}

function DetailPane({ conversationId, onRedirect }: DetailPaneProps): ReactNode {
  const styles = useStyles();
  const query = useConversation(conversationId);
  return (
    <Loaded query={query}>
      {(conversation) => (
        <>
          <Row style={styles.detailHeader}>
            <Stack gap="none" grow>
              <Text variant="heading" role="heading" aria-level={2} numberOfLines={1}>
                {displayName(conversation.other.name)}
              </Text>
              {conversation.design && (
                <Text variant="small" color="muted" numberOfLines={1}>
                  {formatCakeTitle(conversation.design.cake)}
                </Text>
              )}
            </Stack>
            <HeaderAction conversation={conversation} />
            <ChatMenu conversation={conversation} />
          </Row>
          <ConversationView conversation={conversation} onRedirect={onRedirect} />
        </>
      )}
    </Loaded>
  );
}

function SplitView(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  // A route param, so that a reload keeps the selection.
  const selectedId = useRoute<RouteProp<TabRoutes>>().params?.conversationId;
  const selectChat = (conversationId: string): void => navigation.setParams({ conversationId });
  return (
    <Row gap="none" align="stretch" grow>
      <View style={styles.listPane}>
        <ConversationList selectedId={selectedId} onSelect={selectChat} />
      </View>
      <View style={styles.detailPane}>
        {selectedId ? (
          <DetailPane conversationId={selectedId} onRedirect={selectChat} />
        ) : (
          <EmptyState
            icon={MessageCircle}
            title={t('noSelection.title')}
            body={t('noSelection.body')}
          />
        )}
      </View>
    </Row>
  );
}

/** The customer's Chats tab and the baker's Inbox tab. */
export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  const { role } = useUser();
  const isWide = useIsWide();
  return (
    <Screen fixed wide={isWide} title={t(role === 'baker' ? 'baker.title' : 'customer.title')}>
      {isWide ? (
        <SplitView />
      ) : (
        <ConversationList
          onSelect={(conversationId) => navigation.navigate('Chat', { conversationId })}
        />
      )}
    </Screen>
  );
}

export function UnreadBadge(): ReactNode {
  return <CountBadge count={useUnreadCount()} />;
}

const useStyles = themedStyles((colors) => ({
  listPane: { width: 390 },
  detailPane: {
    flex: 1,
    marginRight: space.lg,
    marginBottom: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  detailHeader: {
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: colors.surface,
  },
}));
