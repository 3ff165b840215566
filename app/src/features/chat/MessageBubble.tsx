import { describeProblem, formatTime, type Conversation } from '@cake-market/contract';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { removeFromOutbox, retryInOutbox } from '../../platform/outbox';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { ReportMessageButton } from '../support/MessageSelection';
import { MessageContent } from './MessageContent';
import type { MessageEntry } from './messageOutbox';
import type { TimelineItem } from './timeline';
import { t } from './words';

function DeliveryStatus({ status, sentAt }: Pick<TimelineItem, 'status' | 'sentAt'>): ReactNode {
  if (status === 'failed') return null;
  const isRead = status === 'read';
  return (
    <Row gap="xs">
      <Text variant="caption" color="muted">
        {status === 'sending' ? t('status.sending') : formatTime(sentAt)}
      </Text>
      {status === 'sending' && <Icon glyph={Clock} size={13} color="muted" />}
      {(status === 'sent' || isRead) && (
        <View accessible role="img" aria-label={t(`status.${status}`)}>
          <Icon glyph={isRead ? CheckCheck : Check} size={16} color={isRead ? 'accent' : 'muted'} />
        </View>
      )}
    </Row>
  );
}

function SendFailure({ entry }: { entry: MessageEntry }): ReactNode {
  if (!entry.problem) return null;
  return (
    <Notice tone="danger" title={t('status.failed')} text={describeProblem(entry.problem)}>
      <Button kind="quiet" small label={t('retry')} onPress={() => retryInOutbox(entry)} />
      <Button kind="quiet" small label={t('remove')} onPress={() => removeFromOutbox(entry.id)} />
    </Notice>
  );
}

export const MessageBubble = memo(function MessageBubble({
  id,
  content,
  status,
  sentAt,
  outboxEntry,
  conversation,
}: TimelineItem & { conversation: Conversation }): ReactNode {
  const styles = useStyles();
  const isCard = content.type === 'design' || content.type === 'quote';
  const isPhoto = content.type === 'image';
  return (
    <Stack gap="xs">
      <View
        role="article"
        style={[
          styles.bubble,
          status === 'received' ? styles.incoming : styles.outgoing,
          content.type === 'text' && styles.text,
          isCard && styles.card,
          isPhoto && styles.photo,
        ]}
      >
        <MessageContent content={content} conversation={conversation} />
        <View style={[styles.status, isPhoto && styles.photoStatus]}>
          <DeliveryStatus status={status} sentAt={sentAt} />
        </View>
      </View>
      {status === 'received' && content.type !== 'hidden' && <ReportMessageButton messageId={id} />}
      {outboxEntry && <SendFailure entry={outboxEntry} />}
    </Stack>
  );
});

const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 4;

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: BUBBLE_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.accentSoft,
  },
  // The status shares the line of a short text, and wraps below a long one.
  text: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm },
  card: { width: 340, gap: space.sm, paddingTop: space.md, backgroundColor: colors.surface },
  photo: { gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.xs },
  status: { marginLeft: 'auto' },
  photoStatus: { marginRight: space.sm },
}));
