import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '../../platform/queries';
import { Button } from '../../ui/Button';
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
  const request = useAction(async () => {
    await requestFreshQuote({ conversationId });
    if (!isInChat) navigation.navigate('Chat', { conversationId }, { pop: true });
  });
  return (
    <Button
      needsConnection
      kind={isInChat ? 'secondary' : 'primary'}
      small={isInChat}
      label={t('requestFresh')}
      busy={request.isPending}
      onPress={request.mutate}
    />
  );
}
