import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { formatCount } from './units';

export type DateInput = string | number | Date;

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
/** Spans shorter than this many months are given in days. */
const MIN_MONTH_COUNT = 2;

export interface CountdownParts {
  years: number;
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

export interface CountdownCell {
  unit: keyof CountdownParts;
  label: string;
  text: string;
}

export interface TimeQuantity {
  count: number;
  unit: 'year' | 'month' | 'week' | 'day' | 'hour' | 'minute' | 'second';
}

export function getEpochMs(time: DateInput): number {
  return new Date(time).getTime();
}

function countWholeMonths(startMs: number, endMs: number): number {
  const monthCount = differenceInCalendarMonths(endMs, startMs);
  return addMonths(startMs, monthCount).getTime() > endMs ? monthCount - 1 : monthCount;
}

function countWholeDays(startMs: number, endMs: number): number {
  const dayCount = differenceInCalendarDays(endMs, startMs);
  return addDays(startMs, dayCount).getTime() > endMs ? dayCount - 1 : dayCount;
}

/**
 * Splits the time until `target` into calendar years and days in the device's time zone, and a
 * remainder in elapsed time. All parts are 0 from `target` on, and never before it.
 */
export function getCountdownParts(nowMs: number, target: DateInput): CountdownParts {
  const targetMs = getEpochMs(target);
  const remainingSeconds = Math.max(0, Math.ceil((targetMs - nowMs) / SECOND_MS));
  const startMs = targetMs - remainingSeconds * SECOND_MS;

  const years = Math.floor(countWholeMonths(startMs, targetMs) / 12);
  // Date arithmetic resolves a repeated local hour to its first occurrence, even when adding 0.
  const afterYearsMs = years === 0 ? startMs : addMonths(startMs, years * 12).getTime();
  const days = countWholeDays(afterYearsMs, targetMs);
  const afterDaysMs = days === 0 ? afterYearsMs : addDays(afterYearsMs, days).getTime();
  const remainderMs = targetMs - afterDaysMs;

  return {
    years,
    days,
    hours: Math.floor(remainderMs / HOUR_MS),
    minutes: Math.floor((remainderMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((remainderMs % MINUTE_MS) / SECOND_MS),
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the four most significant cells: from years if a year remains, otherwise from days. */
export function getCountdownCells(nowMs: number, target: DateInput): CountdownCell[] {
  const { years, days, hours, minutes, seconds } = getCountdownParts(nowMs, target);
  const cells: CountdownCell[] = [
    { unit: 'years', label: years === 1 ? 'year' : 'years', text: String(years) },
    { unit: 'days', label: days === 1 ? 'day' : 'days', text: String(days) },
    { unit: 'hours', label: hours === 1 ? 'hour' : 'hours', text: padTwoDigits(hours) },
    { unit: 'minutes', label: 'min', text: padTwoDigits(minutes) },
    { unit: 'seconds', label: 'sec', text: padTwoDigits(seconds) },
  ];
  return years > 0 ? cells.slice(0, 4) : cells.slice(1);
}

/** Returns the time until `target` in its most significant unit, rounded down. */
export function getLargestCountdownUnit(nowMs: number, target: DateInput): TimeQuantity {
  const { years, days, hours, minutes, seconds } = getCountdownParts(nowMs, target);
  const months = countWholeMonths(nowMs, getEpochMs(target));
  if (years >= 2) return { count: years, unit: 'year' };
  if (months >= MIN_MONTH_COUNT) return { count: months, unit: 'month' };
  if (days > 0) return { count: days, unit: 'day' };
  if (hours > 0) return { count: hours, unit: 'hour' };
  if (minutes > 0) return { count: minutes, unit: 'minute' };
  return { count: seconds, unit: 'second' };
}

export function formatCompactCountdown(nowMs: number, target: DateInput): string {
  const { years, days, hours, minutes, seconds } = getCountdownParts(nowMs, target);
  if (years > 0) return `${years}y ${days}d`;
  if (days >= 7) return `${days} days`;
  if (days > 0) return `${days}d ${hours}h`;
  if (hours > 0) return `${hours}h ${minutes}m`;
  if (minutes > 0) return `${minutes}m ${padTwoDigits(seconds)}s`;
  return `${seconds}s`;
}

/** Returns an accessibility label that changes at most once per minute. */
export function formatCountdownLabel(nowMs: number, target: DateInput): string {
  if (nowMs >= getEpochMs(target)) return 'Ready to open';
  const { count, unit } = getLargestCountdownUnit(nowMs, target);
  return unit === 'second' ? 'Opens in less than a minute' : `Opens in ${formatCount(count, unit)}`;
}

function getRoundedSpan(spanMs: number): TimeQuantity {
  const minuteCount = Math.max(1, Math.round(spanMs / MINUTE_MS));
  const hourCount = Math.round(spanMs / HOUR_MS);
  const dayCount = Math.round(spanMs / DAY_MS);
  const monthCount = Math.round(dayCount / 30.44);
  if (minuteCount < 60) return { count: minuteCount, unit: 'minute' };
  if (hourCount < 23) return { count: hourCount, unit: 'hour' };
  if (dayCount < 28 && dayCount % 7 === 0) return { count: dayCount / 7, unit: 'week' };
  if (dayCount < 28) return { count: dayCount, unit: 'day' };
  if (dayCount > 32 && dayCount < 56) return { count: Math.round(dayCount / 7), unit: 'week' };
  if (monthCount < 24 && monthCount !== 12) return { count: monthCount, unit: 'month' };
  return { count: Math.round(monthCount / 12), unit: 'year' };
}

/** Formats the time between two instants, rounded to the nearest whole unit. */
export function formatSpan(start: DateInput, end: DateInput): string {
  const { count, unit } = getRoundedSpan(getEpochMs(end) - getEpochMs(start));
  return formatCount(count, unit);
}

/** Returns the elapsed fraction of an interval from 0 to 1, rounded down to steps of 0.01. */
export function getElapsedFraction(start: DateInput, end: DateInput, nowMs: number): number {
  const startMs = getEpochMs(start);
  const endMs = getEpochMs(end);
  if (nowMs >= endMs) return 1;
  if (nowMs <= startMs) return 0;
  return Math.floor(((nowMs - startMs) * 100) / (endMs - startMs)) / 100;
}
