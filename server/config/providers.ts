import { diskFileStore } from '../adapters/disk';
import { createS3FileStore } from '../adapters/s3';
import { smtpMailer } from '../adapters/smtp';
import type { FileStore, Mailer, Providers } from '../src/providers';
import type { Environment } from './environment';

function createFileStore(env: Environment): FileStore {
  if (!env.S3_BUCKET_URL || !env.S3_ACCESS_KEY_ID || !env.S3_SECRET_ACCESS_KEY) {
    return diskFileStore(env.MEDIA_DIR);
  }
  return createS3FileStore({
    bucketUrl: env.S3_BUCKET_URL,
    region: env.S3_REGION,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
  });
}

function createMailer(env: Environment): Mailer | undefined {
  if (!env.SMTP_URL || !env.MAIL_FROM) return undefined;
  return smtpMailer({ url: env.SMTP_URL, from: env.MAIL_FROM });
}

/** A provider with no configuration is undefined, which disables its feature. */
export function createProviders(env: Environment): Providers {
  return {
    files: createFileStore(env),
    mailer: createMailer(env),
  };
}

export function listDisabledFeatureWarnings(providers: Providers): string[] {
  const warnings = [
    !providers.payments && 'Payments are off: RAZORPAY_KEY_ID is not set.',
    !providers.imageGenerator && 'AI previews are off: IMAGE_API_URL is not set.',
    !providers.mailer && 'E-mail is off: SMTP_URL is not set.',
    !providers.push && 'Push notifications are off: PUSH_ENABLED is not true.',
  ];
  return warnings.filter((warning) => warning !== false);
}
