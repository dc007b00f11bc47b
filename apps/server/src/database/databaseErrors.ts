export class DatabaseTimeoutError extends Error {
  override readonly name = 'DatabaseTimeoutError';

  constructor(timeoutMs: number) {
    super(`The database stayed locked for more than ${timeoutMs} ms`);
  }
}

/** Matches extended SQLite codes too: `SQLITE_BUSY` covers `SQLITE_BUSY_RECOVERY`. */
function hasCodePrefix(error: unknown, prefix: string): boolean {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === 'string' && code.startsWith(prefix);
}

export function isBusyError(error: unknown): boolean {
  return hasCodePrefix(error, 'SQLITE_BUSY');
}

export function isDiskFullError(error: unknown): boolean {
  return ['SQLITE_FULL', 'ENOSPC', 'EDQUOT'].some((code) => hasCodePrefix(error, code));
}
