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
  /** Asking again with the same id gives the same payment. */
  attemptId: string;
  orderNumber: string;
  amountMinor: number;
  payBy: Date;
  returnUrl: string;
}

/** Money that the provider has taken from the customer. */
export interface Capture {
  ref: string;
  amountMinor: number;
  feeMinor: number;
}

export interface RefundRequest {
  /** Asking again with the same id gives the same refund. */
  attemptId: string;
  captureRef: string;
  amountMinor: number;
}

/** `failed` is certain. When the outcome is unknown, the call throws instead. */
export type RefundState = 'pending' | 'done' | 'failed';

/** A webhook only says what to ask the provider about. */
export interface PaymentNews {
  paymentRef?: string;
  refundRef?: string;
}

export interface PaymentProvider {
  createPayment(request: PaymentRequest): Promise<{ ref: string; url: string }>;
  /** Finds a payment whose creation was never answered, without making one. */
  findPayment(attemptId: string): Promise<{ ref: string; url: string } | null>;
  verify(ref: string): Promise<{ isOpen: boolean; captures: Capture[] }>;
  /** Stops further tries. Cancelling one that is already paid or closed succeeds. */
  cancel(ref: string): Promise<void>;
  refund(request: RefundRequest): Promise<{ ref: string | null; state: RefundState }>;
  verifyRefund(ref: string): Promise<RefundState>;
  /** Null unless the provider signed it. */
  readWebhook(body: Buffer, headers: Record<string, unknown>): PaymentNews | null;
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
