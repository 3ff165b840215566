import { blankCake } from '@cake-market/contract';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { createOpenAiImageGenerator } from '../../server/adapters/openAiImages';
import { createErrorResponse, IMAGE_API_KEY, startImageApiMock } from '../support/imageApiMock';

const mock = await startImageApiMock();
afterAll(() => mock.close());

function generateImages(options = {}, signal = new AbortController().signal) {
  const generator = createOpenAiImageGenerator({
    baseUrl: mock.baseUrl,
    apiKey: IMAGE_API_KEY,
    model: 'sample-model',
    ...options,
  });
  return generator.generate({ text: 'A round cake', cake: blankCake }, 2, signal);
}

test('decodes each base64 image', async () => {
  const images = (await generateImages()) as Uint8Array[];
  const metadata = await Promise.all(images.map((bytes) => sharp(bytes).metadata()));
  expect(metadata.map(({ format }) => format)).toEqual(['png', 'png']);
});

test('omits optional fields that are not configured', async () => {
  await generateImages();
  expect(mock.requests.at(-1).body).toEqual({
    model: 'sample-model',
    prompt: 'A round cake',
    n: 2,
    size: '1024x1024',
  });
});

test('sends configured fields under their API names', async () => {
  mock.queueResponse({ status: 200, body: { data: [{ b64_json: 'AA==', url: null }] } });
  await generateImages({
    size: '512x512',
    quality: 'low',
    outputFormat: 'webp',
    moderation: 'auto',
    responseFormat: 'b64_json',
  });
  expect(mock.requests.at(-1).body).toMatchObject({
    size: '512x512',
    quality: 'low',
    output_format: 'webp',
    moderation: 'auto',
    response_format: 'b64_json',
  });
});

test('sends no Authorization header without an API key', async () => {
  await expect(generateImages({ apiKey: undefined })).rejects.toThrow('status=401');
  expect(mock.requests.at(-1).headers.authorization).toBeUndefined();
});

test('accepts a base URL with a trailing slash', async () => {
  expect(await generateImages({ baseUrl: `${mock.baseUrl}/` })).toHaveLength(2);
});

test.each(['moderation_blocked', 'content_policy_violation'])(
  'returns "refused" for %s',
  async (code) => {
    mock.queueResponse(createErrorResponse(400, code));
    expect(await generateImages()).toBe('refused');
  },
);

test.each([
  ['status=400 code=unknown_parameter', createErrorResponse(400, 'unknown_parameter')],
  ['status=429 code=rate_limit_exceeded', createErrorResponse(429, 'rate_limit_exceeded')],
  ['status=429 code=insufficient_quota', createErrorResponse(429, 'insufficient_quota')],
  ['status=500 code=unknown', { status: 500, body: { error: 'generation failed' } }],
  ['status=422 code=unknown', { status: 422, body: { detail: 'model mismatch' } }],
  ['status=502 code=unknown', { status: 502, body: '<h1>Bad Gateway</h1>' }],
])('throws "%s" without retrying', async (expectedMessage, response) => {
  const initialRequestCount = mock.requests.length;
  mock.queueResponse(response);
  await expect(generateImages()).rejects.toThrow(expectedMessage);
  expect(mock.requests).toHaveLength(initialRequestCount + 1);
});

test('omits the provider’s message from the error', async () => {
  mock.queueResponse(createErrorResponse(400, 'invalid_value', 'Invalid prompt: A round cake'));
  await expect(generateImages()).rejects.toThrow(
    /^Image API request failed: status=400 code=invalid_value$/,
  );
});

test.each([[[]], [[{ url: '/generated/1.png' }]]])('throws when data is %j', async (data) => {
  mock.queueResponse({ status: 200, body: { data } });
  await expect(generateImages()).rejects.toThrow('no data[].b64_json');
});

test('aborts the request when the signal times out', async () => {
  mock.queueResponse('no_response');
  await expect(generateImages({}, AbortSignal.timeout(100))).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
