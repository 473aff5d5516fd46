import type { ErrorCode } from '@kids-stem/domain';

export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout' | 'invalid_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Returns true when `error` is an ApiError with one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns true when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network_error',
    'timeout',
    'invalid_response',
    'rate_limited',
    'internal_error',
    'service_busy',
    'mail_unavailable',
    'storage_unavailable',
    'store_unavailable',
  );
}

/** Returns true when the server refused an upload for its content, so that a retry cannot succeed. */
export function isRefusedPhotoError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'payload_too_large',
    'image_too_large',
    'image_format_unsupported',
    'image_empty',
    'image_corrupt',
  );
}
