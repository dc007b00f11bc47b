import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';

export interface UnlockPreset {
  label: string;
  duration: Duration;
}

export const UNLOCK_PRESETS: UnlockPreset[] = [
  { label: 'Tomorrow', duration: { days: 1 } },
  { label: '1 week', duration: { weeks: 1 } },
  { label: '1 month', duration: { months: 1 } },
  { label: '1 year', duration: { years: 1 } },
  { label: '5 years', duration: { years: 5 } },
  { label: '10 years', duration: { years: 10 } },
];

/** A year from now, rounded down to five minutes. */
export function getDefaultUnlockDate(nowMs: number): Date {
  return roundToNearestMinutes(add(nowMs, { years: 1 }), { nearestTo: 5, roundingMethod: 'floor' });
}

/** Keeps the local time of day of `current`, with the UTC offset of the resulting date. */
export function getPresetDate(preset: UnlockPreset, nowMs: number, current: Date): Date {
  return set(add(nowMs, preset.duration), {
    hours: current.getHours(),
    minutes: current.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}
