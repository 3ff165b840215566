import type { Mail } from '../providers';
import type { Job } from './jobs';
import type { Services } from './services';

const MAX_ATTEMPTS = 10;

/**
 * Defines a job that mails `settings.operatorEmail`, if it is set. `composeMail` must include no
 * user text, because erasure cannot delete a sent mail.
 */
export function defineOperatorMailJob<Payload>(
  name: string,
  composeMail: (services: Services, payload: Payload) => Promise<Omit<Mail, 'to'>>,
): Job<Payload> {
  return {
    name,
    maxAttempts: MAX_ATTEMPTS,
    async run(services, payload) {
      const { settings, providers } = services;
      const mail = await composeMail(services, payload);
      if (settings.operatorEmail)
        await providers.mailer?.send({ ...mail, to: settings.operatorEmail });
    },
  };
}
