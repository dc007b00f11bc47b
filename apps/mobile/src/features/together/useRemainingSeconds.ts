import { OPEN_TOGETHER_COUNTDOWN_MS } from '@capsule/contract';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServerClock } from '../../api/ApiContext';
import type { ServerClock } from '../../api/ServerClock';

const SECOND_MS = 1000;

/** The estimate of server time can lag, but the countdown never exceeds its full duration. */
function getRemainingMs(endsAt: string, clock: ServerClock): number {
  return Math.min(Date.parse(endsAt) - clock.getTimeMs(), OPEN_TOGETHER_COUNTDOWN_MS);
}

/** Rounds up, and never returns 0. */
function toDisplayedSeconds(durationMs: number): number {
  return Math.max(1, Math.ceil(durationMs / SECOND_MS));
}

/**
 * Counts down to `endsAt` in server time, then calls `onEnd` once. It has its own timer because
 * `endsAt` does not fall on a whole second, where the shared clock ticks.
 */
export function useRemainingSeconds(endsAt: string, onEnd: () => void): number {
  const clock = useServerClock();
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    toDisplayedSeconds(getRemainingMs(endsAt, clock)),
  );
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    const durationMs = getRemainingMs(endsAt, clock);
    const timers = [setTimeout(() => handleEnd(), durationMs)];
    for (let seconds = toDisplayedSeconds(durationMs) - 1; seconds > 0; seconds -= 1) {
      const delayMs = durationMs - seconds * SECOND_MS;
      timers.push(setTimeout(() => setRemainingSeconds(seconds), delayMs));
    }
    return () => timers.forEach(clearTimeout);
  }, [clock, endsAt]);

  return remainingSeconds;
}
