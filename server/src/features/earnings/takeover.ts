import type { Job } from '../../platform/jobs';
import { BAKER_TAKEN_OVER_JOB } from '../accounts/codes';

/** The previous holder may have saved a destination, and then changed to this e-mail address. */
export const bakerTakenOverJob: Job<{ bakerId: string; takenOverAt: string }> = {
  ...BAKER_TAKEN_OVER_JOB,
  async run(services, { bakerId, takenOverAt }) {
    await services.db
      .deleteFrom('payoutDestinations')
      .where('bakerId', '=', bakerId)
      .where('changedAt', '<=', new Date(takenOverAt))
      .execute();
    services.hint([bakerId], ['earnings']);
  },
};
