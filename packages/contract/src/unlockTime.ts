export const MIN_UNLOCK_DELAY_MS = 60 * 60 * 1000;
export const MAX_UNLOCK_DELAY_YEARS = 25;

export type UnlockTimeError = 'unlock_too_soon' | 'unlock_too_far';

/** Counts calendar years in UTC. From 29 February the limit falls on 1 March. */
export function getLatestUnlockTimeMs(serverTimeMs: number): number {
  const date = new Date(serverTimeMs);
  return date.setUTCFullYear(date.getUTCFullYear() + MAX_UNLOCK_DELAY_YEARS);
}

export function findUnlockTimeError(
  unlockAtMs: number,
  serverTimeMs: number,
): UnlockTimeError | null {
  if (unlockAtMs < serverTimeMs + MIN_UNLOCK_DELAY_MS) return 'unlock_too_soon';
  if (unlockAtMs > getLatestUnlockTimeMs(serverTimeMs)) return 'unlock_too_far';
  return null;
}
