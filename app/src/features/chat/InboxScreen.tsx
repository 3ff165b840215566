import { displayName } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '../../platform/currentUser';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { CountBadge } from '../../ui/Tag';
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
            <Text variant="heading" role="heading" aria-level={2} numberOfLines={1} grow>
              {displayName(conversation.other.name)}
            </Text>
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
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <Row gap="none" align="stretch" grow>
      <View style={styles.listPane}>
        <ConversationList selectedId={selectedId} onSelect={setSelectedId} />
      </View>
      <View style={styles.detailPane}>
        {selectedId ? (
          <DetailPane conversationId={selectedId} onRedirect={setSelectedId} />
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
