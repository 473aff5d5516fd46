import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  scan_limit_reached: 402,
  pro_required: 402,
  not_found: 404,
  id_conflict: 409,
  hazard_check_required: 409,
  rescue_stopped: 409,
  purchase_bound_to_other_account: 409,
  payload_too_large: 413,
  image_too_large: 413,
  image_format_unsupported: 415,
  image_empty: 422,
  image_corrupt: 422,
  purchase_invalid: 422,
  purchase_pending: 422,
  purchase_revoked: 422,
  rate_limited: 429,
  internal_error: 500,
  scan_failed: 502,
  service_busy: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
  store_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  /** Technical text for logs. The app maps `code` to the text that users see. */
  message: z.string(),
});
