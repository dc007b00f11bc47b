import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` once, `delayMs` after `isActive` becomes true. Unmounting cancels the call. */
export function useDelayedCallback(isActive: boolean, delayMs: number, callback: () => void): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => runCallback(), delayMs);
    return () => clearTimeout(timer);
  }, [isActive, delayMs]);
}
