import { type } from 'arktype';

import type { Unsubscribe } from '../services/results';
import type { KeyValueStorage } from '../services/storage';
import { PersistedValue } from '../storage/PersistedValue';

const TICK_INTERVAL_MS = 1000;

/**
 * Server time on a phone whose own clock may be wrong, and the one timer that countdowns share.
 * The offset is persisted, so countdowns are right after an offline start.
 */
export class ServerClock {
  private readonly persistedOffset: PersistedValue<{ offsetMs: number }>;
  private readonly listeners = new Set<() => void>();
  private offsetMs: number;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(storage: KeyValueStorage) {
    this.persistedOffset = new PersistedValue(storage, 'serverClock', type({ offsetMs: 'number' }));
    this.offsetMs = this.persistedOffset.read()?.offsetMs ?? 0;
  }

  getTimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  /**
   * The server read `serverTimeMs` between `sentAtMs` and now, which bounds the true offset. An
   * offset inside the bounds is kept, so that network latency never makes a countdown jump.
   */
  synchronize(serverTimeMs: number, sentAtMs: number): void {
    const minOffsetMs = serverTimeMs - Date.now();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    if (this.offsetMs >= minOffsetMs && this.offsetMs <= maxOffsetMs) return;
    // The lower bound never runs ahead of the server, so no countdown ends early.
    this.offsetMs = minOffsetMs;
    this.persistedOffset.write({ offsetMs: minOffsetMs });
    this.notifyListeners();
  }

  /** Calls `listener` at each whole second of server time, and when the offset changes. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    if (this.listeners.size === 1) this.scheduleTick();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) clearTimeout(this.timer);
    };
  };

  private scheduleTick(): void {
    this.timer = setTimeout(
      () => {
        this.scheduleTick();
        this.notifyListeners();
      },
      TICK_INTERVAL_MS - (this.getTimeMs() % TICK_INTERVAL_MS),
    );
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
