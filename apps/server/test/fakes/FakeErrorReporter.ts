import type { ErrorContext, ErrorReporter } from '../../src/monitoring/ErrorReporter.ts';

export class FakeErrorReporter implements ErrorReporter {
  readonly reports: { error: unknown; context: ErrorContext }[] = [];

  reportError(error: unknown, context: ErrorContext): void {
    this.reports.push({ error, context });
  }

  flush(): Promise<void> {
    return Promise.resolve();
  }
}
