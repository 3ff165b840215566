import type { Cake } from '@cake-market/contract';

/** Everything outside the server and its database. One that is left out switches its feature off. */
export interface Providers {
  files: FileStore;
  mailer?: Mailer;
  payments?: PaymentProvider;
  imageGenerator?: ImageGenerator;
  push?: PushSender;
}

export interface FileStore {
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Uint8Array | null>;
  /** Removing a file that isn't there succeeds. */
  remove(key: string): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface PaymentRequest {
  /** Idempotency key: repeating it returns the same link. */
  attemptId: string;
  orderNumber: string;
  amountMinor: number;
  expiresAt: Date;
  returnUrl: string;
}

export interface PaymentLink {
  ref: string;
  url: string;
}

/** An amount that the provider has charged the customer. */
export interface Capture {
  ref: string;
  amountMinor: number;
  feeMinor: number;
}

export interface PaymentState {
  /** Whether the link still accepts a payment. */
  isOpen: boolean;
  captures: Capture[];
}

export interface RefundRequest {
  /** Idempotency key: repeating it returns the same refund. */
  attemptId: string;
  captureRef: string;
  amountMinor: number;
}

/** `failed` is definite. If the outcome is unknown, the call throws instead. */
export type RefundState = 'pending' | 'completed' | 'failed';

export interface RefundResult {
  /** Null if the provider rejected the request without creating a refund. */
  ref: string | null;
  state: RefundState;
}

/** Identifies what to verify. The state reported in a webhook is never used. */
export interface WebhookEvent {
  paymentRef?: string;
  refundRef?: string;
}

export interface PaymentProvider {
  createPayment(request: PaymentRequest): Promise<PaymentLink>;
  /** Looks up the link of an attempt whose `createPayment` response was lost. */
  findPayment(attemptId: string): Promise<PaymentLink | null>;
  verifyPayment(ref: string): Promise<PaymentState>;
  /** Also succeeds if the link is already paid or closed. */
  cancelPayment(ref: string): Promise<void>;
  createRefund(request: RefundRequest): Promise<RefundResult>;
  verifyRefund(ref: string): Promise<RefundState>;
  /** Returns null if the signature is invalid. */
  parseWebhook(body: Buffer, headers: Record<string, unknown>): WebhookEvent | null;
}

export interface CakePrompt {
  text: string;
  /** What the text was made from. */
  cake: Cake;
}

export interface ImageGenerator {
  /** Gives 1 to `count` images, or `refused` when the provider's safety filter objects. */
  generate(
    prompt: CakePrompt,
    count: number,
    signal: AbortSignal,
  ): Promise<Uint8Array[] | 'refused'>;
}

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export type PushOutcome = 'sent' | 'dead_token' | 'failed';

export interface PushSender {
  /** One result per message, in order. */
  send(messages: PushMessage[]): Promise<{ outcome: PushOutcome; receiptId?: string }[]>;
  /** Leaves out receipts that aren't ready. */
  readReceipts(receiptIds: string[]): Promise<Record<string, PushOutcome>>;
}
