import { isIP, isIPv6 } from 'node:net';
import { type } from 'arktype';

function isUrlWithProtocol(value: string, protocols: string[]): boolean {
  return URL.canParse(value) && protocols.includes(new URL(value).protocol);
}

const isHttpUrl = (value: string): boolean => isUrlWithProtocol(value, ['http:', 'https:']);

const HttpUrl = type('string')
  .narrow(isHttpUrl)
  .describe('an http(s) URL')
  .pipe((url) => url.replace(/\/+$/, ''));

const Origin = type('string')
  .narrow((url) => isHttpUrl(url) && new URL(url).pathname === '/')
  .describe('an http(s) URL with no path')
  .pipe((url) => new URL(url).origin);

const PostgresUrl = type('string')
  .narrow((url) => isUrlWithProtocol(url, ['postgres:', 'postgresql:']))
  .describe('a URL such as postgres://user:password@host:5432/name');

const SmtpUrl = type('string')
  .narrow((url) => isUrlWithProtocol(url, ['smtp:', 'smtps:']))
  .describe('a URL such as smtps://user:password@host:465');

const splitList = (list: string): string[] => list.split(/[\s,]+/).filter(Boolean);

/** Rejects a prefix length of 0, which would trust every client. */
function isIpRange(range: string): boolean {
  const [, address = '', prefixLength] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  const maxPrefixLength = isIPv6(address) ? 128 : 32;
  return isIP(address) !== 0 && Number(prefixLength ?? maxPrefixLength) <= maxPrefixLength;
}

const IpRangeList = type('string')
  .narrow((list) => splitList(list).every(isIpRange))
  .describe('a comma-separated list of IP addresses or CIDR ranges')
  .pipe(splitList);

const Port = type('string.integer.parse').to('0 <= number <= 65535');
const Flag = type('string.lower')
  .to("'true' | 'false'")
  .pipe((flag) => flag === 'true');

const Environment = type({
  DATABASE_URL: PostgresUrl,
  PUBLIC_URL: Origin,
  SECRET_KEY: type('string >= 32').describe('at least 32 random characters'),
  HOST: "string = '0.0.0.0'",
  PORT: Port.default('4000'),
  'LOG_LEVEL?': "'debug' | 'info' | 'warn' | 'error' | 'silent'",
  'TRUSTED_PROXIES?': IpRangeList,
  'REQUESTS_PER_MINUTE?': type('string.integer.parse').to('number >= 1'),
  'SWEEP_INTERVAL_MS?': type('string.integer.parse').to('1000 <= number <= 600000'),
  METRICS_HOST: "string = '127.0.0.1'",
  'METRICS_PORT?': Port,

  'COMMISSION_PERCENT?': type('string.numeric.parse').to('0 <= number <= 50'),
  'REQUIRE_FSSAI?': Flag,
  'OPERATOR_NAME?': 'string',
  'OPERATOR_EMAIL?': 'string.email',
  'GRIEVANCE_CONTACT?': 'string',
  'TERMS_URL?': HttpUrl,
  'PRIVACY_URL?': HttpUrl,
  'MAP_TILE_URL?': HttpUrl,
  'MAP_ATTRIBUTION?': 'string',

  APP_ID: "string = 'app.cakemarket'",
  'APPLE_TEAM_ID?': 'string',
  'ANDROID_CERT_SHA256?': type('string').pipe(splitList),

  MEDIA_DIR: "string = '.data/media'",
  'S3_BUCKET_URL?': HttpUrl,
  'S3_ACCESS_KEY_ID?': 'string',
  'S3_SECRET_ACCESS_KEY?': 'string',
  S3_REGION: "string = 'ap-south-1'",

  'SMTP_URL?': SmtpUrl,
  'MAIL_FROM?': 'string',

  'RAZORPAY_KEY_ID?': 'string',
  'RAZORPAY_KEY_SECRET?': 'string',
  'RAZORPAY_WEBHOOK_SECRET?': 'string',
  'RAZORPAY_API_URL?': HttpUrl,

  'IMAGE_API_URL?': HttpUrl,
  'IMAGE_MODEL?': 'string',
  'IMAGE_API_KEY?': 'string',
  'IMAGE_SIZE?': 'string',
  'IMAGE_QUALITY?': 'string',
  'IMAGE_OUTPUT_FORMAT?': 'string',
  'IMAGE_MODERATION?': 'string',
  'IMAGE_RESPONSE_FORMAT?': "'b64_json'",
  'IMAGE_CALLS_PER_DAY?': type('string.integer.parse').to('number >= 0'),

  PUSH_ENABLED: Flag.default('false'),
  'PUSH_ACCESS_TOKEN?': 'string',
  'PUSH_API_URL?': HttpUrl,
});
export type Environment = typeof Environment.infer;

/** The variables of a group must be all set or all unset. */
const variableGroups: (keyof Environment)[][] = [
  ['MAP_TILE_URL', 'MAP_ATTRIBUTION'],
  ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['RAZORPAY_KEY_ID', 'RAZORPAY_KEY_SECRET', 'RAZORPAY_WEBHOOK_SECRET'],
  ['IMAGE_API_URL', 'IMAGE_MODEL'],
];

function listIncompleteGroupErrors(variables: NodeJS.ProcessEnv): string[] {
  return variableGroups.flatMap((group) => {
    const presentName = group.find((name) => variables[name]);
    if (!presentName) return [];
    const missingNames = group.filter((name) => !variables[name]);
    return missingNames.map((name) => `${name} must be set when ${presentName} is set`);
  });
}

/** Trims each value. A blank variable counts as unset. */
function normalizeVariables(variables: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  const entries = Object.entries(variables).map(([name, value]) => [name, value?.trim()] as const);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Validates `process.env`. On failure, prints every invalid variable and exits. */
export function loadEnvironment(): Environment {
  const variables = normalizeVariables(process.env);
  const environment = Environment(variables);
  const errors = listIncompleteGroupErrors(variables);
  if (environment instanceof type.errors) {
    // The default message includes the value, which may be a secret.
    errors.unshift(
      ...environment.issues.map(({ path, expected }) => `${path.join('.')} must be ${expected}`),
    );
  } else if (errors.length === 0) {
    return environment;
  }
  console.error(['Invalid settings (see docs/settings.md):', ...errors].join('\n  '));
  return process.exit(1);
}
