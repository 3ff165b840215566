import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { API_PREFIX } from '@cake-market/contract';
import { createScratchDatabase, runStatement } from '../../dev/databases';
import { startMailbox } from '../../dev/stand-ins/mailbox';
import { startExpoPushMock } from './expoPushMock';
import { IMAGE_API_KEY, startImageApiMock } from './imageApiMock';
import { OPERATOR_BUNDLE, startProductionServer } from './productionServer';
import { startRazorpayMock } from './razorpayMock';
import { startS3Mock } from './s3Mock';

/** The built server on its own database, with each real adapter connected to a local mock. */
export async function startProductionSite(variables: Record<string, string>) {
  const [database, razorpay, imageApi, mailbox, s3, push] = await Promise.all([
    createScratchDatabase(),
    startRazorpayMock(),
    startImageApiMock(),
    startMailbox(),
    startS3Mock(),
    startExpoPushMock(),
  ]);
  const server = await startProductionServer({
    DATABASE_URL: database.url,
    ...razorpay.variables,
    IMAGE_API_URL: imageApi.baseUrl,
    IMAGE_API_KEY,
    IMAGE_MODEL: 'sample-model',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'hello@example.com',
    S3_BUCKET_URL: s3.options.bucketUrl,
    S3_ACCESS_KEY_ID: s3.options.accessKeyId,
    S3_SECRET_ACCESS_KEY: s3.options.secretAccessKey,
    PUSH_ENABLED: 'true',
    PUSH_API_URL: push.url,
    ...variables,
  });
  razorpay.state.webhookUrl = `${server.url}${API_PREFIX}/payments/webhook`;

  return {
    url: server.url,
    razorpay,
    imageApi,
    mailbox,
    push,
    /** Returns the command's stdout. Rejects on a nonzero exit code. */
    async runOperator(...args: string[]) {
      const command = [OPERATOR_BUNDLE, ...args];
      const { stdout } = await promisify(execFile)(process.execPath, command, { env: server.env });
      return stdout;
    },
    /** Excludes the existing payment attempts from the sweep. */
    async disablePaymentPolling() {
      await runStatement(database.url, 'update payment_attempts set next_check_at = null');
    },
    /** The production entry has no adjustable clock, so this backdates the rows instead. */
    async expirePayoutHolds() {
      await runStatement(
        database.url,
        `update orders set delivery_at = now() - interval '4 days', delivered_at = now() - interval '4 days';
         update payout_destinations set changed_at = now() - interval '4 days'`,
      );
    },
    async close() {
      await server.stop();
      await Promise.all([razorpay, imageApi, mailbox, s3, push].map((mock) => mock.close()));
      await database.drop();
    },
  };
}

export type ProductionSite = Awaited<ReturnType<typeof startProductionSite>>;
