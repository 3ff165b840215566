import type { PaymentProvider } from '../../server/src/providers';

type RemoteMethod = Exclude<keyof PaymentProvider, 'parseWebhook'>;

/** `error` throws before the call takes effect. `timeout` throws after it, like a lost response. */
export type PaymentFaults = Map<RemoteMethod, 'error' | 'timeout'>;

/** Wraps `provider` so that a method throws for as long as `faults` has an entry for it. */
export function injectFaults(provider: PaymentProvider, faults: PaymentFaults): PaymentProvider {
  async function callMethod<Result>(
    method: RemoteMethod,
    call: () => Promise<Result>,
  ): Promise<Result> {
    const fault = faults.get(method);
    if (fault === 'error') throw new Error(`Injected error in ${method}`);
    const result = await call();
    if (fault === 'timeout') throw new Error(`Injected timeout in ${method}`);
    return result;
  }

  return {
    ...provider,
    createPayment: (request) => callMethod('createPayment', () => provider.createPayment(request)),
    findPayment: (attemptId) => callMethod('findPayment', () => provider.findPayment(attemptId)),
    verifyPayment: (ref) => callMethod('verifyPayment', () => provider.verifyPayment(ref)),
    cancelPayment: (ref) => callMethod('cancelPayment', () => provider.cancelPayment(ref)),
    createRefund: (request) => callMethod('createRefund', () => provider.createRefund(request)),
    verifyRefund: (ref) => callMethod('verifyRefund', () => provider.verifyRefund(ref)),
  };
}
