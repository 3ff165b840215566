import {
  formatDate,
  formatRupees,
  type Order,
  type OrderPayment,
  type Refund,
} from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row, Section } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { getBakerLines, getCustomerLines } from './amountLines';
import { AmountTable } from './AmountTable';
import { useOrderPayment } from './queries';
import { RefundSheet } from './RefundSheet';
import { t } from './words';

const refundTones = { pending: 'neutral', delayed: 'warning', completed: 'success' } as const;

function RefundProgress({ refund }: { refund: Refund }): ReactNode {
  const { amountMinor, reason, status, createdAt, completedAt } = refund;
  const date = formatDate(completedAt ?? createdAt);
  return (
    <Notice
      tone={refundTones[status]}
      icon={completedAt ? CircleCheck : Clock}
      title={t(`refund.status.${status}`, { amount: formatRupees(amountMinor) })}
      text={`${t(`refund.reason.${reason}`)} ${t(`refund.detail.${status}`, { date })}`}
    />
  );
}

function PaymentCard({ order, payment }: { order: Order; payment: OrderPayment }): ReactNode {
  const navigation = useNavigation();
  const getLines = useUser().role === 'baker' ? getBakerLines : getCustomerLines;
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const { capture, refunds } = payment;
  return (
    <Card>
      <AmountTable lines={getLines(order, payment)} />
      {refunds.map((refund) => (
        <RefundProgress key={refund.id} refund={refund} />
      ))}
      {capture && (
        <Row align="flex-start">
          <Button
            small
            grow
            kind="secondary"
            icon={ReceiptText}
            label={t('receipt')}
            onPress={() => navigation.navigate('Receipt', { orderId: order.id })}
          />
          {order.actions.includes('refund') && (
            <Button
              small
              grow
              needsConnection
              kind="secondary"
              icon={Undo}
              label={t('refund')}
              onPress={() => setIsRefundOpen(true)}
            />
          )}
        </Row>
      )}
      {capture && isRefundOpen && (
        <RefundSheet
          orderId={order.id}
          refundableMinor={capture.refundableMinor}
          onClose={() => setIsRefundOpen(false)}
        />
      )}
    </Card>
  );
}

/** For the order's customer or baker. A rider has no access to its payment. */
export function OrderPaymentSection({ order }: { order: Order }): ReactNode {
  return (
    <Section title={t('payment')}>
      <Loaded query={useOrderPayment(order.id)}>
        {(payment) => <PaymentCard order={order} payment={payment} />}
      </Loaded>
    </Section>
  );
}
