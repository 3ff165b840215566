import { useNavigation } from '@react-navigation/native';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useIsWide } from '../../ui/theme';
import { rejectRequest } from './queries';
import { ReasonButton } from './ReasonButton';
import { t } from './words';

function useOpenQuoteForm(conversationId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('SendQuote', { conversationId });
}

/** Only an icon on a phone, where the customer's name needs the header's width. */
export function SendQuoteHeaderButton({ conversationId }: { conversationId: string }): ReactNode {
  const openQuoteForm = useOpenQuoteForm(conversationId);
  const isWide = useIsWide();
  const props = { icon: ReceiptIndianRupee, label: t('send'), onPress: openQuoteForm };
  return isWide ? (
    <Button small kind="secondary" {...props} />
  ) : (
    <IconButton kind="secondary" {...props} />
  );
}

/** The baker's responses to a pending request. */
export function RequestActions({ conversationId }: { conversationId: string }): ReactNode {
  const openQuoteForm = useOpenQuoteForm(conversationId);
  return (
    <Row>
      <ReasonButton
        action="reject"
        onConfirm={(reason) => rejectRequest({ conversationId, reason })}
      />
      <Button small grow label={t('send')} onPress={openQuoteForm} />
    </Row>
  );
}
