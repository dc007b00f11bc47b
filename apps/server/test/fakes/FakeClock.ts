import type { Clock } from '../../src/Clock.ts';

export class FakeClock implements Clock {
  constructor(public timeMs = Date.parse('2027-01-10T12:00:00Z')) {}

  getTimeMs() {
    return this.timeMs;
  }

  advance(durationMs: number) {
    this.timeMs += durationMs;
  }
}
