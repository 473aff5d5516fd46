import { ApiError, type ApiErrorCode } from './api-error';

const GENERIC_ERROR_TEXT = 'Something went wrong, try again';
const SERVICE_BUSY_TEXT = 'Service busy, try again';
const PHOTO_TOO_LARGE_TEXT = 'That photo is too big. Take a new one or choose another.';

export const ERROR_TEXT_BY_CODE: Record<ApiErrorCode, string> = {
  network_error: 'Needs a connection',
  timeout: 'That took too long. Check your connection and try again.',
  invalid_response: GENERIC_ERROR_TEXT,
  invalid_request: 'Something doesn’t look right. Check what you entered and try again.',
  invalid_code: 'Code incorrect or expired',
  unauthorized: 'You’ve been signed out. Sign in again to carry on.',
  scan_limit_reached: 'You’ve used this month’s free scans',
  pro_required: 'This is part of Pro',
  not_found: 'We couldn’t find that. It may have been removed.',
  id_conflict: 'That couldn’t be saved. Go back and start it again.',
  hazard_check_required: 'Do the safety check first',
  rescue_stopped: 'This toy isn’t safe to open',
  purchase_bound_to_other_account:
    'This purchase belongs to another account. Sign in with the e-mail you used when you bought it.',
  payload_too_large: PHOTO_TOO_LARGE_TEXT,
  image_too_large: PHOTO_TOO_LARGE_TEXT,
  image_format_unsupported: 'We can’t read that kind of picture. Choose a JPEG or PNG photo.',
  image_empty: 'That photo is empty. Take a new one or choose another.',
  image_corrupt: 'That photo is damaged. Take a new one or choose another.',
  purchase_invalid: 'The store couldn’t confirm this purchase',
  purchase_pending: 'This purchase is waiting for approval. Pro starts as soon as it goes through.',
  purchase_revoked: 'This purchase was refunded or cancelled',
  rate_limited: 'Too many tries. You can try again within an hour.',
  internal_error: GENERIC_ERROR_TEXT,
  scan_failed: 'Scan failed, try again',
  service_busy: SERVICE_BUSY_TEXT,
  mail_unavailable: 'We couldn’t send your code. Try again in a moment.',
  storage_unavailable: SERVICE_BUSY_TEXT,
  store_unavailable: 'We can’t reach the store right now. Your plan hasn’t changed.',
};

/** Returns the text that users see for any thrown value. */
export function getErrorText(error: unknown): string {
  return error instanceof ApiError ? ERROR_TEXT_BY_CODE[error.code] : GENERIC_ERROR_TEXT;
}
