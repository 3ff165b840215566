import type { PushData } from '@cake-market/contract';
import type { Job } from '../../platform/jobs';
import type { Reader } from '../../platform/services';
import type { PushMessage } from '../../providers';
import { getAlerts, selectPendingIds, setPendingChannel } from './pending';
import { deletePushTokens, getPushTokens } from './pushTokens';
import { saveTickets } from './receipts';
import { t } from './words';

type AlertMessage = PushMessage & { data: PushData };

/** Returns one message per notification and device. */
async function createMessages(reader: Reader, notificationIds: string[]): Promise<AlertMessage[]> {
  const alerts = await getAlerts(reader, notificationIds);
  const userIds = alerts.map((alert) => alert.userId);
  const devices = await getPushTokens(reader, userIds);
  return alerts.flatMap(({ userId, text, notificationId, path }) =>
    devices
      .filter((device) => device.userId === userId)
      .map(({ token }) => ({
        token,
        title: t('pushTitle'),
        body: text,
        data: { notificationId, path },
      })),
  );
}

export const pushJob: Job<{ notificationIds: string[] }> = {
  name: 'push-notifications',
  maxAttempts: 5,
  async run(services, { notificationIds }) {
    const { push } = services.providers;
    const messages = await createMessages(services, notificationIds);
    if (!push || !messages.length) return;

    const tickets = await push.send(messages);
    const results = messages.map((message, index) => ({ ...message, ...tickets[index] }));
    const accepted = results.filter((result) => result.outcome === 'sent');
    const acceptedIds = accepted.map((result) => result.data.notificationId);
    const deadTokens = results
      .filter((result) => result.outcome === 'dead_token')
      .map((result) => result.token);

    await services.transact(async (tx) => {
      const emailFallbacks = selectPendingIds(tx, 'email').where((eb) =>
        eb('id', '=', eb.fn.any(eb.val(acceptedIds))),
      );
      await setPendingChannel(tx, emailFallbacks, null);
      await saveTickets(tx, accepted);
      await deletePushTokens(tx, deadTokens);
    });
  },
};
