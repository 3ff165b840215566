import type { Services } from '../../server/src/platform/services';
import type { AdjustableClock } from '../adjustableClock';
import type { PaymentStandIn } from '../stand-ins/payments';

export interface DemoContext {
  serverUrl: string;
  services: Services;
  clock: AdjustableClock;
  payments: PaymentStandIn;
}
