import { type } from 'arktype';

/** Every error code, with the HTTP status that carries it. */
export const ERROR_STATUS_BY_CODE = {
  invalid_input: 400,
  code_incorrect: 400,
  code_expired: 400,
  email_rejected: 400,
  unlock_too_soon: 400,
  unlock_too_far: 400,
  recipient_invalid: 400,
  self_not_allowed: 400,
  file_empty: 400,
  file_damaged: 400,
  duration_too_long: 400,
  unauthorized: 401,
  forbidden: 403,
  profile_incomplete: 403,
  account_suspended: 403,
  link_expired: 403,
  not_found: 404,
  wrong_status: 409,
  draft_changed: 409,
  upload_offset_mismatch: 409,
  handle_taken: 409,
  handle_already_set: 409,
  email_taken: 409,
  attachments_mismatch: 409,
  attachment_limit_reached: 409,
  attachment_kind_duplicate: 409,
  draft_limit_reached: 409,
  contact_limit_reached: 409,
  reply_limit_reached: 409,
  body_too_large: 413,
  file_too_large: 413,
  rate_limited: 429,
  too_many_attempts: 429,
  seal_limit_reached: 429,
  internal_error: 500,
  database_timeout: 503,
  email_unavailable: 503,
  weather_unavailable: 503,
  quota_exceeded: 507,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUS_BY_CODE, code);
}

/** `code` is any string here, because a server may be newer than the app that reads it. */
export const ErrorResponse = type({ error: { code: 'string', message: 'string' } });
