import { SECOND } from '@cake-market/contract';
import { AwsClient } from 'aws4fetch';
import type { FileStore } from '../src/providers';

export interface S3Options {
  /** Path-style or virtual-hosted, with no trailing slash. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  timeoutMs?: number;
}

/** aws4fetch retries 429 and 5xx responses with backoff. */
const MAX_RETRIES = 2;

class S3Error extends Error {
  readonly code: string | undefined;

  constructor(method: string, status: number, responseXml: string) {
    const code = /<Code>(\w+)<\/Code>/.exec(responseXml)?.[1];
    super(`S3 ${method} failed: status=${status} code=${code}`);
    this.code = code;
  }
}

/** A 404 can also mean NoSuchBucket, which is a configuration error. */
function ignoreMissingKey(error: unknown): null {
  if (error instanceof S3Error && error.code === 'NoSuchKey') return null;
  throw error;
}

export function createS3FileStore(options: S3Options): FileStore {
  const { bucketUrl, timeoutMs = 20 * SECOND, ...credentials } = options;
  const client = new AwsClient({ ...credentials, service: 's3', retries: MAX_RETRIES });

  async function sendRequest(method: string, key: string, body?: Uint8Array): Promise<Uint8Array> {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await client.fetch(`${bucketUrl}/${key}`, { method, body, signal });
    if (!response.ok) throw new S3Error(method, response.status, await response.text());
    return Buffer.from(await response.arrayBuffer());
  }

  return {
    async write(key, bytes) {
      await sendRequest('PUT', key, bytes);
    },
    read: (key) => sendRequest('GET', key).catch(ignoreMissingKey),
    async remove(key) {
      await sendRequest('DELETE', key).catch(ignoreMissingKey);
    },
  };
}
