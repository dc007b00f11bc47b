import { SECOND_MS } from '../Clock.ts';
import type { Reporter } from './AdminContext.ts';

const PROGRESS_INTERVAL_MS = SECOND_MS;

/** Prints whole lines, so that the output also reads well in a log. */
export function createConsoleReporter(): Reporter {
  let lastStage = '';
  let lastPrintedAt = 0;

  return {
    reportProgress(stage, counts) {
      const isFirstOrLast = stage !== lastStage || counts?.completedCount === counts?.totalCount;
      if (!isFirstOrLast && performance.now() - lastPrintedAt < PROGRESS_INTERVAL_MS) return;
      console.log(counts ? `${stage}: ${counts.completedCount} of ${counts.totalCount}` : stage);
      lastStage = stage;
      lastPrintedAt = performance.now();
    },
    reportFault(message) {
      console.error(message);
      process.exitCode = 1;
    },
  };
}
