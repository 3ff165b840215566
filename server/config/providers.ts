import { diskFileStore } from '../adapters/disk';
import { createExpoPushSender } from '../adapters/expoPush';
import { createOpenAiImageGenerator } from '../adapters/openAiImages';
import { createRazorpayProvider } from '../adapters/razorpay';
import { createS3FileStore } from '../adapters/s3';
import { createSmtpMailer } from '../adapters/smtp';
import type {
  FileStore,
  ImageGenerator,
  Mailer,
  PaymentProvider,
  Providers,
  PushSender,
} from '../src/providers';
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
  return createSmtpMailer({ url: env.SMTP_URL, from: env.MAIL_FROM });
}

function createPaymentProvider(env: Environment): PaymentProvider | undefined {
  if (!env.RAZORPAY_KEY_ID || !env.RAZORPAY_KEY_SECRET || !env.RAZORPAY_WEBHOOK_SECRET)
    return undefined;
  return createRazorpayProvider({
    apiUrl: env.RAZORPAY_API_URL,
    keyId: env.RAZORPAY_KEY_ID,
    keySecret: env.RAZORPAY_KEY_SECRET,
    webhookSecret: env.RAZORPAY_WEBHOOK_SECRET,
  });
}

function createImageGenerator(env: Environment): ImageGenerator | undefined {
  if (!env.IMAGE_API_URL || !env.IMAGE_MODEL) return undefined;
  return createOpenAiImageGenerator({
    baseUrl: env.IMAGE_API_URL,
    apiKey: env.IMAGE_API_KEY,
    model: env.IMAGE_MODEL,
    size: env.IMAGE_SIZE,
    quality: env.IMAGE_QUALITY,
    outputFormat: env.IMAGE_OUTPUT_FORMAT,
    moderation: env.IMAGE_MODERATION,
    responseFormat: env.IMAGE_RESPONSE_FORMAT,
  });
}

function createPushSender(env: Environment): PushSender | undefined {
  if (!env.PUSH_ENABLED) return undefined;
  return createExpoPushSender({ baseUrl: env.PUSH_API_URL, accessToken: env.PUSH_ACCESS_TOKEN });
}

/** A provider with no configuration is undefined, which disables its feature. */
export function createProviders(env: Environment): Providers {
  return {
    files: createFileStore(env),
    mailer: createMailer(env),
    payments: createPaymentProvider(env),
    imageGenerator: createImageGenerator(env),
    push: createPushSender(env),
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
