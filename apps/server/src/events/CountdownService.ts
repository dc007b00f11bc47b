import { OPEN_TOGETHER_COUNTDOWN_MS } from '@capsule/contract';
import { LRUCache } from 'lru-cache';

import { authorizeAction, type MemberKey } from '../capsules/capsuleAccess.ts';
import { formatTimestamp } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import type { CapsuleEventBroker } from './CapsuleEventBroker.ts';

const MAX_TRACKED_COUNTDOWN_COUNT = 10_000;

/** The "Open together" countdowns. Each phone opens the capsule itself when one ends. */
export class CountdownService {
  private readonly endTimeMsByCapsuleId = new LRUCache<string, number>({
    max: MAX_TRACKED_COUNTDOWN_COUNT,
  });

  constructor(
    private readonly dependencies: Pick<Dependencies, 'database' | 'clock'>,
    private readonly broker: CapsuleEventBroker,
  ) {}

  /** Returns the timestamp at which the countdown ends. A running one is joined, not restarted. */
  async startCountdown(key: MemberKey): Promise<string> {
    const { capsuleId, userId } = key;
    await authorizeAction(this.dependencies.database, key, 'open');

    const nowMs = this.dependencies.clock.getTimeMs();
    const previousEndTimeMs = this.endTimeMsByCapsuleId.get(capsuleId) ?? 0;
    if (previousEndTimeMs > nowMs) return formatTimestamp(previousEndTimeMs);

    const endTimeMs = nowMs + OPEN_TOGETHER_COUNTDOWN_MS;
    this.endTimeMsByCapsuleId.set(capsuleId, endTimeMs);
    const endsAt = formatTimestamp(endTimeMs);
    await this.broker.updateCapsule(capsuleId, {
      actorId: userId,
      event: { type: 'countdown', startedByUserId: userId, endsAt },
    });
    return endsAt;
  }
}
