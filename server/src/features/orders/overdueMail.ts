import { defineWords, formatWindow } from '@cake-market/contract';
import { defineOperatorMailJob } from '../../platform/operatorMail';

const t = defineWords('overdueOrderMail', {
  subject: 'Order {{number}} is overdue',
  text: 'Order {{number}} was due on {{window}} and is still open. Its status is {{status}}.',
});

export const overdueMailJob = defineOperatorMailJob<{ orderId: string }>(
  'mail-overdue-alert',
  async ({ db }, { orderId }) => {
    const { number, status, deliveryAt } = await db
      .selectFrom('orders')
      .select(['number', 'status', 'deliveryAt'])
      .where('id', '=', orderId)
      .executeTakeFirstOrThrow();
    const params = { number, status, window: formatWindow(deliveryAt) };
    return { subject: t('subject', params), text: t('text', params) };
  },
);
