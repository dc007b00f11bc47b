import { useSyncExternalStore } from 'react';

import { useServerClock } from './ApiContext';

/**
 * Derives a value from server time, once a second. The component re-renders only when the value
 * changes, so select the displayed text or a flag, not the time itself, wherever possible.
 */
export function useServerTime<Value extends string | number | boolean | null>(
  selectValue: (serverTimeMs: number) => Value,
): Value {
  const clock = useServerClock();
  // Truncated to the second, because a snapshot must be stable within one render.
  return useSyncExternalStore(clock.subscribe, () =>
    selectValue(Math.floor(clock.getTimeMs() / 1000) * 1000),
  );
}
