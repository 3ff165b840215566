import { fastify } from 'fastify';
import type { S3Options } from '../../server/adapters/s3';
import { acceptBytes } from '../../server/src/platform/http/rawBodies';

const BUCKET_NAME = 'media';
const credentials = { accessKeyId: 'sample-key', secretAccessKey: 'sample-secret' };

const formatErrorXml = (code: string) => `<Error><Code>${code}</Code></Error>`;

/** Checks the access key id, but not the signature. CI uses a real S3 server instead. */
export async function startS3Mock() {
  const objects = new Map<string, unknown>();
  const http = fastify();
  acceptBytes(http);
  http.all<{ Params: { bucket: string; key: string } }>('/:bucket/:key', (request, reply) => {
    const { bucket, key } = request.params;
    if (!request.headers.authorization?.includes(`Credential=${credentials.accessKeyId}/`)) {
      return reply.code(403).send(formatErrorXml('InvalidAccessKeyId'));
    }
    if (bucket !== BUCKET_NAME) return reply.code(404).send(formatErrorXml('NoSuchBucket'));
    if (request.method === 'PUT') {
      objects.set(key, request.body);
      return reply.send();
    }
    if (request.method === 'DELETE') {
      objects.delete(key);
      return reply.code(204).send();
    }
    if (!objects.has(key)) return reply.code(404).send(formatErrorXml('NoSuchKey'));
    return reply.send(objects.get(key));
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  const options: S3Options = {
    ...credentials,
    bucketUrl: `${url}/${BUCKET_NAME}`,
    region: 'us-east-1',
  };
  return { options, close: () => http.close() };
}
