import { OPEN_TOGETHER_COUNTDOWN_MS } from '@capsule/contract';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServerClock } from '../../api/ApiContext';

const SECOND_MS = 1000;

/**
 * Counts down to `endsAt` in server time, then calls `onEnd` once. It has its own timer because
 * `endsAt` does not fall on a whole second, where the shared clock ticks.
 */
export function useRemainingSeconds(endsAt: string, onEnd: () => void): number {
  const clock = useServerClock();
  const [remainingSeconds, setRemainingSeconds] = useState(OPEN_TOGETHER_COUNTDOWN_MS / SECOND_MS);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    // The estimate of server time can lag, but the countdown never exceeds its full duration.
    const durationMs = Math.min(Date.parse(endsAt) - clock.getTimeMs(), OPEN_TOGETHER_COUNTDOWN_MS);
    const timers = [setTimeout(() => handleEnd(), durationMs)];
    for (let seconds = OPEN_TOGETHER_COUNTDOWN_MS / SECOND_MS - 1; seconds > 0; seconds -= 1) {
      const delayMs = Math.max(0, durationMs - seconds * SECOND_MS);
      timers.push(setTimeout(() => setRemainingSeconds(seconds), delayMs));
    }
    return () => timers.forEach(clearTimeout);
  }, [clock, endsAt]);

  return remainingSeconds;
}
