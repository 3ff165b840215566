import { displayName, formatCakeTitle, type Conversation } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Avatar } from '../../ui/Avatar';
import { CakePicture } from '../../ui/CakePicture';
import { Card } from '../../ui/Card';
import { CountBadge } from '../../ui/CountBadge';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_FIXED_FONT_SCALE, space, themedStyles, useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { QuoteShortcut } from '../quotes/QuoteShortcut';
import { formatRelativeTime } from './relativeTime';
import { t } from './words';

const PICTURE_SIZE = 68;
const LARGE_TEXT_PICTURE_SIZE = 44;

function formatPreview({ lastMessage, other }: Conversation): string {
  if (!lastMessage) return '';
  const text = lastMessage.type === 'text' ? lastMessage.body : t(`type.${lastMessage.type}`);
  return lastMessage.senderId === other.id ? text : t('preview.own', { text });
}

interface ConversationRowProps {
  conversation: Conversation;
  isSelected: boolean;
  onPress: () => void;
}

export function ConversationRow({
  conversation,
  isSelected,
  onPress,
}: ConversationRowProps): ReactNode {
  const styles = useStyles();
  const { role } = useUser();
  const isLargeText = useIsLargeText();
  const pictureSize = isLargeText ? LARGE_TEXT_PICTURE_SIZE : PICTURE_SIZE;
  const { other, design, lastMessage, unreadCount, requestStatus, isClosed } = conversation;
  const needsQuote = role === 'baker' && requestStatus === 'pending' && !isClosed;
  return (
    <Card flush style={isSelected && styles.selectedCard}>
      <Touchable onPress={onPress} style={[styles.row, isSelected && styles.selectedRow]}>
        {design ? (
          <CakePicture design={design} size={pictureSize} />
        ) : (
          <Avatar name={other.name} size={pictureSize} />
        )}
        <Stack gap="none" grow>
          <Row>
            <Text variant="strong" numberOfLines={isLargeText ? 2 : 1} grow>
              {displayName(other.name)}
            </Text>
            {lastMessage && (
              <Text
                variant="caption"
                color={unreadCount ? 'accent' : 'muted'}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {formatRelativeTime(lastMessage.sentAt)}
              </Text>
            )}
          </Row>
          {design && (
            <Text variant="small" numberOfLines={1}>
              {formatCakeTitle(design.cake)}
            </Text>
          )}
          <Row style={styles.preview}>
            <Text
              variant={unreadCount ? 'label' : 'small'}
              color={unreadCount ? 'text' : 'muted'}
              numberOfLines={1}
              grow
            >
              {formatPreview(conversation)}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Stack>
      </Touchable>
      {needsQuote && <QuoteShortcut conversation={conversation} onSelectChat={onPress} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
  },
  selectedCard: { borderColor: colors.accent },
  selectedRow: { backgroundColor: colors.accentSoft },
  preview: { marginTop: 2 },
}));
