import { pino, type DestinationStream, type Logger, type LoggerOptions } from 'pino';
import { sanitizeError, type SanitizedError } from './sanitizeError.ts';

const USER_DATA_KEYS = ['authorization', 'body', 'email', 'note', 'title', 'token', 'url'];

const options: LoggerOptions = {
  timestamp: pino.stdTimeFunctions.isoTime,
  serializers: { err: serializeError, error: serializeError },
  redact: USER_DATA_KEYS.flatMap((key) => [key, `*.${key}`]),
  hooks: {
    logMethod([fields, message, ...interpolationValues], writeRecord) {
      // When the message argument is omitted, pino copies the unsanitized `err.message` to `msg`.
      writeRecord.call(this, fields, message ?? '', ...interpolationValues);
    },
  },
};

/**
 * Writes JSON lines to `destination`, or to stdout. Pass an exception in the `err` field
 * and keep the message constant: `logger.error({ err, capsuleId }, 'Unlock failed')`.
 */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(options, destination);
}

function serializeError(error: unknown): object {
  return toLogFields(sanitizeError(error));
}

function toLogFields({ name, message, stack, cause }: SanitizedError): object {
  return { type: name, message, stack, cause: cause && toLogFields(cause) };
}
