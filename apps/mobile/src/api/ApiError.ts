import type { ErrorCode } from '@capsule/contract';

import type { ErrorReporter } from '../services/system';

/** `network`: no response arrived. `unexpected_response`: it did not match the contract. */
export type ApiErrorCode = ErrorCode | 'network' | 'unexpected_response';

const RETRYABLE_CODES: ReadonlySet<ApiErrorCode> = new Set([
  'network',
  'unexpected_response',
  'rate_limited',
  'upload_offset_mismatch',
  'internal_error',
  'database_timeout',
]);

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }

  /** True when the same request may succeed later without any change by the user. */
  get isRetryable(): boolean {
    return RETRYABLE_CODES.has(this.code);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && error.isRetryable;
}

/** True when the server answered, and would answer the same request the same way. */
export function isPermanentError(error: unknown): boolean {
  return error instanceof ApiError && !error.isRetryable;
}

/** An `ApiError` is an expected outcome that screens display. Any other error is a defect. */
export function reportUnexpectedError(errorReporter: ErrorReporter, error: unknown): void {
  if (!(error instanceof ApiError)) errorReporter.reportError(error);
}
