import { type } from 'arktype';
import type { PushResult } from './PushSender.ts';

const BAD_REQUEST_TYPE = 'type.googleapis.com/google.rpc.BadRequest';

const FcmErrorBody = type('string.json.parse').to({
  error: {
    message: 'string = ""',
    status: 'string = "UNKNOWN"',
    'details?': type({ '@type': 'string', 'errorCode?': 'string' }).array(),
  },
});
type FcmError = (typeof FcmErrorBody.infer)['error'];

/** Classifies a non-2xx response of `messages:send`. */
export function classifyFcmResponse(httpStatus: number, responseText: string): PushResult {
  const body = FcmErrorBody(responseText);
  const error = body instanceof type.errors ? { message: '', status: 'UNKNOWN' } : body.error;
  // `error.message` can quote the token, so the reason holds codes only.
  const reason = `FCM responded ${httpStatus} ${getErrorCode(error) ?? error.status}`;

  if (isTransientHttpStatus(httpStatus)) {
    return { status: 'retryable', reason };
  }
  // A 404 without UNREGISTERED means an unknown project id.
  const isUnregistered = httpStatus === 404 && getErrorCode(error) === 'UNREGISTERED';
  if (isUnregistered || (httpStatus === 400 && isMalformedTokenError(error))) {
    return { status: 'invalid_token', reason };
  }
  return { status: 'misconfigured', reason };
}

export function isTransientHttpStatus(httpStatus: number): boolean {
  return httpStatus === 429 || httpStatus >= 500;
}

function getErrorCode({ details }: FcmError): string | undefined {
  return details?.find((detail) => detail.errorCode !== undefined)?.errorCode;
}

/** INVALID_ARGUMENT also covers payload errors, which must not delete the token. */
function isMalformedTokenError(error: FcmError): boolean {
  return (
    getErrorCode(error) === 'INVALID_ARGUMENT' &&
    error.message.includes('registration token') &&
    !error.details?.some((detail) => detail['@type'] === BAD_REQUEST_TYPE)
  );
}
