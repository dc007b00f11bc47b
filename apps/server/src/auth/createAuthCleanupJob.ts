import { MINUTE_MS } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from '../jobs/Job.ts';
import { deleteExpiredCodes } from './codeRepository.ts';
import { deleteExpiredRateLimitEvents } from './rateLimitRepository.ts';

/** These rows hold emails and client addresses, also of people who have no account. */
export function createAuthCleanupJob({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Job {
  return {
    name: 'deleteExpiredAuthRows',
    intervalMs: 10 * MINUTE_MS,
    async run() {
      await deleteExpiredCodes(database, clock.getTimeMs());
      await deleteExpiredRateLimitEvents(database, clock.getTimeMs());
    },
  };
}
