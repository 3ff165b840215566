import type { Conversation } from '@cake-market/contract';
import { useMutation } from '@tanstack/react-query';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { Button, IconButton } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { space } from '../../ui/theme';
import { MessageBubble } from './MessageBubble';
import { fetchOlderPage } from './messageCache';
import { formatRelativeDay, isSameDay } from './relativeTime';
import type { TimelineItem } from './timeline';
import { t } from './words';

/** Within this scroll offset, in points, the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 160;

interface MessageListProps {
  conversation: Conversation;
  items: TimelineItem[];
  olderCursor: string | null;
}

export function MessageList({ conversation, items, olderCursor }: MessageListProps): ReactNode {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const olderPage = useMutation({
    mutationFn: (cursor: string) => fetchOlderPage(conversation.id, cursor),
  });

  const sendingId = items.find(({ status }) => status === 'sending')?.id;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  function loadOlderPage(): void {
    if (olderCursor && !olderPage.isPending) olderPage.mutate(olderCursor);
  }

  function renderItem({ item, index }: ListRenderItemInfo<TimelineItem>): ReactElement {
    const previous = items[index + 1];
    const startsDay = !previous || !isSameDay(previous.sentAt, item.sentAt);
    const hasNewSender = (item.status === 'received') !== (previous?.status === 'received');
    return (
      <View style={{ paddingTop: hasNewSender ? space.md : space.xs }}>
        {startsDay && (
          <View style={styles.daySeparator}>
            <Tag label={formatRelativeDay(item.sentAt)} />
          </View>
        )}
        <MessageBubble {...item} conversation={conversation} />
      </View>
    );
  }

  return (
    <Stack grow>
      <FlatList
        ref={listRef}
        inverted
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        initialNumToRender={15}
        // Android closes the sheet of a clipped row, as when the sheet's keyboard shrinks the list.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
        scrollEventThrottle={100}
        onEndReached={loadOlderPage}
        onEndReachedThreshold={0.5}
        ListFooterComponent={
          olderCursor ? (
            <Button
              kind="quiet"
              small
              needsConnection
              label={t('loadOlder')}
              busy={olderPage.isPending}
              onPress={loadOlderPage}
            />
          ) : null
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <View style={styles.scrollButton}>
          <IconButton
            kind="secondary"
            icon={ChevronsDown}
            label={t('scrollToLatest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
  daySeparator: { alignSelf: 'center', marginVertical: space.md },
  scrollButton: { position: 'absolute', right: space.md, bottom: space.md },
});
