import { later, MINUTE } from '@cake-market/contract';
import { enqueue, type Job } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { getAlerts, selectPendingIds, setPendingChannel } from './pending';
import { t } from './words';

/** Longer than the push job's retries, and long enough for an active user to read it in the app. */
const EMAIL_DELAY = 5 * MINUTE;
const MAX_NOTIFICATIONS_PER_SWEEP = 5000;

export const emailJob: Job<{ notificationId: string }> = {
  name: 'email-notification',
  maxAttempts: 8,
  async run(services, { notificationId }) {
    const [alert] = await getAlerts(services, [notificationId]);
    if (!alert?.confirmedEmail) return;
    const { publicUrl } = services.settings;
    const params = {
      text: alert.text,
      url: publicUrl + alert.path,
      settingsUrl: `${publicUrl}/account/notifications`,
    };
    await services.providers.mailer?.send({
      to: alert.confirmedEmail,
      subject: alert.text,
      text: t('emailText', params, alert.language),
    });
  },
};

/** Enqueues an e-mail for each notification that is still unread and was not pushed. */
export function enqueueFallbackEmails(services: Services): Promise<void> {
  return services.transact(async (tx) => {
    const due = selectPendingIds(tx, 'email')
      .where('createdAt', '<=', later(tx.clock.now(), -EMAIL_DELAY))
      .orderBy('createdAt')
      .limit(MAX_NOTIFICATIONS_PER_SWEEP);
    const notificationIds = await setPendingChannel(tx, due, null);
    if (!services.providers.mailer) return;
    for (const { notificationId, confirmedEmail } of await getAlerts(tx, notificationIds)) {
      if (confirmedEmail) await enqueue(tx, emailJob, { notificationId });
    }
  });
}
