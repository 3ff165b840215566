import type { Conversation, Message } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { getMessages, type MessageHistory } from '../chat/messageCache';
import { useMessageHistory } from '../chat/queries';
import { ReferencePhotos } from '../designs/ReferencePhotos';
import { t } from './words';

/** Returns the messages after the baker's last one, oldest first. */
function listUnansweredMessages(history: MessageHistory, customerId: string): Message[] {
  const messages = getMessages(history);
  const replyIndex = messages.findIndex(({ senderId }) => senderId !== customerId);
  return messages.slice(0, replyIndex === -1 ? undefined : replyIndex).reverse();
}

/** The inbox opens the quote form without the chat, so the form repeats what the customer sent. */
export function CustomerMessages({ conversation }: { conversation: Conversation }): ReactNode {
  const styles = useStyles();

  function renderMessages(history: MessageHistory): ReactNode {
    const messages = listUnansweredMessages(history, conversation.other.id);
    const textMessages = messages.filter(({ body }) => body);
    const photos = messages.flatMap(({ image }) => image ?? []);
    if (!textMessages.length && !photos.length) return null;
    return (
      <Stack gap="xs" role="group" aria-label={t('form.messages')}>
        <Text variant="label">{t('form.messages')}</Text>
        {textMessages.map(({ id, body }) => (
          <View key={id} style={styles.bubble}>
            <Text selectable>{body}</Text>
          </View>
        ))}
        {photos.length > 0 && <ReferencePhotos photos={photos} />}
      </Stack>
    );
  }

  return <Loaded query={useMessageHistory(conversation.id)}>{renderMessages}</Loaded>;
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}));
