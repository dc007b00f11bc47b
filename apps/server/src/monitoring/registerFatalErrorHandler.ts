import type { Logger } from 'pino';
import type { ErrorReporter } from './ErrorReporter.ts';

/**
 * Logs and reports an uncaught exception or unhandled rejection, then exits with code 1.
 * It replaces Node's default handler, which prints the unsanitized error to stderr.
 */
export function registerFatalErrorHandler(logger: Logger, errorReporter: ErrorReporter): void {
  process.on('uncaughtException', (error, origin) => {
    logger.fatal({ err: error, origin }, 'Exiting after an unhandled error');
    errorReporter.reportError(error, {});
    void errorReporter.flush().finally(() => process.exit(1));
  });
}
