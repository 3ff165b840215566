import { defineWords, formatMoment, formatRupees } from '@cake-market/contract';
import { defineOperatorMailJob } from '../../platform/operatorMail';

const t = defineWords('refundAlert', {
  subject: 'A refund for order {{orderNumber}} keeps failing',
  failed: `Refund {{refundId}} of {{amount}} for order {{orderNumber}} has failed {{failureCount}} times. The next attempt is on {{nextAttempt}}.

Check the balance of the payment provider account. If the provider can't pay this refund, pay the customer by bank transfer and record it as a manual refund before the next attempt.`,
  unresolved: `The payment provider returns no result for refund {{refundId}} of {{amount}} for order {{orderNumber}}. The server keeps retrying.

Check the provider's status and the API keys. Don't pay this refund manually: it may already be paid.`,
});

interface RefundAlert {
  refundId: string;
  cause: 'failed' | 'unresolved';
}

export const refundAlertJob = defineOperatorMailJob<RefundAlert>(
  'refund-alert',
  async ({ db, log }, { refundId, cause }) => {
    log.error({ refundId, cause }, 'Refund failed repeatedly');
    const { orderNumber, dueMinor, failureCount, nextCheckAt } = await db
      .selectFrom('refunds')
      .innerJoin('orders', 'orders.id', 'refunds.orderId')
      .select(['orders.number as orderNumber', 'dueMinor', 'failureCount', 'nextCheckAt'])
      .where('refunds.id', '=', refundId)
      .executeTakeFirstOrThrow();
    const amount = formatRupees(dueMinor);
    const nextAttempt = formatMoment(nextCheckAt);
    return {
      subject: t('subject', { orderNumber }),
      text: t(cause, { refundId, amount, orderNumber, failureCount, nextAttempt }),
    };
  },
);
