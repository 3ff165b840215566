import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { MIN_REFUND_MINOR, sumAmounts } from '@cake-market/contract';
import type {
  PaymentLink,
  PaymentProvider,
  PaymentRequest,
  PaymentState,
  RefundRequest,
  RefundState,
} from '../../server/src/providers';
import { injectFaults, type PaymentFaults } from './paymentFaults';
import { openRecordStore } from './paymentStore';

export const PAY_PAGE_PATH = '/stand-ins/pay';

const GATEWAY_FEE_RATE = 0.02;

export type StoredPayment = Omit<PaymentRequest, 'expiresAt'> & PaymentLink & PaymentState;
type StoredRefund = RefundRequest & { ref: string; state: RefundState };

export interface PaymentStandIn {
  provider: PaymentProvider;
  faults: PaymentFaults;
  getPayment(ref: string): StoredPayment;
  listPayments(): StoredPayment[];
  listRefunds(): StoredRefund[];
  /** Captures even on a closed link, which simulates a late or duplicate payment. */
  capturePayment(ref: string, amountMinor?: number): void;
  /** Sets the state that new and pending refunds resolve to. The default is `completed`. */
  setRefundOutcome(state: RefundState): void;
}

/** A payment provider that moves no money. Its state in `stateDirectory` survives a restart. */
export function createPaymentStandIn(stateDirectory: string): PaymentStandIn {
  const payments = openRecordStore<StoredPayment>(join(stateDirectory, 'payments.jsonl'));
  const refunds = openRecordStore<StoredRefund>(join(stateDirectory, 'refunds.jsonl'));
  const faults: PaymentFaults = new Map();
  let refundOutcome: RefundState = 'completed';

  function getPayment(ref: string): StoredPayment {
    const payment = payments.getRecord(ref);
    if (!payment) throw new Error(`Unknown payment ref ${ref}`);
    return payment;
  }

  function getRefundableAmount(captureRef: string): number {
    const captures = payments.listRecords().flatMap((payment) => payment.captures);
    const capturedMinor = sumAmounts(captures.filter(({ ref }) => ref === captureRef));
    const activeRefunds = refunds
      .listRecords()
      .filter((refund) => refund.captureRef === captureRef && refund.state !== 'failed');
    return capturedMinor - sumAmounts(activeRefunds);
  }

  const provider: PaymentProvider = {
    async createPayment(request) {
      const ref = `link_${request.attemptId}`;
      const url = new URL(`${PAY_PAGE_PATH}/${ref}`, request.returnUrl).href;
      if (!payments.getRecord(ref)) {
        payments.saveRecord({ ...request, ref, url, isOpen: true, captures: [] });
      }
      return { ref, url };
    },
    async findPayment(attemptId) {
      const payment = payments.getRecord(`link_${attemptId}`);
      return payment ? { ref: payment.ref, url: payment.url } : null;
    },
    async verifyPayment(ref) {
      const { isOpen, captures } = getPayment(ref);
      return { isOpen, captures };
    },
    async cancelPayment(ref) {
      payments.saveRecord({ ...getPayment(ref), isOpen: false });
    },
    async createRefund(request) {
      const { attemptId, captureRef, amountMinor } = request;
      const ref = `refund_${attemptId}`;
      const existing = refunds.getRecord(ref);
      if (existing) return { ref, state: existing.state };
      if (amountMinor < MIN_REFUND_MINOR || amountMinor > getRefundableAmount(captureRef)) {
        return { ref: null, state: 'failed' };
      }
      refunds.saveRecord({ ...request, ref, state: refundOutcome });
      return { ref, state: refundOutcome };
    },
    async verifyRefund(ref) {
      const refund = refunds.getRecord(ref);
      if (!refund) throw new Error(`Unknown refund ref ${ref}`);
      if (refund.state !== 'pending') return refund.state;
      return refunds.saveRecord({ ...refund, state: refundOutcome }).state;
    },
    // The stand-in sends no webhooks, so no signature is valid.
    parseWebhook: () => null,
  };

  return {
    provider: injectFaults(provider, faults),
    faults,
    getPayment,
    listPayments: () => payments.listRecords(),
    listRefunds: () => refunds.listRecords(),
    capturePayment(ref, amountMinor = getPayment(ref).amountMinor) {
      const payment = getPayment(ref);
      const feeMinor = Math.round(amountMinor * GATEWAY_FEE_RATE);
      const capture = { ref: `capture_${randomUUID()}`, amountMinor, feeMinor };
      payments.saveRecord({ ...payment, isOpen: false, captures: [...payment.captures, capture] });
    },
    setRefundOutcome(state) {
      refundOutcome = state;
    },
  };
}
