export interface ErrorContext {
  userId?: string;
}

export interface ErrorReporter {
  /** Queues a report and returns immediately. */
  reportError(error: unknown, context: ErrorContext): void;
  /** Resolves when the queued reports are sent or have timed out. Call it before exiting. */
  flush(): Promise<void>;
}
