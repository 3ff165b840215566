import { isRefusal, type Conversation, type Order, type Quote } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { useAction } from '../../platform/mutations';
import { ActionButton } from '../../ui/ActionButton';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { acceptQuote, declineQuote, withdrawQuote } from './queries';
import { ReasonButton } from './ReasonButton';
import { RequestFreshQuoteButton } from './RequestFreshQuoteButton';
import { t } from './words';

interface Acceptance {
  id: string;
  dropUnpaidOrder: boolean;
}

/** Resolves to null if the design has an unpaid order and `dropUnpaidOrder` is false. */
async function tryAcceptQuote({ id, dropUnpaidOrder }: Acceptance): Promise<Order | null> {
  try {
    return await acceptQuote({ id, dropUnpaidOrder });
  } catch (error) {
    if (!dropUnpaidOrder && isRefusal(error, 'design_has_unpaid_order')) return null;
    throw error;
  }
}

function confirmDropOrder(): Promise<boolean> {
  return confirm({
    title: t('dropOrder.title'),
    body: t('dropOrder.body'),
    confirmLabel: t('dropOrder.confirm'),
  });
}

export function AcceptButton({ quoteId, grow }: { quoteId: string; grow?: boolean }): ReactNode {
  const navigation = useNavigation();
  const { mutate, reset, isPending, data, variables } = useAction(async (input: Acceptance) => {
    const order = await tryAcceptQuote(input);
    if (order) navigation.navigate('Checkout', { orderId: order.id });
    return order;
  });

  // Asks once the button is idle, so that the dialog can return the focus to it.
  const refusedQuoteId = data === null ? variables.id : undefined;
  useEffect(() => {
    if (!refusedQuoteId) return;
    reset();
    void confirmDropOrder().then(
      (isConfirmed) => isConfirmed && mutate({ id: refusedQuoteId, dropUnpaidOrder: true }),
    );
  }, [refusedQuoteId, mutate, reset]);

  return (
    <Button
      small
      needsConnection
      grow={grow}
      label={t('accept')}
      busy={isPending}
      onPress={() => mutate({ id: quoteId, dropUnpaidOrder: false })}
    />
  );
}

export function ViewOrderButton({ orderId }: { orderId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      kind="secondary"
      small
      label={t('viewOrder')}
      onPress={() => navigation.navigate('Order', { orderId })}
    />
  );
}

function ResponseButtons({ quoteId }: { quoteId: string }): ReactNode {
  return (
    <Row align="flex-start">
      <ReasonButton
        action="decline"
        onConfirm={(reason) => declineQuote({ id: quoteId, reason })}
      />
      <AcceptButton grow quoteId={quoteId} />
    </Row>
  );
}

function WithdrawButton({ quoteId }: { quoteId: string }): ReactNode {
  return (
    <ActionButton
      kind="secondary"
      small
      needsConnection
      label={t('withdraw')}
      confirmation={{
        title: t('withdraw.title'),
        body: t('withdraw.body'),
        confirmLabel: t('withdraw.confirm'),
        danger: true,
      }}
      action={() => withdrawQuote({ id: quoteId })}
    />
  );
}

export interface QuoteProps {
  quote: Quote;
  conversation: Conversation;
}

export function QuoteActions({ quote, conversation }: QuoteProps): ReactNode {
  const isCustomer = useUser().role === 'customer';
  const { id, status, orderId } = quote;
  if (orderId) return <ViewOrderButton orderId={orderId} />;
  if (conversation.isClosed) return null;
  if (status === 'open') {
    return isCustomer ? <ResponseButtons quoteId={id} /> : <WithdrawButton quoteId={id} />;
  }
  const canRequestFreshQuote =
    isCustomer && id === conversation.latestQuoteId && conversation.requestStatus === 'quoted';
  return (
    canRequestFreshQuote && <RequestFreshQuoteButton isInChat conversationId={conversation.id} />
  );
}
