import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fastify } from 'fastify';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { diskFileStore } from '../../server/adapters/disk';
import { createS3FileStore, type S3Options } from '../../server/adapters/s3';
import { startS3Mock } from '../support/s3Mock';

/** Uses the real server named by the TEST_S3_* variables when they are set. */
async function getS3Options(): Promise<S3Options> {
  const { TEST_S3_BUCKET_URL, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;
  if (TEST_S3_BUCKET_URL) {
    return {
      bucketUrl: TEST_S3_BUCKET_URL,
      accessKeyId: TEST_S3_ACCESS_KEY_ID,
      secretAccessKey: TEST_S3_SECRET_ACCESS_KEY,
      region: 'us-east-1',
    };
  }
  const mock = await startS3Mock();
  afterAll(mock.close);
  return mock.options;
}

const s3Options = await getS3Options();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'cake-market-'));
afterAll(() => rm(mediaDirectory, { recursive: true }));

describe.each([
  ['disk', diskFileStore(mediaDirectory)],
  ['S3', createS3FileStore(s3Options)],
])('%s file store', (_name, store) => {
  test('reads the bytes that were written', async () => {
    const key = `${randomUUID()}.webp`;
    const bytes = randomBytes(300_000);
    await store.write(key, bytes);
    expect(bytes.equals(await store.read(key))).toBe(true);
  });

  test('reads a removed key as null', async () => {
    const key = randomUUID();
    await store.write(key, randomBytes(8));
    await store.remove(key);
    expect(await store.read(key)).toBeNull();
  });

  test('removes a missing key without an error', async () => {
    await expect(store.remove(randomUUID())).resolves.toBeUndefined();
  });
});

describe('S3 errors', () => {
  test('an invalid access key rejects a write', async () => {
    const store = createS3FileStore({ ...s3Options, accessKeyId: 'invalid' });
    await expect(store.write(randomUUID(), randomBytes(8))).rejects.toThrow('status=403');
  });

  test('a missing bucket is not reported as a missing key', async () => {
    const store = createS3FileStore({ ...s3Options, bucketUrl: `${s3Options.bucketUrl}-missing` });
    await expect(store.read(randomUUID())).rejects.toThrow('code=NoSuchBucket');
  });

  test('a server that never responds causes a timeout', async () => {
    const http = fastify({ forceCloseConnections: true }).get('/*', () => new Promise(() => {}));
    onTestFinished(() => http.close());
    const bucketUrl = await http.listen({ host: '127.0.0.1', port: 0 });
    const store = createS3FileStore({ ...s3Options, bucketUrl, timeoutMs: 50 });
    await expect(store.read(randomUUID())).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
