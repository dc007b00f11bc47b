import type { ErrorCode } from '@capsule/contract';

/** `network`: no response arrived. `unexpected_response`: it did not match the contract. */
export type ApiErrorCode = ErrorCode | 'network' | 'unexpected_response';

const RETRYABLE_CODES: ReadonlySet<ApiErrorCode> = new Set([
  'network',
  'unexpected_response',
  'rate_limited',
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
