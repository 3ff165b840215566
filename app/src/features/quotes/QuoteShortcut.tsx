import { formatWindow, type Conversation } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, themedStyles, useIsWide } from '../../ui/theme';
import { t as chatWords } from '../chat/words';
import { t } from './words';

interface QuoteShortcutProps {
  conversation: Conversation;
  /** Called on a wide screen, so that the form returns to the inbox with this chat beside it. */
  onSelectChat: () => void;
}

/** The footer of a pending request in the inbox. It opens the quote form directly. */
export function QuoteShortcut({ conversation, onSelectChat }: QuoteShortcutProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { id, requestedDeliveryAt } = conversation;

  function openQuoteForm(): void {
    if (isWide) onSelectChat();
    navigation.navigate('SendQuote', { conversationId: id });
  }

  return (
    <Row wrap justify="space-between" style={styles.footer}>
      <Stack gap="none" style={styles.request}>
        <Text variant="label" color="warning">
          {chatWords('needsQuote')}
        </Text>
        {requestedDeliveryAt ? (
          <Text variant="caption" color="muted">
            {formatWindow(requestedDeliveryAt)}
          </Text>
        ) : null}
      </Stack>
      <Button small kind="secondary" label={t('quoteNow')} onPress={openQuoteForm} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    padding: space.sm,
    paddingLeft: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  request: { maxWidth: '100%' },
}));
