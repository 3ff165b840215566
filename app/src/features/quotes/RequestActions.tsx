import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { rejectRequest } from './queries';
import { ReasonButton } from './ReasonButton';
import { t } from './words';

interface SendQuoteButtonProps extends Pick<ButtonProps, 'kind' | 'grow'> {
  conversationId: string;
}

export function SendQuoteButton({ conversationId, ...button }: SendQuoteButtonProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      {...button}
      small
      label={t('send')}
      onPress={() => navigation.navigate('SendQuote', { conversationId })}
    />
  );
}

/** The baker's responses to a pending request. */
export function RequestActions({ conversationId }: { conversationId: string }): ReactNode {
  return (
    <Row>
      <ReasonButton
        action="reject"
        onConfirm={(reason) => rejectRequest({ conversationId, reason })}
      />
      <SendQuoteButton grow conversationId={conversationId} />
    </Row>
  );
}
