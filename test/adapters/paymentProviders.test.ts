import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { later, MINUTE, SECOND } from '@cake-market/contract';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createPaymentStandIn } from '../../dev/stand-ins/payments';
import { createRazorpayProvider } from '../../server/adapters/razorpay';
import { startRazorpayMock } from '../support/razorpayMock';

const stateDirectory = await mkdtemp(join(tmpdir(), 'cake-market-'));
const standIn = createPaymentStandIn(stateDirectory);
const mock = await startRazorpayMock();
const razorpay = { ...mock, provider: createRazorpayProvider(mock.options) };
afterAll(() => Promise.all([mock.close(), rm(stateDirectory, { recursive: true })]));

const createPaymentRequest = () => ({
  attemptId: randomUUID(),
  orderNumber: '10001',
  amountMinor: 1600_00,
  expiresAt: later(new Date(), 30 * MINUTE),
  returnUrl: `${mock.options.apiUrl}/return`,
});

async function createPaidLink(subject) {
  const { ref } = await subject.provider.createPayment(createPaymentRequest());
  await subject.capturePayment(ref);
  return ref;
}

async function createRefundRequest(subject, amountMinor = 400_00) {
  const { captures } = await subject.provider.verifyPayment(await createPaidLink(subject));
  return { attemptId: randomUUID(), captureRef: captures[0].ref, amountMinor };
}

describe.each([
  ['the stand-in', standIn, 32_00],
  ['Razorpay', razorpay, 37_76],
] as const)('%s', (_name, subject, expectedFeeMinor) => {
  const { provider } = subject;

  test('a new link is open and has no captures', async () => {
    const { ref } = await provider.createPayment(createPaymentRequest());
    expect(await provider.verifyPayment(ref)).toEqual({ isOpen: true, captures: [] });
  });

  test('a link can be created a minute before it should expire', async () => {
    const request = { ...createPaymentRequest(), expiresAt: later(new Date(), MINUTE) };
    const { ref } = await provider.createPayment(request);
    expect((await provider.verifyPayment(ref)).isOpen).toBe(true);
  });

  test('createPayment is idempotent', async () => {
    const request = createPaymentRequest();
    const link = await provider.createPayment(request);
    expect(await provider.createPayment(request)).toEqual(link);
  });

  test('findPayment returns the link of an attempt', async () => {
    const request = createPaymentRequest();
    const link = await provider.createPayment(request);
    expect(await provider.findPayment(request.attemptId)).toEqual(link);
  });

  test('findPayment returns null for an unknown attempt', async () => {
    expect(await provider.findPayment(randomUUID())).toBeNull();
  });

  test('a paid link reports the amount and the fee', async () => {
    expect(await provider.verifyPayment(await createPaidLink(subject))).toMatchObject({
      isOpen: false,
      captures: [{ amountMinor: 1600_00, feeMinor: expectedFeeMinor }],
    });
  });

  test('a cancelled link is closed', async () => {
    const { ref } = await provider.createPayment(createPaymentRequest());
    await provider.cancelPayment(ref);
    expect((await provider.verifyPayment(ref)).isOpen).toBe(false);
  });

  test('cancelling a paid link keeps its capture', async () => {
    const ref = await createPaidLink(subject);
    await provider.cancelPayment(ref);
    expect((await provider.verifyPayment(ref)).captures).toHaveLength(1);
  });

  test('a capture after the link was cancelled is reported', async () => {
    const { ref } = await provider.createPayment(createPaymentRequest());
    await provider.cancelPayment(ref);
    await subject.capturePayment(ref);
    expect((await provider.verifyPayment(ref)).captures).toHaveLength(1);
  });

  test('createRefund is idempotent', async () => {
    const request = await createRefundRequest(subject, 1600_00);
    const refund = await provider.createRefund(request);
    expect(await provider.createRefund(request)).toEqual({ ref: refund.ref, state: 'completed' });
  });

  test('verifyRefund returns the state of a refund', async () => {
    const { ref } = await provider.createRefund(await createRefundRequest(subject));
    expect(await provider.verifyRefund(ref!)).toBe('completed');
  });

  test.each([99, 1600_01])('a refund of %i paise fails definitely', async (amountMinor) => {
    const request = await createRefundRequest(subject, amountMinor);
    expect(await provider.createRefund(request)).toEqual({ ref: null, state: 'failed' });
  });

  test('an unsigned webhook is rejected', () => {
    expect(provider.parseWebhook(Buffer.from('{"payload":{}}'), {})).toBeNull();
  });
});

test('the stand-in refunds a capture made before a restart', async () => {
  const request = await createRefundRequest(standIn);
  const restarted = createPaymentStandIn(stateDirectory);
  expect((await restarted.provider.createRefund(request)).state).toBe('completed');
});

describe('Razorpay captures', () => {
  test('a link without order_id reports its capture', async () => {
    const ref = await createPaidLink(razorpay);
    delete mock.state.links.get(ref).order_id;
    expect((await razorpay.provider.verifyPayment(ref)).captures).toHaveLength(1);
  });

  test.each([
    ['failed', false, 0],
    ['authorized', false, 0],
    ['refunded', false, 0],
    ['refunded', true, 1],
  ])('status %s with captured %s gives %i captures', async (status, captured, expectedCount) => {
    const { ref } = await razorpay.provider.createPayment(createPaymentRequest());
    Object.assign(await mock.capturePayment(ref), { status, captured });
    expect((await razorpay.provider.verifyPayment(ref)).captures).toHaveLength(expectedCount);
  });
});

describe('Razorpay faults', () => {
  const shortTimeoutProvider = createRazorpayProvider({ ...mock.options, timeout: SECOND });
  const injectPostFault = (fault) => {
    mock.state.getFault = ({ method }) => (method === 'POST' ? fault : undefined);
  };
  afterEach(() => injectPostFault(undefined));

  test('a timed-out createPayment recovers the link', async () => {
    const request = createPaymentRequest();
    injectPostFault('timeout');
    const { ref } = await shortTimeoutProvider.createPayment(request);
    expect(mock.state.links.get(ref).reference_id).toBe(request.attemptId);
  });

  test('createPayment throws if no link was created', async () => {
    injectPostFault(502);
    await expect(razorpay.provider.createPayment(createPaymentRequest())).rejects.toThrow(
      'HTTP 502',
    );
  });

  test('cancelPayment throws if the link stays open', async () => {
    const { ref } = await razorpay.provider.createPayment(createPaymentRequest());
    injectPostFault(400);
    await expect(razorpay.provider.cancelPayment(ref)).rejects.toThrow('HTTP 400');
  });

  test.each([409, 429, 500, 'timeout'])(
    'createRefund throws on %s, an unknown outcome',
    async (fault) => {
      const request = await createRefundRequest(razorpay);
      injectPostFault(fault);
      await expect(shortTimeoutProvider.createRefund(request)).rejects.toThrow(String(fault));
    },
  );

  test('a 400 on a repeated createRefund returns the existing refund', async () => {
    const request = await createRefundRequest(razorpay);
    const refund = await razorpay.provider.createRefund(request);
    injectPostFault(400);
    expect(await razorpay.provider.createRefund(request)).toEqual(refund);
  });

  test('invalid credentials are not a definite refund failure', async () => {
    const request = await createRefundRequest(razorpay);
    const provider = createRazorpayProvider({ ...mock.options, keySecret: 'invalid' });
    await expect(provider.createRefund(request)).rejects.toThrow('Authentication failed');
  });
});
