import type { UploadFailureReason } from '@capsule/contract';

/** The content is at fault, so a retry cannot succeed. Any other processing error is retried. */
export class MediaRejectedError extends Error {
  override readonly name = 'MediaRejectedError';

  constructor(
    readonly reason: UploadFailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

// libvips and V8 report these conditions only in the message.
const RESOURCE_ERROR_PATTERN = /out of memory|insufficient memory|allocation failed|no space left/i;

/** Runs a decoder, and attributes its errors to the content unless the system caused them. */
export async function rejectOnDecodeError<Result>(decode: () => Promise<Result>): Promise<Result> {
  try {
    return await decode();
  } catch (error) {
    if (error instanceof MediaRejectedError || isInfrastructureError(error)) throw error;
    throw new MediaRejectedError('file_damaged', 'Content could not be decoded', { cause: error });
  }
}

function isInfrastructureError(error: unknown): boolean {
  const isSystemCallError = typeof error === 'object' && error !== null && 'syscall' in error;
  return isSystemCallError || RESOURCE_ERROR_PATTERN.test(String(error));
}
