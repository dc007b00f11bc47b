/** Periodic work. Its state is in the database, so a run after a restart catches up. */
export interface Job {
  name: string;
  /** Delay between the end of one run and the start of the next. */
  intervalMs: number;
  /** A long run checks `signal` between batches, so that shutdown does not wait for it. */
  run(signal: AbortSignal): Promise<void>;
}
