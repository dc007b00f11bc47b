import { sql } from 'kysely';

import { MINUTE_MS } from '../Clock.ts';
import type { Job } from '../jobs/Job.ts';
import type { Database } from './schema.ts';

/**
 * The write-ahead log keeps old versions of pages, and with them erased notes, until it is
 * truncated. While another process reads, the checkpoint is partial and the next run completes it.
 */
export function createCheckpointJob(database: Database): Job {
  return {
    name: 'truncateWriteAheadLog',
    intervalMs: 10 * MINUTE_MS,
    async run() {
      await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
    },
  };
}
