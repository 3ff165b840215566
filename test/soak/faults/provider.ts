import type { Environment } from '../environment';
import { createRandom } from '../random';
import { startRepeatingTask } from '../repeatingTask';

const TIMEOUT_PROBABILITY = 0.01;
const ERROR_PROBABILITY = 0.06;
const ERROR_STATUSES = [400, 429, 500, 503];
const REFUND_UPDATE_INTERVAL = 300;

/** Makes provider calls time out or fail, and refunds pend or fail. Returns the stop function. */
export function startProviderFaults(environment: Environment) {
  const { provider, records, seed } = environment;
  const random = createRandom(seed, 'provider');

  provider.state.getFault = () => {
    if (!environment.areFaultsEnabled) return undefined;
    if (random.drawBoolean(TIMEOUT_PROBABILITY)) {
      records.countFault('provider timeouts');
      return 'timeout';
    }
    if (random.drawBoolean(ERROR_PROBABILITY)) {
      records.countFault('provider errors');
      return random.drawItem(ERROR_STATUSES);
    }
    return undefined;
  };

  function drawRefundOutcome() {
    return environment.areFaultsEnabled && random.drawBoolean(0.25) ? 'failed' : 'processed';
  }

  return startRepeatingTask(REFUND_UPDATE_INTERVAL, async () => {
    provider.state.newRefundStatus = random.drawBoolean(0.3) ? 'pending' : drawRefundOutcome();
    for (const refund of provider.state.refunds.values()) {
      if (refund.status === 'pending') await provider.resolveRefund(refund.id, drawRefundOutcome());
    }
  });
}
