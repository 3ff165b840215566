import { formatDate, type Order, type OrderPayment } from '@cake-market/contract';
import { t } from './words';

export interface AmountLine {
  label: string;
  amountMinor: number;
  isTotal?: boolean;
}

export function getPriceLines(order: Order, totalLabel = t('line.total')): AmountLine[] {
  const { priceMinor, deliveryFeeMinor, totalMinor } = order;
  if (priceMinor === null || deliveryFeeMinor === null || totalMinor === null) return [];
  const hasDeliveryLine = !order.isCollection || deliveryFeeMinor > 0;
  return [
    { label: t('line.cake'), amountMinor: priceMinor },
    ...(hasDeliveryLine ? [{ label: t('line.delivery'), amountMinor: deliveryFeeMinor }] : []),
    { label: totalLabel, amountMinor: totalMinor, isTotal: true },
  ];
}

/** Excludes refunds of unapplied payments, which were never part of the order's total. */
function getDeductionLines({ refunds, chargebackMinor }: OrderPayment): AmountLine[] {
  const lines = refunds
    .filter((refund) => refund.reason !== 'unapplied_payment')
    .map(({ amountMinor, createdAt, completedAt }) => ({
      label: t(completedAt ? 'line.refund' : 'line.refundPending', { date: formatDate(createdAt) }),
      amountMinor: -amountMinor,
    }));
  if (chargebackMinor > 0)
    lines.push({ label: t('line.chargeback'), amountMinor: -chargebackMinor });
  return lines;
}

export function getCustomerLines(order: Order, payment: OrderPayment): AmountLine[] {
  if (!payment.capture) return getPriceLines(order);
  const priceLines = getPriceLines(order, t('line.totalPaid'));
  const deductionLines = getDeductionLines(payment);
  if (deductionLines.length === 0) return priceLines;
  return [
    ...priceLines,
    ...deductionLines,
    { label: t('line.netPaid'), amountMinor: payment.capture.refundableMinor, isTotal: true },
  ];
}

export function getBakerLines(order: Order, payment: OrderPayment): AmountLine[] {
  const { capture, bakerEarningsMinor } = payment;
  if (!capture || bakerEarningsMinor === null) return getPriceLines(order);
  return [
    ...getPriceLines(order, t('line.totalPaid')),
    ...getDeductionLines(payment),
    { label: t('line.commission'), amountMinor: bakerEarningsMinor - capture.refundableMinor },
    { label: t('line.earnings'), amountMinor: bakerEarningsMinor, isTotal: true },
  ];
}
