import { formatRupees, type Order } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { api } from '../../platform/api';
import { useAction } from '../../platform/mutations';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { openPaymentPage } from './paymentPage';
import { usePaymentCheck } from './queries';
import { t } from './words';

interface CheckoutFooterProps {
  order: Order;
  /** Whether the user has come back from the provider's payment page. */
  hasReturned: boolean;
  onReturn: () => void;
}

export function CheckoutFooter({ order, hasReturned, onReturn }: CheckoutFooterProps): ReactNode {
  const navigation = useNavigation();
  const orderId = order.id;
  const paymentCheck = usePaymentCheck(orderId, hasReturned);
  const payAction = useAction(async () => {
    const { url } = await api.startPayment({ orderId });
    await openPaymentPage(url, orderId);
    await paymentCheck.refetch();
  });

  const needsAddress = !order.isCollection && !order.address;
  const isAwaitingCheck = hasReturned && !paymentCheck.isFetchedAfterMount;
  const isUnconfirmed = hasReturned && !isAwaitingCheck && order.status === 'pending_payment';
  const amount = formatRupees(order.totalMinor ?? 0);
  return (
    <>
      {isUnconfirmed && (
        <Notice tone="warning" title={t('unconfirmed.title')} text={t('unconfirmed.body')} />
      )}
      {needsAddress ? (
        <Button
          label={t('address.add')}
          onPress={() => navigation.navigate('CheckoutAddress', { orderId })}
        />
      ) : (
        <Button
          needsConnection
          icon={Lock}
          label={t(isUnconfirmed ? 'payAgain' : 'pay', { amount })}
          busy={payAction.isPending || isAwaitingCheck}
          onPress={() => payAction.mutate(undefined, { onSuccess: onReturn })}
        />
      )}
    </>
  );
}
