import type { Clock } from '../Clock.ts';

export interface Reporter {
  /** The counts are given for a stage that processes files. */
  reportProgress(stage: string, counts?: { completedCount: number; totalCount: number }): void;
  /** A fault that does not stop the command. The process still exits with a non-zero code. */
  reportFault(message: string): void;
}

export interface AdminContext {
  dataDirectory: string;
  clock: Clock;
  reporter: Reporter;
}
