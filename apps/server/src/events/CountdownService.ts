import { OPEN_TOGETHER_COUNTDOWN_MS, type CapsuleEvent } from '@capsule/contract';
import { LRUCache } from 'lru-cache';

import { authorizeAction, type MemberKey } from '../capsules/capsuleAccess.ts';
import { formatTimestamp } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import type { CapsuleEventBroker } from './CapsuleEventBroker.ts';
import type { MemberEvent } from './Subscriber.ts';

const MAX_TRACKED_COUNTDOWN_COUNT = 10_000;

interface Countdown extends MemberEvent {
  event: Extract<CapsuleEvent, { type: 'countdown' }>;
}

/** The "Open together" countdowns. Each phone opens the capsule itself when one ends. */
export class CountdownService {
  private readonly countdownsByCapsuleId = new LRUCache<string, Countdown>({
    max: MAX_TRACKED_COUNTDOWN_COUNT,
  });

  constructor(
    private readonly dependencies: Pick<Dependencies, 'database' | 'clock'>,
    private readonly broker: CapsuleEventBroker,
  ) {}

  findRunningCountdown(capsuleId: string): Countdown | undefined {
    const countdown = this.countdownsByCapsuleId.get(capsuleId);
    const nowMs = this.dependencies.clock.getTimeMs();
    return countdown && Date.parse(countdown.event.endsAt) > nowMs ? countdown : undefined;
  }

  /** Returns the timestamp at which the countdown ends. A running one is joined, not restarted. */
  async startCountdown(key: MemberKey): Promise<string> {
    const { capsuleId, userId } = key;
    const { database, clock } = this.dependencies;
    await authorizeAction(database, key, 'open');

    const runningCountdown = this.findRunningCountdown(capsuleId);
    if (runningCountdown) return runningCountdown.event.endsAt;

    const endsAt = formatTimestamp(clock.getTimeMs() + OPEN_TOGETHER_COUNTDOWN_MS);
    const countdown: Countdown = {
      actorId: userId,
      event: { type: 'countdown', startedByUserId: userId, endsAt },
    };
    this.countdownsByCapsuleId.set(capsuleId, countdown);
    await this.broker.updateCapsule(capsuleId, countdown);
    return endsAt;
  }
}
