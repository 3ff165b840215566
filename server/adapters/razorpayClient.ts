import { SECOND } from '@cake-market/contract';

const DEFAULT_API_URL = 'https://api.razorpay.com';
const DEFAULT_TIMEOUT = 6 * SECOND;

export interface RazorpayClientOptions {
  keyId: string;
  keySecret: string;
  apiUrl?: string;
  /** Per request, in milliseconds. */
  timeout?: number;
}

export interface RazorpayClient {
  getJson(path: string): Promise<unknown>;
  postJson(path: string, body: object, headers?: Record<string, string>): Promise<unknown>;
}

class RazorpayError extends Error {
  readonly status: number;

  constructor(path: string, status: number, description = 'no description') {
    super(`Razorpay returned HTTP ${status} for ${path}: ${description}`);
    this.status = status;
  }
}

/** Razorpay uses one error code for nearly all rejections, so only the status is meaningful. */
export function isBadRequest(error: unknown): boolean {
  return error instanceof RazorpayError && error.status === 400;
}

/** Every part of an error body is optional, and a proxy's error page is not JSON. */
async function readErrorDescription(response: Response): Promise<string | undefined> {
  const body: unknown = await response.json().catch(() => null);
  return (body as { error?: { description?: string } } | null)?.error?.description;
}

export function createRazorpayClient(options: RazorpayClientOptions): RazorpayClient {
  const { keyId, keySecret, apiUrl = DEFAULT_API_URL, timeout = DEFAULT_TIMEOUT } = options;
  const baseHeaders = {
    authorization: `Basic ${Buffer.from(`${keyId}:${keySecret}`).toString('base64')}`,
    'content-type': 'application/json',
  };

  async function sendRequest(path: string, init: RequestInit): Promise<unknown> {
    const signal = AbortSignal.timeout(timeout);
    const response = await fetch(new URL(path, apiUrl), { ...init, signal });
    if (response.ok) return response.json();
    throw new RazorpayError(path, response.status, await readErrorDescription(response));
  }

  return {
    getJson: (path) => sendRequest(path, { headers: baseHeaders }),
    postJson: (path, body, headers) =>
      sendRequest(path, {
        method: 'POST',
        headers: { ...baseHeaders, ...headers },
        body: JSON.stringify(body),
      }),
  };
}
