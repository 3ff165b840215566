import { displayName, formatCakeTitle } from '@cake-market/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { ChatMenu } from '../support/UserMenus';
import { ConversationList } from './ConversationList';
import { ConversationView } from './ConversationView';
import { HeaderAction } from './HeaderAction';
import { useConversation } from './queries';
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

interface ChatSplitViewProps {
  selectedId: string | undefined;
  onSelect: (conversationId: string) => void;
}

/** The conversation list beside the selected chat, for a wide screen. */
export function ChatSplitView({ selectedId, onSelect }: ChatSplitViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none" align="stretch" grow>
      <View style={styles.listPane}>
        <ConversationList selectedId={selectedId} onSelect={onSelect} />
      </View>
      <View style={styles.detailPane}>
        {selectedId ? (
          <DetailPane conversationId={selectedId} onRedirect={onSelect} />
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
