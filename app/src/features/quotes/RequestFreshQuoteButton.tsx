import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionButton } from '../../ui/ActionButton';
import { requestFreshQuote } from './queries';
import { t } from './words';

interface RequestFreshQuoteButtonProps {
  conversationId: string;
  /** Outside the chat, the button opens the chat after sending the request. */
  isInChat?: boolean;
}

export function RequestFreshQuoteButton({
  conversationId,
  isInChat,
}: RequestFreshQuoteButtonProps): ReactNode {
  const navigation = useNavigation();

  async function sendRequest(): Promise<void> {
    await requestFreshQuote({ conversationId });
    if (!isInChat) navigation.navigate('Chat', { conversationId }, { pop: true });
  }

  return (
    <ActionButton
      needsConnection
      kind={isInChat ? 'secondary' : 'primary'}
      small={isInChat}
      label={t('requestFresh')}
      action={sendRequest}
    />
  );
}
