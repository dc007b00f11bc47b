import { randomUUID } from 'node:crypto';

import {
  extendRetentionLease,
  insertRetentionLease,
  releaseRetentionLease,
} from '../attachments/retentionLeaseRepository.ts';
import { MINUTE_MS, type Clock } from '../Clock.ts';
import type { Database } from '../database/schema.ts';

/** Must outlast the snapshot, which is synchronous. A killed run delays deletions this long. */
export const LEASE_TTL_MS = 30 * MINUTE_MS;
const RENEWAL_INTERVAL_MS = MINUTE_MS;

/** While it is held, the server deletes and replaces no stored file. */
export class RetentionLease {
  private readonly id = randomUUID();
  private renewedAt = 0;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async acquire(): Promise<void> {
    this.renewedAt = this.clock.getTimeMs();
    await insertRetentionLease(this.database, this.id, this.renewedAt + LEASE_TTL_MS);
  }

  /** Throws when the lease has expired, because the server may have deleted files since. */
  async renewIfDue(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    const elapsedMs = nowMs - this.renewedAt;
    if (elapsedMs < RENEWAL_INTERVAL_MS) return;
    if (elapsedMs >= LEASE_TTL_MS) {
      throw new Error(`The retention lease expired: no progress for ${elapsedMs} ms`);
    }
    await extendRetentionLease(this.database, this.id, nowMs + LEASE_TTL_MS);
    this.renewedAt = nowMs;
  }

  release(): Promise<void> {
    return releaseRetentionLease(this.database, this.id, this.clock.getTimeMs());
  }
}
