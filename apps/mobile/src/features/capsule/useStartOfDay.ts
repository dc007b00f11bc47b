import { useServerTime } from '../../api/useServerTime';

/** Returns local midnight of the server's current day, so the caller re-renders once a day. */
export function useStartOfDay(): number {
  return useServerTime((serverTimeMs) => new Date(serverTimeMs).setHours(0, 0, 0, 0));
}
