import { defineWords, formatMoment, formatRupees } from '@cake-market/contract';
import type { Job } from '../../platform/jobs';

const t = defineWords('refundAlert', {
  subject: 'A refund for order {{orderNumber}} keeps failing',
  body: `Refund {{refundId}} of {{amount}} for order {{orderNumber}} has failed {{failureCount}} times. The next attempt is on {{nextAttempt}}.

Check the balance of the payment provider account. If the provider can't pay this refund, pay the customer by bank transfer and record it as a manual refund before the next attempt.`,
});

export const refundAlertJob: Job<{ refundId: string }> = {
  name: 'refund-alert',
  maxAttempts: 10,
  async run({ db, log, settings, providers }, { refundId }) {
    log.error({ refundId }, 'Refund failed repeatedly');
    if (!settings.operatorEmail || !providers.mailer) return;
    const { orderNumber, amountMinor, failureCount, nextCheckAt } = await db
      .selectFrom('refunds')
      .innerJoin('orders', 'orders.id', 'refunds.orderId')
      .select(['orders.number as orderNumber', 'amountMinor', 'failureCount', 'nextCheckAt'])
      .where('refunds.id', '=', refundId)
      .executeTakeFirstOrThrow();
    const amount = formatRupees(amountMinor);
    const nextAttempt = formatMoment(nextCheckAt);
    await providers.mailer.send({
      to: settings.operatorEmail,
      subject: t('subject', { orderNumber }),
      text: t('body', { refundId, amount, orderNumber, failureCount, nextAttempt }),
    });
  },
};
