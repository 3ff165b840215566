import { displayName, formatWindow, type Order } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MAX_FIXED_FONT_SCALE } from '../../ui/theme';
import { RequestFreshQuoteButton } from '../quotes/RequestFreshQuoteButton';
import { AdvanceButton, getAdvanceStatus } from './AdvanceButton';
import { getDisplayStatus } from './displayStatus';
import { OrderDetails } from './OrderDetails';
import { OrderTracking } from './OrderTracking';
import { useOrder } from './queries';
import { t } from './words';

function formatSubtitle(order: Order): string {
  const status = t(`status.${getDisplayStatus(order)}`);
  return t('subtitle', { status, window: formatWindow(order.deliveryAt) });
}

export function OrderScreen({ navigation, route }: ScreenProps<'Order'>): ReactNode {
  const { orderId } = route.params;
  const isBaker = useUser().role === 'baker';
  const query = useOrder(orderId);
  const order = query.data;
  const Content = isBaker ? OrderDetails : OrderTracking;

  function renderPrimaryAction(): ReactNode {
    if (!order) return null;
    if (getAdvanceStatus(order)) {
      // An open change request has the screen's primary button.
      const kind = order.actions.includes('answer_change') ? 'secondary' : 'primary';
      return <AdvanceButton order={order} kind={kind} />;
    }
    if (isBaker && order.status === 'ready' && order.rider) {
      return (
        <Text color="muted" center maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('awaitingPickup', { name: displayName(order.rider.name) })}
        </Text>
      );
    }
    if (order.actions.includes('pay')) {
      const openCheckout = (): void => navigation.navigate('Checkout', { orderId });
      return <Button label={t('payNow')} needsConnection onPress={openCheckout} />;
    }
    if (order.actions.includes('request_quote') && order.conversationId) {
      return <RequestFreshQuoteButton conversationId={order.conversationId} />;
    }
    return null;
  }

  return (
    <Screen
      wide
      title={order ? t('orderNumber', { number: order.number }) : t('order')}
      subtitle={order && isBaker ? formatSubtitle(order) : undefined}
      footer={renderPrimaryAction()}
    >
      <Loaded query={query}>{(loadedOrder) => <Content order={loadedOrder} />}</Loaded>
    </Screen>
  );
}
