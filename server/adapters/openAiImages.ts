import { type } from 'arktype';
import type { ImageGenerator } from '../src/providers';

/** An optional field is sent only when set, because servers reject fields they don't support. */
interface OpenAiImageOptions {
  /** Includes the version, for example `https://api.openai.com/v1`. */
  baseUrl: string;
  apiKey?: string;
  model: string;
  size?: string;
  quality?: string;
  outputFormat?: string;
  moderation?: string;
  /** LocalAI returns URLs without it, and OpenAI's GPT image models reject it. */
  responseFormat?: 'b64_json';
}

const SuccessBody = type({ data: type({ b64_json: 'string > 0' }).array().atLeastLength(1) });
const ErrorBody = type({ error: { code: /^\w{1,64}$/ } });

const MODERATION_ERROR_CODES = ['moderation_blocked', 'content_policy_violation'];

/** Makes one request per generation, with no retry. The caller's `signal` carries the timeout. */
export function createOpenAiImageGenerator(options: OpenAiImageOptions): ImageGenerator {
  const url = `${options.baseUrl.replace(/\/$/, '')}/images/generations`;
  const headers = {
    'content-type': 'application/json',
    ...(options.apiKey && { authorization: `Bearer ${options.apiKey}` }),
  };
  const parameters = {
    model: options.model,
    size: options.size ?? '1024x1024',
    quality: options.quality,
    output_format: options.outputFormat,
    moderation: options.moderation,
    response_format: options.responseFormat,
  };

  return {
    async generate(prompt, imageCount, signal) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({ ...parameters, prompt: prompt.text, n: imageCount }),
        signal,
      });
      return response.ok ? readImages(response) : readModerationError(response);
    },
  };
}

async function readImages(response: Response): Promise<Uint8Array[]> {
  const body: unknown = await response.json();
  if (!SuccessBody.allows(body)) {
    throw new Error(
      'Image API response has no data[].b64_json. If the server returns URLs, set responseFormat to "b64_json".',
    );
  }
  return body.data.map((image) => Buffer.from(image.b64_json, 'base64'));
}

/** Throws for any other error. Its `message` is omitted, because it can quote the prompt or key. */
async function readModerationError(response: Response): Promise<'refused'> {
  const body: unknown = await response.json().catch(() => null);
  const code = ErrorBody.allows(body) ? body.error.code : 'unknown';
  if (response.status === 400 && MODERATION_ERROR_CODES.includes(code)) return 'refused';
  throw new Error(`Image API request failed: status=${response.status} code=${code}`);
}
