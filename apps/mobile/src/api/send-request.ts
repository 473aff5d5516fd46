import { errorResponseSchema } from '@kids-stem/domain';
import type { z } from 'zod';
import { ApiError, type ApiErrorCode } from './api-error';

const RESPONSE_TIMEOUT_MS = 10_000;
/** The timeout for sending a photo, and for reading any response body. */
export const TRANSFER_TIMEOUT_MS = 60_000;

// A reverse proxy sends these statuses without the API's error body.
const ERROR_CODE_BY_PROXY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'service_busy',
  503: 'service_busy',
  504: 'timeout',
};

export interface Transport {
  apiUrl: string;
  fetch: typeof fetch;
  /** The default timeout for the response headers. */
  responseTimeoutMs?: number;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  responseTimeoutMs?: number;
  signal?: AbortSignal;
}

export type BodyReader<Body> = (response: Response) => Promise<Body>;

/** Rejects with an ApiError, or with the error of `fetch` when `request.signal` aborted. */
export async function sendRequest<Body>(
  transport: Transport,
  request: HttpRequest,
  readBody: BodyReader<Body>,
): Promise<Body> {
  const { fetch, responseTimeoutMs: defaultTimeoutMs = RESPONSE_TIMEOUT_MS } = transport;
  const { url, signal, responseTimeoutMs = defaultTimeoutMs, ...options } = request;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  let timer = setTimeout(abortRequest, responseTimeoutMs);

  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    clearTimeout(timer);
    timer = setTimeout(abortRequest, TRANSFER_TIMEOUT_MS);
    if (!response.ok) throw await readApiError(response);
    return await readBody(response);
  } catch (error) {
    if (error instanceof ApiError || signal?.aborted) throw error;
    const code = controller.signal.aborted ? 'timeout' : 'network_error';
    throw new ApiError(code, `${options.method} ${url} failed with ${code}`, { cause: error });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

export function encodeJson(body: unknown): Pick<HttpRequest, 'headers' | 'body'> {
  return { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

export function createJsonReader<Body>(schema: z.ZodType<Body>): BodyReader<Body> {
  return async (response) => {
    const result = schema.safeParse(parseJson(await response.text()));
    if (result.success) return result.data;
    throw new ApiError('invalid_response', `response body is invalid: ${result.error.message}`);
  };
}

/** Requires status 204, since a captive portal answers any request with 200. */
export async function readNoContent({ status }: Response): Promise<void> {
  if (status !== 204) {
    throw new ApiError('invalid_response', `expected status 204, received ${status}`);
  }
}

export async function readImageBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const contentType = response.headers.get('Content-Type');
  if (!contentType?.startsWith('image/')) {
    throw new ApiError('invalid_response', `expected an image type, received ${contentType}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

async function readApiError(response: Response): Promise<ApiError> {
  const result = errorResponseSchema.safeParse(parseJson(await response.text()));
  if (result.success) return new ApiError(result.data.code, result.data.message);
  const code = ERROR_CODE_BY_PROXY_STATUS[response.status] ?? 'invalid_response';
  return new ApiError(code, `response with status ${response.status} has no API error body`);
}

/** Returns undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
