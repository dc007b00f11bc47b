const MAX_CAUSE_DEPTH = 5;
/** Properties that Node, SQLite, nodemailer and HTTP clients fill with constants. */
const DIAGNOSTIC_KEYS = ['code', 'syscall', 'status', 'responseCode'];
const IDENTIFIER_PATTERN = /^[A-Za-z][A-Za-z0-9_]{0,63}$/;
/** A V8 frame that ends in a file path or a `node:` module, then a line and a column. */
const STACK_FRAME_PATTERN = /^ {4}at .*(?:[/\\]|node:).*:\d+:\d+\)?$/;

export interface SanitizedError extends Error {
  cause?: SanitizedError;
}

/**
 * Copies the name, diagnostic codes, stack frames and causes of `error`, and nothing else.
 *
 * The message is replaced by the codes, such as `code=ENOSPC syscall=write`. Libraries quote
 * their input in messages (SMTP the recipient, JSON.parse the body, fetch the URL), and no
 * pattern can distinguish a capsule's note from other text.
 */
export function sanitizeError(error: unknown, depth = 0): SanitizedError {
  const properties = getProperties(error);
  const sanitizedError = new Error(formatDiagnostics(properties)) as SanitizedError;
  sanitizedError.name = isIdentifier(properties.name) ? properties.name : 'UnknownError';
  sanitizedError.stack = [String(sanitizedError), ...getStackFrames(properties)].join('\n');
  if (properties.cause !== undefined && depth < MAX_CAUSE_DEPTH) {
    sanitizedError.cause = sanitizeError(properties.cause, depth + 1);
  }
  return sanitizedError;
}

function getProperties(error: unknown): Record<string, unknown> {
  return typeof error === 'object' && error !== null ? (error as Record<string, unknown>) : {};
}

function isIdentifier(value: unknown): value is string {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value);
}

/** The upper bound excludes 6-digit sign-in codes. */
function isStatusCode(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value < 1000;
}

function formatDiagnostics(properties: Record<string, unknown>): string {
  const diagnostics = DIAGNOSTIC_KEYS.flatMap((key) => {
    const value = properties[key];
    return isIdentifier(value) || isStatusCode(value) ? [`${key}=${value}`] : [];
  });
  return diagnostics.length > 0 ? diagnostics.join(' ') : '[message redacted]';
}

function getStackFrames({ stack, message }: Record<string, unknown>): string[] {
  if (typeof stack !== 'string') {
    return [];
  }
  // The stack starts with the message, whose lines can have the format of a frame.
  const messageLines = new Set(String(message).split('\n'));
  return stack
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line) && !messageLines.has(line));
}
