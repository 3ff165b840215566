import { describeProblem, type Conversation } from '@cake-market/contract';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { store } from '../../platform/currentUser';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { space, themedStyles } from '../../ui/theme';
import { RequestFooter } from '../quotes/RequestFooter';
import { BlockedNotice } from '../support/BlockedNotice';
import { MessageSelectionBanner } from '../support/MessageSelection';
import { Composer } from './Composer';
import { getMessages, getOlderCursor } from './messageCache';
import { MessageList } from './MessageList';
import { messageOutbox, redirectAtom } from './messageOutbox';
import { useMessageHistory } from './queries';
import { buildTimeline } from './timeline';
import { useReadReceipts } from './useReadReceipts';
import { t } from './words';

function Timeline({ conversation }: { conversation: Conversation }): ReactNode {
  const history = useMessageHistory(conversation.id);
  const outboxEntries = useAtomValue(messageOutbox.entriesAtom);
  const messages = history.data ? getMessages(history.data) : [];
  const items = buildTimeline(conversation, messages, outboxEntries);

  const lastReceived = messages.find(({ senderId }) => senderId === conversation.other.id);
  useReadReceipts(conversation.id, lastReceived?.number);

  if (!items.length) {
    return (
      <Loaded query={history}>
        {() =>
          !conversation.isClosed && <EmptyState title={t('empty.title')} body={t('empty.body')} />
        }
      </Loaded>
    );
  }
  const olderCursor = history.data ? getOlderCursor(history.data) : null;
  return <MessageList conversation={conversation} items={items} olderCursor={olderCursor} />;
}

function ClosedNotice({ conversation }: { conversation: Conversation }): ReactNode {
  if (conversation.isOtherBlocked) return <BlockedNotice user={conversation.other} />;
  return <Notice text={describeProblem({ code: 'chat_closed' })} />;
}

interface ConversationViewProps {
  conversation: Conversation;
  /** Called when a design shared here is stored in another conversation. */
  onRedirect: (conversationId: string) => void;
}

export function ConversationView({ conversation, onRedirect }: ConversationViewProps): ReactNode {
  const styles = useStyles();
  const { id, isClosed } = conversation;

  useEffect(
    () =>
      store.sub(redirectAtom, () => {
        const redirect = store.get(redirectAtom);
        if (redirect?.sourceId === id) onRedirect(redirect.targetId);
      }),
    [id, onRedirect],
  );

  return (
    <Stack key={id} gap="none" grow style={styles.frame}>
      <MessageSelectionBanner />
      <Stack grow>
        <Timeline conversation={conversation} />
      </Stack>
      <Stack gap="sm" style={styles.footer}>
        {isClosed ? (
          <ClosedNotice conversation={conversation} />
        ) : (
          <>
            <RequestFooter conversation={conversation} />
            <Composer conversation={conversation} />
          </>
        )}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
