import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import type { Clock } from '../../apps/server/src/Clock.ts';

/** The system time plus an offset, which is stored so that a restart never moves time backwards. */
export class AdjustableClock implements Clock {
  private offsetMs: number;
  private rewindMs = 0;

  constructor(private readonly offsetPath: string) {
    this.offsetMs = existsSync(offsetPath) ? Number(readFileSync(offsetPath, 'utf8')) : 0;
  }

  getTimeMs(): number {
    return Date.now() + this.offsetMs - this.rewindMs;
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
    writeFileSync(this.offsetPath, String(this.offsetMs));
  }

  /** Rewinds to `time` for the duration of `action`, to create data with past timestamps. */
  async runAt(time: Date, action: () => Promise<unknown>): Promise<void> {
    if (this.rewindMs > 0) throw new Error('runAt calls must not overlap');
    this.rewindMs = Math.max(0, this.getTimeMs() - time.getTime());
    try {
      await action();
    } finally {
      this.rewindMs = 0;
    }
  }
}
