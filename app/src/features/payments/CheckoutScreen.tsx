import { useEffect, type ReactNode } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { useIsOnScreen } from '../../platform/useIsOnScreen';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { Columns, Section } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { transitionOrder, useOrder } from '../orders/queries';
import { QuoteTerms } from '../quotes/QuoteTerms';
import { getPriceLines } from './amountLines';
import { AmountTable } from './AmountTable';
import { CheckoutDelivery } from './CheckoutDelivery';
import { CheckoutFooter } from './CheckoutFooter';
import { CheckoutSummary } from './CheckoutSummary';
import { PaymentCountdown } from './PaymentCountdown';
import { RefundTerms } from './RefundTerms';
import { t } from './words';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>): ReactNode {
  const { orderId, from } = route.params;
  const orderQuery = useOrder(orderId);
  const isOnScreen = useIsOnScreen();
  const isFinished = orderQuery.data !== undefined && orderQuery.data.status !== 'pending_payment';

  useEffect(() => {
    // `popTo` replaces this screen if no Order screen is below it.
    if (isFinished && isOnScreen) navigation.popTo('Order', { orderId });
  }, [isFinished, isOnScreen, navigation, orderId]);

  const deadline = orderQuery.data?.paymentDeadline;
  const footer = orderQuery.data && (
    <CheckoutFooter
      order={orderQuery.data}
      hasReturned={from === 'payment'}
      onReturn={() => navigation.setParams({ from: 'payment' })}
    />
  );
  return (
    <Screen
      wide
      title={t('checkout')}
      summary={deadline ? <PaymentCountdown deadline={deadline} /> : null}
      footer={footer}
    >
      <Loaded query={orderQuery}>
        {(order) => (
          <Columns
            start={
              <>
                <CheckoutSummary order={order} />
                <QuoteTerms order={order} />
              </>
            }
            end={
              <>
                <CheckoutDelivery order={order} />
                <Section title={t('bill')}>
                  <Card>
                    <AmountTable lines={getPriceLines(order)} />
                  </Card>
                </Section>
                <RefundTerms />
                <ActionButton
                  needsConnection
                  kind="quiet"
                  label={t('cancel')}
                  confirmation={{
                    title: t('cancel.title'),
                    body: t('cancel.body'),
                    confirmLabel: t('cancel.confirm'),
                    cancelLabel: t('cancel.dismiss'),
                    danger: true,
                  }}
                  action={() => transitionOrder({ id: orderId, status: 'cancelled' })}
                />
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
