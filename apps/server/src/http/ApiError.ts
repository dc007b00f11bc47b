import type { ErrorCode } from '@capsule/contract';

/** An expected refusal. `message` is for developers and must not contain user content. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}
